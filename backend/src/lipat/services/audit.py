from uuid import UUID

from lipat.domain.audit import AuditAction
from lipat.models.audit import AuditEntry
from lipat.models.user import User
from lipat.services.unit_of_work import UnitOfWork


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
