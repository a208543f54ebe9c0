"""Paying for an order from the balance, through the gateway, or both."""

from uuid import UUID

from sqlalchemy import select

from lipat.domain.orders.states import OrderAction
from lipat.domain.orders.transitions import Party, check_action
from lipat.domain.payments import FailureReason, PaymentState
from lipat.domain.pricing import check_expected_total
from lipat.domain.wallet import TransactionState, TransactionType
from lipat.errors import ConflictError, InvalidInputError
from lipat.models.order import Order
from lipat.models.payment import Charge
from lipat.models.user import User
from lipat.models.wallet import WalletTxn
from lipat.schemas.payments import PayRequest
from lipat.services.idempotency import reserve_resource_id
from lipat.services.money.charge_outcomes import abandon_charge
from lipat.services.money.charges import create_charge, lock_charge, process_charge
from lipat.services.money.ledger import record_transaction
from lipat.services.money.payment_outcomes import mark_payment_paid
from lipat.services.orders.actions import lock_current_order
from lipat.services.orders.timeline import publish_order
from lipat.services.unit_of_work import UnitOfWork


async def pay_order(
    uow: UnitOfWork, customer: User, order_id: UUID, request: PayRequest, idempotency_key: str | None = None
) -> Order:
    order = await lock_current_order(uow, order_id, customer)
    # The key is read before the action is checked, because a repeated request finds its own payment in progress.
    reservation = await reserve_resource_id(uow, customer, idempotency_key, f"pay_order {order_id}", request)
    if reservation.is_repeated:
        return order
    if order.payment.expires_at and order.payment.expires_at <= uow.now:
        await abandon_attempt(uow, order, FailureReason.EXPIRED)
    check_action(order.state, Party.CUSTOMER, OrderAction.PAY, uow.now)
    check_expected_total(request.expected_total, order.total)
    if request.wallet_amount > order.total:
        raise InvalidInputError("wallet_amount_over_total", field="walletAmount", total=order.total)

    charge = await _start_attempt(uow, order, request.wallet_amount)
    if charge is None:
        await mark_payment_paid(uow, order)
    else:
        publish_order(uow, order)
        await process_charge(uow, charge)
    return order


async def abandon_payment(uow: UnitOfWork, customer: User, order_id: UUID) -> Order:
    order = await lock_current_order(uow, order_id, customer)
    if order.payment.paid_at is not None:
        raise ConflictError("order_already_paid")
    if order.payment.state is PaymentState.PENDING:
        await abandon_attempt(uow, order, FailureReason.CANCELLED)
    return order


async def abandon_attempt(uow: UnitOfWork, order: Order, reason: FailureReason) -> None:
    """End the pending attempt of the locked `order` and release its hold."""
    charge_id = (await uow.session.scalars(select(Charge.id).filter_by(ref=order.payment.external_ref))).one()
    await abandon_charge(uow, await lock_charge(uow, charge_id), order, reason)


async def _start_attempt(uow: UnitOfWork, order: Order, wallet_amount: int) -> Charge | None:
    """Take `wallet_amount` from the balance, and return the charge for the rest of the total if there is any."""
    external_amount = order.total - wallet_amount
    charge = create_charge(uow, order.customer_id, external_amount, order.id) if external_amount else None
    if wallet_amount:
        debit = WalletTxn(
            user_id=order.customer_id,
            type=TransactionType.PAYMENT,
            state=TransactionState.PENDING if charge else TransactionState.DONE,
            amount=wallet_amount,
            order_id=order.id,
            charge=charge,
        )
        await record_transaction(uow, debit, amount_field="walletAmount")
    payment = order.payment
    payment.state = PaymentState.PENDING
    payment.wallet_amount = wallet_amount
    payment.external_amount = external_amount
    payment.external_ref = charge.ref if charge else None
    payment.expires_at = charge.expires_at if charge else None
    payment.failure_reason = None
    return charge
