from datetime import datetime

import pytest

from lipat.domain.catalog import ServiceKind, ServiceUnit
from lipat.domain.opening_hours import MIN_BOOKING_LEAD, SLOT_DURATION
from tests.geo.fixture_region import locate_point

REQUEST = locate_point(0)._asdict() | {"kind": "wash_fold", "estimatedKg": 4}


@pytest.fixture
async def competing_shops(factory):
    for name, distance_km, stars, unit_price, turnaround_hours in [
        ("Nearest", 1, 2, 8_000, 48),
        ("Cheapest", 2, 3, 7_000, 72),
        ("Fastest", 3, 4, 12_000, 6),
        ("Best rated", 8, 5, 6_000, 24),
    ]:
        owner = await factory.create_partner(distance_km, name=name, rating_sum=stars, rating_count=1)
        await factory.update_entity(owner.service, unit_price=unit_price, turnaround_hours=turnaround_hours)


@pytest.mark.usefixtures("competing_shops")
@pytest.mark.parametrize(
    ("sort", "expected"),
    [
        ("price", ["Cheapest", "Nearest", "Best rated", "Fastest"]),
        ("ready_time", ["Fastest", "Best rated", "Nearest", "Cheapest"]),
        ("rating", ["Best rated", "Fastest", "Cheapest", "Nearest"]),
        ("distance", ["Nearest", "Cheapest", "Fastest", "Best rated"]),
    ],
)
async def test_offers_are_sorted_by_the_chosen_criterion(customer, sort, expected):
    offers = await customer.list_items("/offers", **REQUEST, sort=sort)

    assert [offer["partner"]["name"] for offer in offers] == expected


@pytest.mark.usefixtures("competing_shops")
async def test_the_second_page_continues_after_the_first(customer):
    first_page = await customer.get_json("/offers", **REQUEST, limit=2)

    offers = await customer.list_items("/offers", **REQUEST, cursor=first_page["nextCursor"])

    assert [offer["total"] for offer in offers] == [39_000, 53_000]


async def test_the_total_includes_the_minimum_weight_and_the_delivery_fee(factory, customer):
    await factory.create_partner(5)

    [offer] = await customer.list_items("/offers", **REQUEST | {"estimatedKg": 2})

    assert (offer["subtotal"], offer["deliveryFee"], offer["total"]) == (21_000, 9_000, 30_000)


async def test_a_per_item_service_is_priced_by_the_item_count(factory, customer, partner):
    await factory.create_service(partner, kind=ServiceKind.SHOES, unit=ServiceUnit.ITEM, unit_price=35_000)

    [offer] = await customer.list_items("/offers", **REQUEST | {"kind": "shoes", "estimatedItemCount": 2})

    assert offer["total"] == 75_000


async def test_the_ready_time_follows_the_first_open_slot(factory, customer):
    await factory.create_partner(hours=[{"weekday": 1, "opens": "08:00", "closes": "17:00"}])

    [offer] = await customer.list_items("/offers", **REQUEST)

    assert offer["earliestSlotStart"] == "2080-01-02T08:00:00+07:00"
    assert offer["earliestReadyAt"] == "2080-01-03T09:00:00+07:00"


async def test_a_slot_is_offered_until_exactly_30_minutes_before_it(factory, customer, clock):
    await factory.create_partner()
    [offer] = await customer.list_items("/offers", **REQUEST)
    slot_start = datetime.fromisoformat(offer["earliestSlotStart"])

    clock.time = slot_start - MIN_BOOKING_LEAD
    [last_offer] = await customer.list_items("/offers", **REQUEST)
    clock.advance_time(seconds=1)
    [next_offer] = await customer.list_items("/offers", **REQUEST)

    assert last_offer["earliestSlotStart"] == slot_start.isoformat()
    assert next_offer["earliestSlotStart"] == (slot_start + SLOT_DURATION).isoformat()


@pytest.mark.parametrize("values", [{"is_open": False}, {"hours": []}, {"distance_km": 11}])
async def test_a_shop_that_cannot_be_booked_has_no_offer(factory, customer, values):
    await factory.create_partner(**values)

    assert await customer.list_items("/offers", **REQUEST) == []


@pytest.mark.parametrize(("are_nearest_open", "expected"), [(True, 1), (False, 2)])
async def test_shops_past_the_nearest_50_are_compared_only_when_offers_are_few(
    factory, customer, are_nearest_open, expected
):
    for _ in range(50):
        await factory.create_partner(1, is_open=are_nearest_open)
    await factory.create_partner(2, rating_sum=5, rating_count=1)

    offers = await customer.list_items("/offers", **REQUEST, sort="rating")

    assert offers[0]["distanceKm"] == expected
