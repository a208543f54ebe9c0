"""The vocabulary of an order's lifecycle."""

from datetime import datetime
from enum import StrEnum
from typing import NamedTuple

from lipat.domain.payments import PaymentState


class OrderStatus(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    COURIER_ASSIGNED = "courier_assigned"
    PICKED_UP = "picked_up"
    AT_PARTNER = "at_partner"
    WASHING = "washing"
    READY = "ready"
    OUT_FOR_DELIVERY = "out_for_delivery"
    DELIVERED = "delivered"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    DECLINED = "declined"


TERMINAL_STATUSES = frozenset({OrderStatus.COMPLETED, OrderStatus.CANCELLED, OrderStatus.DECLINED})
ACTIVE_STATUSES = frozenset(OrderStatus) - TERMINAL_STATUSES


class OrderAction(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    CANCEL = "cancel"
    ASSIGN_COURIER = "assign_courier"
    RELEASE = "release"
    ARRIVE = "arrive"
    WEIGH = "weigh"
    APPROVE_PRICE = "approve_price"
    REQUEST_REWEIGH = "request_reweigh"
    PAY = "pay"
    RETURN_UNPAID = "return_unpaid"
    DELIVER_TO_PARTNER = "deliver_to_partner"
    COUNT_GARMENTS = "count_garments"
    START_WASHING = "start_washing"
    MARK_READY = "mark_ready"
    COLLECT_FROM_PARTNER = "collect_from_partner"
    DELIVER_TO_CUSTOMER = "deliver_to_customer"
    RECORD_FAILED_DELIVERY = "record_failed_delivery"
    COMPLETE = "complete"
    CLOSE = "close"
    REVIEW = "review"
    COMPLAIN = "complain"
    REPORT_PROBLEM = "report_problem"


class OrderEventKind(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    COURIER_ASSIGNED = "courier_assigned"
    COURIER_RELEASED = "courier_released"
    COURIER_ARRIVED = "courier_arrived"
    WEIGHED = "weighed"
    REWEIGH_REQUESTED = "reweigh_requested"
    PRICE_APPROVED = "price_approved"
    PAID = "paid"
    DELIVERED_TO_PARTNER = "delivered_to_partner"
    GARMENTS_COUNTED = "garments_counted"
    WASHING_STARTED = "washing_started"
    READY = "ready"
    COLLECTED = "collected"
    DELIVERY_FAILED = "delivery_failed"
    DELIVERED = "delivered"
    COMPLETED = "completed"
    CLOSED = "closed"


class PriceApproval(StrEnum):
    NOT_REQUIRED = "not_required"
    PENDING = "pending"
    REWEIGH_REQUESTED = "reweigh_requested"
    APPROVED = "approved"


class CloseReason(StrEnum):
    """Why an order ended without a normal delivery."""

    PARTNER_DECLINED = "partner_declined"
    PARTNER_TIMEOUT = "partner_timeout"
    CUSTOMER_CANCELLED = "customer_cancelled"
    PARTNER_CANCELLED = "partner_cancelled"
    COURIER_CANCELLED = "courier_cancelled"
    OPERATOR_CANCELLED = "operator_cancelled"
    NO_COURIER = "no_courier"
    RETURNED_UNPAID = "returned_unpaid"
    RETURNED_UNWASHED = "returned_unwashed"
    LOST = "lost"


class OverdueReason(StrEnum):
    """Why an order is in the operators' queue."""

    PICKUP_UNASSIGNED = "pickup_unassigned"
    PICKUP_LATE = "pickup_late"
    UNPAID = "unpaid"
    LEG_LATE = "leg_late"
    READY_LATE = "ready_late"
    RETURN_UNASSIGNED = "return_unassigned"
    DELIVERY_FAILED = "delivery_failed"
    PARTY_SUSPENDED = "party_suspended"


class Leg(StrEnum):
    PICKUP = "pickup"
    RETURN = "return"


LEG_BY_STATUS = {
    OrderStatus.ACCEPTED: Leg.PICKUP,
    OrderStatus.COURIER_ASSIGNED: Leg.PICKUP,
    OrderStatus.PICKED_UP: Leg.PICKUP,
    OrderStatus.READY: Leg.RETURN,
    OrderStatus.OUT_FOR_DELIVERY: Leg.RETURN,
}


class JobState(StrEnum):
    OPEN = "open"
    ASSIGNED = "assigned"
    FINISHED = "finished"
    CANCELLED = "cancelled"


class OrderState(NamedTuple):
    """The facts about an order on which its transitions depend."""

    status: OrderStatus
    payment_state: PaymentState = PaymentState.UNPAID
    price_approval: PriceApproval = PriceApproval.NOT_REQUIRED
    has_review: bool = False
    accepted_at: datetime | None = None
    arrived_at: datetime | None = None
    weighed_at: datetime | None = None
    picked_up_at: datetime | None = None
    delivered_at: datetime | None = None
