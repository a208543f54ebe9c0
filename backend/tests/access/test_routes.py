"""Calls every operation as each kind of caller. A failure names the operation and the caller's role."""

import re

import pytest

from tests.access.rules import ANY_ROLE, COURIER, PARTNER, PUBLIC_OPERATIONS, ROUTE_RULES, fill_placeholders
from tests.support.client import create_image

PRIVATE_RECORDS = ("address", "complaint", "message", "notification", "order", "topup", "upload", "withdrawal")


@pytest.fixture
def call_operations(factory, records):
    """Return the response by operation and role, for each pair that `is_selected(rule, role)` accepts."""

    async def send_request(client, operation, data):
        method, path = operation.format_map(records).split()
        if path == "/uploads":
            return await client.post(path, files={"file": create_image()})
        if path == "/auth/logout" and client.user:
            client = await factory.create_client(client.user)
        argument_name = "params" if method == "GET" else "json"
        return await client.request(method, path, **{argument_name: fill_placeholders(data, records)})

    async def send_requests(client_by_role, is_selected):
        responses = {
            (operation, role): await send_request(client, operation, rule.data)
            for operation, rule in ROUTE_RULES.items()
            for role, client in client_by_role.items()
            if is_selected(rule, role)
        }
        assert responses
        return responses

    return send_requests


def read_error_code(response):
    return response.json()["code"] if response.is_error else None


def is_refused(response):
    """A conflict with the record's state is no refusal: it follows the access checks and the schema validation."""
    return response.status_code in (403, 404) or read_error_code(response) in ("unauthenticated", "invalid_request")


def filter_responses(responses, predicate):
    return {key: (item.status_code, read_error_code(item)) for key, item in responses.items() if predicate(item)}


def test_every_operation_has_a_rule(app):
    paths = app.openapi()["paths"]

    assert {re.sub(r"{\w+}", "{id}", operation) for operation in PUBLIC_OPERATIONS | ROUTE_RULES} == {
        f"{method.upper()} {path}" for path, methods in paths.items() for method in methods
    }


async def test_a_public_operation_needs_no_token(anonymous):
    responses = {name: await anonymous.request(*name.split(), json=data) for name, data in PUBLIC_OPERATIONS.items()}

    assert filter_responses(responses, is_refused) == {}


async def test_an_entitled_user_is_not_refused(call_operations, related_users):
    responses = await call_operations(related_users, lambda rule, role: role in (rule.owners or rule.roles))

    assert filter_responses(responses, is_refused) == {}


async def test_an_anonymous_caller_gets_401(call_operations, anonymous):
    responses = await call_operations({"anonymous": anonymous}, lambda rule, role: True)

    assert filter_responses(responses, lambda response: response.status_code != 401) == {}


async def test_a_wrong_role_is_refused_even_on_its_own_order(call_operations, related_users):
    responses = await call_operations(related_users, lambda rule, role: role not in rule.roles)

    assert filter_responses(responses, lambda response: read_error_code(response) != "wrong_role") == {}


async def test_an_unrelated_user_of_the_right_role_gets_404(call_operations, unrelated_users):
    responses = await call_operations(unrelated_users, lambda rule, role: rule.owners and role in rule.roles)

    assert filter_responses(responses, lambda response: response.status_code != 404) == {}


async def test_a_party_gets_404_for_the_private_record_of_another_party(call_operations, related_users):
    responses = await call_operations(
        related_users, lambda rule, role: rule.owners and role in rule.roles and role not in rule.owners
    )

    assert filter_responses(responses, lambda response: response.status_code != 404) == {}


async def test_a_suspended_operator_gets_404_for_the_records_of_others(call_operations, factory):
    responses = await call_operations(
        {"operator": await factory.create_operator(status="suspended")},
        lambda rule, role: role in rule.owners and "suspended" in rule.statuses,
    )

    assert filter_responses(responses, lambda response: response.status_code != 404) == {}


async def test_no_response_to_an_unrelated_user_holds_private_data(
    call_operations, records, unrelated_users, factory, customer
):
    private_values = [customer.user.phone, customer.address.text, *(str(records[name]) for name in PRIVATE_RECORDS)]
    callers = unrelated_users | {"operator": await factory.create_operator(status="suspended")}

    responses = await call_operations(callers, lambda rule, role: role in rule.roles and not rule.owners)

    assert filter_responses(responses, lambda response: any(value in response.text for value in private_values)) == {}


@pytest.mark.parametrize(("status", "roles"), [("pending", PARTNER + COURIER), ("suspended", ANY_ROLE)])
async def test_a_status_blocks_exactly_the_listed_operations(call_operations, related_users, factory, status, roles):
    for role in roles:
        await factory.update_entity(related_users[role].user, status=status)

    responses = await call_operations(related_users, lambda rule, role: role in roles and role in rule.roles)

    assert {key for key, response in responses.items() if read_error_code(response) == f"account_{status}"} == {
        (operation, role) for operation, role in responses if status not in ROUTE_RULES[operation].statuses
    }
