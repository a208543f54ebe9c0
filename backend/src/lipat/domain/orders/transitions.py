"""Who may do what to an order, in which status. `allowedActions` and every action's check both read this table."""

from collections.abc import Callable
from datetime import datetime
from enum import StrEnum
from functools import cache
from typing import NamedTuple

from lipat.domain.orders import guards
from lipat.domain.orders.states import OrderAction as Action
from lipat.domain.orders.states import OrderState
from lipat.domain.orders.states import OrderStatus as Status
from lipat.errors import ConflictError

Guard = Callable[[OrderState, datetime], str | None]
"""Returns the error code that refuses the action, or None to allow it."""


class Party(StrEnum):
    """A user's relation to one order."""

    CUSTOMER = "customer"
    PARTNER = "partner"
    COURIER = "courier"
    FORMER_COURIER = "former_courier"
    OPERATOR = "operator"


class Transition(NamedTuple):
    party: Party
    action: Action
    sources: tuple[Status, ...]
    target: Status | None = None
    """None when the action keeps the status."""
    guard: Guard | None = None


AWAITING_PICKUP = (Status.ACCEPTED, Status.COURIER_ASSIGNED)
BEFORE_PICKUP = (Status.REQUESTED, *AWAITING_PICKUP)
AT_SHOP = (Status.AT_PARTNER, Status.WASHING, Status.READY)
IN_CUSTODY = (Status.PICKED_UP, *AT_SHOP, Status.OUT_FOR_DELIVERY)
ON_LEG = (Status.COURIER_ASSIGNED, Status.PICKED_UP, Status.READY, Status.OUT_FOR_DELIVERY)
TOWARD_CUSTOMER = (Status.COURIER_ASSIGNED, Status.OUT_FOR_DELIVERY)
ANY_STATUS = tuple(Status)

TRANSITIONS = [
    Transition(Party.CUSTOMER, Action.CANCEL, BEFORE_PICKUP, Status.CANCELLED),
    Transition(
        Party.CUSTOMER, Action.APPROVE_PRICE, (Status.COURIER_ASSIGNED,), Status.PICKED_UP, guards.check_approval
    ),
    Transition(Party.CUSTOMER, Action.REQUEST_REWEIGH, (Status.COURIER_ASSIGNED,), guard=guards.check_approval),
    Transition(Party.CUSTOMER, Action.PAY, (Status.PICKED_UP,), guard=guards.check_unpaid),
    Transition(Party.CUSTOMER, Action.COMPLETE, (Status.DELIVERED,), Status.COMPLETED),
    Transition(Party.CUSTOMER, Action.REVIEW, (Status.DELIVERED, Status.COMPLETED), guard=guards.check_review),
    Transition(Party.CUSTOMER, Action.COMPLAIN, ANY_STATUS, guard=guards.check_accepted),
    Transition(Party.PARTNER, Action.ACCEPT, (Status.REQUESTED,), Status.ACCEPTED),
    Transition(Party.PARTNER, Action.DECLINE, (Status.REQUESTED,), Status.DECLINED),
    Transition(Party.PARTNER, Action.CANCEL, AWAITING_PICKUP, Status.CANCELLED),
    Transition(Party.PARTNER, Action.COUNT_GARMENTS, AT_SHOP),
    Transition(Party.PARTNER, Action.START_WASHING, (Status.AT_PARTNER,), Status.WASHING),
    Transition(Party.PARTNER, Action.MARK_READY, (Status.WASHING,), Status.READY),
    Transition(Party.PARTNER, Action.REPORT_PROBLEM, ANY_STATUS, guard=guards.check_accepted),
    Transition(Party.COURIER, Action.RELEASE, (Status.COURIER_ASSIGNED,), Status.ACCEPTED),
    Transition(Party.COURIER, Action.RELEASE, (Status.READY,)),
    Transition(Party.COURIER, Action.ARRIVE, TOWARD_CUSTOMER, guard=guards.check_not_arrived),
    # A first weighing that requires approval keeps the status until the customer approves.
    Transition(Party.COURIER, Action.WEIGH, (Status.COURIER_ASSIGNED,), Status.PICKED_UP),
    Transition(Party.COURIER, Action.WEIGH, (Status.PICKED_UP,), guard=guards.check_unpaid),
    Transition(Party.COURIER, Action.CANCEL, (Status.COURIER_ASSIGNED,), Status.CANCELLED, guards.check_wait_ended),
    Transition(Party.COURIER, Action.RETURN_UNPAID, (Status.PICKED_UP,), Status.COMPLETED, guards.check_wait_ended),
    Transition(Party.COURIER, Action.DELIVER_TO_PARTNER, (Status.PICKED_UP,), Status.AT_PARTNER, guards.check_paid),
    Transition(Party.COURIER, Action.COLLECT_FROM_PARTNER, (Status.READY,), Status.OUT_FOR_DELIVERY),
    Transition(Party.COURIER, Action.DELIVER_TO_CUSTOMER, (Status.OUT_FOR_DELIVERY,), Status.DELIVERED),
    Transition(Party.COURIER, Action.RECORD_FAILED_DELIVERY, (Status.OUT_FOR_DELIVERY,)),
    Transition(Party.COURIER, Action.REPORT_PROBLEM, ON_LEG),
    Transition(Party.FORMER_COURIER, Action.REPORT_PROBLEM, ANY_STATUS),
    Transition(Party.OPERATOR, Action.ASSIGN_COURIER, (Status.ACCEPTED,), Status.COURIER_ASSIGNED),
    Transition(Party.OPERATOR, Action.ASSIGN_COURIER, ON_LEG),
    Transition(Party.OPERATOR, Action.CANCEL, BEFORE_PICKUP, Status.CANCELLED),
    Transition(Party.OPERATOR, Action.CLOSE, IN_CUSTODY, Status.COMPLETED),
]


def list_allowed_actions(state: OrderState, party: Party, now: datetime) -> list[Action]:
    return [
        action
        for action, transition in _get_transitions(party, state.status).items()
        if transition.guard is None or transition.guard(state, now) is None
    ]


def check_action(state: OrderState, party: Party, action: Action, now: datetime) -> Status:
    """Return the status that `action` leads to, or raise `ConflictError` with the reason why it is not allowed."""
    transition = _get_transitions(party, state.status).get(action)
    if transition is None:
        raise ConflictError(_get_status_refusal(state.status))
    if transition.guard and (error_code := transition.guard(state, now)):
        raise ConflictError(error_code)
    return transition.target or state.status


@cache
def _get_transitions(party: Party, status: Status) -> dict[Action, Transition]:
    return {item.action: item for item in TRANSITIONS if item.party is party and status in item.sources}


def _get_status_refusal(status: Status) -> str:
    match status:
        case Status.CANCELLED:
            return "order_cancelled"
        case Status.DECLINED:
            return "order_declined"
        case _:
            return "order_step_unavailable"
