"""CSV export of an event's registrations, and the signed link from which a phone's browser downloads it."""

import csv
import io
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import jwt

from cutshot.auth.sessions import TOKEN_ALGORITHM, load_signing_key
from cutshot.context import Context
from cutshot.core.errors import NotFoundError
from cutshot.core.text import normalize_for_search
from cutshot.events.models import Event
from cutshot.registrations.models import Registration, RegistrationStatus
from cutshot.registrations.responses import build_registrations, select_registration_rows
from cutshot.registrations.schemas import PaymentState, RegistrationResponse

TOKEN_AUDIENCE = "registration-export"
TOKEN_LIFETIME = timedelta(minutes=5)
FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")
# Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
BYTE_ORDER_MARK = "\ufeff"

HEADER = ["Entry", "Players", "Status", "Waitlist position", "Fee", "Payment", "Checked in", "Registered"]
STATUS_LABELS = {
    RegistrationStatus.PENDING_PAYMENT: "Awaiting payment",
    RegistrationStatus.CONFIRMED: "Confirmed",
    RegistrationStatus.WAITLISTED: "Waitlisted",
    RegistrationStatus.REFUNDED: "Refunded",
    RegistrationStatus.CANCELLED: "Cancelled",
}
PAYMENT_LABELS = {
    PaymentState.NOT_DUE: "",
    PaymentState.UNPAID: "Unpaid",
    PaymentState.PAID_IN_APP: "Paid in the app",
    PaymentState.PAID_IN_PERSON: "Paid in person",
    PaymentState.WAIVED: "Approved without payment",
}


def create_download_token(context: Context, event: Event) -> str:
    # `exp` is not used, because PyJWT compares it with the system clock and not with `context.now`.
    expires_at = (context.now + TOKEN_LIFETIME).timestamp()
    claims = {"aud": TOKEN_AUDIENCE, "sub": str(event.id), "expires_at": expires_at}
    return jwt.encode(claims, load_signing_key(context.settings.session_secret), TOKEN_ALGORITHM)


async def get_event_by_download_token(context: Context, token: str) -> Event:
    key = load_signing_key(context.settings.session_secret)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)
    except jwt.InvalidTokenError:
        raise NotFoundError("token is not a download token") from None
    event = await context.session.get(Event, UUID(claims["sub"]))
    if event is None or claims["expires_at"] <= context.now.timestamp():
        raise NotFoundError("token has expired")
    return event


def get_file_name(event: Event) -> str:
    words = normalize_for_search(event.name).encode("ascii", "ignore").decode().split()
    return "-".join([*words, "registrations.csv"])


def escape_formula(text: str) -> str:
    """Prefix an apostrophe, which makes a spreadsheet treat the cell as text."""
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text


def build_row(registration: RegistrationResponse, time_zone: ZoneInfo) -> list[str]:
    return [
        escape_formula(registration.name),
        escape_formula(", ".join(player.display_name for player in registration.players)),
        "Withdrawn" if registration.is_withdrawn else STATUS_LABELS[registration.status],
        str(registration.waitlist_position or ""),
        f"{registration.fee_cents / 100:.2f}",
        PAYMENT_LABELS[registration.payment_state],
        "Yes" if registration.is_checked_in else "No",
        f"{registration.created_at.astimezone(time_zone):%Y-%m-%d %H:%M}",
    ]


async def render_csv(context: Context, event: Event) -> str:
    rows = await context.session.execute(select_registration_rows(event).order_by(Registration.sequence))
    registrations = await build_registrations(context, event, rows.all())
    output = io.StringIO()
    # Quoting every cell also protects it where the spreadsheet's locale splits on semicolons.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(HEADER)
    writer.writerows(build_row(registration, ZoneInfo(event.time_zone)) for registration in registrations)
    return BYTE_ORDER_MARK + output.getvalue()
