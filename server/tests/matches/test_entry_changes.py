from cutshot.registrations.models import RegistrationStatus
from cutshot.rules.formats import EventFormat
from tests.factories.matches import get_names
from tests.factories.registrations import create_registration
from tests.factories.users import create_user
from tests.support import get_error


async def withdraw_seed(tournament, seed):
    await tournament.organizer.post_json(
        f"/api/registrations/{tournament.registration_ids[seed - 1]}/withdrawal"
    )


async def replace_seed(tournament, seed, **body):
    path = f"/api/registrations/{tournament.registration_ids[seed - 1]}/replacement"
    return await tournament.organizer.post(path, json=body)


async def test_withdrawal_forfeits_the_remaining_pool_matches(create_tournament):
    tournament = await create_tournament(4, EventFormat.ROUND_ROBIN)
    await tournament.play_match("Match 1")

    await withdraw_seed(tournament, 1)

    outcomes = [match["outcome"] for match in (await tournament.get_draw())["matches"]]
    assert outcomes == ["played", None, "forfeit", None, None, "forfeit"]


async def test_withdrawn_entry_loses_its_referee_duties(create_tournament):
    tournament = await create_tournament(4, EventFormat.ROUND_ROBIN)

    await withdraw_seed(tournament, 1)

    assert (await tournament.get_match("Match 2"))["refereeName"] == "P3"


async def test_withdrawn_entry_forfeits_once_its_opponent_is_known(create_tournament):
    tournament = await create_tournament(3)
    await withdraw_seed(tournament, 1)

    await tournament.play_match("SF 2")

    final = await tournament.get_match("Final")
    assert (final["outcome"], final["winnerSide"]) == ("forfeit", "b")


async def test_cancelled_registration_forfeits_like_a_withdrawal(create_tournament, sign_in):
    tournament = await create_tournament(4)
    player = await sign_in(tournament.users[0])

    await player.post_json(f"/api/registrations/{tournament.registration_ids[0]}/cancellation", {})

    assert get_names(await tournament.get_match("Final"))[0] == "P4"


async def test_waitlisted_entry_takes_over_the_seed_of_a_no_show(runtime, create_tournament):
    tournament = await create_tournament(4)
    user = await create_user(runtime, display_name="Reserve")
    reserve = await create_registration(runtime, tournament.event, user, status=RegistrationStatus.WAITLISTED)

    await replace_seed(tournament, 4, registrationId=str(reserve.id))

    side = (await tournament.get_match("SF 1"))["sideB"]
    assert (side["name"], side["seed"]) == ("Reserve", 4)


async def test_replacement_reopens_the_match_that_the_no_show_forfeited(create_tournament):
    tournament = await create_tournament(4)
    await withdraw_seed(tournament, 4)

    await replace_seed(tournament, 4, guestName="Walk Up")

    match = await tournament.get_match("SF 1")
    assert (match["status"], *get_names(match)) == ("scheduled", "P1", "Walk Up")


async def test_match_with_a_guest_is_not_rated(create_tournament):
    tournament = await create_tournament(2)
    await replace_seed(tournament, 2, guestName="Walk Up")

    await tournament.play_match("Final")

    assert await tournament.get_ratings() == [None, None]


async def test_entry_that_has_played_cannot_be_replaced(create_tournament):
    tournament = await create_tournament(4)
    await tournament.play_match("SF 1")

    assert get_error(await replace_seed(tournament, 1, guestName="Walk Up")) == (409, "entry_has_played")


async def test_replacement_is_refused_once_the_match_after_the_forfeit_has_begun(create_tournament):
    tournament = await create_tournament(4)
    await withdraw_seed(tournament, 4)
    await tournament.play_ready_matches()

    assert get_error(await replace_seed(tournament, 4, guestName="Walk Up")) == (409, "replacement_too_late")


async def test_drawn_entry_cannot_replace_another(create_tournament):
    tournament = await create_tournament(4)

    response = await replace_seed(tournament, 4, registrationId=tournament.registration_ids[0])

    assert get_error(response) == (422, "replacement_invalid")
