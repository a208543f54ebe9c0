import asyncio

from tests.support.client import read_error


async def post_review(customer, order, stars):
    return await customer.post(f"/orders/{order['id']}/review", json={"stars": stars})


async def test_a_review_submitted_twice_at_once_counts_once(orders, customer, partner):
    for _ in range(2):
        await post_review(customer, await orders.create_order("delivered"), 5)
    order = await orders.create_order("delivered")
    await asyncio.gather(post_review(customer, order, 4), post_review(customer, order, 4))
    shop = await customer.get_json(f"/partners/{partner.shop.id}")
    assert (shop["ratingCount"], shop["ratingAvg"]) == (3, 4.7)


async def test_a_second_review_is_refused(orders, customer):
    order = await orders.create_order("delivered")
    await post_review(customer, order, 4)
    assert read_error(await post_review(customer, order, 5)) == (409, "order_already_reviewed")


async def test_a_declined_order_cannot_be_rated(orders, customer, partner):
    order = await orders.create_order()
    await partner.post_json(f"/orders/{order['id']}/decline", {"reason": "Fully booked"})
    assert read_error(await post_review(customer, order, 1)) == (409, "order_declined")


async def test_a_completed_order_can_still_be_rated(orders, customer):
    response = await post_review(customer, await orders.create_order("completed"), 5)
    assert response.json()["reviewStars"] == 5
