"""Operators' decisions on bank transfers: top-ups coming in and withdrawals going out."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, select

from lipat.domain.audit import AuditAction
from lipat.domain.payments import FailureReason
from lipat.domain.queue import QueueOutcome
from lipat.domain.users import Role
from lipat.domain.wallet import TransactionMethod, TransactionState, TransactionType
from lipat.errors import ConflictError
from lipat.models.user import User
from lipat.models.wallet import WalletTxn
from lipat.schemas.events import Resource
from lipat.schemas.wallet import OperatorTransactionResponse, TransactionOwner
from lipat.services.audit import record_audit_entry
from lipat.services.events import publish_change
from lipat.services.money.history import get_transaction, serialize_transaction
from lipat.services.money.ledger import complete_transaction, lock_transaction, record_transaction, reject_transaction
from lipat.services.money.notifications import notify_owner, notify_settlement
from lipat.services.queue import close_queue_item
from lipat.services.unit_of_work import UnitOfWork

AUDIT_ACTION_BY_DECISION = {
    (TransactionType.TOPUP, QueueOutcome.APPROVED): AuditAction.TOPUP_APPROVED,
    (TransactionType.TOPUP, QueueOutcome.REJECTED): AuditAction.TOPUP_REJECTED,
    (TransactionType.WITHDRAWAL, QueueOutcome.APPROVED): AuditAction.WITHDRAWAL_APPROVED,
    (TransactionType.WITHDRAWAL, QueueOutcome.REJECTED): AuditAction.WITHDRAWAL_REJECTED,
}
IS_BANK_TRANSFER = WalletTxn.method == TransactionMethod.BANK_TRANSFER
HAS_LATE_CREDIT_QUERY = select(exists().where(WalletTxn.original_transaction_id == bindparam("topup_id")))


async def lock_transfer(
    uow: UnitOfWork, transfer_id: UUID, transaction_type: TransactionType, *conditions: ColumnElement[bool]
) -> WalletTxn:
    """Lock a bank transfer. One that is past its deadline is expired first, and that is committed at once."""
    conditions = (IS_BANK_TRANSFER, WalletTxn.type == transaction_type, *conditions)
    transfer = await lock_transaction(uow, transfer_id, *conditions)
    if transfer.expires_at is None or transfer.expires_at > uow.now:
        return transfer
    await expire_transfer(uow, transfer)
    await uow.commit_changes()
    return await lock_transaction(uow, transfer_id, *conditions)


async def expire_transfer(uow: UnitOfWork, topup: WalletTxn) -> None:
    await reject_transaction(uow, topup, FailureReason.EXPIRED)
    await close_queue_item(uow, topup.id, QueueOutcome.EXPIRED)
    await notify_settlement(uow, topup)


async def approve_transfer(
    uow: UnitOfWork, operator: User, transfer_id: UUID, transaction_type: TransactionType, note: str | None
) -> OperatorTransactionResponse:
    transfer = await lock_transfer(uow, transfer_id, transaction_type)
    await complete_transaction(uow, transfer)
    return await _record_decision(uow, operator, transfer, QueueOutcome.APPROVED, note)


async def reject_transfer(
    uow: UnitOfWork, operator: User, transfer_id: UUID, transaction_type: TransactionType, note: str
) -> OperatorTransactionResponse:
    transfer = await lock_transfer(uow, transfer_id, transaction_type)
    await reject_transaction(uow, transfer, FailureReason.OPERATOR_REJECTED)
    return await _record_decision(uow, operator, transfer, QueueOutcome.REJECTED, note)


async def credit_late_transfer(
    uow: UnitOfWork, operator: User, topup_id: UUID, note: str | None
) -> OperatorTransactionResponse:
    """Credit a transfer that was found after its top-up was rejected. Return the new, linked top-up."""
    topup = await lock_transfer(uow, topup_id, TransactionType.TOPUP)
    owner = await uow.session.get_one(User, topup.user_id)
    if not await _can_credit_late(uow, topup, owner):
        raise ConflictError("late_credit_unavailable")
    credit = WalletTxn(
        user_id=topup.user_id,
        type=TransactionType.TOPUP,
        method=TransactionMethod.BANK_TRANSFER,
        state=TransactionState.DONE,
        amount=topup.amount,
        bank_code=topup.bank_code,
        original_transaction_id=topup.id,
        note=note,
    )
    await record_transaction(uow, credit)
    await notify_owner(uow, credit, "topup_credited_late")
    record_audit_entry(
        uow, operator, AuditAction.LATE_TOPUP_CREDITED, user_id=topup.user_id, amount=topup.amount, note=note
    )
    publish_change(uow, Role.OPERATOR, Resource.QUEUE)
    return await _serialize_for_operator(uow, await get_transaction(uow, operator, credit.id), owner)


async def get_operator_transaction(
    uow: UnitOfWork, operator: User, transaction_id: UUID
) -> OperatorTransactionResponse:
    transaction = await get_transaction(uow, operator, transaction_id)
    owner = await uow.session.get_one(User, transaction.user_id)
    return await _serialize_for_operator(uow, transaction, owner)


async def _serialize_for_operator(uow: UnitOfWork, transaction: WalletTxn, owner: User) -> OperatorTransactionResponse:
    return OperatorTransactionResponse(
        **vars(serialize_transaction(transaction)),
        user=TransactionOwner.from_attributes(owner),
        can_credit_late=await _can_credit_late(uow, transaction, owner),
    )


async def _can_credit_late(uow: UnitOfWork, transaction: WalletTxn, owner: User) -> bool:
    return (
        transaction.type is TransactionType.TOPUP
        and transaction.method is TransactionMethod.BANK_TRANSFER
        and transaction.state is TransactionState.REJECTED
        and owner.deleted_at is None
        and not await uow.session.scalar(HAS_LATE_CREDIT_QUERY, {"topup_id": transaction.id})
    )


async def _record_decision(
    uow: UnitOfWork, operator: User, transfer: WalletTxn, outcome: QueueOutcome, note: str | None
) -> OperatorTransactionResponse:
    transfer.note = note
    action = AUDIT_ACTION_BY_DECISION[transfer.type, outcome]
    record_audit_entry(uow, operator, action, user_id=transfer.user_id, amount=transfer.amount, note=note)
    await close_queue_item(uow, transfer.id, outcome, operator, note)
    # Loaded first, so that the notification finds the owner in the session.
    owner = await uow.session.get_one(User, transfer.user_id)
    await notify_settlement(uow, transfer)
    return await _serialize_for_operator(uow, await get_transaction(uow, operator, transfer.id), owner)
