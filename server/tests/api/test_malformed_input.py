"""Sends malformed and boundary input to every operation, as a user who may call it."""

import anyio
import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.api.driver import OPERATIONS
from tests.api.mutations import apply_mutations, find_leaf_locations, iterate_mutations

GENERATED_VALUES = st.one_of(
    # Every code point, lone surrogates included.
    st.text(st.characters(exclude_categories=()), max_size=60),
    st.integers(),
    st.floats(),
    st.dates().map(str),
    st.datetimes(timezones=st.timezones()).map(lambda instant: instant.isoformat()),
    st.timezone_keys(),
)
OPERATIONS_WITH_FIELDS = [
    operation_id
    for operation_id, operation in OPERATIONS.items()
    if "parameters" in operation
    or "application/json" in operation.get("requestBody", {}).get("content", {})
]


@pytest.fixture(scope="module")
def assert_handled(driver, scenario, route_table):
    async def assert_handled(operation_id, mutations):
        route = route_table[operation_id]
        inputs = apply_mutations(route.inputs, mutations)
        user = getattr(scenario, route.authorized_user)
        try:
            response, _ = await driver.send_request(operation_id, inputs, user)
            assert response.status_code < 500, response.text
        except Exception as error:
            error.add_note(f"Mutations: {mutations!a:.500}")
            raise

    return assert_handled


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_each_known_bad_value_is_handled(assert_handled, route_table, operation_id):
    for mutation in iterate_mutations(OPERATIONS[operation_id], route_table[operation_id].inputs):
        await assert_handled(operation_id, [mutation])


@st.composite
def draw_mutations(draw, known_mutations):
    """Draw a known or a generated value for each of up to three fields."""
    any_location = st.sampled_from(find_leaf_locations(known_mutations))
    mutations = []
    for location in draw(st.lists(any_location, min_size=1, max_size=3, unique=True)):
        known_values = [value for other, value in known_mutations if other == location]
        mutations.append((location, draw(st.sampled_from(known_values) | GENERATED_VALUES)))
    return mutations


@pytest.mark.parametrize("operation_id", OPERATIONS_WITH_FIELDS)
async def test_generated_combinations_are_handled(assert_handled, route_table, operation_id):
    known_mutations = iterate_mutations(OPERATIONS[operation_id], route_table[operation_id].inputs)

    @settings(max_examples=15, suppress_health_check=[HealthCheck.too_slow])
    @given(draw_mutations(list(known_mutations)))
    def check_property(mutations):
        anyio.from_thread.run(assert_handled, operation_id, mutations)

    await anyio.to_thread.run_sync(check_property)
