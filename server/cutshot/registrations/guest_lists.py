"""Parses a list of names that was typed, or pasted from a spreadsheet or a message."""

import re

from cutshot.core.schemas import collapse_whitespace
from cutshot.registrations.errors import GuestListEmptyError, GuestListTooLongError, GuestNameTooLongError

MAX_ROW_COUNT = 256
MAX_NAME_LENGTH = 60

# Matches "1.", "2)", "(3)", "#4", "5 -" and bullets, but not the start of "3.5 Stars" or "4 Play".
LIST_MARKER = re.compile(
    r"^(?:\(?\d{1,3}[.):](?!\d)|#\d{1,3}\b[.):]?|\d{1,3} [-–—] |[•◦▪●·‣]|[-–—*+](?= |$))"
)
# Spreadsheet cells that are not part of a name: row numbers, phone numbers, amounts and email addresses.
NON_NAME_CELL = re.compile(r"[\d\s#$()+.,-]+|\S+@\S+\.\S+")
ZERO_WIDTH_CHARACTERS = re.compile("[\u200b\u2060\ufeff]")


def parse_guest_name(row: str) -> str:
    cells = [cell.strip() for cell in ZERO_WIDTH_CHARACTERS.sub("", row).split("\t") if cell.strip()]
    name_cells = [cell for cell in cells if not NON_NAME_CELL.fullmatch(cell)] or cells
    return LIST_MARKER.sub("", collapse_whitespace(" ".join(name_cells))).strip()


def parse_guest_names(text: str) -> list[str]:
    names = [name for row in text.splitlines() if (name := parse_guest_name(row))]
    if not names:
        raise GuestListEmptyError("names has no row with a name")
    if len(names) > MAX_ROW_COUNT:
        raise GuestListTooLongError(
            f"names has {len(names)} rows, expected at most {MAX_ROW_COUNT}", limit=MAX_ROW_COUNT
        )
    for name in names:
        if len(name) > MAX_NAME_LENGTH:
            raise GuestNameTooLongError(
                f"a name has {len(name)} characters, expected at most {MAX_NAME_LENGTH}",
                name_prefix=name[:20],
                limit=MAX_NAME_LENGTH,
            )
    return names
