"""Builds requests that are valid except for one value, from the schemas of openapi.json."""

from uuid import UUID

from pydantic.alias_generators import to_snake

from dev.accounts import RALEIGH_CITY_ID
from tests.access.operations import OPENAPI

UNKNOWN_ID = str(UUID(int=1))
BAD_TEXTS = ["", " ", "a\x00b", "\ud800", "🏐" * 50, "x" * 5000, "%_\\'\"", "{entry} {0}", None]
BAD_NUMBERS = [0, -1, 2**31, 2**63, 10**40, 1e308, float("nan"), float("inf"), "1", None]
BAD_VALUES_BY_FORMAT = {
    "uuid": [UNKNOWN_ID, "1", None],
    "date": ["0001-01-01", "9999-12-31", "2027-02-30", None],
    "date-time": ["2027-03-05T10:00:00", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", 0, None],
}
VALID_VALUES_BY_FORMAT = {
    "date": "2027-03-09",
    "date-time": "2027-03-09T15:00:00Z",
    "email": "ana@example.com",
}
VALID_VALUES_BY_NAME = {
    "cityId": RALEIGH_CITY_ID,
    "homeCityId": RALEIGH_CITY_ID,
    "endAt": "2027-03-09T16:00:00Z",
    "timeZone": "America/New_York",
    "entryCount": 8,
}


def resolve_schema(schema):
    if "$ref" in schema:
        return resolve_schema(OPENAPI["components"]["schemas"][schema["$ref"].rsplit("/", 1)[1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_valid_value(schema, ids, name=""):
    """`ids` maps a snake_case name, such as "event_id", to an existing resource."""
    schema = resolve_schema(schema)
    if name in VALID_VALUES_BY_NAME:
        return VALID_VALUES_BY_NAME[name]
    if "enum" in schema or "const" in schema:
        return schema.get("const") or schema["enum"][0]
    if schema.get("format") == "uuid":
        return ids.get(to_snake(name), ids["user_id"])
    match schema.get("type"):
        case "object":
            properties = schema.get("properties", {})
            return {key: build_valid_value(properties[key], ids, key) for key in schema.get("required", [])}
        case "array":
            return [build_valid_value(schema["items"], ids, name.removesuffix("s"))] * schema.get(
                "minItems", 1
            )
        case "integer" | "number":
            return max(1, int(schema.get("minimum", 1)))
        case "boolean":
            return True
    return VALID_VALUES_BY_FORMAT.get(schema.get("format"), "text")


def list_bad_values(schema, ids, valid_value=None):
    """Return variants of `valid_value`, each with one bad value at any depth."""
    schema = resolve_schema(schema)
    valid_value = valid_value or build_valid_value(schema, ids)
    match schema.get("type"):
        case "object":
            return [
                valid_value | {key: value}
                for key, property_schema in schema.get("properties", {}).items()
                for value in list_bad_values(property_schema, ids, valid_value.get(key))
            ] + [[], None]
        case "array":
            bad_items = list_bad_values(schema["items"], ids, valid_value[0] if valid_value else None)
            return [[item, *valid_value[1:]] for item in bad_items] + [[], valid_value * 2, valid_value * 300]
        case "integer" | "number":
            return BAD_NUMBERS
        case "boolean":
            return [False, None]
    if "enum" in schema:
        return [*schema["enum"][1:], "unknown"]
    return BAD_VALUES_BY_FORMAT.get(schema.get("format"), BAD_TEXTS)
