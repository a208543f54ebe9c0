from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from lipat.domain.audit import AuditAction
from lipat.models.audit import AuditEntry
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.reports import AuditEntryResponse, AuditLogRequest
from lipat.services.pagination import fetch_page
from lipat.services.unit_of_work import UnitOfWork

ENTRY_QUERY = select(AuditEntry).options(
    joinedload(AuditEntry.operator).load_only(User.name),
    joinedload(AuditEntry.user).load_only(User.name),
    joinedload(AuditEntry.order).load_only(Order.code),
)


def record_audit_entry(
    uow: UnitOfWork,
    operator: User,
    action: AuditAction,
    *,
    user_id: UUID | None = None,
    order_id: UUID | None = None,
    amount: int | None = None,
    note: str | None = None,
) -> None:
    uow.add_entity(
        AuditEntry(operator_id=operator.id, action=action, user_id=user_id, order_id=order_id, amount=amount, note=note)
    )


async def list_audit_entries(uow: UnitOfWork, request: AuditLogRequest) -> Page[AuditEntryResponse]:
    query = ENTRY_QUERY
    if request.action:
        query = query.where(AuditEntry.action.in_(request.action))
    entries, next_cursor = await fetch_page(uow, query, AuditEntry.created_at, request)
    return Page(items=[_serialize_entry(entry) for entry in entries], next_cursor=next_cursor)


def _serialize_entry(entry: AuditEntry) -> AuditEntryResponse:
    return AuditEntryResponse(
        id=entry.id,
        action=entry.action,
        operator_name=entry.operator.name,
        user_id=entry.user_id,
        user_name=entry.user.name if entry.user else None,
        order_id=entry.order_id,
        order_code=entry.order.code if entry.order else None,
        amount=entry.amount,
        note=entry.note,
        created_at=entry.created_at,
    )
