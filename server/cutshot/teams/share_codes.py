"""Share codes have the form "K7QM-4XPD"."""

import secrets

# Omits 0, 1, I, L and O, which are easily confused when read aloud or typed.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
GROUP_LENGTH = 4


def normalize_share_code(text: str) -> str:
    """Accept any letter case, any separators, and a join link that ends with the code."""
    last_segment = text.rstrip("/").rpartition("/")[2]
    characters = "".join(character for character in last_segment.upper() if character.isalnum())
    return f"{characters[:GROUP_LENGTH]}-{characters[GROUP_LENGTH:]}"


def generate_share_code() -> str:
    return normalize_share_code("".join(secrets.choice(ALPHABET) for _ in range(2 * GROUP_LENGTH)))
