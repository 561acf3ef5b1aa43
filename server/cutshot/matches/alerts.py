"""Notifications about the draw: who is next, and changes of the schedule."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from cutshot.context import Context
from cutshot.core.formatting import format_time
from cutshot.events.models import Event
from cutshot.events.service import list_follower_ids
from cutshot.matches.entries import get_player_ids, get_side_name
from cutshot.matches.estimates import PLAYING_DAY_LENGTH, get_pending_matches, truncate_to_minute
from cutshot.matches.models import Match, MatchStatus
from cutshot.matches.state import DrawState
from cutshot.notifications.models import NotificationCategory
from cutshot.notifications.service import NotificationContent, notify_users, send_notifications
from cutshot.rules.scoring import Side

NOTIFICATION_LEAD_TIME = timedelta(minutes=60)
REFRESH_INTERVAL = timedelta(minutes=5)


def _find_next_assignments(state: DrawState) -> list[tuple[Match, UUID]]:
    """Return each (match, registration) whose match is next on its court and for the registration."""
    pending_matches = sorted(
        get_pending_matches(state),
        key=lambda match: (match.status is MatchStatus.SCHEDULED, match.scheduled_at or state.now),
    )
    queued_courts: set[int | None] = set()
    busy_ids: set[UUID] = set()
    assignments = []
    for match in pending_matches:
        if match.status is MatchStatus.SCHEDULED and match.court_number not in queued_courts:
            queued_courts.add(match.court_number)
            if (
                match.has_both_sides
                and (match.scheduled_at or state.now) <= state.now + NOTIFICATION_LEAD_TIME
            ):
                assignments += [
                    (match, entry_id) for entry_id in match.involved_entry_ids if entry_id not in busy_ids
                ]
        busy_ids.update(match.involved_entry_ids)
    return assignments


def _build_next_match_deliveries(
    state: DrawState, match: Match, entry_id: UUID
) -> list[tuple[UUID, NotificationContent]]:
    side = next((side for side in Side if match.get_side(side).registration_id == entry_id), None)
    start_time = format_time(match.scheduled_at or state.now, state.settings.time_zone)
    opponent = match.get_side(side.opponent) if side else None
    opponent_entry = (
        state.entries[opponent.registration_id] if opponent and opponent.registration_id else None
    )
    opponent_text = f" vs {get_side_name(opponent, state.entries)}" if opponent else ""
    content = NotificationContent(
        category=NotificationCategory.MATCH_SCHEDULE,
        title=f"You {'play' if side else 'ref'} next on Court {match.court_number}",
        body=f"{match.round_name}{opponent_text}, at about {start_time}.",
        link=f"matches/{match.id}",
        actor_id=opponent_entry.user_id if opponent_entry and not opponent_entry.team_id else None,
    )
    user_ids = (
        get_player_ids(match.get_side(side), state.entries) if side else state.entries[entry_id].player_ids
    )
    return [(user_id, content) for user_id in user_ids]


async def notify_next_entries(context: Context, state: DrawState) -> None:
    deliveries = []
    for match, entry_id in _find_next_assignments(state):
        if entry_id not in match.notified_ids:
            match.notified_ids = (*match.notified_ids, entry_id)
            deliveries += _build_next_match_deliveries(state, match, entry_id)
    await send_notifications(context, deliveries)


def compute_refresh_deadline(state: DrawState) -> datetime | None:
    """Refresh at intervals during a day's play, and otherwise shortly before the next match."""
    pending_matches = get_pending_matches(state)
    horizon = state.now + NOTIFICATION_LEAD_TIME
    activity_times = [
        *(match.earliest_start_at for match in pending_matches if match.earliest_start_at <= horizon),
        *filter(None, (match.finalized_at or match.started_at for match in state.matches)),
    ]
    is_playing_day = any(time > state.now - PLAYING_DAY_LENGTH for time in activity_times)
    if is_playing_day and any(match.earliest_start_at <= horizon for match in pending_matches):
        return truncate_to_minute(state.now) + REFRESH_INTERVAL
    later_starts = [match.earliest_start_at for match in pending_matches if match.earliest_start_at > horizon]
    return min(later_starts) - NOTIFICATION_LEAD_TIME if later_starts else None


def get_entry_player_ids(state: DrawState, entry_ids: Iterable[UUID]) -> set[UUID]:
    return {user_id for entry_id in entry_ids for user_id in state.entries[entry_id].player_ids}


async def announce_draw_update(context: Context, event: Event, state: DrawState, body: str) -> None:
    """Notify the drawn players and the followers."""
    user_ids = {
        *get_entry_player_ids(state, state.layout.entry_ids),
        *await list_follower_ids(context, event.id),
    }
    content = NotificationContent(
        category=NotificationCategory.TOURNAMENT_UPDATE,
        title=event.name,
        body=body,
        link=f"events/{event.id}",
    )
    await notify_users(context, user_ids - {event.organizer_id}, content)


async def announce_schedule_change(
    context: Context, event: Event, state: DrawState, matches: Iterable[Match], body: str
) -> None:
    """Notify and email those who play or referee in `matches`."""
    entry_ids = {entry_id for match in matches for entry_id in match.involved_entry_ids}
    content = NotificationContent(
        category=NotificationCategory.MATCH_SCHEDULE,
        title=event.name,
        body=body,
        link=f"events/{event.id}",
        is_emailed=True,
    )
    await notify_users(context, get_entry_player_ids(state, entry_ids), content)
