import asyncio

import pytest

from cutshot.rules.formats import EventFormat
from tests.factories.matches import get_names
from tests.support import get_error


@pytest.fixture
async def tournament(create_tournament):
    return await create_tournament(4)


@pytest.fixture
async def match(tournament):
    return await tournament.get_match("SF 1")


async def save_set(client, match, set_index, a, b):
    body = {"version": match["version"], "a": a, "b": b}
    return await client.put(f"/api/matches/{match['id']}/sets/{set_index}", json=body)


async def test_acceptance_7_new_player_beats_new_player_for_1520_and_1480(create_tournament, organizer):
    tournament = await create_tournament(2)

    await tournament.play_match("Final")

    histories = [
        await organizer.get_json(f"/api/players/{u.id}/ratings/BB/history") for u in tournament.users
    ]
    changes = [[(row["ratingBefore"], row["ratingAfter"]) for row in page["items"]] for page in histories]
    assert changes == [[(1500, 1520)], [(1500, 1480)]]


async def test_acceptance_8_set_score_21_20_is_rejected(organizer, match):
    assert get_error(await save_set(organizer, match, 0, 21, 20)) == (422, "set_margin_too_small")


async def test_acceptance_8_set_score_22_20_is_accepted(organizer, match):
    saved = (await save_set(organizer, match, 0, 22, 20)).json()

    assert (saved["status"], saved["sets"]) == ("live", [{"a": 22, "b": 20}])


async def test_save_set_rejects_a_gap(organizer, match):
    assert get_error(await save_set(organizer, match, 1, 21, 10)) == (422, "set_out_of_order")


async def test_repeated_set_changes_nothing(organizer, match):
    first = await save_set(organizer, match, 0, 21, 10)

    assert (await save_set(organizer, match, 0, 21, 10)).json() == first.json()


async def test_deleting_the_only_set_makes_the_match_unstarted(organizer, match):
    saved = (await save_set(organizer, match, 0, 21, 10)).json()

    response = await organizer.delete(f"/api/matches/{match['id']}/sets/last?version={saved['version']}")

    assert (response.json()["status"], response.json()["sets"]) == ("scheduled", [])


async def test_taps_apply_in_order_across_sets(tournament, match):
    response = await tournament.add_points(match, [*"a" * 21, "b", "undo", "undo", "b", "a", "b"])

    assert response.json()["sets"] == [{"a": 21, "b": 1}, {"a": 0, "b": 1}]


async def test_repeated_taps_change_nothing(tournament, match):
    first = await tournament.add_points(match, "ab", writeId="write-1")

    assert (await tournament.add_points(match, "ab", writeId="write-1")).json() == first.json()


async def test_second_of_two_simultaneous_scorers_gets_the_current_score(tournament, match):
    responses = await asyncio.gather(tournament.add_points(match, "a"), tournament.add_points(match, "a"))

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert get_error(refused) == (409, "match_version_conflict")
    assert refused.json()["details"]["match"] == accepted.json()


async def test_point_after_the_deciding_set_is_rejected(tournament, match):
    assert get_error(await tournament.add_points(match, "a" * 43)) == (422, "match_already_decided")


async def test_undo_needs_a_rally(tournament, match):
    assert get_error(await tournament.add_points(match, ["undo"])) == (409, "nothing_to_undo")


async def test_match_with_an_undecided_side_takes_no_score(tournament):
    response = await tournament.add_points(await tournament.get_match("Final"), "a")

    assert get_error(response) == (409, "match_not_ready")


async def test_first_score_puts_the_event_in_progress(tournament, match, organizer):
    await tournament.add_points(match, "a")

    assert (await organizer.get_json(tournament.path))["status"] == "in_progress"


async def test_final_uses_the_saved_sets_and_advances_the_winner(tournament, match):
    scored = (await tournament.add_points(match, "b" * 42)).json()

    await tournament.submit_result(scored, sets=None)

    assert get_names(await tournament.get_match("Final")) == ("P4", "Winner of SF 2")


async def test_final_needs_a_decided_match(tournament, match):
    response = await tournament.submit_result(match, sets=[{"a": 21, "b": 10}])

    assert get_error(response) == (422, "match_not_decided")


async def test_final_submitted_twice_is_rated_once(tournament, match):
    responses = [await tournament.submit_result(match) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert await tournament.get_ratings() == [1520, None, None, 1480]


async def test_retirement_completes_the_sets_and_is_rated(tournament):
    result = await tournament.play_match("SF 1", [{"a": 14, "b": 8}], outcome="retired", winnerSide="b")

    assert result["sets"] == [{"a": 14, "b": 21}, {"a": 0, "b": 21}]
    assert await tournament.get_ratings() == [1480, None, None, 1520]


async def test_forfeit_is_not_rated(tournament):
    await tournament.play_match("SF 1", outcome="forfeit", winnerSide="a")

    assert await tournament.get_ratings() == [None] * 4


async def test_double_forfeit_makes_the_next_match_a_bye(tournament):
    await tournament.play_match("SF 1", outcome="double_forfeit")

    assert (await tournament.get_match("Final"))["status"] == "bye"


async def test_player_cannot_score_unless_the_organizer_allows_it(tournament, match, sign_in):
    response = await tournament.add_points(match, "a", await sign_in(tournament.users[0]))

    assert get_error(response) == (403, "scoring_not_allowed")


async def test_only_the_sides_and_the_referee_may_score_when_allowed(create_tournament, sign_in):
    tournament = await create_tournament(4, EventFormat.ROUND_ROBIN, options={"allows_player_scoring": True})
    match = await tournament.get_match("Match 1")

    clients = [await sign_in(user) for user in tournament.users]
    details = [await client.get_json(f"/api/matches/{match['id']}") for client in clients]

    assert [detail["canScore"] for detail in details] == [True, True, True, False]


async def test_match_detail_shows_the_stakes_before_the_match(tournament, sign_in):
    await tournament.play_match("SF 1")
    await tournament.play_match("SF 2", outcome="forfeit", winnerSide="a")
    final = await tournament.get_match("Final")

    detail = await (await sign_in(tournament.users[0])).get_json(f"/api/matches/{final['id']}")

    assert detail["stakes"][detail["viewerSide"]] == {
        "winProbability": pytest.approx(0.5288, abs=1e-4),
        "winChange": 19,
        "lossChange": -21,
    }


async def test_follower_receives_only_the_changed_match_with_the_next_version(
    tournament, match, player, connect_socket
):
    live_match = (await tournament.add_points(match, "a")).json()
    version = (await tournament.get_draw())["version"]
    socket = await connect_socket(player)
    await socket.call("room:join", {"kind": "event", "id": str(tournament.event.id)})

    scored = (await tournament.add_points(live_match, "b")).json()

    update = await socket.receive_event("match:update")
    assert (update["version"], update["matches"]) == (version + 1, [scored])


async def test_update_of_a_final_patches_the_draw_to_its_new_state(create_tournament, player, connect_socket):
    tournament = await create_tournament(6, EventFormat.POOL_PLAY, options={"pool_size": 3})
    await tournament.play_match("Match 1")
    before = await tournament.get_draw()
    socket = await connect_socket(player)
    await socket.call("room:join", {"kind": "event", "id": str(tournament.event.id)})

    await tournament.play_match("Match 2")

    update, after = await socket.receive_event("match:update"), await tournament.get_draw()
    assert (
        list({match["id"]: match for match in before["matches"] + update["matches"]}.values())
        == after["matches"]
    )
    assert (update["pools"], update["summary"]) == (after["pools"][:1], after["summary"])
