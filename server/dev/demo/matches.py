"""Plays the demo's events, match by match, from their start until now."""

from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import delete

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.events.service import lock_event
from cutshot.matches import draws, live_scoring, playoffs
from cutshot.matches.editing import edit_draw, refresh_draw
from cutshot.matches.models import Match, MatchStatus
from cutshot.matches.pool_standings import get_playoff_status
from cutshot.matches.requests import (
    AddPointsRequest,
    DrawPreviewRequest,
    PublishDrawRequest,
    PublishPlayoffRequest,
)
from cutshot.matches.results import MatchResult, apply_result
from cutshot.matches.schemas import PlayoffStatus
from cutshot.matches.state import DrawState
from cutshot.notifications.models import Notification, NotificationCategory
from cutshot.organizer.lifecycle import complete_event
from cutshot.rules.scoring import Outcome, SetScore, Side, add_point, compute_winner, is_match_decided
from cutshot.users.models import User
from dev.demo.event_plan import EventPhase, EventPlan
from dev.demo.event_plans import EVENT_PLANS
from dev.demo.state import DemoState

# With these lengths, a pool that began 3 hours ago is in its fifth match.
MATCH_MINUTES_RANGE = (41, 44)
MAX_STRENGTH = 0.1
LIVE_RALLY_COUNT_RANGE = (22, 66)


def simulate_rallies(state: DemoState, draw: DrawState, match: Match) -> tuple[list[Side], list[SetScore]]:
    """Each entry has a fixed strength, so that the ratings spread as real ones do."""
    strength_a, strength_b = (
        MAX_STRENGTH
        if state.login_ids["maya"] in entry.player_ids
        else Random(entry.name).uniform(0, MAX_STRENGTH)
        for entry in (draw.entries[entry_id] for entry_id in match.entry_ids)
    )
    random = Random(f"{match.round_name} {match.name} {strength_a} {strength_b}")
    rallies: list[Side] = []
    sets: list[SetScore] = []
    while not is_match_decided(match.scoring, sets):
        rallies.append(Side.A if random.random() < 0.5 + strength_a - strength_b else Side.B)
        sets = add_point(match.scoring, sets, rallies[-1])
    return rallies, sets


async def load_event(context: Context, event_id: UUID) -> tuple[Event, User]:
    event = await lock_event(context, event_id)
    return event, await context.session.get_one(User, event.organizer_id)


async def publish_demo_draw(state: DemoState, plan: EventPlan) -> None:
    state.clock.set_time(plan.get_start_time(state) - timedelta(minutes=15))
    async with state.runtime.open_context() as context:
        event, organizer = await load_event(context, state.event_ids[plan.name])
        entries = (await draws.preview_draw(context, organizer, event.id, DrawPreviewRequest())).draw.entries
        maya_entry = next((entry for entry in entries if state.login_ids["maya"] in entry.player_ids), None)
        if maya_entry and plan.phase is EventPhase.LIVE:
            # As the top seed of her pool, she rests during its fifth match and plays the sixth.
            entries.remove(maya_entry)
            entries.insert(1, maya_entry)
        request = PublishDrawRequest(registration_ids=[entry.registration_id for entry in entries])
        await draws.publish_draw(context, organizer, event.id, request)


def find_due_matches(draw: DrawState, now: datetime) -> list[tuple[Match, datetime]]:
    """Return each match, with its start, that waits for no court and no entry."""
    busy_resources: set[object] = set()
    due_matches = []
    for match in sorted(draw.matches, key=lambda match: match.scheduled_at or now):
        resources = {match.court_number, *match.involved_entry_ids} if match.is_unfinished else set()
        is_ready = match.status is MatchStatus.SCHEDULED and match.has_both_sides
        if is_ready and not resources & busy_resources and match.scheduled_at and match.scheduled_at < now:
            due_matches.append((match, match.scheduled_at))
        busy_resources |= resources
    return due_matches


async def start_match(
    state: DemoState, match: Match, start_at: datetime, rallies: list[Side], scorer: User
) -> None:
    state.clock.set_time(start_at)
    taps = rallies[: min(state.random.randint(*LIVE_RALLY_COUNT_RANGE), len(rallies) - 3)]
    async with state.runtime.open_context() as context:
        request = AddPointsRequest(version=match.version, write_id=uuid4().hex, taps=taps)
        await live_scoring.add_points(context, scorer, match.id, request)


async def play_due_matches(state: DemoState, event_id: UUID) -> bool:
    """Finish the due matches in one edit, and start those that would not have ended by now.

    Return False if nothing was due.
    """
    live_matches = []
    async with state.runtime.open_context() as context:
        event, organizer = await load_event(context, event_id)
        async with edit_draw(context, event) as draw:
            due_matches = find_due_matches(draw, state.now)
            for match, start_at in due_matches:
                rallies, sets = simulate_rallies(state, draw, match)
                end_at = start_at + timedelta(minutes=state.random.randint(*MATCH_MINUTES_RANGE))
                if end_at >= state.now:
                    live_matches.append((match, start_at, rallies))
                    continue
                draw.now = context.now = end_at
                result = MatchResult(Outcome.PLAYED, compute_winner(match.scoring, sets), sets)
                apply_result(draw, match, result, organizer.id)
        state.clock.set_time(context.now)
        if get_playoff_status(draw) is PlayoffStatus.READY:
            await playoffs.publish_playoff(context, organizer, event_id, PublishPlayoffRequest())
    for match, start_at, rallies in live_matches:
        await start_match(state, match, start_at, rallies, organizer)
    return bool(due_matches)


async def play_event(state: DemoState, plan: EventPlan) -> None:
    event_id = state.event_ids[plan.name]
    await publish_demo_draw(state, plan)
    while await play_due_matches(state, event_id):
        pass
    if plan.phase is EventPhase.LIVE:
        state.clock.set_time(state.now)
    async with state.runtime.open_context() as context:
        event = await lock_event(context, event_id)
        await (refresh_draw if plan.phase is EventPhase.LIVE else complete_event)(context, event)


async def create_demo_matches(state: DemoState) -> None:
    for plan in EVENT_PLANS:
        if plan.format and plan.phase in (EventPhase.LIVE, EventPhase.COMPLETED):
            await play_event(state, plan)
    # Keep the inboxes free of "You play next" for matches long past.
    async with state.runtime.open_context() as context:
        await context.session.execute(
            delete(Notification).where(
                Notification.category == NotificationCategory.MATCH_SCHEDULE,
                Notification.created_at < state.now - timedelta(hours=1),
            )
        )
