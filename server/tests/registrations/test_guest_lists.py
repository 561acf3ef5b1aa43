import pytest

from cutshot.registrations.errors import GuestListEmptyError, GuestListTooLongError, GuestNameTooLongError
from cutshot.registrations.guest_lists import parse_guest_names


@pytest.mark.parametrize(
    "text",
    [
        "Net Gains\nJosé Vega",
        "\ufeffNet Gains\r\n\r\nJosé Vega\r\n",
        "  Net\u00a0 Gains \t\t\n\t\n\tJosé Vega",
        "1. Net Gains\n2) José Vega\n3.",
        "1.Net Gains\n#2 José Vega",
        "- Net Gains\n•José Vega",
        "1\tNet Gains\t$40.00\n2\tJosé\tVega\tjose@example.com\t(919) 555-0100",
    ],
)
def test_pasted_list_gives_same_names_as_clean_list(text):
    assert parse_guest_names(text) == ["Net Gains", "José Vega"]


@pytest.mark.parametrize("name", ["3.5 Stars", "4 Play", "1999", "*NSYNC", "Ana / Luis", "🏐 Crew", "49ers"])
def test_name_that_resembles_list_marker_is_kept(name):
    assert parse_guest_names(name) == [name]


@pytest.mark.parametrize(
    ("text", "error_class"),
    [
        (" \r\n\t\n", GuestListEmptyError),
        ("Ana\n" * 257, GuestListTooLongError),
        ("A" * 61, GuestNameTooLongError),
    ],
    ids=["empty", "257 rows", "61 characters"],
)
def test_invalid_list_is_refused(text, error_class):
    with pytest.raises(error_class):
        parse_guest_names(text)
