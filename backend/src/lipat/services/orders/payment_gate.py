from lipat.domain.orders.deadlines import LEG_TIMEOUT, DeadlineKind
from lipat.domain.orders.states import OrderEventKind
from lipat.models.order import Order
from lipat.services.orders.timeline import clear_overdue_flag, notify_party, record_event, set_deadline
from lipat.services.unit_of_work import UnitOfWork


async def record_order_paid(uow: UnitOfWork, order: Order) -> None:
    """Let the courier leave the door, once the payment of the locked `order` is settled."""
    set_deadline(order, DeadlineKind.LEG, uow.now + LEG_TIMEOUT)
    await clear_overdue_flag(uow, order, order.customer)
    await record_event(uow, order, OrderEventKind.PAID, order.customer)
    await notify_party(uow, order, order.courier_id, "order_paid")
