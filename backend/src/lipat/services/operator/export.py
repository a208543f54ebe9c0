"""The CSV export of wallet transactions and of order payments through the gateway."""

from collections.abc import AsyncIterator
from datetime import datetime, time
from typing import Any

from sqlalchemy import Executable, Row, literal, null, select

from lipat.domain.audit import AuditAction
from lipat.domain.payments import ChargeState
from lipat.domain.wallet import (
    BANK_NAME_BY_CODE,
    TransactionMethod,
    TransactionState,
    TransactionType,
    calculate_balance_effect,
)
from lipat.errors import InvalidInputError
from lipat.locales import Language, load_catalog
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.payment import Charge
from lipat.models.user import User
from lipat.models.wallet import WalletTxn
from lipat.schemas.reports import ExportRequest
from lipat.services.audit import record_audit_entry
from lipat.services.operator.spreadsheet import BYTE_ORDER_MARK, Cell, format_csv_rows
from lipat.services.unit_of_work import Runtime, UnitOfWork

MAX_EXPORT_DAYS = 366
BATCH_SIZE = 1000
COLUMNS = (
    "time",
    "reference",
    "type",
    "method",
    "state",
    "amount",
    "balance_change",
    "name",
    "role",
    "order",
    "shop",
    "bank",
    "note",
)


def export_transactions(
    uow: UnitOfWork, runtime: Runtime, operator: User, request: ExportRequest, language: Language
) -> AsyncIterator[str]:
    """Check and audit the export in `uow`. The returned chunks are read later, in a unit of work of their own."""
    if request.end_date < request.start_date:
        raise InvalidInputError("export_range_reversed", field="endDate")
    if (request.end_date - request.start_date).days >= MAX_EXPORT_DAYS:
        raise InvalidInputError("export_range_too_long", field="endDate", maximum=MAX_EXPORT_DAYS)
    record_audit_entry(
        uow, operator, AuditAction.TRANSACTIONS_EXPORTED, note=f"{request.start_date} – {request.end_date}"
    )
    start_time = datetime.combine(request.start_date, time.min, uow.region.time_zone)
    end_time = datetime.combine(request.end_date, time.max, uow.region.time_zone)
    return _stream_csv(runtime, _build_query(start_time, end_time), language)


async def _stream_csv(runtime: Runtime, query: Executable, language: Language) -> AsyncIterator[str]:
    catalog = load_catalog(language)
    yield BYTE_ORDER_MARK + format_csv_rows([[catalog[f"export.columns.{name}"] for name in COLUMNS]], language)
    async with runtime.begin_work() as uow:
        result = await uow.session.stream(query)
        async for rows in result.partitions(BATCH_SIZE):
            yield format_csv_rows((_list_cells(uow, row, catalog) for row in rows), language)


def _build_query(start_time: datetime, end_time: datetime) -> Executable:
    wallet_rows = select(
        WalletTxn.id,
        WalletTxn.created_at,
        WalletTxn.reference,
        WalletTxn.user_id,
        WalletTxn.order_id,
        WalletTxn.amount,
        WalletTxn.type,
        WalletTxn.method,
        WalletTxn.state,
        WalletTxn.bank_code,
        WalletTxn.note,
    ).where(WalletTxn.created_at.between(start_time, end_time))
    gateway_rows = select(
        Charge.id,
        Charge.created_at,
        Charge.ref,
        Charge.user_id,
        Charge.order_id,
        Charge.amount,
        literal(TransactionType.PAYMENT.value),
        literal(TransactionMethod.EXTERNAL.value),
        literal(TransactionState.DONE.value),
        null(),
        null(),
    ).where(
        Charge.created_at.between(start_time, end_time),
        Charge.order_id.is_not(None),
        Charge.state == ChargeState.SUCCEEDED,
    )
    rows = wallet_rows.union_all(gateway_rows).subquery()
    return (
        select(rows, User.name, User.role, Order.code, Partner.name.label("shop_name"))
        .join_from(rows, User, User.id == rows.c.user_id)
        .outerjoin(Order, Order.id == rows.c.order_id)
        .outerjoin(Partner, Partner.id == Order.partner_id)
        .order_by(rows.c.created_at, rows.c.id)
    )


def _list_cells(uow: UnitOfWork, row: Row[*tuple[Any, ...]], catalog: dict[str, str]) -> list[Cell]:
    is_gateway_payment = row.type is TransactionType.PAYMENT and row.method is TransactionMethod.EXTERNAL
    return [
        f"{row.created_at.astimezone(uow.region.time_zone):%Y-%m-%d %H:%M:%S}",
        row.reference,
        catalog[f"export.types.{row.type}"],
        catalog[f"export.methods.{row.method}"],
        catalog[f"export.states.{row.state}"],
        row.amount,
        0 if is_gateway_payment else calculate_balance_effect(row.type, row.state, row.amount),
        row.name,
        catalog[f"export.roles.{row.role}"],
        row.code,
        row.shop_name,
        BANK_NAME_BY_CODE.get(row.bank_code),
        row.note,
    ]
