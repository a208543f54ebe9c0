"""Reads wallet transactions."""

from uuid import UUID

from sqlalchemy import bindparam

from lipat.domain.catalog import ServiceUnit
from lipat.domain.payments import ChargeState
from lipat.domain.users import Role
from lipat.domain.wallet import BANK_NAME_BY_CODE, DEBIT_TYPES, TransactionState
from lipat.errors import NotFoundError
from lipat.models.order import QUANTITY_COLUMNS, Order
from lipat.models.partner import Partner
from lipat.models.payment import Charge
from lipat.models.user import User
from lipat.models.wallet import WalletTxn
from lipat.schemas.base import Page
from lipat.schemas.wallet import TransactionOrder, TransactionResponse
from lipat.schemas.wallet_requests import TransactionListRequest
from lipat.services.conditions import bind_literal
from lipat.services.pagination import ListQuery
from lipat.services.projections import Join, select_projection
from lipat.services.unit_of_work import UnitOfWork

TRANSACTION_QUERY = select_projection(
    WalletTxn,
    Join(WalletTxn.charge, Charge.state, Charge.checkout_url),
    Join(
        WalletTxn.order,
        Order.code,
        Order.service_kind,
        Order.is_express,
        *QUANTITY_COLUMNS,
        Join(Order.partner, Partner.name),
    ),
)
"""Transactions with what `serialize_transaction` reads."""
TRANSACTION_BY_ID_QUERY = TRANSACTION_QUERY.where(WalletTxn.id == bindparam("id"))
TRANSACTION_LIST = ListQuery(
    TRANSACTION_QUERY.where(WalletTxn.user_id == bindparam("user_id")),
    WalletTxn.created_at,
    filters={"types": WalletTxn.type.in_(bind_literal("types")), "state": WalletTxn.state == bind_literal("state")},
)


async def get_transaction(uow: UnitOfWork, reader: User, transaction_id: UUID) -> WalletTxn:
    """Return a projection, which is read-only."""
    transaction = await uow.session.scalar(TRANSACTION_BY_ID_QUERY, {"id": transaction_id})
    if transaction is None or (transaction.user_id != reader.id and reader.role is not Role.OPERATOR):
        raise NotFoundError("transaction_not_found")
    return transaction


async def list_transactions(uow: UnitOfWork, user: User, request: TransactionListRequest) -> Page[TransactionResponse]:
    transactions, next_cursor = await TRANSACTION_LIST.fetch_page(
        uow, request, user_id=user.id, types=request.type, state=request.state
    )
    return Page[TransactionResponse](
        items=[serialize_transaction(item) for item in transactions], next_cursor=next_cursor
    )


def serialize_transaction(transaction: WalletTxn) -> TransactionResponse:
    charge = transaction.charge
    return TransactionResponse(
        id=transaction.id,
        user_id=transaction.user_id,
        type=transaction.type,
        amount=transaction.amount,
        signed_amount=-transaction.amount if transaction.type in DEBIT_TYPES else transaction.amount,
        method=transaction.method,
        state=transaction.state,
        reference=transaction.reference,
        order=_serialize_order(transaction.order) if transaction.order else None,
        leg=transaction.leg,
        complaint_id=transaction.complaint_id,
        bank_code=transaction.bank_code,
        bank_name=BANK_NAME_BY_CODE[transaction.bank_code] if transaction.bank_code else None,
        account_number=transaction.account_number,
        account_holder=transaction.account_holder,
        receipt_photo_url=transaction.receipt_photo_url,
        checkout_url=charge.checkout_url if charge and charge.state is ChargeState.PENDING else None,
        is_late_credit=_is_late_credit(transaction),
        original_transaction_id=transaction.original_transaction_id,
        failure_reason=transaction.failure_reason,
        note=transaction.note,
        expires_at=transaction.expires_at,
        settled_at=transaction.settled_at,
        created_at=transaction.created_at,
    )


def _is_late_credit(transaction: WalletTxn) -> bool:
    if transaction.charge is None:
        return transaction.original_transaction_id is not None
    return transaction.charge.state is ChargeState.CREDITED and transaction.state is TransactionState.DONE


def _serialize_order(order: Order) -> TransactionOrder:
    return TransactionOrder(
        id=order.id,
        code=order.code,
        shop_name=order.partner.name,
        service_kind=order.service_kind,
        is_express=order.is_express,
        unit=order.unit,
        quantity=order.quantity / 10 if order.unit is ServiceUnit.KG else order.quantity,
    )
