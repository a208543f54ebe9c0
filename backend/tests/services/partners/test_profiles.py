import pytest

from lipat.domain.catalog import ServiceKind
from lipat.domain.users import UserStatus
from lipat.models.partner import Review
from tests.geo.fixture_region import locate_point
from tests.support.client import read_error


@pytest.fixture
def shop_path(partner):
    return f"/partners/{partner.shop.id}"


@pytest.fixture
async def review(factory, customer, orders):
    await factory.update_entity(customer.user, name="Rina Kartika")
    order = await orders.create_order("delivered")
    await customer.post_json(f"/orders/{order['id']}/review", {"stars": 4, "comment": "Rapi"})
    return (await factory.list_entities(Review))[0]


@pytest.mark.parametrize(
    ("position", "expected"),
    [(locate_point(5)._asdict(), (5, 9_000)), (locate_point(11)._asdict(), (None, None)), ({}, (None, None))],
)
async def test_distance_and_fee_need_a_position_in_range(customer, shop_path, position, expected):
    shop = await customer.get_json(shop_path, **position)

    assert (shop["distanceKm"], shop["deliveryFee"]) == expected


@pytest.mark.parametrize(("position_km", "expected_km"), [(5, 5), (11, None)])
async def test_the_distance_is_the_same_after_listing_partners(customer, shop_path, position_km, expected_km):
    position = locate_point(position_km)._asdict()
    await customer.get_json("/partners", **position)

    assert (await customer.get_json(shop_path, **position))["distanceKm"] == expected_km


async def test_the_distance_follows_a_pin_that_moved_after_listing_partners(customer, partner, shop_path):
    position = locate_point(5)._asdict()
    await customer.get_json("/partners", **position)
    await partner.patch("/partners/me", json=locate_point(2)._asdict())

    assert (await customer.get_json(shop_path, **position))["distanceKm"] == 3


async def test_the_profile_omits_paused_services(factory, customer, partner, shop_path):
    await factory.create_service(partner, kind=ServiceKind.IRON_ONLY, active=False)

    shop = await customer.get_json(shop_path)

    assert [service["kind"] for service in shop["services"]] == ["wash_fold"]


async def test_a_suspended_shop_is_not_found(factory, customer, partner, shop_path):
    await factory.update_entity(partner.user, status=UserStatus.SUSPENDED)

    assert read_error(await customer.get(shop_path)) == (404, "shop_not_found")


async def test_the_slot_under_way_is_listed_as_unavailable(customer, shop_path):
    slots = await customer.list_items(f"{shop_path}/slots")

    assert slots[:2] == [
        {"slotStart": "2080-01-01T10:00:00+07:00", "slotEnd": "2080-01-01T11:00:00+07:00", "isAvailable": False},
        {"slotStart": "2080-01-01T11:00:00+07:00", "slotEnd": "2080-01-01T12:00:00+07:00", "isAvailable": True},
    ]


async def test_no_slot_is_available_while_the_open_switch_is_off(factory, customer, partner, shop_path):
    await factory.update_entity(partner.shop, is_open=False)

    assert {slot["isAvailable"] for slot in await customer.list_items(f"{shop_path}/slots")} == {False}


@pytest.mark.usefixtures("review")
async def test_a_review_shows_only_the_first_name(partner, shop_path):
    [item] = await partner.list_items(f"{shop_path}/reviews")

    assert (item["customerName"], item["stars"], item["comment"]) == ("Rina", 4, "Rapi")


@pytest.mark.usefixtures("review")
async def test_a_deleted_customers_review_has_no_name(factory, clock, customer, partner, shop_path):
    await factory.update_entity(customer.user, deleted_at=clock.get_time())

    [item] = await partner.list_items(f"{shop_path}/reviews")

    assert item["customerName"] is None


async def test_a_hidden_review_is_omitted(factory, clock, customer, review, shop_path):
    await factory.update_entity(review, hidden_at=clock.get_time())

    assert await customer.list_items(f"{shop_path}/reviews") == []
