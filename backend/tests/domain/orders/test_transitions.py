from datetime import UTC, datetime, timedelta

from hypothesis import given
from hypothesis import strategies as st

from lipat.domain.orders.states import TERMINAL_STATUSES, OrderAction, OrderState, OrderStatus, PriceApproval
from lipat.domain.orders.transitions import BEFORE_PICKUP, Party, check_action, list_allowed_actions
from lipat.domain.payments import PaymentState
from lipat.errors import ConflictError

NOW = datetime(2080, 1, 1, tzinfo=UTC)
STATUS_SEQUENCE = list(OrderStatus)

past_times = st.none() | st.integers(0, 30).map(lambda minutes: NOW - timedelta(minutes=minutes))


def generate_states(statuses=STATUS_SEQUENCE, payment_states=tuple(PaymentState)):
    return st.builds(
        OrderState,
        status=st.sampled_from(sorted(statuses)),
        payment_state=st.sampled_from(payment_states),
        price_approval=st.sampled_from(PriceApproval),
        has_review=st.booleans(),
        accepted_at=past_times,
        arrived_at=past_times,
        weighed_at=past_times,
        picked_up_at=past_times,
        delivered_at=past_times,
    )


def list_targets(state, excluded_action=None):
    return {
        check_action(state, party, action, NOW)
        for party in Party
        for action in list_allowed_actions(state, party, NOW)
        if action is not excluded_action
    }


def is_accepted(state, party, action):
    try:
        check_action(state, party, action, NOW)
    except ConflictError:
        return False
    return True


@given(generate_states(), st.sampled_from(Party))
def test_exactly_the_listed_actions_are_accepted(state, party):
    accepted_actions = {action for action in OrderAction if is_accepted(state, party, action)}
    assert accepted_actions == set(list_allowed_actions(state, party, NOW))


@given(generate_states(TERMINAL_STATUSES))
def test_a_terminal_status_never_changes(state):
    assert list_targets(state) <= {state.status}


@given(generate_states())
def test_only_a_release_moves_an_order_backward(state):
    later_statuses = STATUS_SEQUENCE[STATUS_SEQUENCE.index(state.status) :]
    assert list_targets(state, excluded_action=OrderAction.RELEASE) <= set(later_statuses)


@given(generate_states(set(OrderStatus) - set(BEFORE_PICKUP) - TERMINAL_STATUSES))
def test_an_order_cannot_be_cancelled_after_pickup(state):
    assert OrderStatus.CANCELLED not in list_targets(state)


@given(generate_states([OrderStatus.PICKED_UP], [PaymentState.UNPAID, PaymentState.PENDING, PaymentState.FAILED]))
def test_an_unpaid_order_cannot_reach_the_partner(state):
    assert OrderStatus.AT_PARTNER not in list_targets(state)
