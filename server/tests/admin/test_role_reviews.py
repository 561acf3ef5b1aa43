from uuid import uuid4

import pytest

from tests.factories.coaching import PROFILE_FIELDS
from tests.support import get_error

ORGANIZER_QUEUE = "/api/admin/reviews/organizers"


@pytest.fixture
async def decision_path(player, admin):
    await player.post_json("/api/me/role-requests", {"role": "organizer", "note": "I run a league."})
    [item] = (await admin.get_json(ORGANIZER_QUEUE))["items"]
    return f"{ORGANIZER_QUEUE}/{item['id']}/decision"


async def test_queue_lists_applicant_and_note(player, admin, decision_path):
    [item] = (await admin.get_json(ORGANIZER_QUEUE))["items"]

    assert (item["user"]["id"], item["text"]) == (str(player.user.id), "I run a league.")


async def test_approval_grants_role(player, admin, decision_path):
    await admin.post_json(decision_path, {"isApproved": True})

    assert (await player.get_json("/api/me"))["roles"] == ["player", "organizer"]


async def test_decision_removes_item_from_count(admin, decision_path):
    count_before = (await admin.get_json("/api/admin/reviews"))["organizers"]

    await admin.post_json(decision_path, {"isApproved": True})

    assert (count_before, (await admin.get_json("/api/admin/reviews"))["organizers"]) == (1, 0)


async def test_applicant_sees_reason_of_rejection(player, admin, decision_path):
    await admin.post_json(decision_path, {"isApproved": False, "reason": " Name the league. "})

    assert (await player.get_json("/api/me"))["roleRequests"] == [
        {"role": "organizer", "status": "rejected", "decisionReason": "Name the league."}
    ]


async def test_decision_notifies_applicant_with_reason(player, admin, decision_path):
    await admin.post_json(decision_path, {"isApproved": False, "reason": "Name the league."})

    [notification] = (await player.get_json("/api/notifications"))["items"]
    assert "Name the league." in notification["body"]


async def test_rejection_requires_reason(admin, decision_path):
    response = await admin.post(decision_path, json={"isApproved": False, "reason": "  "})

    assert get_error(response) == (422, "invalid_input")


async def test_second_decision_returns_409(admin, decision_path):
    await admin.post_json(decision_path, {"isApproved": True})

    response = await admin.post(decision_path, json={"isApproved": False, "reason": "No."})

    assert get_error(response) == (409, "already_decided")


async def test_unknown_item_returns_404(admin):
    response = await admin.post(f"{ORGANIZER_QUEUE}/{uuid4()}/decision", json={"isApproved": True})

    assert response.status_code == 404


async def test_coach_request_without_certification_is_not_listed(player, admin):
    await player.post_json("/api/me/role-requests", {"role": "coach"})

    assert (await admin.get_json("/api/admin/reviews/coaches"))["items"] == []


async def test_certified_coach_appears_in_directory(player, admin):
    await player.put_json("/api/me/coach", PROFILE_FIELDS)
    [item] = (await admin.get_json("/api/admin/reviews/coaches"))["items"]

    await admin.post_json(f"/api/admin/reviews/coaches/{item['id']}/decision", {"isApproved": True})

    assert len((await admin.get_json("/api/coaches"))["items"]) == 1
