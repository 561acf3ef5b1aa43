from datetime import timedelta

from cutshot.events.models import EventStatus
from cutshot.events.schemas import EventSummary
from tests.factories.events import build_event_body, create_event
from tests.factories.matches import create_tournament
from tests.factories.payments import pay_for_purchase
from tests.factories.registrations import register_client
from tests.support import get_error


async def get_status(client, event):
    return (await client.get_json(f"/api/events/{event.id}"))["status"]


async def create_paid_event(runtime, organizer, players):
    event = await create_event(runtime, organizer.user, fee_cents=4000)
    for player in players:
        await pay_for_purchase(player, "event", (await register_client(player, event))["id"])
    return event


async def test_cancel_refunds_everyone_after_the_refund_deadline(
    runtime, organizer, sign_in, clock, run_jobs
):
    event = await create_paid_event(runtime, organizer, [await sign_in(), await sign_in()])
    processor = runtime.integrations.payment_processor
    balance_cents = await processor.get_balance_cents()
    clock.advance_time(timedelta(days=6))

    await organizer.post_json(f"/api/events/{event.id}/cancel")
    await run_jobs()

    assert await get_status(organizer, event) == "cancelled"
    assert await processor.get_balance_cents() == balance_cents - 8000


async def test_cancel_finishes_refunds_after_a_processor_failure(
    runtime, organizer, sign_in, clock, run_jobs
):
    event = await create_paid_event(runtime, organizer, [await sign_in() for _ in range(3)])
    processor = runtime.integrations.payment_processor
    balance_cents = await processor.get_balance_cents()
    processor.inject_failure("refund_payment", skip_count=1)

    await organizer.post_json(f"/api/events/{event.id}/cancel")
    clock.advance_time(timedelta(minutes=1))
    await run_jobs()

    assert await processor.get_balance_cents() == balance_cents - 12000


async def test_cancel_notifies_followers(runtime, organizer, player):
    event = await create_event(runtime, organizer.user)
    await player.put_json(f"/api/events/{event.id}/follow")

    await organizer.post_json(f"/api/events/{event.id}/cancel")

    [notification] = (await player.get_json("/api/notifications"))["items"]
    assert notification["title"] == "Spring Open is cancelled"


async def test_completed_event_cannot_be_cancelled(runtime, organizer):
    event = await create_event(runtime, organizer.user, status=EventStatus.COMPLETED)

    assert get_error(await organizer.post(f"/api/events/{event.id}/cancel")) == (409, "event_closed")


async def test_event_cannot_be_completed_before_its_start(runtime, organizer):
    event = await create_event(runtime, organizer.user)

    assert get_error(await organizer.post(f"/api/events/{event.id}/complete")) == (409, "event_not_started")


async def test_early_completion_gives_remaining_entries_a_shared_rank(runtime, organizer):
    tournament = await create_tournament(runtime, organizer, 4)
    await tournament.submit_result((await tournament.get_draw())["matches"][0])

    await organizer.post_json(f"{tournament.path}/complete")

    ranks = {entry["name"]: entry["finalRank"] for entry in (await tournament.get_draw())["entries"]}
    assert ranks == {"P1": 1, "P2": 1, "P3": 1, "P4": 4}


async def test_job_starts_only_the_published_events_that_are_due(runtime, organizer, clock, run_jobs):
    due_event = await create_event(runtime, organizer.user)
    draft = await create_event(runtime, organizer.user, status=EventStatus.DRAFT)
    later_event = await create_event(
        runtime, organizer.user, start_at=due_event.start_at + timedelta(minutes=1)
    )
    clock.set_time(due_event.start_at)

    await run_jobs()

    statuses = [await get_status(organizer, event) for event in (due_event, draft, later_event)]
    assert statuses == ["in_progress", "draft", "open"]


async def test_pickup_game_completes_24_hours_after_its_start(organizer, clock, run_jobs):
    body = build_event_body(type="pickup", format=None)
    event = EventSummary.model_validate(await organizer.post_json("/api/events", body))
    clock.set_time(event.start_at + timedelta(hours=23, minutes=59))
    await run_jobs()
    assert await get_status(organizer, event) == "in_progress"

    clock.advance_time(timedelta(minutes=1))
    await run_jobs()

    assert await get_status(organizer, event) == "completed"


async def test_tournament_completes_24_hours_after_its_last_final(runtime, organizer, clock, run_jobs):
    tournament = await create_tournament(runtime, organizer, 2)
    await tournament.play_ready_matches()

    clock.advance_time(timedelta(hours=24))
    await run_jobs()

    assert await get_status(organizer, tournament.event) == "completed"
