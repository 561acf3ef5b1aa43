import pytest

from cutshot.events.models import EventType
from tests.factories.matches import get_names
from tests.support import get_error


@pytest.fixture
async def game(create_tournament):
    return await create_tournament(5, None, type=EventType.PICKUP, is_published=False)


async def record_match(game, indexes_a=(0, 1), indexes_b=(2, 3), sets=({"a": 21, "b": 17},)):
    body = {
        "writeId": "write-1",
        "sideA": [game.registration_ids[index] for index in indexes_a],
        "sideB": [game.registration_ids[index] for index in indexes_b],
        "sets": sets,
    }
    return await game.organizer.post(f"{game.path}/pickup-matches", json=body)


async def test_recorded_match_rates_both_sides(game):
    await record_match(game)

    assert await game.get_ratings() == [1520, 1520, 1480, 1480, None]


async def test_repeated_write_records_one_match(game):
    for _ in range(2):
        await record_match(game)

    assert [get_names(match) for match in (await game.get_draw())["matches"]] == [("P1 & P2", "P3 & P4")]


async def test_player_cannot_be_on_both_sides(game):
    assert get_error(await record_match(game, indexes_b=(1, 2))) == (422, "pickup_sides_invalid")


async def test_sets_are_validated(game):
    assert get_error(await record_match(game, sets=[{"a": 21, "b": 20}])) == (422, "set_margin_too_small")


async def test_correction_reverses_the_ratings(game):
    await record_match(game)

    await game.play_match("Match 1", [{"a": 17, "b": 21}])

    assert await game.get_ratings() == [1480, 1480, 1520, 1520, None]


async def test_deleted_match_is_no_longer_rated(game):
    match = (await record_match(game)).json()

    await game.organizer.request_json("DELETE", f"/api/pickup-matches/{match['id']}")

    assert await game.get_ratings() == [None] * 5
