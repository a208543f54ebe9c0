"""Reads the operators' queue. A page takes three queries, whatever its size."""

from sqlalchemy import Select, any_, bindparam, func, select
from sqlalchemy.orm import joinedload, load_only

from lipat.domain.queue import QueueKind
from lipat.models.complaint import Complaint
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.payment import Payment
from lipat.models.queue import QueueItem
from lipat.models.user import User
from lipat.models.wallet import WalletTxn
from lipat.schemas.base import Page
from lipat.schemas.queue import (
    QueueCountsResponse,
    QueueDecision,
    QueueHistoryRequest,
    QueueItemResponse,
    QueueKindCount,
    QueueOrder,
    QueueRequest,
    QueueUser,
)
from lipat.services.money.history import TRANSACTION_QUERY, serialize_transaction
from lipat.services.operator.cases import serialize_case
from lipat.services.pagination import fetch_page
from lipat.services.unit_of_work import UnitOfWork

USER_COLUMNS = (User.role, User.name, User.phone, User.vehicle_plate)
# Items and cases load the same columns, so that the second query finds its orders complete in the session.
ORDER_COLUMNS = load_only(
    Order.code, Order.service_kind, Order.overdue_reason, Order.customer_id, Order.insured, Order.subtotal, Order.total
)
SHOP_NAME = joinedload(Order.partner, innerjoin=False).load_only(Partner.name)

ITEM_QUERY = select(QueueItem).options(
    joinedload(QueueItem.user).load_only(*USER_COLUMNS),
    joinedload(QueueItem.operator).load_only(User.name),
    joinedload(QueueItem.order).options(ORDER_COLUMNS, SHOP_NAME, joinedload(Order.courier).load_only(User.name)),
)
SUBJECT_CASE_QUERY = (
    select(Complaint)
    .options(
        joinedload(Complaint.author).load_only(*USER_COLUMNS),
        joinedload(Complaint.operator).load_only(User.name),
        joinedload(Complaint.order).options(
            ORDER_COLUMNS,
            SHOP_NAME,
            joinedload(Order.payment).load_only(Payment.paid_at, Payment.refunded_amount, Payment.claim_payout_amount),
        ),
    )
    .where(Complaint.id == any_(bindparam("subject_ids")))
)
SUBJECT_TRANSFER_QUERY = TRANSACTION_QUERY.where(WalletTxn.id == any_(bindparam("subject_ids")))
OPEN_COUNT_QUERY = select(*(func.count().filter(QueueItem.kind == kind) for kind in QueueKind)).where(
    QueueItem.closed_at.is_(None)
)


async def list_open_items(uow: UnitOfWork, request: QueueRequest) -> Page[QueueItemResponse]:
    query = _build_query(request).where(QueueItem.closed_at.is_(None))
    return await _serialize_page(uow, *await fetch_page(uow, query, QueueItem.due_at, request, ascending=True))


async def list_closed_items(uow: UnitOfWork, request: QueueHistoryRequest) -> Page[QueueItemResponse]:
    query = _build_query(request).where(QueueItem.closed_at.is_not(None))
    if request.subject_id:
        query = query.where(QueueItem.subject_id == request.subject_id)
    return await _serialize_page(uow, *await fetch_page(uow, query, QueueItem.closed_at, request))


async def count_open_items(uow: UnitOfWork) -> QueueCountsResponse:
    counts = (await uow.session.execute(OPEN_COUNT_QUERY)).one()
    kinds = [QueueKindCount(kind=kind, count=count) for kind, count in zip(QueueKind, counts, strict=True)]
    return QueueCountsResponse(total=sum(counts), kinds=kinds)


def _build_query(request: QueueRequest) -> Select[QueueItem]:
    return ITEM_QUERY.where(QueueItem.kind == request.kind) if request.kind else ITEM_QUERY


async def _serialize_page(uow: UnitOfWork, items: list[QueueItem], next_cursor: str | None) -> Page[QueueItemResponse]:
    parameters = {"subject_ids": [item.subject_id for item in items]}
    complaints = await uow.session.scalars(SUBJECT_CASE_QUERY, parameters)
    case_by_id = {complaint.id: serialize_case(complaint) for complaint in complaints}
    transfers = await uow.session.scalars(SUBJECT_TRANSFER_QUERY, parameters)
    transfer_by_id = {transfer.id: serialize_transaction(transfer) for transfer in transfers}
    responses = [
        QueueItemResponse(
            id=item.subject_id,
            entry_id=item.id,
            kind=item.kind,
            user=QueueUser.model_validate(item.user),
            complaint=case_by_id.get(item.subject_id),
            transfer=transfer_by_id.get(item.subject_id),
            order=_serialize_order(item.order) if item.order else None,
            decision=_serialize_decision(item),
            created_at=item.created_at,
            due_at=item.due_at,
        )
        for item in items
    ]
    return Page(items=responses, next_cursor=next_cursor)


def _serialize_order(order: Order) -> QueueOrder:
    return QueueOrder(
        code=order.code,
        service_kind=order.service_kind,
        shop_name=order.partner.name,
        courier_name=order.courier.name if order.courier else None,
        overdue_reason=order.overdue_reason,
    )


def _serialize_decision(item: QueueItem) -> QueueDecision | None:
    if item.outcome is None or item.closed_at is None:
        return None
    operator_name = item.operator.name if item.operator else None
    return QueueDecision(outcome=item.outcome, operator_name=operator_name, note=item.note, decided_at=item.closed_at)
