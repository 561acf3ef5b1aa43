import pytest

from tests.factories.coaching import create_coach
from tests.support import get_error

REPORT_QUEUE = "/api/admin/reviews/reports"
SUSPENSION = {"isApproved": True, "reason": "Abusive messages."}


@pytest.fixture
async def decision_path(runtime, player, admin, sign_in):
    """The path that decides a coach's report of `player`."""
    coach = await sign_in(roles=["player", "coach"])
    await create_coach(runtime, coach.user)
    participants = {"coachId": str(coach.user.id), "playerId": str(player.user.id)}
    thread = await player.post_json("/api/chat/threads", participants)
    await coach.post_json(f"/api/chat/threads/{thread['id']}/report", {"reason": "Rude."})
    [item] = (await admin.get_json(REPORT_QUEUE))["items"]
    return f"{REPORT_QUEUE}/{item['id']}/decision"


async def test_suspension_revokes_sessions(player, admin, decision_path):
    await admin.post_json(decision_path, SUSPENSION)

    assert get_error(await player.get("/api/me")) == (401, "unauthenticated")


async def test_suspended_user_cannot_sign_in(player, admin, anonymous, decision_path):
    await admin.post_json(decision_path, SUSPENSION)

    response = await anonymous.post(
        "/api/auth/provider", json={"provider": "google", "idToken": player.user.email}
    )

    assert get_error(response) == (403, "account_suspended")


async def test_suspension_emails_reason_to_both_users(admin, decision_path, integrations, run_jobs):
    await admin.post_json(decision_path, SUSPENSION)
    await run_jobs()

    emails = integrations.mailer.emails
    assert len({email.recipient for email in emails if "Abusive messages." in email.body}) == 2


async def test_dismissal_leaves_reported_user_signed_in_and_uninformed(player, admin, decision_path):
    await admin.post_json(decision_path, {"isApproved": False, "reason": "No rule was broken."})

    assert (await player.get_json("/api/notifications"))["items"] == []
