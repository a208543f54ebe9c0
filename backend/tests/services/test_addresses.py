import pytest

OFFICE = {"label": "Office", "text": "Jl. Braga No. 5", "lat": -6.91, "lng": 107.6}


async def test_a_saved_address_is_listed_after_the_older_ones(customer):
    await customer.post_json("/addresses", OFFICE | {"label": "  Office "})
    assert [address["label"] for address in await customer.list_items("/addresses")] == ["Home", "Office"]


async def test_an_edit_changes_only_the_fields_that_were_sent(customer):
    address = (await customer.patch(f"/addresses/{customer.address.id}", json={"label": "Kos"})).json()
    assert (address["label"], address["note"]) == ("Kos", "Green gate")


async def test_a_blank_note_clears_it(customer):
    assert (await customer.patch(f"/addresses/{customer.address.id}", json={"note": " "})).json()["note"] is None


async def test_a_deleted_address_is_no_longer_listed(customer):
    await customer.delete(f"/addresses/{customer.address.id}")
    assert await customer.list_items("/addresses") == []


@pytest.mark.parametrize(("name", "value"), [("lat", 91), ("lng", -181), ("lat", True), ("lat", "NaN")])
async def test_impossible_coordinates_are_refused(customer, name, value):
    assert list((await customer.post("/addresses", json=OFFICE | {name: value})).json()["fields"]) == [name]
