"""The demo's teams. Each division has its own players, so that every leaderboard fills up."""

from dataclasses import dataclass
from uuid import UUID

from cutshot.core.enums import Division
from cutshot.teams import roster
from cutshot.teams import service as teams
from cutshot.users.service import get_user_or_raise
from dev.demo.state import DemoState

DOUBLES_TEAM_NAMES = [
    "Net Gains",
    "Sandstorm",
    "Kiss My Ace",
    "Dig Dynasty",
    "Sets on the Beach",
    "Two Bump Chumps",
    "Served Hot",
    "Pancake House",
    "Cut & Roll",
    "Side Out Society",
    "Tool Time",
    "High Liners",
    "Sandbaggers",
    "Six Pack",
    "Jump Floaters",
    "Pokey Business",
    "Dune Squad",
    "Ace Ventures",
    "The Joust",
    "Bump Day",
    "Spike Tyson",
    "Deep Dish",
    "Tape Worms",
    "Sky Ballers",
    "Roof Raisers",
    "Hits & Giggles",
    "Shank Redemption",
    "Line Dancers",
    "Pepper Jack",
    "Chester Draws",
    "Sand Dollars",
    "Free Ballers",
    "Campfire Crew",
    "Cobra Kai",
    "Seam Stress",
    "Low Tide",
    "Butter Sets",
    "Tomahawks",
    "Dig Lebowski",
    "Wind Advisory",
    "Off the Block",
    "Trickle Aces",
    "Good Side Only",
    "Hot Feet",
    "Net Results",
    "Angle Management",
    "Sunday Servers",
]
SQUAD_NAMES = [
    "Grass Stains",
    "Lawn Order",
    "Quad Goals",
    "Turf Wars",
    "Mow Problems",
    "Four Hits",
    "Hardwood Heroes",
]
SQUAD_SIZE = 7

# The index in DOUBLES_TEAM_NAMES from which each division takes its teams.
DIVISION_OFFSETS = {
    Division.BB: 0,
    Division.B: 12,
    Division.A: 17,
    Division.AA: 27,
    Division.OPEN: 31,
    Division.C: 37,
    Division.NOVICE: 41,
}


@dataclass(frozen=True)
class DemoTeam:
    id: UUID
    # The captain is first.
    member_ids: list[UUID]


@dataclass(frozen=True)
class DemoTeams:
    maya_team: DemoTeam
    doubles_teams: list[DemoTeam]
    squads: list[DemoTeam]


async def create_team(state: DemoState, name: str, member_ids: list[UUID]) -> DemoTeam:
    async with state.runtime.open_context() as context:
        captain, *members = [await get_user_or_raise(context, user_id) for user_id in member_ids]
        team = await teams.create_team(context, captain, name)
        for member in members:
            await teams.join_team(context, member, team.share_code)
    return DemoTeam(team.id, member_ids)


async def invite_player(state: DemoState, demo_team: DemoTeam, user_id: UUID) -> None:
    async with state.runtime.open_context() as context:
        captain = await get_user_or_raise(context, demo_team.member_ids[0])
        await roster.invite_user(context, await teams.lock_team(context, demo_team.id), captain, user_id)


async def create_demo_teams(state: DemoState) -> DemoTeams:
    state.clock.set_time(state.get_local_time(-120, 12))
    maya_id = state.login_ids["maya"]
    partner_ids, player_ids = state.player_ids[:2], state.player_ids[2:]
    demo_teams = DemoTeams(
        maya_team=await create_team(state, "Block Party", [maya_id, *partner_ids]),
        doubles_teams=[
            await create_team(state, name, player_ids[2 * index : 2 * index + 2])
            for index, name in enumerate(DOUBLES_TEAM_NAMES)
        ],
        squads=[
            await create_team(state, name, player_ids[SQUAD_SIZE * index : SQUAD_SIZE * (index + 1)])
            for index, name in enumerate(SQUAD_NAMES)
        ],
    )
    state.clock.set_time(state.get_local_time(-1, 20))
    await invite_player(state, demo_teams.squads[-1], maya_id)
    await invite_player(state, demo_teams.maya_team, player_ids[-1])
    return demo_teams
