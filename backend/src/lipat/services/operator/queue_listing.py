"""Reads the operators' queue."""

from uuid import UUID

from sqlalchemy import Select, any_, bindparam, func, select

from lipat.domain.queue import QueueKind
from lipat.models.complaint import Complaint
from lipat.models.order import Order
from lipat.models.partner import Partner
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
from lipat.services.conditions import bind_literal
from lipat.services.money.history import TRANSACTION_QUERY, serialize_transaction
from lipat.services.operator.case_details import CASE_DETAILS_QUERY, QUEUE_USER_COLUMNS, serialize_case
from lipat.services.pagination import ListQuery
from lipat.services.projections import Join, select_projection
from lipat.services.unit_of_work import EntityT, UnitOfWork

CASE_KINDS = (QueueKind.COMPLAINT, QueueKind.CLAIM, QueueKind.PROBLEM_REPORT)
TRANSFER_KINDS = (QueueKind.TOPUP, QueueKind.WITHDRAWAL)

ITEM_QUERY = select_projection(
    QueueItem,
    Join(QueueItem.user, *QUEUE_USER_COLUMNS),
    Join(QueueItem.operator, User.name),
    Join(
        QueueItem.order,
        Order.code,
        Order.service_kind,
        Order.overdue_reason,
        Join(Order.partner, Partner.name),
        Join(Order.courier, User.name),
    ),
)
ITEM_FILTERS = {
    "kind": QueueItem.kind == bind_literal("kind"),
    "subject_id": QueueItem.subject_id == bindparam("subject_id"),
}
OPEN_ITEM_LIST = ListQuery(
    ITEM_QUERY.where(QueueItem.closed_at.is_(None)), QueueItem.due_at, ascending=True, filters=ITEM_FILTERS
)
CLOSED_ITEM_LIST = ListQuery(
    ITEM_QUERY,
    QueueItem.closed_at,
    filters=ITEM_FILTERS,
    # Selecting the candidates first keeps the cursor out of the joins' estimates, so later pages reuse their plan too.
    alternatives=[QueueItem.closed_at.is_not(None)],
)
# Not joined to the items, because planning all these joins in one statement takes many times longer than a request.
CASES_BY_ID_QUERY = CASE_DETAILS_QUERY.where(Complaint.id == any_(bindparam("subject_ids")))
TRANSFERS_BY_ID_QUERY = TRANSACTION_QUERY.where(WalletTxn.id == any_(bindparam("subject_ids")))
OPEN_COUNT_QUERY = select(*(func.count().filter(QueueItem.kind == kind) for kind in QueueKind)).where(
    QueueItem.closed_at.is_(None)
)


async def list_open_items(uow: UnitOfWork, request: QueueRequest) -> Page[QueueItemResponse]:
    items, next_cursor = await OPEN_ITEM_LIST.fetch_page(uow, request, kind=request.kind)
    return await _serialize_page(uow, request.kind, items, next_cursor)


async def list_closed_items(uow: UnitOfWork, request: QueueHistoryRequest) -> Page[QueueItemResponse]:
    items, next_cursor = await CLOSED_ITEM_LIST.fetch_page(
        uow, request, kind=request.kind, subject_id=request.subject_id
    )
    return await _serialize_page(uow, request.kind, items, next_cursor)


async def count_open_items(uow: UnitOfWork) -> QueueCountsResponse:
    counts = (await uow.session.execute(OPEN_COUNT_QUERY)).one()
    kinds = [QueueKindCount(kind=kind, count=count) for kind, count in zip(QueueKind, counts, strict=True)]
    return QueueCountsResponse(total=sum(counts), kinds=kinds)


async def _serialize_page(
    uow: UnitOfWork, kind: QueueKind | None, items: list[QueueItem], next_cursor: str | None
) -> Page[QueueItemResponse]:
    """`kind` is the filter of the list, which can rule out cases or transfers."""
    case_by_id = await _fetch_subjects(uow, CASES_BY_ID_QUERY, items) if kind in (None, *CASE_KINDS) else {}
    transfer_by_id = await _fetch_subjects(uow, TRANSFERS_BY_ID_QUERY, items) if kind in (None, *TRANSFER_KINDS) else {}
    responses = [
        _serialize_item(item, case_by_id.get(item.subject_id), transfer_by_id.get(item.subject_id)) for item in items
    ]
    return Page[QueueItemResponse](items=responses, next_cursor=next_cursor)


async def _fetch_subjects(uow: UnitOfWork, query: Select[EntityT], items: list[QueueItem]) -> dict[UUID, EntityT]:
    subjects = await uow.session.scalars(query, {"subject_ids": [item.subject_id for item in items]})
    return {subject.id: subject for subject in subjects}


def _serialize_item(item: QueueItem, complaint: Complaint | None, transfer: WalletTxn | None) -> QueueItemResponse:
    return QueueItemResponse(
        id=item.subject_id,
        entry_id=item.id,
        kind=item.kind,
        user=QueueUser.from_attributes(item.user),
        complaint=serialize_case(complaint) if complaint else None,
        transfer=serialize_transaction(transfer) if transfer else None,
        order=_serialize_order(item.order) if item.order else None,
        decision=_serialize_decision(item),
        created_at=item.created_at,
        due_at=item.due_at,
    )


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
