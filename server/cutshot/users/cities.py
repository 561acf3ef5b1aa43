"""US cities from GeoNames (CC BY 4.0), in descending order of population."""

import csv
from dataclasses import dataclass
from functools import cache
from itertools import islice
from pathlib import Path

from cutshot.core.errors import InvalidInputError
from cutshot.core.text import normalize_for_search

CITIES_PATH = Path(__file__).with_name("cities.csv")
MAX_SEARCH_RESULT_COUNT = 20


@dataclass(frozen=True, slots=True)
class City:
    id: int
    name: str
    state: str
    lat: float
    lng: float
    time_zone: str


class UnknownCityError(InvalidInputError):
    code = "unknown_city"


@cache
def load_cities() -> dict[int, City]:
    with CITIES_PATH.open(encoding="utf-8", newline="") as file:
        return {
            int(city_id): City(int(city_id), name, state, float(lat), float(lng), time_zone)
            for city_id, name, state, lat, lng, time_zone in islice(csv.reader(file), 1, None)
        }


def build_search_key(text: str) -> str:
    return f" {normalize_for_search(text)}".replace(" saint ", " st ")


@cache
def load_search_index() -> list[tuple[str, City]]:
    return [(build_search_key(f"{city.name} {city.state}"), city) for city in load_cities().values()]


def get_city_or_raise(city_id: int) -> City:
    if city := load_cities().get(city_id):
        return city
    raise UnknownCityError(f"city_id={city_id} is not in the city list")


def search_cities(query: str) -> list[City]:
    """Return the most populous cities in which a word of "name state" starts with `query`."""
    query_key = build_search_key(query)
    matches = (city for key, city in load_search_index() if query_key in key)
    return list(islice(matches, MAX_SEARCH_RESULT_COUNT))
