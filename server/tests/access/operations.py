"""The operations of openapi.json."""

import json
from dataclasses import dataclass
from pathlib import Path

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
OPENAPI = json.loads(OPENAPI_PATH.read_text("utf-8"))
NON_ADMIN_ROLES = ["player", "organizer", "coach"]
QUERY_PARAMETERS = {"version": 1, "lat": 35.78, "lng": -78.64, "date": "2027-03-05"}


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    definition: dict


OPERATIONS = [
    Operation(definition["operationId"], method, path, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]
