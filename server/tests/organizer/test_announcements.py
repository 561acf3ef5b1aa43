from cutshot.events.models import Announcement
from cutshot.organizer.announcements import MAX_DAILY_ANNOUNCEMENT_COUNT
from tests.factories.events import create_event
from tests.factories.registrations import create_registration
from tests.support import get_error, insert_rows


async def list_notification_bodies(client):
    return [item["body"] for item in (await client.get_json("/api/notifications"))["items"]]


async def test_announcement_reaches_each_player_and_follower_once(runtime, organizer, player, sign_in):
    event = await create_event(runtime, organizer.user)
    follower, stranger = await sign_in(), await sign_in()
    await create_registration(runtime, event, player.user)
    for client in (player, follower):
        await client.put_json(f"/api/events/{event.id}/follow")

    await organizer.post_json(f"/api/events/{event.id}/announcements", {"body": "Bring water"})

    inboxes = [await list_notification_bodies(client) for client in (player, follower, stranger)]
    assert inboxes == [["Bring water"], ["Bring water"], []]


async def test_event_lists_its_announcements_newest_first(runtime, organizer, player):
    path = f"/api/events/{(await create_event(runtime, organizer.user)).id}/announcements"
    for body in ("First", "Second"):
        await organizer.post_json(path, {"body": body})

    assert [item["body"] for item in (await player.get_json(path))["items"]] == ["Second", "First"]


async def test_announcements_are_limited_per_day(runtime, organizer, clock):
    event = await create_event(runtime, organizer.user)
    fields = {"event_id": event.id, "body": "Hello", "created_at": clock.get_time()}
    await insert_rows(runtime, *(Announcement(**fields) for _ in range(MAX_DAILY_ANNOUNCEMENT_COUNT)))

    response = await organizer.post(f"/api/events/{event.id}/announcements", json={"body": "Hello"})

    assert get_error(response) == (429, "too_many_announcements")
