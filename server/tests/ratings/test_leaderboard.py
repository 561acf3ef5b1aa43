from cutshot.core.enums import Division
from cutshot.ratings.models import Rating
from tests.factories.users import create_user
from tests.support import insert_rows


async def create_rating(runtime, value, match_count=5, user=None, division=Division.BB):
    user = user or await create_user(runtime)
    now = runtime.integrations.clock.get_time()
    await insert_rows(
        runtime,
        Rating(user_id=user.id, division=division, value=value, match_count=match_count, updated_at=now),
    )


async def test_equal_ratings_share_rank_across_pages(runtime, player):
    for value in [1600, 1550, 1550, 1550, 1500, 1500, 1400]:
        await create_rating(runtime, value)

    first_page = await player.get_json("/api/rankings/BB", limit=2)
    second_page = await player.get_json("/api/rankings/BB", cursor=first_page["nextCursor"])

    assert [row["rank"] for row in first_page["items"] + second_page["items"]] == [1, 2, 2, 2, 5, 5, 7]


async def test_player_with_three_matches_needs_two_more(runtime, player):
    await create_rating(runtime, 1560, match_count=3, user=player.user)

    page = await player.get_json("/api/rankings/BB")

    assert page["items"] == []
    assert (page["viewer"]["rank"], page["viewer"]["remainingMatchCount"]) == (None, 2)


async def test_viewer_rank_counts_ranked_players_of_the_division(runtime, player):
    await create_rating(runtime, 1500, user=player.user)
    await create_rating(runtime, 1600)
    await create_rating(runtime, 1700, match_count=4)
    await create_rating(runtime, 1800, division=Division.A)

    assert (await player.get_json("/api/rankings/BB"))["viewer"]["rank"] == 2


async def test_player_ratings_list_most_played_division_first(runtime, player):
    await create_rating(runtime, 1500, match_count=2, user=player.user, division=Division.A)
    await create_rating(runtime, 1500, match_count=9, user=player.user)

    response = await player.get_json(f"/api/players/{player.user.id}/ratings")

    assert [rating["division"] for rating in response["ratings"]] == ["BB", "A"]
