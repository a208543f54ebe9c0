import asyncio

import pytest

from tests.support.client import read_error, read_json

EXPRESS_SERVICE = {"kind": "wash_fold", "isExpress": True, "unit": "kg", "unitPrice": 12_000, "turnaroundHours": 6}


async def test_a_kind_can_be_offered_as_regular_and_express(partner):
    await partner.post_json("/services", EXPRESS_SERVICE)

    services = (await partner.get_json("/partners/me"))["services"]

    assert [(service["isExpress"], service["unitPrice"]) for service in services] == [(False, 7_000), (True, 12_000)]


async def test_a_second_regular_service_of_a_kind_is_refused(partner):
    response = await partner.post("/services", json=EXPRESS_SERVICE | {"isExpress": False})

    assert read_error(response) == (409, "regular_service_exists")


async def test_concurrent_requests_add_a_service_once(partner):
    responses = await asyncio.gather(*(partner.post("/services", json=EXPRESS_SERVICE) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_a_service_cannot_become_a_second_express_one(partner):
    await partner.post_json("/services", EXPRESS_SERVICE)

    response = await partner.patch(f"/services/{partner.service.id}", json={"isExpress": True})

    assert read_error(response) == (409, "express_service_exists")


async def test_an_update_keeps_the_fields_not_sent(partner):
    service = read_json(await partner.patch(f"/services/{partner.service.id}", json={"unitPrice": 9_000}))

    assert (service["unitPrice"], service["turnaroundHours"]) == (9_000, 24)


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("unitPrice", 7, "Enter 1,000 or more."),
        ("unitPrice", 1_000_001, "Enter 1,000,000 or less."),
        ("turnaroundHours", 0, "Enter 1 or more."),
        ("turnaroundHours", 1.5, "Enter a whole number."),
    ],
)
async def test_an_invalid_number_is_refused_beside_its_field(partner, field, value, expected):
    response = await partner.post("/services", json=EXPRESS_SERVICE | {field: value})

    assert response.json()["fields"] == {field: expected}
