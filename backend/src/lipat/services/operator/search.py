"""Finds orders and transfers by what a caller can quote: a code, a phone number or a reference."""

from sqlalchemy import ColumnElement, false, select

from lipat.domain.identifiers import parse_phone
from lipat.domain.orders.codes import ORDER_CODE_ALPHABET, normalize_order_code
from lipat.domain.wallet import TransactionType, normalize_reference
from lipat.models.order import Order
from lipat.models.payment import Charge
from lipat.models.user import User
from lipat.models.wallet import WalletTxn
from lipat.schemas.base import Page
from lipat.schemas.operator_orders import OrderSearchRequest, TransferSearchRequest
from lipat.schemas.orders import OrderSummary
from lipat.schemas.wallet import TransactionResponse
from lipat.services.accounts.users import match_own_orders
from lipat.services.money.history import TRANSACTION_QUERY, serialize_transaction
from lipat.services.orders.access import ORDER_QUERY
from lipat.services.orders.listing import summarize_page
from lipat.services.pagination import fetch_page
from lipat.services.unit_of_work import UnitOfWork

HIGHEST_CODE_SUFFIX = ORDER_CODE_ALPHABET[-1] * 16


async def search_orders(uow: UnitOfWork, operator: User, request: OrderSearchRequest) -> Page[OrderSummary]:
    query = ORDER_QUERY
    if request.query:
        query = query.where(await _match_orders(uow, request.query))
    if request.status:
        query = query.where(Order.status.in_(request.status))
    return summarize_page(uow, operator, *await fetch_page(uow, query, Order.created_at, request))


async def search_transfers(uow: UnitOfWork, request: TransferSearchRequest) -> Page[TransactionResponse]:
    """Find top-ups and withdrawals. Every other transaction belongs to an order, which `search_orders` finds."""
    query = TRANSACTION_QUERY.where(WalletTxn.type.in_([TransactionType.TOPUP, TransactionType.WITHDRAWAL]))
    if phone := parse_phone(request.query):
        query = query.where(WalletTxn.user_id == select(User.id).filter_by(phone=phone).scalar_subquery())
    else:
        query = query.where(WalletTxn.reference == normalize_reference(request.query))
    transfers, next_cursor = await fetch_page(uow, query, WalletTxn.created_at, request)
    return Page(items=[serialize_transaction(transfer) for transfer in transfers], next_cursor=next_cursor)


async def _match_orders(uow: UnitOfWork, text: str) -> ColumnElement[bool]:
    """Resolve `text` first and return one indexed condition. An OR of all three would scan the orders."""
    if phone := parse_phone(text):
        user = await uow.session.scalar(select(User).filter_by(phone=phone))
        return match_own_orders(user) if user else false()
    reference = normalize_reference(text)
    order_id = await uow.session.scalar(
        select(WalletTxn.order_id)
        .where(WalletTxn.reference == reference, WalletTxn.order_id.is_not(None))
        .union(select(Charge.order_id).where(Charge.ref == reference))
    )
    if order_id:
        return Order.id == order_id
    code = normalize_order_code(text)
    # A range, because LIKE uses the unique index only under the C collation.
    return Order.code.between(code, code + HIGHEST_CODE_SUFFIX)
