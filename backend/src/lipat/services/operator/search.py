"""Finds orders and transfers by what a caller can quote: a code, a phone number or a reference."""

from sqlalchemy import bindparam, select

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
from lipat.schemas.order_requests import OrderSort
from lipat.schemas.orders import OrderSummary
from lipat.schemas.wallet import TransactionResponse
from lipat.services.conditions import inline_value, match_any
from lipat.services.money.history import TRANSACTION_QUERY, serialize_transaction
from lipat.services.orders.listing import STATUS_FILTER, get_order_list, summarize_page
from lipat.services.orders.serialization import ORDER_SUMMARY_QUERY
from lipat.services.pagination import ListQuery
from lipat.services.unit_of_work import UnitOfWork

HIGHEST_CODE_SUFFIX = ORDER_CODE_ALPHABET[-1] * 16

PARTY_BY_PHONE_QUERY = select(User.id, User.role).where(User.phone == bindparam("phone"), User.role != Role.OPERATOR)
ORDER_ID_BY_REFERENCE_QUERY = (
    select(WalletTxn.order_id)
    .where(WalletTxn.reference == bindparam("reference"))
    .union_all(select(Charge.order_id).where(Charge.ref == bindparam("reference")))
)
CODE_OR_REFERENCE_LIST = ListQuery(
    ORDER_SUMMARY_QUERY,
    Order.created_at,
    filters={"statuses": STATUS_FILTER},
    alternatives=[
        # A range, because LIKE uses the unique index only under the C collation.
        Order.code.between(bindparam("min_code"), bindparam("max_code")),
        match_any(Order.id, ORDER_ID_BY_REFERENCE_QUERY),
    ],
    reuses_plan=False,
)
TRANSFER_LIST = ListQuery(
    TRANSACTION_QUERY.where(
        WalletTxn.type.in_([inline_value(TransactionType.TOPUP), inline_value(TransactionType.WITHDRAWAL)])
    ),
    WalletTxn.created_at,
    filters={
        "phone": WalletTxn.user_id == select(User.id).where(User.phone == bindparam("phone")).scalar_subquery(),
        "reference": WalletTxn.reference == bindparam("reference"),
    },
)


async def search_orders(uow: UnitOfWork, operator: User, request: OrderSearchRequest) -> Page[OrderSummary]:
    return summarize_page(uow, operator, *await _fetch_matching_orders(uow, request))


async def search_transfers(uow: UnitOfWork, request: TransferSearchRequest) -> Page[TransactionResponse]:
    """Find top-ups and withdrawals. Every other transaction belongs to an order, which `search_orders` finds."""
    phone = parse_phone(request.query)
    reference = None if phone else normalize_reference(request.query)
    transfers, next_cursor = await TRANSFER_LIST.fetch_page(uow, request, phone=phone, reference=reference)
    return Page[TransactionResponse](items=[serialize_transaction(item) for item in transfers], next_cursor=next_cursor)


async def _fetch_matching_orders(uow: UnitOfWork, request: OrderSearchRequest) -> tuple[list[Order], str | None]:
    if request.query is None:
        return await get_order_list(Role.OPERATOR, OrderSort.NEWEST).fetch_page(uow, request, statuses=request.status)
    if phone := parse_phone(request.query):
        party = (await uow.execute_statement(PARTY_BY_PHONE_QUERY, phone=phone)).first()
        if party is None:
            return [], None
        party_list = get_order_list(party.role, OrderSort.NEWEST)
        return await party_list.fetch_page(uow, request, statuses=request.status, user_id=party.id)
    code = normalize_order_code(request.query)
    return await CODE_OR_REFERENCE_LIST.fetch_page(
        uow,
        request,
        statuses=request.status,
        min_code=code,
        max_code=code + HIGHEST_CODE_SUFFIX,
        reference=normalize_reference(request.query),
    )
