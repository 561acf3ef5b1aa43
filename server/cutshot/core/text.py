import unicodedata


def normalize_for_search(text: str) -> str:
    """Lowercase `text` and drop its accents and punctuation: "St. José" becomes "st jose"."""
    characters = unicodedata.normalize("NFKD", text.casefold().replace("-", " ").replace(",", " "))
    return " ".join("".join(char for char in characters if char.isalnum() or char.isspace()).split())
