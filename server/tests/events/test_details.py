from sqlalchemy import select

from cutshot.events import service
from cutshot.events.models import Announcement, Event, EventFollow, EventStatus
from tests.factories.events import create_event
from tests.factories.matches import create_tournament
from tests.support import fetch_all


async def test_follow_is_idempotent_and_per_user(runtime, organizer, player):
    path = f"/api/events/{(await create_event(runtime, organizer.user)).id}"

    await player.put_json(f"{path}/follow")
    await player.put_json(f"{path}/follow")

    assert (await player.get_json(path))["isFollowing"] is True
    assert (await organizer.get_json(path))["isFollowing"] is False


async def test_unfollow_clears_the_follow(runtime, organizer, player):
    path = f"/api/events/{(await create_event(runtime, organizer.user)).id}"
    await player.put_json(f"{path}/follow")

    await player.request_json("DELETE", f"{path}/follow")

    assert (await player.get_json(path))["isFollowing"] is False


async def test_average_rating_covers_the_rated_players(runtime, organizer):
    tournament = await create_tournament(runtime, organizer, 2)
    assert (await organizer.get_json(tournament.path))["averageRating"] is None

    await tournament.play_ready_matches()

    assert (await organizer.get_json(tournament.path))["averageRating"] == 1500


async def test_count_open_events_ignores_drafts_and_ended_events(runtime, organizer):
    for status in EventStatus:
        await create_event(runtime, organizer.user, status=status)

    async with runtime.open_context() as context:
        assert await service.count_open_events(context, organizer.user.id) == 3


async def test_remove_user_data_keeps_only_published_events(runtime, organizer):
    await create_event(runtime, organizer.user, status=EventStatus.DRAFT)
    event = await create_event(runtime, organizer.user, description="Call me on 555-0100")
    await organizer.put_json(f"/api/events/{event.id}/follow")
    await organizer.post_json(f"/api/events/{event.id}/announcements", {"body": "Thanks, Omar"})

    async with runtime.open_context() as context:
        await service.remove_user_data(context, organizer.user.id)

    assert [(row.id, row.description) for row in await fetch_all(runtime, select(Event))] == [(event.id, "")]
    assert await fetch_all(runtime, select(EventFollow)) == []
    assert await fetch_all(runtime, select(Announcement)) == []
