import pytest

from lipat.domain.catalog import ServiceKind
from lipat.domain.users import UserStatus
from tests.geo.fixture_region import locate_point
from tests.support.client import read_json

ORIGIN = locate_point(0)._asdict()


async def list_names(customer, **parameters):
    return [shop["name"] for shop in await customer.list_items("/partners", **ORIGIN | parameters)]


async def test_a_listed_shop_has_its_distance_fee_rating_and_lowest_active_price(factory, customer):
    hours = [{"weekday": 0, "opens": "08:00", "closes": "21:00"}]
    owner = await factory.create_partner(3.4, rating_sum=14, rating_count=3, hours=hours)
    await factory.create_service(owner, kind=ServiceKind.WASH_IRON, unit_price=10_000)
    await factory.create_service(owner, kind=ServiceKind.IRON_ONLY, unit_price=5_000, active=False)

    assert await customer.list_items("/partners", **ORIGIN) == [
        {
            "id": str(owner.shop.id),
            "name": "Dago Bersih",
            "photoUrl": None,
            "ratingAvg": 4.7,
            "ratingCount": 3,
            "lat": owner.shop.lat,
            "lng": owner.shop.lng,
            "isOpen": True,
            "openingStatus": {"isWithinHours": True, "changesAt": "2080-01-01T21:00:00+07:00"},
            "distanceKm": 3.4,
            "deliveryFee": 5_800,
            "lowestPrice": {"kind": "wash_fold", "unit": "kg", "unitPrice": 7_000, "turnaroundHours": 24},
        }
    ]


async def test_shops_are_sorted_by_distance_then_rating(factory, customer):
    await factory.create_partner(3, name="Far", rating_sum=5, rating_count=1)
    await factory.create_partner(1, name="Near, 3 stars", rating_sum=3, rating_count=1)
    await factory.create_partner(1.04, name="Near, 4 stars", rating_sum=4, rating_count=1)

    assert await list_names(customer) == ["Near, 4 stars", "Near, 3 stars", "Far"]


async def test_the_limit_is_10_km_after_rounding(factory, customer):
    await factory.create_partner(10.04, name="In range")
    await factory.create_partner(10.06, name="Out of range")

    assert await list_names(customer) == ["In range"]


@pytest.mark.usefixtures("partner")
async def test_a_point_outside_the_region_has_no_shops(customer):
    assert await list_names(customer, lat=-6.2, lng=106.8) == []


@pytest.mark.parametrize("status", [UserStatus.PENDING, UserStatus.SUSPENDED])
async def test_a_shop_disappears_when_its_owner_is_not_active(factory, customer, partner, status):
    await list_names(customer)

    await factory.update_entity(partner.user, status=status)

    assert await list_names(customer) == []


async def test_a_shop_without_an_active_service_is_hidden(factory, customer, partner):
    await factory.update_entity(partner.service, active=False)

    assert await list_names(customer) == []


async def test_a_new_shop_appears_for_a_known_address(factory, customer):
    await factory.create_partner(2, name="Old")
    await list_names(customer)

    await factory.create_partner(1, name="New")

    assert await list_names(customer) == ["New", "Old"]


async def test_a_moved_pin_changes_the_order_for_a_known_address(factory, customer):
    owner = await factory.create_partner(1, name="Moved")
    await factory.create_partner(2, name="Unmoved")
    await list_names(customer)

    read_json(await owner.patch("/partners/me", json=locate_point(5)._asdict()))

    assert await list_names(customer) == ["Unmoved", "Moved"]


async def test_pages_list_equidistant_shops_once_in_rating_order(factory, customer):
    for rating_sum in range(41, 50):
        await factory.create_partner(1, rating_sum=rating_sum, rating_count=10)

    pages = [await customer.get_json("/partners", **ORIGIN, limit=3)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await customer.get_json("/partners", **ORIGIN, limit=3, cursor=cursor))

    ratings = [[shop["ratingAvg"] for shop in page["items"]] for page in pages]
    assert ratings == [[4.9, 4.8, 4.7], [4.6, 4.5, 4.4], [4.3, 4.2, 4.1]]


async def test_a_page_is_filled_past_many_hidden_shops(factory, customer):
    for distance_km in range(7):
        owner = await factory.create_partner(distance_km)
        await factory.update_entity(owner.service, active=False)
    await factory.create_partner(8, name="Listed")

    assert await list_names(customer, limit=1) == ["Listed"]


async def test_a_malformed_cursor_is_refused(customer):
    response = await customer.get("/partners", params=ORIGIN | {"cursor": "next"})

    assert response.json()["fields"] == {"cursor": "This value is not valid."}
