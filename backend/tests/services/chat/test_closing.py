import asyncio

import pytest

from lipat.services.chat.closing import close_expired_chats


@pytest.mark.parametrize(("elapsed_hours", "expected_event_count"), [(71, 0), (72, 1)])
async def test_concurrent_jobs_announce_an_expired_chat_once(
    order, send_message, runtime, clock, events, customer, partner, elapsed_hours, expected_event_count
):
    await send_message(customer, partner)
    await customer.post_json(f"/orders/{order['id']}/cancel", {})
    clock.advance_time(hours=elapsed_hours)

    await asyncio.gather(close_expired_chats(runtime), close_expired_chats(runtime))

    assert events.list_payloads(partner.user, "resource:changed").count({"resource": "chat"}) == expected_event_count
