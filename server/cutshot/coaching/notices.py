"""The wording of the notifications about coach sessions."""

from uuid import UUID

from cutshot.coaching.models import CoachSession, SessionCancellationCause
from cutshot.context import Context
from cutshot.core.formatting import format_date_time
from cutshot.notifications.models import NotificationCategory
from cutshot.notifications.service import NotificationContent, notify_users
from cutshot.users.models import User

# (title, body). In a body, {name} is the other participant, and {session} and {time} describe the session.
Template = tuple[str, str]

REQUEST_RECEIVED = ("New session request", "{name} asked for a {session} on {time}. Accept or decline it.")
REQUEST_SENT = ("Request sent", "You asked {name} for a {session} on {time}. We’ll tell you when they reply.")
REQUEST_ACCEPTED = ("Session confirmed", "{name} accepted your {session} on {time}.")
NOTE_WRITTEN = ("New progress note", "{name} wrote a note about your {session} on {time}.")
CANCELLATION_TEMPLATES = {
    SessionCancellationCause.PLAYER: ("Session cancelled", "{name} cancelled their {session} on {time}."),
    SessionCancellationCause.COACH: ("Session cancelled", "{name} cancelled your {session} on {time}."),
    SessionCancellationCause.DECLINED: ("Request declined", "{name} can’t make your {session} on {time}."),
    SessionCancellationCause.UNANSWERED: (
        "Request expired",
        "{name} didn’t reply in time about your {session} on {time}.",
    ),
}


def get_session_link(coach_session: CoachSession) -> str:
    return f"sessions/{coach_session.id}"


def format_session_kind(coach_session: CoachSession) -> str:
    minutes = int((coach_session.end_at - coach_session.start_at).total_seconds()) // 60
    return "free trial" if coach_session.is_trial else f"{minutes}-minute session"


async def notify_participant(
    context: Context, coach_session: CoachSession, recipient_id: UUID, template: Template
) -> None:
    is_for_coach = recipient_id == coach_session.coach_id
    peer = await context.session.get_one(
        User, coach_session.player_id if is_for_coach else coach_session.coach_id
    )
    title, body = template
    content = NotificationContent(
        category=NotificationCategory.BOOKING_CONFIRMATION,
        title=title,
        body=body.format(
            name=peer.display_name,
            session=format_session_kind(coach_session),
            time=format_date_time(coach_session.start_at, coach_session.time_zone),
        ),
        link=get_session_link(coach_session),
        is_emailed=template != NOTE_WRITTEN,
        # A deleted peer's name is already anonymous, and the notice has to outlive that deletion.
        actor_id=None if peer.deleted_at else peer.id,
    )
    await notify_users(context, [recipient_id], content)
