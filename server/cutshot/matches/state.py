"""An event's draw in memory. The modules that take a DrawState and no Context do no I/O."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from cutshot.context import Context
from cutshot.core.enums import Surface
from cutshot.core.errors import NotFoundError
from cutshot.events.models import Event, EventStatus
from cutshot.matches.entries import Entries, load_event_entries
from cutshot.matches.errors import DrawNotPublishedError, EventClosedError
from cutshot.matches.models import Draw, DrawLayout, DrawSettings, Match, Stage
from cutshot.rules.brackets import Bracket, generate_double_elimination, generate_single_elimination
from cutshot.rules.formats import EventFormat, ScoringFormat
from cutshot.rules.league_dates import generate_league_dates
from cutshot.rules.scoring import get_default_scoring

_LOCK_MATCH_EVENT = (
    select(Event)
    .where(Event.id == select(Match.event_id).where(Match.id == bindparam("match_id")).scalar_subquery())
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
_SELECT_MATCH = select(Match).where(Match.id == bindparam("match_id"))
_SELECT_DRAW = select(Draw).where(Draw.event_id == bindparam("event_id"))
_SELECT_MATCHES = (
    select(Match)
    .where(Match.event_id == bindparam("event_id"))
    .order_by(Match.stage != Stage.POOL, Match.stage, Match.pool_index, Match.number)
)


@dataclass
class DrawState:
    draw: Draw
    entries: Entries
    matches: list[Match]
    now: datetime
    # MatchChange rows that are not saved yet.
    changes: list[dict[str, object]] = field(default_factory=list)

    @property
    def settings(self) -> DrawSettings:
        return self.draw.settings

    @property
    def layout(self) -> DrawLayout:
        return self.draw.layout

    @property
    def is_league(self) -> bool:
        return self.settings.recurrence is not None

    @property
    def has_score(self) -> bool:
        return any(match.has_score for match in self.matches)

    def update_layout(self, **values: object) -> None:
        self.draw.layout = self.layout.model_copy(update=values)

    def get_matches(self, stage: Stage) -> list[Match]:
        return [match for match in self.matches if match.stage is stage]

    def get_withdrawn_ids(self) -> set[UUID]:
        """A drawn registration that was cancelled or refunded counts as withdrawn."""
        return {entry_id for entry_id in self.layout.entry_ids if not self.entries[entry_id].is_active}

    def get_bracket(self, stage: Stage) -> Bracket:
        size, options = self.layout.bracket_sizes[stage], self.settings.options
        if self.settings.format is EventFormat.DOUBLE_ELIMINATION:
            return generate_double_elimination(size, options.final_format)
        return generate_single_elimination(size, has_third_place_match=options.has_third_place_match)

    def get_scoring(self, stage: Stage) -> ScoringFormat:
        options = self.settings.options
        scoring = options.pool_scoring if stage is Stage.POOL else options.bracket_scoring
        return scoring or get_default_scoring(is_indoor=self.settings.is_indoor)

    def get_duration(self, stage: Stage) -> timedelta:
        options = self.settings.options
        minutes = options.pool_match_minutes if stage is Stage.POOL else options.bracket_match_minutes
        return timedelta(minutes=minutes)

    def log_change(
        self, match: Match, template: str, actor_id: UUID | None = None, registration_id: UUID | None = None
    ) -> None:
        self.changes.append(
            {
                "match_id": match.id,
                "actor_id": actor_id,
                "template": template,
                "registration_id": registration_id,
                "created_at": self.now,
            }
        )


def get_draw_settings(event: Event) -> DrawSettings:
    return DrawSettings(
        format=EventFormat.ROUND_ROBIN if event.recurrence or not event.format else event.format,
        options=event.draw_options,
        recurrence=event.recurrence,
        start_at=event.start_at,
        time_zone=event.time_zone,
        court_count=event.court_count,
        is_indoor=event.surface is Surface.INDOOR,
    )


def generate_date_starts(settings: DrawSettings) -> list[datetime]:
    if settings.recurrence is None:
        return [settings.start_at]
    return generate_league_dates(settings.start_at, settings.time_zone, settings.recurrence)


def create_empty_draw(event_id: UUID, settings: DrawSettings) -> Draw:
    layout = DrawLayout(entry_ids=[], pools=[], bracket_sizes={}, bracket_seeds={})
    return Draw(
        event_id=event_id, settings=settings, layout=layout, date_starts=generate_date_starts(settings)
    )


async def load_draw_state(context: Context, event: Event) -> DrawState:
    """A pickup game, and an event with no published draw, get an empty Draw that is not in the session."""
    draw = await context.session.scalar(_SELECT_DRAW, {"event_id": event.id})
    return DrawState(
        draw=draw or create_empty_draw(event.id, get_draw_settings(event)),
        entries=await load_event_entries(context, event.id),
        matches=list(await context.session.scalars(_SELECT_MATCHES, {"event_id": event.id})),
        now=context.now,
    )


async def get_match_or_raise(context: Context, match_id: UUID) -> Match:
    match = await context.session.scalar(_SELECT_MATCH, {"match_id": match_id})
    if match is None:
        raise NotFoundError(f"match_id={match_id} does not exist")
    return match


async def _lock_match_event(context: Context, match_id: UUID) -> Event:
    event = await context.session.scalar(_LOCK_MATCH_EVENT, {"match_id": match_id})
    if event is None:
        raise NotFoundError(f"match_id={match_id} does not exist")
    return event


async def lock_match(context: Context, match_id: UUID) -> tuple[Event, Match]:
    """Lock the match's event, then read the match, so that it reflects every earlier write."""
    return await _lock_match_event(context, match_id), await get_match_or_raise(context, match_id)


async def lock_match_with_draw(context: Context, match_id: UUID) -> tuple[Event, Match, DrawState]:
    """Like `lock_match`, for a write that always needs the whole draw."""
    event = await _lock_match_event(context, match_id)
    state = await load_draw_state(context, event)
    match = next((match for match in state.matches if match.id == match_id), None)
    if match is None:
        raise NotFoundError(f"match_id={match_id} was deleted")
    return event, match, state


def require_active_event(event: Event) -> None:
    if event.status in (EventStatus.DRAFT, EventStatus.COMPLETED, EventStatus.CANCELLED):
        raise EventClosedError(f"event_id={event.id} has status={event.status}")


def require_active_draw(event: Event) -> None:
    require_active_event(event)
    if event.draw_published_at is None:
        raise DrawNotPublishedError(f"event_id={event.id} has no published draw")


def apply_draw_settings(draw: Draw, settings: DrawSettings) -> None:
    """Skipped and postponed dates are kept unless the series of dates itself has changed."""
    if generate_date_starts(settings) != generate_date_starts(draw.settings):
        draw.date_starts = generate_date_starts(settings)
    draw.settings = settings
