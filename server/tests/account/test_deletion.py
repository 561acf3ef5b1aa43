from datetime import timedelta

import pytest
import socketio
from sqlalchemy import select, text

from cutshot.payments.models import Payment, PaymentKind, PaymentStatus
from tests.factories.bookings import create_paid_booking
from tests.factories.coaching import SKILLS, create_coach, create_confirmed_session
from tests.factories.courts import create_court
from tests.factories.events import create_event
from tests.factories.images import build_photo_upload
from tests.factories.matches import Tournament
from tests.factories.payments import create_payment, pay_for_purchase, save_card
from tests.factories.registrations import create_registration, register_client
from tests.factories.teams import create_team
from tests.support import fetch_all, get_error, wait_until

# It is part of the name, username and email address, and of each text that the user writes.
MARKER = "quillfeather"
EMAIL = f"{MARKER}@example.com"


@pytest.fixture
async def leaver(sign_in):
    return await sign_in(display_name="Zora Quillfeather", username=MARKER, email=EMAIL)


async def find_tables_containing(runtime, value):
    """Search every row of every table, including those of the fake processor's schema."""
    table_names = await fetch_all(
        runtime,
        text(
            "SELECT format('%I.%I', schemaname, tablename) FROM pg_tables "
            "WHERE schemaname NOT IN ('pg_catalog', 'information_schema')"
        ),
    )
    matching_names = []
    for table_name in table_names:
        rows = await fetch_all(runtime, text(f"SELECT entry::text FROM {table_name} AS entry"))
        if any(value in row.lower() for row in rows):
            matching_names.append(table_name)
    return matching_names


async def use_account_features(leaver):
    await leaver.request_json("PUT", "/api/me/photo", files=build_photo_upload(artist=MARKER))
    await leaver.post_json("/api/auth/emails", {"email": EMAIL})
    await leaver.post_json("/api/auth/provider", {"provider": "apple", "idToken": EMAIL})
    await leaver.post_json("/api/me/role-requests", {"role": "organizer", "note": MARKER})
    await leaver.put_json("/api/notifications/device-token", {"token": MARKER, "platform": "ios"})
    await save_card(leaver)


async def use_event_features(runtime, leaver, organizer, teammate):
    team = await leaver.post_json("/api/teams", {"name": "Block Party"})
    await leaver.post_json(f"/api/teams/{team['id']}/invitations", {"username": teammate.user.username})
    await teammate.post_json(f"/api/teams/{team['id']}/acceptance")
    team_event = await create_event(runtime, organizer.user, team_size=2)
    await register_client(
        leaver, team_event, teamId=team["id"], lineupIds=[str(leaver.user.id), str(teammate.user.id)]
    )
    registration = await register_client(leaver, await create_event(runtime, organizer.user, fee_cents=4000))
    await pay_for_purchase(leaver, "event", registration["id"])


async def use_match_features(runtime, leaver, organizer, opponent):
    event = await create_event(
        runtime, organizer.user, start_at=runtime.integrations.clock.get_time() + timedelta(hours=1)
    )
    await register_client(leaver, event)
    await register_client(opponent, event)
    tournament = Tournament(organizer, event, users=[], registration_ids=[])
    await tournament.publish_draw()
    await tournament.play_ready_matches()


async def use_free_agent_features(runtime, leaver, organizer, partner):
    path = f"/api/events/{(await create_event(runtime, organizer.user, team_size=2)).id}"
    await leaver.put_json(f"{path}/free-agents/me", {"note": MARKER})
    await partner.put_json(f"{path}/free-agents/me", {})
    await leaver.post_json(
        f"{path}/free-agent-invitations", {"userId": str(partner.user.id), "teamName": "Side Out"}
    )


async def use_court_features(runtime, leaver):
    court = await create_court(runtime)
    await create_paid_booking(leaver, court)
    await leaver.post_json(f"/api/courts/{court.id}/corrections", {"message": MARKER})


async def use_coaching_features(runtime, leaver, coach, connect_socket):
    await create_coach(runtime, coach.user)
    await create_coach(runtime, leaver.user, bio=MARKER, certification=MARKER, location_name=MARKER)
    await create_confirmed_session(coach, leaver, start_at="2027-03-06T15:00:00Z")
    session_id = await create_confirmed_session(leaver, coach, start_at="2027-03-02T15:00:00Z")
    runtime.integrations.clock.advance_time(timedelta(days=1, hours=2))
    await coach.put_json(f"/api/coach-sessions/{session_id}/note", {"text": MARKER, "skills": SKILLS})
    thread = await leaver.post_json(
        "/api/chat/threads", {"coachId": str(coach.user.id), "playerId": str(leaver.user.id)}
    )
    message = {"threadId": thread["id"], "clientId": "client-1", "body": MARKER}
    assert "error" not in await (await connect_socket(leaver)).call("message:send", message)
    await coach.post_json(f"/api/chat/threads/{thread['id']}/report", {"reason": MARKER})


async def test_no_table_or_upload_keeps_email_or_name(
    runtime, settings, leaver, organizer, player, sign_in, connect_socket, run_jobs
):
    await use_event_features(runtime, leaver, organizer, player)
    await use_match_features(runtime, leaver, organizer, player)
    await use_free_agent_features(runtime, leaver, organizer, player)
    await use_court_features(runtime, leaver)
    await use_coaching_features(runtime, leaver, await sign_in(roles=["player", "coach"]), connect_socket)
    await use_account_features(leaver)
    assert len(await find_tables_containing(runtime, MARKER)) >= 12

    await leaver.request_json("DELETE", "/api/me")
    await run_jobs()

    assert await find_tables_containing(runtime, MARKER) == []
    assert list(settings.upload_directory.iterdir()) == []


@pytest.mark.parametrize(
    ("notice", "expected_status"),
    [(timedelta(hours=48), PaymentStatus.REFUNDED), (timedelta(hours=47), PaymentStatus.SUCCEEDED)],
)
async def test_payment_remains_without_payer_and_follows_refund_rule(
    runtime, clock, leaver, organizer, run_jobs, notice, expected_status
):
    event = await create_event(runtime, organizer.user, fee_cents=4000, start_at=clock.get_time() + notice)
    await pay_for_purchase(leaver, "event", (await register_client(leaver, event))["id"])

    await leaver.request_json("DELETE", "/api/me")
    await run_jobs()

    [payment] = await fetch_all(runtime, select(Payment))
    assert (payment.amount_cents, payment.user_id, payment.status) == (4000, None, expected_status)


async def test_old_token_is_refused(leaver):
    await leaver.request_json("DELETE", "/api/me")

    assert get_error(await leaver.get("/api/me")) == (401, "unauthenticated")


async def test_socket_is_closed_and_refused(leaver, connect_socket):
    socket = await connect_socket(leaver)

    await leaver.request_json("DELETE", "/api/me")

    await wait_until(lambda: not socket.connected)
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(leaver)


async def test_same_email_starts_a_new_account(leaver, anonymous):
    await leaver.request_json("DELETE", "/api/me")

    session = await anonymous.post_json("/api/auth/provider", {"provider": "google", "idToken": EMAIL})

    assert session["user"]["id"] != str(leaver.user.id)


async def test_longest_standing_member_becomes_captain(runtime, leaver, player, organizer):
    team = await create_team(runtime, leaver.user, player.user, organizer.user)

    await leaver.request_json("DELETE", "/api/me")

    members = (await player.get_json(f"/api/teams/{team.id}"))["members"]
    assert [member["user"]["id"] for member in members if member["isCaptain"]] == [str(player.user.id)]


async def test_organizer_of_open_event_is_refused(runtime, organizer):
    await create_event(runtime, organizer.user)

    assert get_error(await organizer.delete("/api/me")) == (409, "has_open_events")


async def test_check_reports_unsent_payout(runtime, clock, organizer, player):
    event = await create_event(runtime, organizer.user, fee_cents=4000)
    registration = await create_registration(runtime, event, player.user)
    await create_payment(
        runtime,
        player.user,
        PaymentKind.EVENT,
        registration.id,
        4000,
        payee_id=organizer.user.id,
        source_id=event.id,
    )
    clock.advance_time(timedelta(days=8))
    await organizer.post_json(f"/api/events/{event.id}/complete")

    check = await organizer.get_json("/api/me/deletion-check")

    assert check == {"openEventCount": 0, "unsentPayoutCents": 3800}
