from uuid import UUID

from lipat.domain.audit import AuditAction
from lipat.models.audit import AuditEntry
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.reports import AuditEntryResponse, AuditLogRequest
from lipat.services.conditions import bind_literal
from lipat.services.pagination import ListQuery
from lipat.services.projections import Join, select_projection
from lipat.services.unit_of_work import UnitOfWork

ENTRY_LIST = ListQuery(
    select_projection(
        AuditEntry,
        Join(AuditEntry.operator, User.name),
        Join(AuditEntry.user, User.name),
        Join(AuditEntry.order, Order.code),
    ),
    AuditEntry.created_at,
    filters={"actions": AuditEntry.action.in_(bind_literal("actions"))},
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
    entries, next_cursor = await ENTRY_LIST.fetch_page(uow, request, actions=request.action)
    return Page[AuditEntryResponse](items=[_serialize_entry(entry) for entry in entries], next_cursor=next_cursor)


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
