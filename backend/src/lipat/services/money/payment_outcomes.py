"""Ends the current payment attempt of a locked order."""

from lipat.domain.payments import FailureReason, PaymentState
from lipat.models.order import Order
from lipat.models.payment import Payment
from lipat.services.orders.payment_gate import record_order_paid
from lipat.services.orders.timeline import notify_party, publish_order
from lipat.services.unit_of_work import UnitOfWork


async def mark_payment_paid(uow: UnitOfWork, order: Order) -> None:
    _end_attempt(order.payment, PaymentState.PAID)
    order.payment.paid_at = uow.now
    await record_order_paid(uow, order)


async def mark_payment_failed(uow: UnitOfWork, order: Order, reason: FailureReason) -> None:
    """Make the order payable again. An attempt that was cancelled on purpose is not reported as a failure."""
    payment = order.payment
    if reason is FailureReason.CANCELLED:
        _end_attempt(payment, PaymentState.UNPAID)
        payment.wallet_amount = payment.external_amount = 0
        payment.external_ref = None
    else:
        _end_attempt(payment, PaymentState.FAILED)
        payment.failure_reason = reason
        await notify_party(uow, order, order.customer_id, f"payment_failed.{reason}")
    publish_order(uow, order)


def _end_attempt(payment: Payment, state: PaymentState) -> None:
    payment.state = state
    payment.checkout_url = None
    payment.expires_at = None
