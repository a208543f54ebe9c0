"""The ways in which a user ends an order without a delivery."""

from uuid import UUID

from lipat.domain.audit import AuditAction
from lipat.domain.orders.states import CloseReason, OrderAction
from lipat.domain.users import Role
from lipat.errors import InvalidInputError
from lipat.models.order import Order
from lipat.models.user import User
from lipat.services.audit import record_audit_entry
from lipat.services.money.refunds import refund_closed_order
from lipat.services.orders.actions import begin_action
from lipat.services.orders.termination import abort_order
from lipat.services.unit_of_work import UnitOfWork

CANCELLATION_REASON_BY_ROLE = {
    Role.CUSTOMER: CloseReason.CUSTOMER_CANCELLED,
    Role.PARTNER: CloseReason.PARTNER_CANCELLED,
    Role.COURIER: CloseReason.COURIER_CANCELLED,
    Role.OPERATOR: CloseReason.OPERATOR_CANCELLED,
}


async def decline_order(uow: UnitOfWork, owner: User, order_id: UUID, note: str) -> Order:
    order, status = await begin_action(uow, owner, order_id, OrderAction.DECLINE)
    await abort_order(uow, order, status, CloseReason.PARTNER_DECLINED, owner, note)
    return order


async def cancel_order(uow: UnitOfWork, user: User, order_id: UUID, note: str | None) -> Order:
    order, status = await begin_action(uow, user, order_id, OrderAction.CANCEL)
    if note is None and user.role is not Role.CUSTOMER:
        raise InvalidInputError("field_required", field="reason")
    await abort_order(uow, order, status, CANCELLATION_REASON_BY_ROLE[user.role], user, note)
    if user.role is Role.OPERATOR:
        record_audit_entry(
            uow, user, AuditAction.ORDER_CANCELLED, user_id=order.customer_id, order_id=order.id, note=note
        )
    return order


async def return_unpaid_bag(uow: UnitOfWork, courier: User, order_id: UUID) -> Order:
    order, status = await begin_action(uow, courier, order_id, OrderAction.RETURN_UNPAID)
    await abort_order(uow, order, status, CloseReason.RETURNED_UNPAID, courier)
    return order


async def close_order(uow: UnitOfWork, operator: User, order_id: UUID, reason: CloseReason, note: str) -> Order:
    """End an order whose bag was lost or returned unwashed, and refund what was paid."""
    order, status = await begin_action(uow, operator, order_id, OrderAction.CLOSE)
    await abort_order(uow, order, status, reason, operator, note)
    await refund_closed_order(uow, order)
    record_audit_entry(uow, operator, AuditAction.ORDER_CLOSED, user_id=order.customer_id, order_id=order.id, note=note)
    return order
