"""The wording of the notifications about bookings."""

from datetime import datetime

from cutshot.bookings.models import CourtBooking
from cutshot.bookings.slots import get_slot_date
from cutshot.core.formatting import format_date_time, format_time
from cutshot.courts.models import Court
from cutshot.notifications.models import NotificationCategory
from cutshot.notifications.service import NotificationContent


def format_booking_time(booking: CourtBooking, court: Court) -> str:
    start_text = format_date_time(booking.start_at, court.time_zone)
    return f"{start_text} – {format_time(booking.end_at, court.time_zone)}"


def get_booking_link(booking: CourtBooking) -> str:
    return f"bookings/{booking.id}"


def build_booking_notice(booking: CourtBooking, title: str, body: str) -> NotificationContent:
    return NotificationContent(
        category=NotificationCategory.BOOKING_CONFIRMATION,
        title=title,
        body=body,
        link=get_booking_link(booking),
        is_emailed=True,
    )


def build_confirmation_notice(booking: CourtBooking, court: Court) -> NotificationContent:
    return build_booking_notice(
        booking, "Court booked", f"{court.name}, {format_booking_time(booking, court)}."
    )


def build_admin_cancellation_notice(booking: CourtBooking, court: Court) -> NotificationContent:
    body = (
        f"{court.name} is no longer available on {format_booking_time(booking, court)}. "
        "Anything you paid is refunded in full."
    )
    return build_booking_notice(booking, "Your booking was cancelled", body)


def build_slot_opened_notice(court: Court, start_at: datetime) -> NotificationContent:
    return NotificationContent(
        category=NotificationCategory.COURT_AVAILABILITY,
        title="A time just opened up",
        body=f"{court.name} is free on {format_date_time(start_at, court.time_zone)}.",
        link=f"courts/{court.id}/slots/{get_slot_date(court, start_at)}",
    )
