import asyncio

import pytest

from tests.support.client import read_error, read_json
from tests.support.complaints import create_complaint, post_complaint, post_decision, post_problem_report


@pytest.fixture
async def order(orders):
    return await orders.create_order("courier_assigned")


async def test_a_complaint_needs_an_accepted_order(customer, orders):
    assert read_error(await post_complaint(customer, await orders.create_order())) == (409, "order_not_accepted")


async def test_a_complaint_keeps_five_photos_in_order(customer, order):
    urls = [await customer.upload_photo() for _ in range(5)]
    assert (await create_complaint(customer, order, photoUrls=urls))["photoUrls"] == urls


async def test_a_sixth_photo_is_refused(customer, order):
    response = await post_complaint(customer, order, photoUrls=[await customer.upload_photo() for _ in range(6)])
    assert (response.status_code, response.json()["fields"]) == (422, {"photoUrls": "Add at most 5."})


async def test_another_users_photo_is_refused(customer, courier, order):
    response = await post_complaint(customer, order, photoUrls=[await courier.upload_photo()])
    assert read_error(response) == (422, "photo_not_found")
    assert await customer.list_items("/complaints") == []


async def test_a_blank_description_is_refused(customer, order):
    response = await post_complaint(customer, order, description="  ")
    assert response.json()["fields"] == {"description": "Please fill this in."}


async def test_concurrent_requests_with_one_key_file_one_complaint(customer, order):
    headers = {"Idempotency-Key": "key-1"}
    first, second = await asyncio.gather(*(create_complaint(customer, order, headers=headers) for _ in range(2)))
    assert await customer.list_items("/complaints") == [first] == [second]


async def test_only_the_author_and_operators_read_the_photos(customer, operator, partner, courier, order):
    url = await customer.upload_photo()
    await create_complaint(customer, order, photoUrls=[url])
    statuses = [(await client.get(url)).status_code for client in (customer, operator, partner, courier)]
    assert statuses == [200, 200, 404, 404]


async def test_the_list_filters_by_status(customer, operator, order):
    await create_complaint(customer, order)
    rejected_complaint = await create_complaint(customer, order)
    await post_decision(operator, rejected_complaint, "reject", note="It was on time")
    items = await customer.list_items("/complaints", status="rejected")
    assert [(item["id"], item["resolutionNote"]) for item in items] == [(rejected_complaint["id"], "It was on time")]


async def test_partners_and_couriers_read_only_their_own_reports(customer, partner, courier, order):
    partner_report = read_json(await post_problem_report(partner, order))
    courier_report = read_json(await post_problem_report(courier, order))
    lists = [await client.list_items("/complaints") for client in (partner, courier, customer)]
    assert lists == [[partner_report], [courier_report], []]


async def test_a_complaint_notifies_only_active_operators(factory, customer, operator, order):
    suspended_operator = await factory.create_operator(status="suspended")

    await create_complaint(customer, order)

    kinds = [await factory.list_notification_kinds(client) for client in (operator, suspended_operator)]
    assert kinds == [["case_filed.complaint"], []]
