from tests.support.wallets import read_wallet


def list_buckets(earnings):
    return [(bucket["startDate"], bucket["amount"]) for bucket in earnings["buckets"]]


async def test_delivery_pays_the_subtotal_to_the_partner_and_the_fee_to_the_courier(partner, courier, orders):
    await orders.create_order("delivered")

    assert (await read_wallet(partner), await read_wallet(courier)) == ((29_400, 0), (5_000, 0))


async def test_a_couriers_earnings_name_their_legs(courier, orders):
    await orders.create_order("delivered")

    assert [item["leg"] for item in await courier.list_items("/wallet/transactions")] == ["return", "pickup"]


async def test_a_partners_earning_has_no_leg(partner, orders):
    await orders.create_order("delivered")

    assert [item["leg"] for item in await partner.list_items("/wallet/transactions")] == [None]


async def test_two_legs_of_one_order_count_as_one_order(courier, orders):
    await orders.create_order("delivered")

    earnings = await courier.get_json("/wallet/earnings", period="month")

    assert (earnings["total"], earnings["orderCount"], len(earnings["buckets"])) == (5_000, 1, 30)


async def test_days_end_at_local_midnight(clock, courier, orders):
    clock.advance_time(hours=13, minutes=59)
    await orders.create_order("at_partner")
    clock.advance_time(minutes=1)
    await orders.create_order("at_partner")

    buckets = list_buckets(await courier.get_json("/wallet/earnings"))

    assert buckets[4:] == [("2079-12-31", 0), ("2080-01-01", 2_500), ("2080-01-02", 2_500)]


async def test_week_leaves_out_an_earning_of_seven_days_ago(clock, courier, orders):
    await orders.create_order("at_partner")
    clock.advance_time(days=7)

    assert (await courier.get_json("/wallet/earnings"))["total"] == 0


async def test_year_is_grouped_by_month(clock, courier, orders):
    clock.advance_time(days=3)
    await orders.create_order("at_partner")

    buckets = list_buckets(await courier.get_json("/wallet/earnings", period="year"))

    assert (buckets[0], buckets[-1]) == (("2080-01-01", 2_500), ("2080-12-01", 0))
