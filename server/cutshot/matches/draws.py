"""Seeding, previewing and publishing a draw, and editing its pools."""

from collections.abc import Sequence
from uuid import UUID

from cutshot.context import Context
from cutshot.core.bulk import update_rows
from cutshot.events.models import Event, EventType
from cutshot.events.service import get_event_or_raise, lock_organized_event, require_organizer
from cutshot.matches.alerts import announce_draw_update
from cutshot.matches.editing import edit_draw
from cutshot.matches.entries import Entries, load_event_entries
from cutshot.matches.errors import (
    DrawLockedError,
    DrawNotSupportedError,
    OpenHoldsError,
    PoolHasScoreError,
    SeedingOutdatedError,
)
from cutshot.matches.estimates import clear_slots, update_estimates
from cutshot.matches.generation import (
    create_layout,
    generate_bracket_matches,
    generate_matches,
    generate_pool_matches,
)
from cutshot.matches.progression import advance_draw
from cutshot.matches.requests import DrawPreviewRequest, PublishDrawRequest
from cutshot.matches.responses import build_draw_response
from cutshot.matches.schemas import DrawPreviewResponse, DrawResponse, OpenHold
from cutshot.matches.state import (
    DrawState,
    apply_draw_settings,
    create_empty_draw,
    get_draw_settings,
    require_active_draw,
    require_active_event,
)
from cutshot.ratings.service import get_player_ratings
from cutshot.registrations.models import Registration, RegistrationStatus
from cutshot.registrations.waitlist import refresh_registrations, return_holds_to_waitlist
from cutshot.rules.elo import INITIAL_RATING, compute_side_rating
from cutshot.rules.formats import EventFormat, SeedingMethod
from cutshot.users.models import User


def _require_draw_support(event: Event) -> None:
    if event.type is EventType.PICKUP:
        raise DrawNotSupportedError(f"event_id={event.id} is a pickup game")


def require_same_entries(requested_ids: Sequence[UUID], expected_ids: Sequence[UUID]) -> None:
    if sorted(requested_ids) != sorted(expected_ids):
        raise SeedingOutdatedError(f"the seeding must list each of {len(expected_ids)} registrations once")


async def _compute_entry_ratings(context: Context, event: Event, entries: Entries) -> dict[UUID, float]:
    """Return the mean rating of each confirmed registration, in registration order."""
    active_entries = [entry for entry in entries.values() if entry.is_active]
    user_ids = [user_id for entry in active_entries for user_id in entry.player_ids]
    ratings = await get_player_ratings(context, event.division, user_ids)
    return {
        entry.id: compute_side_rating([ratings[user_id] for user_id in entry.player_ids])
        if entry.player_ids
        else INITIAL_RATING
        for entry in active_entries
    }


def _order_seeds(
    event: Event, entries: Entries, ratings: dict[UUID, float], requested_ids: list[UUID] | None
) -> list[UUID]:
    if requested_ids is not None:
        require_same_entries(requested_ids, list(ratings))
        return requested_ids
    if event.draw_options.seeding_method is SeedingMethod.RATING:
        return sorted(ratings, key=lambda entry_id: -ratings[entry_id])
    return sorted(ratings, key=lambda entry_id: entries[entry_id].seed or len(entries) + 1)


def _list_open_holds(entries: Entries) -> list[OpenHold]:
    return [
        OpenHold(registration_id=entry.id, name=entry.name)
        for entry in entries.values()
        if entry.status is RegistrationStatus.PENDING_PAYMENT
    ]


async def preview_draw(
    context: Context, organizer: User, event_id: UUID, request: DrawPreviewRequest
) -> DrawPreviewResponse:
    event = await get_event_or_raise(context, event_id, organizer)
    require_organizer(event, organizer)
    _require_draw_support(event)
    entries = await load_event_entries(context, event.id)
    ratings = await _compute_entry_ratings(context, event, entries)
    seeded_ids = _order_seeds(event, entries, ratings, request.registration_ids)

    state = DrawState(create_empty_draw(event.id, get_draw_settings(event)), entries, [], context.now)
    generate_matches(state, create_layout(state.settings, seeded_ids, request.pools))
    advance_draw(state)
    update_estimates(state)
    return DrawPreviewResponse(
        draw=build_draw_response(event, state),
        ratings={entry_id: round(rating) for entry_id, rating in ratings.items()},
        open_holds=_list_open_holds(entries),
    )


def redraw_matches(
    state: DrawState, event: Event, seeded_ids: list[UUID], pools: list[list[UUID]] | None = None
) -> None:
    if state.has_score:
        raise DrawLockedError(f"event_id={event.id} already has a score")
    apply_draw_settings(state.draw, get_draw_settings(event))
    generate_matches(state, create_layout(state.settings, seeded_ids, pools))


async def save_seeds(context: Context, state: DrawState) -> None:
    seeds = {entry_id: seed for seed, entry_id in enumerate(state.layout.entry_ids, start=1)}
    rows = [
        {"id": entry.id, "seed": seeds.get(entry.id)}
        for entry in state.entries.values()
        if entry.seed != seeds.get(entry.id)
    ]
    await update_rows(context.session, Registration, rows)


async def publish_draw(
    context: Context, organizer: User, event_id: UUID, request: PublishDrawRequest
) -> DrawResponse:
    event = await lock_organized_event(context, event_id, organizer)
    _require_draw_support(event)
    require_active_event(event)
    await refresh_registrations(context, event)
    is_redraw = event.draw_published_at is not None

    async with edit_draw(context, event, needs_refetch=True) as state:
        ratings = await _compute_entry_ratings(context, event, state.entries)
        seeded_ids = _order_seeds(event, state.entries, ratings, request.registration_ids)
        redraw_matches(state, event, seeded_ids, request.pools)
        event.draw_published_at = context.now
        if open_holds := _list_open_holds(state.entries):
            if not request.releases_holds:
                raise OpenHoldsError(f"{len(open_holds)} registrations await payment", open_holds=open_holds)
            await return_holds_to_waitlist(context, event)
        context.session.add(state.draw)
        await save_seeds(context, state)
        body = "The draw has changed." if is_redraw else "The draw is out."
        await announce_draw_update(context, event, state, f"{body} See the matchups, courts and times.")
    return build_draw_response(event, state)


async def update_pools(
    context: Context, organizer: User, event_id: UUID, pools: list[list[UUID]]
) -> DrawResponse:
    event = await lock_organized_event(context, event_id, organizer)
    require_active_draw(event)
    if event.format is not EventFormat.POOL_PLAY:
        raise DrawNotSupportedError(f"event_id={event.id} has format={event.format}, expected pool_play")

    async with edit_draw(context, event, needs_refetch=True) as state:
        if state.layout.bracket_seeds:
            raise DrawLockedError(f"event_id={event.id} has a published playoff")
        layout = create_layout(state.settings, state.layout.entry_ids, pools)
        kept_indexes = {
            index
            for index, (old, new) in enumerate(zip(state.layout.pools, layout.pools, strict=False))
            if old == new
        }
        if any(match.has_score and match.pool_index not in kept_indexes for match in state.matches):
            raise PoolHasScoreError("pools changes a pool that already has a score")

        state.draw.layout = layout
        pool_matches = [match for match in state.matches if match.pool_index in kept_indexes]
        for index in set(range(len(layout.pools))) - kept_indexes:
            pool_matches += generate_pool_matches(state, index)
        pool_matches.sort(key=lambda match: (match.pool_index, match.number))
        state.matches = [*pool_matches, *generate_bracket_matches(state)]
        clear_slots(state)
        await announce_draw_update(context, event, state, "The pools have changed. Check your next match.")
    return build_draw_response(event, state)
