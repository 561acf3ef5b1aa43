"""Times and amounts as notifications, emails and pages show them."""

from datetime import datetime
from zoneinfo import ZoneInfo


def format_money(amount_cents: int) -> str:
    return f"${amount_cents / 100:,.2f}"


def format_time(timestamp: datetime, time_zone: str) -> str:
    """Return, for example, "9:00 AM"."""
    return timestamp.astimezone(ZoneInfo(time_zone)).strftime("%I:%M %p").lstrip("0")


def format_date_time(timestamp: datetime, time_zone: str) -> str:
    """Return, for example, "Sat, Apr 17 at 9:00 AM"."""
    local_time = timestamp.astimezone(ZoneInfo(time_zone))
    return f"{local_time:%a, %b} {local_time.day} at {format_time(timestamp, time_zone)}"
