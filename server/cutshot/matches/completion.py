"""Closes the draw of a locked event that is being completed or cancelled."""

from cutshot.context import Context
from cutshot.events.models import Event
from cutshot.matches.alerts import get_entry_player_ids
from cutshot.matches.editing import UP_NEXT_TAG, save_final_ranks, void_unfinished_matches
from cutshot.matches.state import DrawState, load_draw_state


async def void_unplayed_matches(context: Context, event: Event) -> DrawState:
    state = await load_draw_state(context, event)
    void_unfinished_matches(state)
    context.invalidate_tags(get_entry_player_ids(state, state.layout.entry_ids), UP_NEXT_TAG)
    return state


async def finalize_draw(context: Context, event: Event) -> None:
    await save_final_ranks(context, await void_unplayed_matches(context, event))
