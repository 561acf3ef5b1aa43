"""An event's registrations, as the draw sees them."""

from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from cutshot.context import Context
from cutshot.matches.models import Match, MatchSide
from cutshot.registrations.models import LineupMember, Registration, RegistrationStatus
from cutshot.registrations.queries import REGISTRATION_NAME
from cutshot.rules.scoring import Side
from cutshot.teams.models import Team, TeamMember
from cutshot.users.models import User


@dataclass(slots=True)
class Entry:
    id: UUID
    name: str
    status: RegistrationStatus = RegistrationStatus.CONFIRMED
    has_withdrawn: bool = False
    user_id: UUID | None = None
    team_id: UUID | None = None
    seed: int | None = None
    final_rank: int | None = None
    player_ids: list[UUID] = field(default_factory=list)
    captain_ids: list[UUID] = field(default_factory=list)

    @property
    def is_active(self) -> bool:
        return self.status is RegistrationStatus.CONFIRMED and not self.has_withdrawn

    def is_captain(self, user_id: UUID) -> bool:
        return user_id in self.captain_ids if self.team_id else user_id == self.user_id


Entries = dict[UUID, Entry]

_SELECT_ENTRIES = (
    select(
        Registration.id,
        REGISTRATION_NAME.label("name"),
        Registration.status,
        Registration.withdrawn_at.is_not(None).label("has_withdrawn"),
        Registration.user_id,
        Registration.team_id,
        Registration.seed,
        Registration.final_rank,
        func.array(
            select(LineupMember.user_id)
            .where(LineupMember.registration_id == Registration.id)
            .scalar_subquery()
        ).label("player_ids"),
        func.array(
            select(TeamMember.user_id)
            .where(TeamMember.team_id == Registration.team_id, TeamMember.is_captain)
            .scalar_subquery()
        ).label("captain_ids"),
    )
    .outerjoin(Team, Team.id == Registration.team_id)
    .outerjoin(User, User.id == Registration.user_id)
    .order_by(Registration.sequence)
)
_SELECT_EVENT_ENTRIES = _SELECT_ENTRIES.where(Registration.event_id == bindparam("event_id"))
_SELECT_ENTRIES_BY_ID = _SELECT_ENTRIES.where(Registration.id == any_(bindparam("ids", type_=ARRAY(Uuid))))


async def load_event_entries(context: Context, event_id: UUID) -> Entries:
    """Return the registrations of every status, in registration order."""
    rows = await context.session.execute(_SELECT_EVENT_ENTRIES, {"event_id": event_id})
    return {row.id: Entry(**row._asdict()) for row in rows}


async def load_match_entries(context: Context, match: Match, other_ids: Collection[UUID] = ()) -> Entries:
    ids = {
        *match.involved_entry_ids,
        *match.side_a.pickup_entry_ids,
        *match.side_b.pickup_entry_ids,
        *other_ids,
    }
    rows = await context.session.execute(_SELECT_ENTRIES_BY_ID, {"ids": list(ids)})
    return {row.id: Entry(**row._asdict()) for row in rows}


def get_side_entries(side: MatchSide, entries: Entries) -> list[Entry]:
    entry_ids = [side.registration_id] if side.registration_id else side.pickup_entry_ids
    return [entries[entry_id] for entry_id in entry_ids]


def get_side_name(side: MatchSide, entries: Entries) -> str:
    return " & ".join(entry.name for entry in get_side_entries(side, entries)) or side.placeholder or "Bye"


def get_player_ids(side: MatchSide, entries: Entries) -> tuple[UUID, ...]:
    if side.player_ids is not None:
        return side.player_ids
    return tuple(user_id for entry in get_side_entries(side, entries) for user_id in entry.player_ids)


def has_guest(match: Match, entries: Entries) -> bool:
    sides = (match.side_a, match.side_b)
    return any(entry.user_id is None for side in sides for entry in get_side_entries(side, entries))


def find_player_side(match: Match, entries: Entries, user_id: UUID) -> Side | None:
    return next((side for side in Side if user_id in get_player_ids(match.get_side(side), entries)), None)
