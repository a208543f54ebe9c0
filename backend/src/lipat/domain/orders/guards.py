"""The conditions of transitions beyond the status. Each returns an error code, or None when it is met."""

from datetime import datetime

from lipat.domain.orders.deadlines import CUSTOMER_RESPONSE_TIMEOUT, RETURN_UNPAID_TIMEOUT
from lipat.domain.orders.states import OrderState, OrderStatus, PriceApproval
from lipat.domain.payments import PaymentState

UNPAID_STATES = (PaymentState.UNPAID, PaymentState.FAILED)


def check_accepted(state: OrderState, now: datetime) -> str | None:
    return None if state.accepted_at else "order_not_accepted"


def check_not_arrived(state: OrderState, now: datetime) -> str | None:
    return "already_arrived" if state.arrived_at else None


def check_approval(state: OrderState, now: datetime) -> str | None:
    return None if state.price_approval is PriceApproval.PENDING else "no_price_to_approve"


def check_unpaid(state: OrderState, now: datetime) -> str | None:
    if state.payment_state in UNPAID_STATES:
        return None
    return "payment_in_progress" if state.payment_state is PaymentState.PENDING else "order_already_paid"


def check_paid(state: OrderState, now: datetime) -> str | None:
    # A refund is at the platform's cost, so it does not stop the order.
    return None if state.payment_state in (PaymentState.PAID, PaymentState.REFUNDED) else "order_not_paid"


def check_wait_ended(state: OrderState, now: datetime) -> str | None:
    wait_end = get_courier_wait_end(state)
    if wait_end is not None and now >= wait_end:
        return None
    return check_unpaid(state, now) or "courier_must_wait"


def check_review(state: OrderState, now: datetime) -> str | None:
    if state.delivered_at is None:
        return "order_not_delivered"
    return "order_already_reviewed" if state.has_review else None


def get_courier_wait_end(state: OrderState) -> datetime | None:
    """Return when a courier who waits at the door may give up, or None when they are not waiting for the customer."""
    match state.status:
        case OrderStatus.COURIER_ASSIGNED if state.price_approval is PriceApproval.NOT_REQUIRED and state.arrived_at:
            return state.arrived_at + CUSTOMER_RESPONSE_TIMEOUT
        case OrderStatus.COURIER_ASSIGNED if state.price_approval is PriceApproval.PENDING and state.weighed_at:
            return state.weighed_at + CUSTOMER_RESPONSE_TIMEOUT
        case OrderStatus.PICKED_UP if state.payment_state in UNPAID_STATES and state.picked_up_at:
            return state.picked_up_at + RETURN_UNPAID_TIMEOUT
        case _:
            return None
