from cutshot.users import roles
from cutshot.users.models import Role
from dev.accounts import DEV_LOGINS, get_or_create_account
from dev.demo.state import DemoState

FIRST_NAMES = """Theo Priya Jordan Luis Ana Sam Dev Kim Noah Elena Marcus Tess Owen Zoe Caleb Nina Isaac Chloé
Mateo Hana Eli Sofia Wes Imani Cole Ruby Andre June Felix Lena Troy Mina""".split()  # noqa: SIM905
LAST_NAMES = """Lane Raman Okafor Torres Kowal Whitt Nair Dunn Pierce Vega Hale Moreno Banks Ito Frost Adler
Quinn Shah Boyd Lindqvist Park Ellis Marsh Diaz Kerr Osei Tran Wolfe Reyes Sato Nash""".split()  # noqa: SIM905
PLAYER_COUNT = 96


async def create_demo_users(state: DemoState) -> None:
    state.clock.set_time(state.get_local_time(-180, 12))
    async with state.runtime.open_context() as context:
        for login in DEV_LOGINS:
            user = await get_or_create_account(context, login.username, login.display_name, login.roles)
            state.login_ids[login.username] = user.id
        for index in range(PLAYER_COUNT):
            first_name = FIRST_NAMES[index % len(FIRST_NAMES)]
            last_name = LAST_NAMES[index % len(LAST_NAMES)]
            username = f"{first_name[:3]}.{last_name}".lower()
            user = await get_or_create_account(context, username, f"{first_name} {last_name}")
            state.player_ids.append(user.id)

    state.clock.set_time(state.get_local_time(-1, 18))
    async with state.runtime.open_context() as context:
        applicant = await get_or_create_account(context, "dana.fields", "Dana Fields")
        note = "I run the Thursday grass league in Cary, about 20 teams a season."
        await roles.request_role(context, applicant, Role.ORGANIZER, note)
