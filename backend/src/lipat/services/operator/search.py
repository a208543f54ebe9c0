"""Finds orders and transfers by what a caller can quote: a code, a phone number or a reference."""

from sqlalchemy import ColumnElement, bindparam, false, select

from lipat.domain.identifiers import parse_phone
from lipat.domain.orders.codes import ORDER_CODE_ALPHABET, normalize_order_code
from lipat.domain.users import Role
from lipat.domain.wallet import TransactionType, normalize_reference
from lipat.models.order import Order
from lipat.models.payment import Charge
from lipat.models.user import User
from lipat.models.wallet import WalletTxn
from lipat.schemas.base import Page
from lipat.schemas.operator_orders import OrderSearchRequest, TransferSearchRequest
from lipat.schemas.orders import OrderSummary
from lipat.schemas.wallet import TransactionResponse
from lipat.services.money.history import TRANSACTION_QUERY, serialize_transaction
from lipat.services.orders.listing import match_page_candidates, summarize_page
from lipat.services.orders.serialization import ORDER_SUMMARY_QUERY
from lipat.services.pagination import fetch_page
from lipat.services.unit_of_work import UnitOfWork

HIGHEST_CODE_SUFFIX = ORDER_CODE_ALPHABET[-1] * 16

PARTY_BY_PHONE_QUERY = select(User).where(User.phone == bindparam("phone"), User.role != Role.OPERATOR)
ORDER_ID_BY_REFERENCE_QUERY = (
    select(WalletTxn.order_id)
    .where(WalletTxn.reference == bindparam("reference"), WalletTxn.order_id.is_not(None))
    .union(select(Charge.order_id).where(Charge.ref == bindparam("reference")))
)


async def search_orders(uow: UnitOfWork, operator: User, request: OrderSearchRequest) -> Page[OrderSummary]:
    filters: list[ColumnElement[bool]] = [Order.status.in_(request.status)] if request.status else []
    if request.query and (phone := parse_phone(request.query)):
        user = await uow.session.scalar(PARTY_BY_PHONE_QUERY, {"phone": phone})
        filters = [
            match_page_candidates(user, filters, Order.created_at, request, ascending=False) if user else false()
        ]
    elif request.query:
        filters.append(await _match_reference_or_code(uow, request.query))
    query = ORDER_SUMMARY_QUERY.where(*filters)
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


async def _match_reference_or_code(uow: UnitOfWork, text: str) -> ColumnElement[bool]:
    """Resolve `text` first and return one indexed condition. An OR of both would scan the orders."""
    order_id = await uow.session.scalar(ORDER_ID_BY_REFERENCE_QUERY, {"reference": normalize_reference(text)})
    if order_id:
        return Order.id == order_id
    code = normalize_order_code(text)
    # A range, because LIKE uses the unique index only under the C collation.
    return Order.code.between(code, code + HIGHEST_CODE_SUFFIX)
