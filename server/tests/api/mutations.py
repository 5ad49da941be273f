"""Derives invalid requests from a valid one, guided by the OpenAPI document.

A mutation is a location, such as ("body", "rows", 0, "weekday"), and the value to put there.
"""

from copy import deepcopy

from tests.api import malformed_values as values
from tests.api.driver import OPENAPI_DOCUMENT

LONG_ARRAY_LENGTH = 300


def resolve_schema(schema):
    """Follow references, and take the first alternative of a nullable value."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return resolve_schema(OPENAPI_DOCUMENT["components"]["schemas"][name])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def iterate_body_mutations(location, schema, valid_value):
    schema = resolve_schema(schema)
    for value in [*values.WRONG_TYPES, *values.list_malformed_values(location[-1], schema)]:
        yield location, value
    if schema.get("type") == "array":
        for length in (0, 2, LONG_ARRAY_LENGTH):
            yield location, valid_value[:1] * length
        yield from iterate_body_mutations((*location, 0), schema["items"], valid_value[0])
    for name, field_schema in schema.get("properties", {}).items():
        yield location, {key: value for key, value in valid_value.items() if key != name}
        yield from iterate_body_mutations((*location, name), field_schema, valid_value.get(name))


def iterate_mutations(operation, inputs):
    for parameter in operation.get("parameters", []):
        schema = resolve_schema(parameter["schema"])
        item_schema = resolve_schema(schema.get("items", schema))
        for value in values.list_malformed_values(parameter["name"], item_schema):
            yield (parameter["in"], parameter["name"]), value
    for name in (
        "Authorization",
        "Host",
        "Content-Type" if "requestBody" in operation else "Range",
    ):
        yield from ((("header", name), value) for value in values.HEADER_VALUES[name])
    if inputs["files"]:
        yield from ((("files", "file"), file) for file in values.FILES)
    elif "requestBody" in operation:
        yield from ((("body",), body) for body in values.RAW_BODIES)
        schema = operation["requestBody"]["content"]["application/json"]["schema"]
        yield from iterate_body_mutations(("body",), schema, inputs["body"])


def apply_mutations(inputs, mutations):
    """The locations must not be prefixes of one another."""
    mutated_inputs = deepcopy(inputs)
    for location, value in mutations:
        container = mutated_inputs
        for key in location[:-1]:
            container = container[key]
        container[location[-1]] = value
    return mutated_inputs


def find_leaf_locations(mutations):
    """Return the locations of the parameters and of the body's scalar fields."""
    locations = dict.fromkeys(location for location, _ in mutations)
    parents = {location[:-1] for location in locations}
    return [
        location
        for location in locations
        if location not in parents
        and location[0] != "files"
        and location[-1] not in values.HEADER_VALUES
    ]
