import pytest

from cutshot.core.pagination import PageRequest
from cutshot.courts import corrections
from tests.factories.courts import create_court
from tests.support import get_error


@pytest.fixture
async def suggest_correction(player, runtime):
    court = await create_court(runtime)
    return lambda message="It has lights.": player.post(
        f"/api/courts/{court.id}/corrections", json={"message": message}
    )


async def list_pending(runtime):
    async with runtime.open_context() as context:
        return (await corrections.list_pending_corrections(context, PageRequest())).items


async def decide_correction(runtime, correction, *, is_applied):
    async with runtime.open_context() as context:
        await corrections.decide_correction(context, correction.id, is_applied=is_applied)


async def test_suggestion_is_listed_for_review(runtime, suggest_correction):
    await suggest_correction(" It has lights. ")
    [correction] = await list_pending(runtime)
    assert (correction.court.name, correction.message) == ("Eastside Fieldhouse", "It has lights.")


async def test_blank_suggestion_is_refused(suggest_correction):
    assert get_error(await suggest_correction("  ")) == (422, "invalid_input")


async def test_suggestion_past_the_pending_limit_is_refused(suggest_correction):
    for _ in range(corrections.MAX_PENDING_CORRECTIONS_PER_USER):
        await suggest_correction()
    assert get_error(await suggest_correction()) == (429, "too_many_corrections")


async def test_decided_correction_leaves_the_review_list(runtime, suggest_correction):
    await suggest_correction()
    await decide_correction(runtime, (await list_pending(runtime))[0], is_applied=True)
    assert await list_pending(runtime) == []


async def test_correction_is_decided_once(runtime, suggest_correction):
    await suggest_correction()
    [correction] = await list_pending(runtime)
    await decide_correction(runtime, correction, is_applied=False)
    with pytest.raises(corrections.CorrectionDecidedError):
        await decide_correction(runtime, correction, is_applied=True)


async def test_remove_user_data_deletes_suggestions(player, runtime, suggest_correction):
    await suggest_correction()
    async with runtime.open_context() as context:
        await corrections.remove_user_data(context, player.user.id)
    assert await list_pending(runtime) == []
