"""Calls every operation as every kind of user, on resources that belong to someone else."""

import pytest

from tests.api import access_rules as rules
from tests.api.driver import OPERATIONS
from tests.api.scenario import PRIVATE_TEXT


async def test_every_operation_has_an_access_rule(route_table):
    assert sorted(route_table) == sorted(OPERATIONS)


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_authorized_user_succeeds(driver, scenario, route_table, operation_id):
    """Proves that the table's request is valid, so only the caller explains a refusal."""
    route = route_table[operation_id]
    user = getattr(scenario, route.authorized_user)

    response, _ = await driver.send_request(operation_id, route.inputs, user)

    assert response.is_success, response.text
    assert user is scenario.artist or PRIVATE_TEXT not in response.text


@pytest.mark.parametrize("operation_id", OPERATIONS)
async def test_other_callers_get_declared_outcome(driver, scenario, route_table, operation_id):
    route = route_table[operation_id]
    for caller in sorted(rules.CALLERS - {route.authorized_user}):
        user = getattr(scenario, caller)

        response, rows = await driver.send_request(operation_id, route.inputs, user)

        context = f"{caller} got {response.status_code}: {response.text}"
        if expected_status := route.rule.get_refusal_status(caller):
            assert response.status_code == expected_status, context
            assert rows == driver.snapshot, context
        else:
            assert response.status_code < 500, context
            assert response.status_code not in (401, 403), context
        assert PRIVATE_TEXT not in response.text, context
        if user and route.rule is not rules.PUBLIC:
            assert find_changed_foreign_rows(driver.snapshot, rows, user) == [], context


def find_changed_foreign_rows(rows_before, rows_after, user):
    """Return the updated or deleted rows that do not refer to `user`."""
    own_ids = (str(user.id), str(user.row.auth_subject))
    return [
        (table_name, row)
        for table_name, row in rows_before - rows_after
        if not any(own_id in row for own_id in own_ids)
    ]
