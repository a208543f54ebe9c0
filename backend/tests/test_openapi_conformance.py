"""Schemathesis sends valid and invalid requests to each operation, as each role and with no token."""

import asyncio
from http import HTTPStatus

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from lipat.app import build_openapi_document
from tests.support.resources import build_reference_values, create_path_resource
from tests.support.sockets import serve_app

SEED = 1
EXAMPLE_COUNT_BY_MODE = {GenerationMode.POSITIVE: 10, GenerationMode.NEGATIVE: 5}
ROLE_ERROR_CODES = ("unauthenticated", "wrong_role")
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

DOCUMENT = build_openapi_document()
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
OPERATIONS = [(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods]


@pytest.fixture(scope="module")
async def base_url(shared_app):
    async with serve_app(shared_app) as url:
        yield url


def generate_cases(operation, mode, path_parameters):
    cases = []

    @seed(SEED)
    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT_BY_MODE[mode], phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(operation.as_strategy(mode, path_parameters=path_parameters))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def replace_references(case, reference_values):
    """Point `case` at stored rows, because a generated id or photo URL never gets past a 404."""
    if isinstance(case.body, dict):
        case.body |= {name: value for name, value in reference_values.items() if isinstance(case.body.get(name), str)}


def send_cases(cases, base_url, token):
    headers = {"Authorization": f"Bearer {token}" if token else ""}
    for case in cases:
        response = case.call_and_validate(base_url, headers=headers, checks=CHECKS)
        if response.status_code >= HTTPStatus.BAD_REQUEST and response.json()["code"] in ROLE_ERROR_CODES:
            # The remaining cases would get the same refusal.
            return


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
async def test_every_response_matches_the_document(method, path, base_url, factory, orders, operator):
    operation = SCHEMA[path][method]
    path_parameters = {"id": str(await create_path_resource(path, factory, orders))} if "{id}" in path else None
    cases = generate_cases(operation, GenerationMode.POSITIVE, path_parameters)
    if operation.body or operation.query:
        cases += generate_cases(operation, GenerationMode.NEGATIVE, path_parameters)
    reference_values = await build_reference_values(orders) if operation.body else {}
    for case in cases:
        replace_references(case, reference_values)

    for token in (None, orders.customer.token, orders.partner.token, orders.courier.token, operator.token):
        await asyncio.to_thread(send_cases, cases, base_url, token)
