from tests.support.wallets import issue_refund

SUMMARY_PATH = "/operator/reports/summary"


async def test_days_follow_the_regions_time_zone(runtime, operator, orders, clock):
    await issue_refund(runtime, await orders.create_order("paid"), 4_400)
    # 00:30 on 2 January in the region, and still 1 January in UTC.
    clock.advance_time(hours=14, minutes=30)
    await orders.create_order()
    summary = await operator.get_json(SUMMARY_PATH, dayCount=3)
    assert summary["days"] == [
        {"bookingDate": "2079-12-31", "orderCount": 0, "revenue": 0},
        {"bookingDate": "2080-01-01", "orderCount": 1, "revenue": 30_000},
        {"bookingDate": "2080-01-02", "orderCount": 1, "revenue": 0},
    ]


async def test_the_acceptance_rate_ignores_orders_that_await_an_answer(operator, partner, orders):
    for stage in ("accepted", "accepted", "requested"):
        await orders.create_order(stage)
    await partner.post_json(f"/orders/{(await orders.create_order())['id']}/decline", {"reason": "Full"})
    summary = await operator.get_json(SUMMARY_PATH)
    assert summary["acceptanceRate"] == {"successCount": 2, "totalCount": 3, "percent": 67}


async def test_the_on_time_rate_counts_an_unfinished_order_once_it_is_late(operator, orders, clock):
    await orders.create_order("ready")
    await orders.create_order("washing")
    assert (await operator.get_json(SUMMARY_PATH))["onTimeRate"]["percent"] == 100
    clock.advance_time(hours=25)
    assert (await operator.get_json(SUMMARY_PATH))["onTimeRate"]["percent"] == 50


async def test_a_period_without_orders_has_no_rates(operator):
    summary = await operator.get_json(SUMMARY_PATH)
    assert (summary["acceptanceRate"]["percent"], summary["onTimeRate"]["percent"]) == (None, None)


async def test_reconciliation_reports_what_was_received(operator, order):
    report = await operator.get_json("/operator/reports/reconciliation")
    assert (report["received"], report["difference"], report["isBalanced"]) == (56_400, 0, True)
