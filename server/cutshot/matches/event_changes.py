"""Carries the organizer's edit of an event into its published draw."""

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.matches.draws import redraw_matches, save_seeds
from cutshot.matches.editing import edit_draw
from cutshot.matches.estimates import clear_slots
from cutshot.matches.generation import generate_pool_matches
from cutshot.matches.models import Draw, DrawSettings, MatchStatus
from cutshot.matches.rescheduling import move_dates
from cutshot.matches.state import DrawState, apply_draw_settings, get_draw_settings

# The options that determine which matches exist.
_STRUCTURE_OPTIONS = {
    "has_third_place_match",
    "final_format",
    "pool_size",
    "gold_count_per_pool",
    "has_silver_bracket",
    "matches_per_date",
    "playoff_size",
}


def _get_structure(settings: DrawSettings) -> tuple[object, ...]:
    date_count = settings.recurrence.week_count if settings.recurrence else 1
    return settings.format, date_count, settings.options.model_dump(include=_STRUCTURE_OPTIONS)


def _get_timing(settings: DrawSettings) -> tuple[object, ...]:
    options = settings.options
    return (
        settings.court_count,
        options.has_referees,
        options.pool_match_minutes,
        options.bracket_match_minutes,
    )


def _reassign_pool_referees(state: DrawState) -> None:
    referee_ids = {
        (template.pool_index, template.number): template.referee_registration_id
        for index in range(len(state.layout.pools))
        for template in generate_pool_matches(state, index)
    }
    for match in state.matches:
        if match.status is MatchStatus.SCHEDULED:
            match.referee_registration_id = referee_ids.get((match.pool_index, match.number))


def _update_unstarted_matches(state: DrawState, settings: DrawSettings) -> None:
    old_settings, old_starts = state.settings, state.draw.date_starts
    apply_draw_settings(state.draw, settings)
    move_dates(state, old_starts)
    for match in state.matches:
        if not match.has_score and not match.outcome and match.scoring != state.get_scoring(match.stage):
            match.scoring = state.get_scoring(match.stage)
            match.version += 1
    if settings.options.has_referees != old_settings.options.has_referees:
        _reassign_pool_referees(state)
    if _get_timing(settings) != _get_timing(old_settings):
        clear_slots(state)


async def apply_event_changes(context: Context, event: Event) -> None:
    """A change of structure redraws, and raises DrawLockedError after the first score."""
    draw = await context.session.get(Draw, event.id)
    settings = get_draw_settings(event)
    if draw is None or draw.settings == settings:
        return
    async with edit_draw(context, event, needs_refetch=True) as state:
        if _get_structure(settings) == _get_structure(state.settings):
            _update_unstarted_matches(state, settings)
        else:
            active_ids = [
                entry_id for entry_id in state.layout.entry_ids if state.entries[entry_id].is_active
            ]
            redraw_matches(state, event, active_ids)
            await save_seeds(context, state)
