"""The only module that changes a balance, always together with a `WalletTxn`.

Locks are taken in one order: the order, the charge, the transaction, then wallets by user id.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from lipat.domain.payments import FailureReason
from lipat.domain.wallet import TransactionState, generate_reference
from lipat.errors import ConflictError, NotFoundError
from lipat.models.wallet import Wallet, WalletTxn
from lipat.schemas.events import Resource
from lipat.services.events import publish_change
from lipat.services.unit_of_work import UnitOfWork

NEW_BALANCE = Wallet.balance + bindparam("change")
BALANCE_QUERY = select(Wallet.balance).where(Wallet.user_id == bindparam("owner_id"))
# Both statements lock the wallet, and read its balance after any wait for that lock.
CREDIT_WALLET = (
    insert(Wallet)
    .values(user_id=bindparam("owner_id"), balance=bindparam("change"))
    .on_conflict_do_update(index_elements=[Wallet.user_id], set_={"balance": NEW_BALANCE})
)
DEBIT_WALLET = (
    update(Wallet).where(Wallet.user_id == bindparam("owner_id"), NEW_BALANCE >= 0).values(balance=NEW_BALANCE)
)


async def get_balance(uow: UnitOfWork, user_id: UUID) -> int:
    return (await uow.execute_statement(BALANCE_QUERY, owner_id=user_id)).scalar() or 0


async def lock_wallet(uow: UnitOfWork, user_id: UUID) -> None:
    """Lock the wallet of `user_id`, after creating it if the user has none yet."""
    await _change_balance(uow, user_id, 0)


async def lock_transaction(uow: UnitOfWork, transaction_id: UUID, *conditions: ColumnElement[bool]) -> WalletTxn:
    transaction = await uow.session.scalar(
        select(WalletTxn)
        .where(WalletTxn.id == transaction_id, *conditions)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if transaction is None:
        raise NotFoundError("transaction_not_found")
    return transaction


async def record_transaction(uow: UnitOfWork, transaction: WalletTxn, *, amount_field: str = "amount") -> WalletTxn:
    """Insert `transaction` and apply it to the balance. A debit over the balance is refused beside `amount_field`."""
    await _change_balance(uow, transaction.user_id, transaction.balance_effect, amount_field)
    transaction.reference = transaction.reference or generate_reference()
    if transaction.state is not TransactionState.PENDING:
        transaction.settled_at = uow.now
    publish_change(uow, transaction.user_id, Resource.WALLET)
    return uow.add_entity(transaction)


async def complete_transaction(uow: UnitOfWork, transaction: WalletTxn) -> None:
    """Settle a locked, pending `transaction`: a credit reaches the balance, and a hold becomes final."""
    await _settle_transaction(uow, transaction, TransactionState.DONE)


async def reject_transaction(uow: UnitOfWork, transaction: WalletTxn, reason: FailureReason) -> None:
    """Reject a locked, pending `transaction`: a credit is dropped, and a hold returns to the balance."""
    await _settle_transaction(uow, transaction, TransactionState.REJECTED)
    transaction.failure_reason = reason


def check_pending(transaction: WalletTxn) -> None:
    if transaction.state is TransactionState.DONE:
        raise ConflictError("transaction_already_completed")
    if transaction.state is TransactionState.REJECTED:
        raise ConflictError(f"transaction_already_rejected.{transaction.failure_reason}")


async def _settle_transaction(uow: UnitOfWork, transaction: WalletTxn, state: TransactionState) -> None:
    check_pending(transaction)
    pending_effect = transaction.balance_effect
    transaction.state = state
    transaction.settled_at = uow.now
    transaction.expires_at = None
    await _change_balance(uow, transaction.user_id, transaction.balance_effect - pending_effect)
    publish_change(uow, transaction.user_id, Resource.WALLET)


async def _change_balance(uow: UnitOfWork, user_id: UUID, change: int, amount_field: str = "amount") -> None:
    result = await uow.execute_statement(DEBIT_WALLET if change < 0 else CREDIT_WALLET, owner_id=user_id, change=change)
    if result.rowcount == 0:
        raise ConflictError("balance_too_low", field=amount_field, balance=await get_balance(uow, user_id))
