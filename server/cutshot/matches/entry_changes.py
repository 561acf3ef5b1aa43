"""Withdrawal and replacement of a drawn registration."""

from dataclasses import replace
from uuid import UUID

from cutshot.context import Context
from cutshot.events.models import EventStatus
from cutshot.events.service import lock_event, require_organizer
from cutshot.matches.editing import edit_draw, refresh_draw
from cutshot.matches.entries import load_event_entries
from cutshot.matches.errors import EntryHasPlayedError, ReplacementTooLateError
from cutshot.matches.models import Match, MatchStatus, Stage
from cutshot.matches.progression import advance_draw
from cutshot.matches.requests import ReplaceEntryRequest
from cutshot.matches.results import reset_match
from cutshot.matches.state import DrawState, require_active_draw, require_active_event
from cutshot.registrations.cancellation import withdraw_registration
from cutshot.registrations.errors import ReplacementInvalidError
from cutshot.registrations.organizer_actions import replace_registration
from cutshot.registrations.waitlist import lock_registration
from cutshot.rules.scoring import Side
from cutshot.users.models import User


async def apply_withdrawals(context: Context, event_id: UUID) -> None:
    """Forfeit the remaining matches of each drawn registration that withdrew or is not confirmed."""
    event = await lock_event(context, event_id)
    if event.draw_published_at and event.status not in (EventStatus.COMPLETED, EventStatus.CANCELLED):
        await refresh_draw(context, event, needs_refetch=True)


async def withdraw_entry(context: Context, user: User, registration_id: UUID) -> None:
    event, registration = await lock_registration(context, registration_id)
    require_active_event(event)
    await withdraw_registration(context, event, registration, user)
    await apply_withdrawals(context, event.id)


def _has_forfeited(match: Match, entry_id: UUID) -> bool:
    winner_id = match.get_side(match.winner_side).registration_id if match.winner_side else None
    return match.status is MatchStatus.FINAL and entry_id in match.entry_ids and winner_id != entry_id


def _substitute_entry(state: DrawState, old_id: UUID, new_id: UUID, actor_id: UUID) -> None:
    def substitute_ids(entry_ids: list[UUID]) -> list[UUID]:
        return [new_id if entry_id == old_id else entry_id for entry_id in entry_ids]

    layout = state.layout
    for match in state.matches:
        # Once a playoff is seeded, the pool results on which it rests stay.
        if _has_forfeited(match, old_id) and not (match.stage is Stage.POOL and layout.bracket_seeds):
            reset_match(state, match, "the side that forfeited was replaced")
        if match.referee_registration_id == old_id:
            match.referee_registration_id = new_id
        for side in Side:
            if match.get_side(side).registration_id == old_id:
                match.set_side(side, replace(match.get_side(side), registration_id=new_id, player_ids=None))
                match.version += 1
                state.log_change(match, "{entry} replaced a no-show", actor_id, new_id)
    state.update_layout(
        entry_ids=substitute_ids(layout.entry_ids),
        pools=[substitute_ids(pool) for pool in layout.pools],
        bracket_seeds={stage: substitute_ids(seeds) for stage, seeds in layout.bracket_seeds.items()},
    )


async def replace_entry(
    context: Context, organizer: User, registration_id: UUID, request: ReplaceEntryRequest
) -> None:
    """The replacement takes over the seed and the matches, including those that were forfeited."""
    event, registration = await lock_registration(context, registration_id)
    require_organizer(event, organizer)
    require_active_draw(event)
    async with edit_draw(context, event, needs_refetch=True) as state:
        if any(match.has_score and registration.id in match.entry_ids for match in state.matches):
            raise EntryHasPlayedError(f"registration_id={registration.id} has a match with a score")
        if request.registration_id in state.layout.entry_ids:
            raise ReplacementInvalidError(f"registration_id={request.registration_id} is already in the draw")
        scored_matches = [match for match in state.matches if match.has_score]
        replacement = await replace_registration(
            context,
            event,
            registration,
            replacement_id=request.registration_id,
            guest_name=request.guest_name,
        )
        state.entries = await load_event_entries(context, event.id)
        _substitute_entry(state, registration.id, replacement.id, organizer.id)
        advance_draw(state)
        if not all(match.has_score for match in scored_matches):
            raise ReplacementTooLateError(
                f"a match that follows a forfeit of registration_id={registration.id} has begun"
            )
