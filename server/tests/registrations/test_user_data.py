from cutshot.registrations.user_data import remove_user_data
from tests.factories.registrations import register_client
from tests.factories.teams import create_team
from tests.registrations.support import FEE_CENTS, get_status, get_viewer, register_and_pay


async def remove_user(runtime, client):
    async with runtime.open_context() as context:
        await remove_user_data(context, client.user.id)


async def test_own_future_registration_is_refunded(runtime, paid_event, player):
    registration = await register_and_pay(player, paid_event)

    await remove_user(runtime, player)

    assert await get_status(runtime, registration) == "refunded"


async def test_team_keeps_registration_under_longest_standing_member(
    runtime, make_event, player, second_player, third_player
):
    event = await make_event(team_size=3, fee_cents=FEE_CENTS)
    team = await create_team(runtime, player.user, second_player.user, third_player.user)
    await register_and_pay(player, event, teamId=str(team.id))

    await remove_user(runtime, player)

    viewer = await get_viewer(second_player, event)
    assert viewer["canManage"] is True
    assert viewer["registration"].items() >= {"status": "confirmed", "isShort": True}.items()


async def test_team_with_no_other_member_is_disbanded_and_cancelled(
    runtime, make_event, player, second_player
):
    team = await create_team(runtime, player.user, second_player.user)
    registration = await register_client(player, await make_event(team_size=2), teamId=str(team.id))
    await remove_user(runtime, second_player)

    await remove_user(runtime, player)

    assert (await player.get_json(f"/api/teams/{team.id}"))["isDisbanded"] is True
    assert await get_status(runtime, registration) == "cancelled"
