"""Ends a locked charge. `order` is the locked order that the charge pays for, or None for a top-up."""

from sqlalchemy import bindparam, select

from lipat.domain.payments import ChargeState, FailureReason
from lipat.domain.wallet import TransactionMethod, TransactionState, TransactionType
from lipat.models.order import Order
from lipat.models.payment import Charge
from lipat.models.wallet import WalletTxn
from lipat.services.money.ledger import complete_transaction, record_transaction, reject_transaction
from lipat.services.money.notifications import notify_owner, notify_settlement
from lipat.services.money.payment_outcomes import mark_payment_failed, mark_payment_paid
from lipat.services.unit_of_work import UnitOfWork

PENDING_TRANSACTION_QUERY = select(WalletTxn).where(
    WalletTxn.charge_id == bindparam("charge_id"), WalletTxn.state == TransactionState.PENDING
)


async def complete_charge(uow: UnitOfWork, charge: Charge, order: Order | None) -> None:
    if charge.state is ChargeState.ABANDONED:
        await _credit_late_charge(uow, charge)
        return
    if transaction := await _find_pending_transaction(uow, charge):
        await complete_transaction(uow, transaction)
        await notify_settlement(uow, transaction)
    _set_final_state(charge, ChargeState.SUCCEEDED)
    if order is not None:
        await mark_payment_paid(uow, order)


async def fail_charge(uow: UnitOfWork, charge: Charge, order: Order | None) -> None:
    if charge.state is ChargeState.PENDING:
        await _release_charge(uow, charge, order, FailureReason.DECLINED)
    _set_final_state(charge, ChargeState.FAILED)


async def abandon_charge(uow: UnitOfWork, charge: Charge, order: Order | None, reason: FailureReason) -> None:
    """Stop waiting for a pending `charge`. It is still polled, because the gateway may yet take the money."""
    charge.state = ChargeState.ABANDONED
    await _release_charge(uow, charge, order, reason)


def _set_final_state(charge: Charge, state: ChargeState) -> None:
    charge.state = state
    charge.next_poll_at = None


async def _release_charge(uow: UnitOfWork, charge: Charge, order: Order | None, reason: FailureReason) -> None:
    if transaction := await _find_pending_transaction(uow, charge):
        await reject_transaction(uow, transaction, reason)
        await notify_settlement(uow, transaction)
    if order is not None:
        await mark_payment_failed(uow, order, reason)


async def _credit_late_charge(uow: UnitOfWork, charge: Charge) -> None:
    _set_final_state(charge, ChargeState.CREDITED)
    credit = WalletTxn(
        user_id=charge.user_id,
        type=TransactionType.TOPUP,
        method=TransactionMethod.EXTERNAL,
        state=TransactionState.DONE,
        amount=charge.amount,
        charge_id=charge.id,
        order_id=charge.order_id,
    )
    await record_transaction(uow, credit)
    await notify_owner(uow, credit, "topup_credited_late")


async def _find_pending_transaction(uow: UnitOfWork, charge: Charge) -> WalletTxn | None:
    """Return the top-up or the hold that waits for `charge`, whose lock guards it. A payment may have no hold."""
    return await uow.session.scalar(PENDING_TRANSACTION_QUERY, {"charge_id": charge.id})
