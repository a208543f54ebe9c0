"""The courier's steps between the customer's door and the shop."""

from datetime import timedelta
from uuid import UUID

from lipat.domain.orders.deadlines import LEG_TIMEOUT, DeadlineKind
from lipat.domain.orders.states import LEG_BY_STATUS, JobState, Leg, OrderAction, OrderEventKind
from lipat.models.order import Order
from lipat.models.user import User
from lipat.services.money.earnings import credit_earnings
from lipat.services.orders.actions import begin_action
from lipat.services.orders.legs import set_courier, update_current_job
from lipat.services.orders.timeline import notify_party, record_event, set_deadline
from lipat.services.unit_of_work import UnitOfWork


async def record_arrival(uow: UnitOfWork, courier: User, order_id: UUID) -> Order:
    order, status = await begin_action(uow, courier, order_id, OrderAction.ARRIVE)
    order.arrived_at = uow.now
    await record_event(uow, order, OrderEventKind.COURIER_ARRIVED, courier, status)
    await notify_party(uow, order, order.customer_id, f"courier_arrived.{LEG_BY_STATUS[status]}")
    return order


async def deliver_to_partner(uow: UnitOfWork, courier: User, order_id: UUID) -> Order:
    order, status = await begin_action(uow, courier, order_id, OrderAction.DELIVER_TO_PARTNER)
    ready_by = uow.now + timedelta(hours=order.turnaround_hours)
    order.ready_by = ready_by
    set_deadline(order, DeadlineKind.READY, ready_by)
    await record_event(uow, order, OrderEventKind.DELIVERED_TO_PARTNER, courier, status)
    await update_current_job(uow, order, JobState.FINISHED)
    order.pickup_courier_id = courier.id
    set_courier(order, None)
    await credit_earnings(uow, order, courier, Leg.PICKUP)
    await notify_party(uow, order, order.partner_user_id, "bag_received")
    await notify_party(uow, order, order.customer_id, "order_at_partner", hours=order.turnaround_hours)
    return order


async def collect_from_partner(uow: UnitOfWork, courier: User, order_id: UUID) -> Order:
    order, status = await begin_action(uow, courier, order_id, OrderAction.COLLECT_FROM_PARTNER)
    set_deadline(order, DeadlineKind.LEG, uow.now + LEG_TIMEOUT)
    await record_event(uow, order, OrderEventKind.COLLECTED, courier, status)
    await notify_party(uow, order, order.customer_id, "order_out_for_delivery")
    return order
