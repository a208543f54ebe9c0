from tests.support.accounts import PASSWORD


async def test_sign_out_closes_the_socket(customer, connect_socket):
    socket = await connect_socket(customer)

    await customer.post("/auth/logout")

    assert await socket.wait_until_disconnected() == "server disconnect"


async def test_suspension_closes_the_socket(customer, operator, connect_socket):
    socket = await connect_socket(customer)

    await operator.post_json(f"/operator/people/{customer.user.id}/suspend", {"note": "Abusive messages"})

    assert await socket.wait_until_disconnected() == "server disconnect"


async def test_a_password_change_closes_the_sockets_of_other_sessions(accounts, connect_socket):
    client = await accounts.sign_up()
    socket = await connect_socket(accounts.create_client(await accounts.post_sign_in()))

    await client.put("/me/password", json={"currentPassword": PASSWORD, "newPassword": "battery staple"})

    assert await socket.wait_until_disconnected() == "server disconnect"


async def test_deletion_closes_the_socket(courier, connect_socket):
    socket = await connect_socket(courier)

    await courier.delete("/me")

    assert await socket.wait_until_disconnected() == "server disconnect"
