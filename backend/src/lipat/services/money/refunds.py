"""Refunds and claim payouts, at the platform's cost. Callers lock the order, and notify and audit."""

from uuid import UUID

from lipat.domain.payments import FailureReason, PaymentState
from lipat.domain.pricing import calculate_payout_limit
from lipat.domain.wallet import TransactionState, TransactionType
from lipat.errors import ConflictError
from lipat.models.order import Order
from lipat.models.wallet import WalletTxn
from lipat.services.money.ledger import record_transaction
from lipat.services.money.payments import abandon_attempt
from lipat.services.orders.timeline import publish_order
from lipat.services.unit_of_work import UnitOfWork


def get_remaining_refund(order: Order) -> int:
    return order.total - order.payment.refunded_amount if order.payment.paid_at else 0


def get_remaining_payout(order: Order) -> int:
    if not order.insured or order.payment.paid_at is None:
        return 0
    return calculate_payout_limit(order.subtotal) - order.payment.claim_payout_amount


async def refund_order(uow: UnitOfWork, order: Order, amount: int, complaint_id: UUID | None = None) -> WalletTxn:
    remaining_amount = get_remaining_refund(order)
    if amount > remaining_amount:
        raise ConflictError("refund_over_limit", field="amount", maximum=remaining_amount)
    order.payment.refunded_amount += amount
    if amount == remaining_amount:
        order.payment.state = PaymentState.REFUNDED
    publish_order(uow, order)
    return await _credit_customer(uow, order, TransactionType.REFUND, amount, complaint_id)


async def pay_claim(uow: UnitOfWork, order: Order, amount: int, complaint_id: UUID) -> WalletTxn:
    remaining_amount = get_remaining_payout(order)
    if amount > remaining_amount:
        raise ConflictError("payout_over_limit", field="amount", maximum=remaining_amount)
    order.payment.claim_payout_amount += amount
    return await _credit_customer(uow, order, TransactionType.CLAIM_PAYOUT, amount, complaint_id)


async def refund_closed_order(uow: UnitOfWork, order: Order) -> None:
    """Return all that the customer has put into `order`: the hold of a pending attempt, or the unrefunded payment."""
    if order.payment.state is PaymentState.PENDING:
        await abandon_attempt(uow, order, FailureReason.CANCELLED)
    elif remaining_amount := get_remaining_refund(order):
        await refund_order(uow, order, remaining_amount)


async def _credit_customer(
    uow: UnitOfWork, order: Order, transaction_type: TransactionType, amount: int, complaint_id: UUID | None
) -> WalletTxn:
    credit = WalletTxn(
        user_id=order.customer_id,
        type=transaction_type,
        state=TransactionState.DONE,
        amount=amount,
        order_id=order.id,
        complaint_id=complaint_id,
    )
    return await record_transaction(uow, credit)
