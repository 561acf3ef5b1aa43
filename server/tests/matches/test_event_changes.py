from datetime import timedelta

import pytest

from cutshot.events.service import lock_event
from cutshot.matches.errors import DrawLockedError
from cutshot.matches.event_changes import apply_event_changes
from cutshot.rules.formats import DrawOptions, EventFormat


async def change_event(runtime, tournament, **fields):
    async with runtime.open_context() as context:
        event = await lock_event(context, tournament.event.id)
        for name, value in fields.items():
            setattr(event, name, value)
        await apply_event_changes(context, event)
    return (await tournament.get_draw())["matches"]


async def test_new_scoring_format_applies_to_unstarted_matches_only(runtime, create_tournament):
    tournament = await create_tournament(4)
    await tournament.add_points(await tournament.get_match("SF 1"), "a")

    matches = await change_event(
        runtime, tournament, draw_options=DrawOptions(bracket_scoring={"set_count": 1})
    )

    assert [match["scoring"]["setCount"] for match in matches] == [3, 1, 1]


async def test_new_start_moves_the_schedule(runtime, create_tournament):
    tournament = await create_tournament(2)

    matches = await change_event(runtime, tournament, start_at=tournament.event.start_at - timedelta(days=1))

    assert matches[0]["scheduledAt"] == "2027-03-07T15:00:00Z"


async def test_turning_referees_off_lets_a_pool_use_two_courts(runtime, create_tournament):
    tournament = await create_tournament(4, EventFormat.ROUND_ROBIN)

    matches = await change_event(runtime, tournament, draw_options=DrawOptions(has_referees=False))

    assert len({match["scheduledAt"] for match in matches}) == 3


async def test_new_format_redraws_before_the_first_score(runtime, create_tournament):
    tournament = await create_tournament(4)

    assert len(await change_event(runtime, tournament, format=EventFormat.ROUND_ROBIN)) == 6


async def test_new_format_is_refused_after_the_first_score(runtime, create_tournament):
    tournament = await create_tournament(4)
    await tournament.play_match("SF 1")

    with pytest.raises(DrawLockedError):
        await change_event(runtime, tournament, format=EventFormat.ROUND_ROBIN)
