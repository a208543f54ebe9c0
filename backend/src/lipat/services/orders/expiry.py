"""What happens when an order's deadline passes."""

from datetime import datetime

from lipat.domain.orders.deadlines import COURIER_SEARCH_TIMEOUT, DeadlineKind
from lipat.domain.orders.states import CloseReason, OrderStatus, OverdueReason
from lipat.models.order import Order
from lipat.services.due_rows import process_due_rows
from lipat.services.orders.locking import lock_order
from lipat.services.orders.termination import abort_order, mark_completed
from lipat.services.orders.timeline import clear_deadline, flag_overdue, notify_party, set_deadline
from lipat.services.unit_of_work import Runtime, UnitOfWork


async def process_expired_deadlines(runtime: Runtime) -> None:
    await process_due_rows(runtime, Order, Order.deadline_at, _process_order)


async def apply_expired_deadline(uow: UnitOfWork, order: Order) -> bool:
    """Act on the deadline of the locked `order` if it has passed, and return whether it had."""
    kind, expired_at = order.deadline_kind, order.deadline_at
    if kind is None or expired_at is None or expired_at > uow.now:
        return False
    clear_deadline(order)
    await _handle_deadline(uow, order, kind, expired_at)
    return True


async def _process_order(uow: UnitOfWork, order: Order) -> None:
    await apply_expired_deadline(uow, await lock_order(uow, order.id))


async def _handle_deadline(uow: UnitOfWork, order: Order, kind: DeadlineKind, expired_at: datetime) -> None:
    match kind:
        case DeadlineKind.ACCEPTANCE:
            await abort_order(uow, order, OrderStatus.DECLINED, CloseReason.PARTNER_TIMEOUT)
        case DeadlineKind.PICKUP_ASSIGNMENT:
            await flag_overdue(uow, order, OverdueReason.PICKUP_UNASSIGNED)
            set_deadline(order, DeadlineKind.COURIER_SEARCH, expired_at + COURIER_SEARCH_TIMEOUT)
        case DeadlineKind.COURIER_SEARCH:
            await abort_order(uow, order, OrderStatus.CANCELLED, CloseReason.NO_COURIER)
        case DeadlineKind.PICKUP:
            await flag_overdue(uow, order, OverdueReason.PICKUP_LATE)
            await notify_party(uow, order, order.courier_id, "job_late")
        case DeadlineKind.PAYMENT:
            await flag_overdue(uow, order, OverdueReason.UNPAID)
            await notify_party(uow, order, order.customer_id, "payment_overdue")
        case DeadlineKind.LEG:
            await flag_overdue(uow, order, OverdueReason.LEG_LATE)
            await notify_party(uow, order, order.courier_id, "job_late")
        case DeadlineKind.READY:
            await flag_overdue(uow, order, OverdueReason.READY_LATE)
            await notify_party(uow, order, order.partner_user_id, "washing_late")
        case DeadlineKind.RETURN_ASSIGNMENT:
            await flag_overdue(uow, order, OverdueReason.RETURN_UNASSIGNED)
        case DeadlineKind.COMPLETION:
            await mark_completed(uow, order, actor=None)
