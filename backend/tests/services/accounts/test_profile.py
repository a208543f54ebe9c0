import pytest

from tests.support.client import read_error, read_json


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("name", " Budi Santoso ", "Budi Santoso"),
        ("phone", "0812-3456-7890", "+6281234567890"),
        ("language", "id", "id"),
        ("notifSound", "silent", "silent"),
        ("vehiclePlate", "b1234xy", "B 1234 XY"),
        ("isOnline", False, False),
    ],
)
async def test_an_update_changes_only_its_field(courier, field, value, expected):
    previous_user = await courier.get_json("/me")

    await courier.patch("/me", json={field: value})

    assert await courier.get_json("/me") == previous_user | {field: expected}


@pytest.mark.parametrize(
    "body", [{"role": "operator"}, {"status": "pending"}, {"email": "a@example.com"}, {"name": None}, {"phone": None}]
)
async def test_protected_and_null_fields_are_ignored(customer, body):
    previous_user = await customer.get_json("/me")

    assert read_json(await customer.patch("/me", json=body)) == previous_user


async def test_the_phone_of_another_account_is_refused_and_nothing_is_saved(accounts, customer):
    await accounts.sign_up(identifier="081234567890")

    response = await customer.patch("/me", json={"name": "Changed", "phone": "+62 812 3456 7890"})

    assert response.json()["fields"] == {"phone": "This phone number already has an account."}
    assert (await customer.get_json("/me"))["name"] == "Customer"


async def test_only_a_courier_has_a_vehicle_plate(customer):
    assert read_error(await customer.patch("/me", json={"vehiclePlate": "D 1 A"})) == (403, "wrong_role")


async def test_a_photo_can_be_set_and_removed(customer):
    url = await customer.upload_photo()

    assert read_json(await customer.patch("/me", json={"photoUrl": url}))["photoUrl"] == url
    assert read_json(await customer.patch("/me", json={"photoUrl": None}))["photoUrl"] is None


async def test_the_photo_of_another_user_is_refused(customer, courier):
    response = await customer.patch("/me", json={"photoUrl": await courier.upload_photo()})

    assert read_error(response) == (422, "photo_not_found")
