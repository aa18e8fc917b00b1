"""Hypothesis strategies that generate requests from the OpenAPI document."""

import json
from base64 import urlsafe_b64encode
from datetime import UTC

from hypothesis import strategies as st

from tests.support.operations import OPENAPI_DOCUMENT

EDGE_TEXT = ["", " ", "\0", "\ud800", "a\udfffb", "\r\n", "\x1d", "😀", "ﷺ", "%_\\", "'\"", "=1+1", "../..", "İß"]
EDGE_NUMBERS = [0, -1, 2**31, 2**63, 10**400, 1e308, 5e-324, float("nan"), float("inf"), "1e999999999", "NaN", "1,5"]
EDGE_DATES = ["0000-00-00", "0001-01-01", "1900-01-01", "2999-12-31", "9999-12-31", "2027-02-29"]
EDGE_TIMES = [f"{day}T{time}" for day in EDGE_DATES for time in ("00:00:00+23:59", "23:59:59.9999999-23:59", "12:00")]
EDGE_VALUES = [*EDGE_TEXT, *EDGE_NUMBERS, *EDGE_DATES, *EDGE_TIMES]

INVALID_VALUES = st.one_of(
    st.sampled_from(EDGE_TEXT),
    st.sampled_from(EDGE_NUMBERS),
    st.sampled_from(EDGE_DATES + EDGE_TIMES),
    st.sampled_from([None, True, [], [None], {}, {"\ud800": 1}, "x" * 5000]),
    st.uuids().map(str),
)
CURSORS = st.sampled_from(EDGE_VALUES).flatmap(
    lambda value: st.sampled_from([value, [value], [value, "00000000-0000-4000-8000-000000000000"]]).map(
        lambda key: urlsafe_b64encode(json.dumps(key).encode()).decode()
    )
)
FORMAT_STRATEGIES = {
    "uuid": st.uuids().map(str),
    "email": st.emails(domains=st.just("example.com")),
    "date": st.dates().map(lambda day: day.replace(year=2024 + 4 * (day.year % 2)).isoformat()),
    "date-time": st.datetimes(timezones=st.just(UTC)).map(lambda time: time.replace(year=2024).isoformat()),
}


def generate_valid(schema, known_values, name=None):
    """Generate values that satisfy `schema`. A field in `known_values` takes one of its listed values instead."""
    if name in known_values:
        return st.sampled_from(known_values[name])
    if name == "cursor":
        return st.none() | CURSORS
    if "$ref" in schema:
        return generate_valid(OPENAPI_DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]], known_values)
    if "anyOf" in schema:
        return st.one_of([generate_valid(option, known_values) for option in schema["anyOf"]])
    if "enum" in schema or "const" in schema:
        return st.sampled_from(schema.get("enum") or [schema["const"]])
    return generate_by_type(schema, known_values)


def generate_by_type(schema, known_values):
    minimum, maximum = schema.get("minimum"), schema.get("maximum")
    match schema["type"]:
        case "object":
            fields = {name: generate_valid(item, known_values, name) for name, item in schema["properties"].items()}
            required = {name: fields.pop(name) for name in schema.get("required", [])}
            return st.fixed_dictionaries(required, optional=fields)
        case "array":
            return st.lists(generate_valid(schema["items"], known_values), min_size=1, max_size=2)
        case "string":
            return FORMAT_STRATEGIES.get(schema.get("format"), generate_text(schema))
        case "integer":
            return st.integers(minimum and int(minimum), maximum and int(maximum))
        case "number":
            return st.floats(minimum, maximum)
        case "boolean":
            return st.booleans()
        case "null":
            return st.none()


def generate_text(schema):
    max_length = schema.get("maxLength", 20)
    longest_text = st.sampled_from(["😀", "ﷺ", "\x01"]).map(lambda character: character * max_length)
    mixed_text = st.lists(st.sampled_from(EDGE_TEXT) | st.text(max_size=5), min_size=1, max_size=4).map("".join)
    return mixed_text | longest_text


def list_value_slots(container):
    """Return the container and key of every nested value."""
    slots = []
    for key, value in container.items() if isinstance(container, dict) else enumerate(container):
        slots.append((container, key))
        if isinstance(value, dict | list):
            slots += list_value_slots(value)
    return slots


def generate_parameters(operation, location, known_values):
    parameters = [parameter for parameter in operation.get("parameters", []) if parameter["in"] == location]
    schema = {
        "properties": {parameter["name"]: parameter["schema"] for parameter in parameters},
        "required": [parameter["name"] for parameter in parameters if parameter["required"]],
    }
    return generate_valid({"type": "object", **schema}, known_values)


@st.composite
def generate_request(draw, operation, known_values):
    """Return the path parameters, query and body of a valid request, or of one with a single invalid value."""
    request = {location: draw(generate_parameters(operation, location, known_values)) for location in ("path", "query")}
    slots = list_value_slots(request["path"]) + list_value_slots(request["query"])
    for content in operation.get("requestBody", {}).get("content", {}).values():
        request["body"] = draw(generate_valid(content["schema"], known_values))
        slots += [*list_value_slots(request["body"] or {}), (request, "body")]
    if slots and draw(st.booleans()):
        container, key = draw(st.sampled_from(slots))
        container[key] = draw(INVALID_VALUES)
    return request
