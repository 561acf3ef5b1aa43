import pytest

from cutshot.users.cities import search_cities
from tests.factories.coaching import PROFILE_FIELDS, create_coach
from tests.factories.users import create_user
from tests.support import get_error, record_queries


async def list_coach_names(client, **params):
    page = await client.get_json("/api/coaches", **params)
    return [item["user"]["displayName"] for item in page["items"]]


async def get_review_item(admin):
    (item,) = (await admin.get_json("/api/admin/reviews/coaches"))["items"]
    return item


async def decide_review(admin, item, *, is_approved):
    decision = {"isApproved": is_approved, "reason": "Checked."}
    return await admin.post(f"/api/admin/reviews/coaches/{item['id']}/decision", json=decision)


@pytest.mark.parametrize(("is_approved", "expected"), [(True, ["Test Player"]), (False, [])])
async def test_applicant_is_listed_only_after_approval(player, admin, is_approved, expected):
    await player.put_json("/api/me/coach", PROFILE_FIELDS)
    assert await list_coach_names(admin) == []

    await decide_review(admin, await get_review_item(admin), is_approved=is_approved)

    assert await list_coach_names(admin) == expected


async def test_changed_certification_must_be_verified_again(coach, admin):
    await coach.put_json("/api/me/coach", PROFILE_FIELDS | {"certification": "Beach level 3"})

    assert await list_coach_names(admin) == []
    assert (await get_review_item(admin))["text"] == "Beach level 3"


async def test_other_profile_changes_keep_certification(coach):
    changes = {"certification": " Beach  level 2 ", "price_per_hour_cents": 7000}

    await coach.put_json("/api/me/coach", PROFILE_FIELDS | changes)

    assert (await coach.get_json("/api/me/coach"))["profile"]["isCertified"]


async def test_approval_of_replaced_certification_is_refused(player, admin):
    await player.put_json("/api/me/coach", PROFILE_FIELDS)
    item = await get_review_item(admin)
    await player.put_json("/api/me/coach", PROFILE_FIELDS | {"certification": "Beach level 3"})

    assert (await decide_review(admin, item, is_approved=True)).status_code == 404


async def test_in_app_price_below_minimum_charge_is_refused(coach):
    response = await coach.put("/api/me/coach", json=PROFILE_FIELDS | {"price_per_hour_cents": 10})

    assert get_error(response) == (422, "amount_below_minimum")


@pytest.mark.parametrize("field", ["suspended_at", "deleted_at"])
async def test_inactive_user_is_not_listed(runtime, player, clock, field):
    user = await create_user(runtime, **{field: clock.get_time()})
    await create_coach(runtime, user)

    assert await list_coach_names(player) == []
    assert (await player.get(f"/api/coaches/{user.id}")).status_code == 404


@pytest.mark.parametrize(
    "params",
    [{"surface": "sand"}, {"speciality": "serving"}, {"max_price_cents": 6000}, {"offers_trial": True}],
    ids=["surface", "speciality", "price", "trial"],
)
async def test_filter_selects_matching_coach(player, sign_in_coach, params):
    await sign_in_coach({"display_name": "Match"})
    await sign_in_coach(
        surfaces=["indoor"], specialities=["setting"], price_per_hour_cents=6001, offers_trial=False
    )

    assert await list_coach_names(player, **params) == ["Match"]


async def test_pages_start_with_nearest_city(player, sign_in_coach):
    await sign_in_coach({"display_name": "Ann"}, city_id=search_cities("San Diego")[0].id)
    await sign_in_coach({"display_name": "Zed"}, city_id=search_cities("Durham NC")[0].id)

    first_page = await player.get_json("/api/coaches", limit=1)

    assert await list_coach_names(player, cursor=first_page["nextCursor"]) == ["Ann"]


async def test_list_query_count_is_constant(runtime, player, coach, sign_in_coach):
    with record_queries(runtime) as one_coach_queries:
        await list_coach_names(player)
    await sign_in_coach()

    with record_queries(runtime) as two_coach_queries:
        await list_coach_names(player)

    assert len(two_coach_queries) == len(one_coach_queries)


async def test_saved_availability_sets_next_free_time(player, coach):
    window = {"weekday": 1, "startMinute": 18 * 60, "endMinute": 20 * 60}
    await coach.put_json("/api/me/coach/availability", {"windows": [window], "blockedDates": ["2027-03-02"]})

    profile = await player.get_json(f"/api/coaches/{coach.user.id}")

    assert profile["nextFreeAt"] == "2027-03-09T23:00:00Z"
