from datetime import timedelta

import pytest
from sqlalchemy import select

from cutshot.coaching.models import ProgressNote
from tests.factories.coaching import SKILLS, create_confirmed_session
from tests.support import fetch_all, get_error


async def save_note(client, session_id, **skills):
    body = {"text": "Steadier toss.", "skills": SKILLS | skills}
    return await client.put(f"/api/coach-sessions/{session_id}/note", json=body)


@pytest.fixture
def pair_path(player, coach):
    return f"/api/coaches/{coach.user.id}/players/{player.user.id}"


@pytest.fixture
async def session_id(player, coach, clock):
    """A trial that has ended."""
    session_id = await create_confirmed_session(player, coach, duration_minutes=30)
    clock.advance_time(timedelta(days=5))
    return session_id


async def test_player_reads_scores_in_session_order(player, coach, clock, session_id, pair_path):
    later_id = await create_confirmed_session(player, coach, start_at="2027-03-07T15:00:00Z")
    clock.advance_time(timedelta(days=2))
    await save_note(coach, later_id, serve=4)
    await save_note(coach, session_id, serve=2)

    progress = await player.get_json(f"{pair_path}/progress")

    assert [note["skills"]["serve"] for note in progress["recentNotes"]] == [2, 4]
    assert progress["firstNote"]["sessionId"] == session_id


async def test_saving_again_replaces_note(player, coach, session_id, pair_path):
    await save_note(coach, session_id, serve=2)
    await save_note(coach, session_id, serve=5)

    notes = await player.get_json(f"{pair_path}/notes")

    assert [note["skills"]["serve"] for note in notes["items"]] == [5]


async def test_note_is_refused_before_session_ends(player, coach):
    session_id = await create_confirmed_session(player, coach, duration_minutes=30)

    assert get_error(await save_note(coach, session_id)) == (409, "session_not_completed")


@pytest.mark.parametrize("score", [0, 6])
async def test_score_outside_1_to_5_is_refused(coach, session_id, score):
    assert (await save_note(coach, session_id, block=score)).status_code == 422


async def test_player_cannot_write_note(player, session_id):
    assert (await save_note(player, session_id)).status_code == 403


async def test_third_user_cannot_read_session_or_notes(coach, admin, session_id, pair_path):
    await save_note(coach, session_id)
    paths = [f"/api/coach-sessions/{session_id}", f"{pair_path}/notes", f"{pair_path}/progress"]

    assert [(await admin.get(path)).status_code for path in paths] == [404, 404, 404]


async def test_third_user_lists_no_sessions_of_pair(player, coach, admin, session_id, run_jobs):
    await run_jobs()
    params = {"phase": "past", "coach_id": str(coach.user.id), "player_id": str(player.user.id)}

    assert len((await player.get_json("/api/coach-sessions", **params))["items"]) == 1
    assert (await admin.get_json("/api/coach-sessions", **params))["items"] == []


async def test_third_user_cannot_change_session(admin, session_id):
    path = f"/api/coach-sessions/{session_id}"

    responses = [
        await admin.post(f"{path}/accept"),
        await admin.post(f"{path}/cancel"),
        await admin.put(f"{path}/payment", json={"isPaid": True}),
        await save_note(admin, session_id),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_third_user_socket_receives_nothing_about_note(
    player, coach, admin, session_id, connect_socket
):
    player_socket, third_socket = await connect_socket(player), await connect_socket(admin)

    await save_note(coach, session_id)
    await player_socket.receive_event("notification:new")

    assert dict(third_socket.received) == {}


async def test_deleting_player_account_deletes_notes(runtime, player, coach, session_id):
    (await save_note(coach, session_id)).raise_for_status()

    await player.request_json("DELETE", "/api/me")

    assert await fetch_all(runtime, select(ProgressNote)) == []
