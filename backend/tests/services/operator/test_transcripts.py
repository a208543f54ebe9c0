import pytest

from lipat.models.audit import AuditEntry
from tests.support.chat import create_message
from tests.support.client import read_error
from tests.support.complaints import create_complaint


@pytest.fixture
async def order(orders):
    return await orders.create_order("courier_assigned")


@pytest.fixture
async def transcript_path(customer, order):
    await create_complaint(customer, order)
    return f"/operator/orders/{order['id']}/transcript"


async def test_an_order_without_a_case_has_no_transcript(operator, order):
    response = await operator.get(f"/operator/orders/{order['id']}/transcript")
    assert read_error(response) == (404, "transcript_requires_case")


async def test_the_transcript_lists_every_thread(runtime, customer, partner, courier, operator, order, transcript_path):
    await create_message(runtime, order, customer, partner, "Cold water, please")
    await create_message(runtime, order, courier, customer, "On my way")
    messages = await operator.list_items(transcript_path)
    assert [(message["senderName"], message["recipientName"], message["body"]) for message in messages] == [
        ("Customer", "Partner", "Cold water, please"),
        ("Courier", "Customer", "On my way"),
    ]


async def test_reading_unlocks_the_chats_images(runtime, customer, partner, operator, order, transcript_path):
    url = await customer.upload_photo()
    await create_message(runtime, order, customer, partner, image_url=url)
    assert (await operator.get(url)).status_code == 404
    await operator.get_json(transcript_path)
    assert (await operator.get(url)).status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(29, 1), (30, 2)])
async def test_a_reading_is_audited_again_after_30_minutes(
    factory, operator, clock, transcript_path, elapsed_minutes, expected_count
):
    await operator.get_json(transcript_path)
    clock.advance_time(minutes=elapsed_minutes)
    await operator.get_json(transcript_path)
    assert len(await factory.list_entities(AuditEntry, action="chat_read")) == expected_count
