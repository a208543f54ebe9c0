"""The handover to the customer, and what follows it."""

from uuid import UUID

from lipat.domain.orders.codes import MAX_DELIVERY_CODE_ATTEMPTS
from lipat.domain.orders.deadlines import COMPLETION_TIMEOUT, DeadlineKind
from lipat.domain.orders.states import JobState, Leg, OrderAction, OrderEventKind, OverdueReason
from lipat.domain.photos import PhotoPurpose
from lipat.errors import ConflictError, InvalidInputError
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.order_requests import DeliverRequest
from lipat.services.money.earnings import credit_earnings
from lipat.services.orders.actions import begin_action
from lipat.services.orders.legs import update_current_job
from lipat.services.orders.termination import mark_completed
from lipat.services.orders.timeline import clear_deadline, flag_overdue, notify_party, record_event, set_deadline
from lipat.services.unit_of_work import UnitOfWork
from lipat.services.uploads.photos import attach_photo


async def deliver_to_customer(uow: UnitOfWork, courier: User, order_id: UUID, request: DeliverRequest) -> Order:
    order, status = await begin_action(uow, courier, order_id, OrderAction.DELIVER_TO_CUSTOMER)
    if request.delivery_code is not None:
        await _verify_delivery_code(uow, order, request.delivery_code)
        evidence = {}
    else:
        evidence = await _attach_delivery_proof(uow, courier, order, request)
    order.delivered_at = uow.now
    set_deadline(order, DeadlineKind.COMPLETION, uow.now + COMPLETION_TIMEOUT)
    await record_event(uow, order, OrderEventKind.DELIVERED, courier, status, **evidence)
    await update_current_job(uow, order, JobState.FINISHED)
    await credit_earnings(uow, order, courier, Leg.RETURN)
    await notify_party(uow, order, order.customer_id, "order_delivered")
    await notify_party(uow, order, order.partner_user_id, "order_earned", amount=order.subtotal)
    return order


async def record_failed_delivery(uow: UnitOfWork, courier: User, order_id: UUID, reason: str) -> Order:
    order, status = await begin_action(uow, courier, order_id, OrderAction.RECORD_FAILED_DELIVERY)
    order.arrived_at = None
    clear_deadline(order)
    await record_event(uow, order, OrderEventKind.DELIVERY_FAILED, courier, status, reason=reason)
    await flag_overdue(uow, order, OverdueReason.DELIVERY_FAILED)
    await notify_party(uow, order, order.customer_id, "delivery_failed")
    return order


async def complete_order(uow: UnitOfWork, customer: User, order_id: UUID) -> Order:
    order, _ = await begin_action(uow, customer, order_id, OrderAction.COMPLETE)
    await mark_completed(uow, order, customer)
    return order


async def _verify_delivery_code(uow: UnitOfWork, order: Order, delivery_code: str) -> None:
    if order.delivery_code_attempt_count >= MAX_DELIVERY_CODE_ATTEMPTS:
        raise ConflictError("delivery_code_locked", field="deliveryCode")
    if delivery_code.replace(" ", "") != order.delivery_code:
        order.delivery_code_attempt_count += 1
        # The refusal below rolls back, and the attempt must still count.
        await uow.commit_changes()
        attempts_left = MAX_DELIVERY_CODE_ATTEMPTS - order.delivery_code_attempt_count
        code = "delivery_code_wrong" if attempts_left else "delivery_code_locked"
        raise InvalidInputError(code, field="deliveryCode", attempts_left=attempts_left)


async def _attach_delivery_proof(
    uow: UnitOfWork, courier: User, order: Order, request: DeliverRequest
) -> dict[str, str]:
    if request.photo_url is None:
        raise InvalidInputError(
            "delivery_proof_required", field="photoUrl" if request.recipient_name else "deliveryCode"
        )
    if request.recipient_name is None:
        raise InvalidInputError("field_required", field="recipientName")
    await attach_photo(
        uow,
        courier,
        request.photo_url,
        PhotoPurpose.DELIVERY,
        field="photoUrl",
        order_id=order.id,
        recipient_id=order.customer_id,
    )
    return {"photo_url": request.photo_url, "recipient_name": request.recipient_name}
