async def list_statuses(url, *clients):
    return [(await client.get(url)).status_code for client in clients]


async def test_an_unattached_photo_is_read_by_its_owner_only(customer, operator, anonymous):
    assert await list_statuses(await customer.upload_photo(), customer, operator, anonymous) == [200, 404, 401]


async def test_a_scale_photo_is_read_by_the_parties_and_operators(orders, customer, partner, operator, factory):
    order = await orders.create_order("picked_up")
    other_customer = await factory.create_customer()
    assert await list_statuses(order["scalePhotoUrl"], customer, partner, operator, other_customer) == [
        200,
        200,
        200,
        404,
    ]


async def test_a_delivery_photo_is_hidden_from_the_partner(orders, customer, partner, courier, operator):
    order = await orders.create_order("out_for_delivery")
    url = await courier.upload_photo()
    await courier.post_json(f"/orders/{order['id']}/deliver-to-customer", {"photoUrl": url, "recipientName": "Dedi"})
    assert await list_statuses(url, customer, operator, partner) == [200, 200, 404]


async def test_a_couriers_photo_is_read_by_their_customers_only(orders, customer, courier, factory):
    url = await courier.upload_photo()
    await courier.patch("/me", json={"photoUrl": url})
    await orders.create_order("courier_assigned")
    assert await list_statuses(url, customer, await factory.create_customer()) == [200, 404]
