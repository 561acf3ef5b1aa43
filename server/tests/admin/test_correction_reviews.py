import pytest

from tests.factories.courts import create_court

CORRECTION_QUEUE = "/api/admin/reviews/corrections"


@pytest.fixture
async def item(runtime, player, admin):
    court = await create_court(runtime, name="Millpond Park")
    await player.post_json(f"/api/courts/{court.id}/corrections", {"message": "The lights are gone."})
    [item] = (await admin.get_json(CORRECTION_QUEUE))["items"]
    return item


async def test_queue_names_the_court(item):
    assert (item["courtName"], item["text"]) == ("Millpond Park", "The lights are gone.")


@pytest.mark.parametrize("is_approved", [True, False])
async def test_decision_notifies_author_once_with_reason(player, admin, item, is_approved):
    decision = {"isApproved": is_approved, "reason": "We called the park."}

    await admin.post_json(f"{CORRECTION_QUEUE}/{item['id']}/decision", decision)

    [notification] = (await player.get_json("/api/notifications"))["items"]
    assert "We called the park." in notification["body"]
