import csv
from io import StringIO

import pytest

from lipat.services.operator import export
from tests.support.client import read_error
from tests.support.wallets import credit_balance, post_payment


async def get_export(operator, start_date="2080-01-01", end_date="2080-01-01", language="en"):
    parameters = {"startDate": start_date, "endDate": end_date}
    return await operator.get(
        "/operator/reports/transactions.csv", params=parameters, headers={"Accept-Language": language}
    )


def read_columns(response, *names, delimiter=","):
    rows = csv.DictReader(StringIO(response.content.decode("utf-8-sig")), delimiter=delimiter)
    return [tuple(row[name] for name in names) for row in rows]


async def test_the_file_starts_with_a_byte_order_mark(operator):
    response = await get_export(operator)
    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert response.content.startswith(b'\xef\xbb\xbf"Local time","Reference"')


async def test_a_split_payment_has_a_row_for_each_share(customer, operator, orders):
    await post_payment(customer, await orders.create_order("picked_up"), 20_000)
    assert sorted(
        read_columns(await get_export(operator), "Type", "Method", "Amount (IDR)", "Balance change (IDR)")
    ) == [
        ("Payment", "Balance", "20000", "-20000"),
        ("Payment", "Online payment", "14400", "0"),
        ("Top-up", "Bank transfer", "20000", "20000"),
    ]


async def test_the_range_covers_whole_days_in_the_region(runtime, courier, operator, clock, monkeypatch):
    monkeypatch.setattr(export, "BATCH_SIZE", 1)
    for elapsed_seconds in (14 * 3600 - 1, 1, 24 * 3600 - 1, 1):
        clock.advance_time(seconds=elapsed_seconds)
        await credit_balance(runtime, courier.user, 10_000)
    response = await get_export(operator, "2080-01-02", "2080-01-02")
    assert read_columns(response, "Local time") == [("2080-01-02 00:00:00",), ("2080-01-02 23:59:59",)]


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [("=1+1", "'=1+1"), ("+62", "'+62"), ("-1", "'-1"), ("@SUM(A1)", "'@SUM(A1)"), ('Café "A", B', 'Café "A", B')],
)
async def test_a_shops_name_stays_text(factory, partner, operator, orders, name, expected_cell):
    await factory.update_entity(partner.shop, name=name)
    await orders.create_order("paid")
    assert read_columns(await get_export(operator), "Laundry")[-1] == (expected_cell,)


async def test_the_indonesian_file_is_separated_by_semicolons(customer, operator):
    response = await get_export(operator, language="id")
    assert read_columns(response, "Jenis", "Bank", delimiter=";") == [("Isi saldo", "BCA")]


@pytest.mark.parametrize(
    ("end_date", "expected_code"), [("2079-12-31", "export_range_reversed"), ("2081-01-01", "export_range_too_long")]
)
async def test_an_invalid_range_is_refused(operator, end_date, expected_code):
    assert read_error(await get_export(operator, end_date=end_date)) == (422, expected_code)


async def test_an_export_is_audited_with_its_range(operator):
    await get_export(operator, end_date="2080-01-07")
    [entry] = await operator.list_items("/operator/audit-log")
    assert (entry["action"], entry["note"]) == ("transactions_exported", "2080-01-01 – 2080-01-07")
