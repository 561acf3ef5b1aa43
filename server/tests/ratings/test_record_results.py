import asyncio
from random import Random
from uuid import uuid4

import pytest
from sqlalchemy import select

from cutshot.core.enums import Division
from cutshot.ratings.models import RatingHistory
from cutshot.ratings.service import MatchResult, get_player_ratings, record_results
from tests.factories.events import create_event
from tests.factories.users import create_user
from tests.support import fetch_all


@pytest.fixture
async def user_ids(runtime):
    return [(await create_user(runtime, display_name=name)).id for name in "ABCDEF"]


@pytest.fixture
async def record(runtime, organizer):
    event = await create_event(runtime, organizer.user)

    async def record_in_transaction(*results, removed_match_ids=(), division=Division.BB):
        async with runtime.open_context() as context:
            await record_results(context, division, event.id, results, removed_match_ids)

    return record_in_transaction


async def get_values(runtime, user_ids, division=Division.BB):
    async with runtime.open_context() as context:
        ratings = await get_player_ratings(context, division, user_ids)
    return [ratings[user_id].value for user_id in user_ids]


async def get_history(runtime, division=Division.BB):
    statement = select(RatingHistory).filter_by(division=division).order_by("sequence", "user_id")
    return [
        (row.user_id, row.rating_before, row.rating_after, row.match_count_before)
        for row in await fetch_all(runtime, statement)
    ]


async def test_repeated_result_is_rated_once(runtime, record, user_ids):
    result = MatchResult(uuid4(), user_ids[:1], user_ids[1:2])

    await record(result)
    await record(result)

    assert await get_values(runtime, user_ids[:2]) == [1520, 1480]
    assert len(await get_history(runtime)) == 2


async def test_reversed_result_carries_through_later_match(runtime, record, user_ids):
    a, b, c = user_ids[:3]
    first_match_id = uuid4()
    await record(MatchResult(first_match_id, [a], [b]))
    await record(MatchResult(uuid4(), [a], [c]))

    await record(MatchResult(first_match_id, [b], [a]))

    assert await get_values(runtime, [a, b, c]) == [1501, 1520, 1479]


async def test_removed_result_restores_initial_ratings(runtime, record, user_ids):
    result = MatchResult(uuid4(), user_ids[:1], user_ids[1:2])
    await record(result)

    await record(removed_match_ids=[result.match_id])

    assert await get_values(runtime, user_ids[:2]) == [1500, 1500]
    assert await get_history(runtime) == []


async def test_result_leaves_other_divisions_unchanged(runtime, record, user_ids):
    await record(MatchResult(uuid4(), user_ids[:1], user_ids[1:2]))

    assert await get_values(runtime, user_ids[:2], Division.A) == [1500, 1500]


async def test_concurrent_results_of_one_player_chain_their_history(runtime, record, user_ids):
    results = [MatchResult(uuid4(), user_ids[:1], [opponent_id]) for opponent_id in user_ids[1:]]

    await asyncio.gather(*map(record, results))

    history = [row for row in await get_history(runtime) if row[0] == user_ids[0]]
    assert [row[1] for row in history[1:]] == [row[2] for row in history[:-1]]


async def test_corrected_history_equals_replay_from_start(runtime, record, user_ids):
    random = Random(1)

    def create_result(match_id):
        players = random.sample(user_ids, 4) if random.random() < 0.9 else []
        return MatchResult(match_id, players[:2], players[2:])

    results = {match_id: create_result(match_id) for match_id in (uuid4() for _ in range(40))}
    await record(*results.values())
    for _ in range(8):
        corrected_id, removed_id = random.sample(list(results), 2)
        results[corrected_id] = create_result(corrected_id)
        del results[removed_id]
        await record(results[corrected_id], removed_match_ids=[removed_id])

    for result in results.values():
        await record(MatchResult(uuid4(), result.winner_ids, result.loser_ids), division=Division.A)

    assert await get_history(runtime) == await get_history(runtime, Division.A)
    assert await get_values(runtime, user_ids) == await get_values(runtime, user_ids, Division.A)


async def test_history_route_names_opponents_newest_first(record, user_ids, player):
    a, b, c = user_ids[:3]
    await record(MatchResult(uuid4(), [a], [b]), MatchResult(uuid4(), [c], [a]))

    page = await player.get_json(f"/api/players/{a}/ratings/BB/history")

    assert [(item["hasWon"], item["opponentNames"]) for item in page["items"]] == [
        (False, ["C"]),
        (True, ["B"]),
    ]
