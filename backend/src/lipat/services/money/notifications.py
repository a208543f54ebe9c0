from lipat.domain.payments import FailureReason
from lipat.domain.wallet import TransactionType
from lipat.models.wallet import WalletTxn
from lipat.services.notifications import notify_user
from lipat.services.unit_of_work import UnitOfWork


async def notify_owner(uow: UnitOfWork, transaction: WalletTxn, kind: str) -> None:
    parameters: dict[str, str | int] = {"amount": transaction.amount, "note": transaction.note or ""}
    await notify_user(uow, transaction.user_id, kind, parameters, transaction_id=transaction.id)


async def notify_settlement(uow: UnitOfWork, transaction: WalletTxn) -> None:
    """Report how a top-up or a withdrawal ended, unless its owner cancelled it. A payment is reported by its order."""
    reason = transaction.failure_reason
    if transaction.type is TransactionType.PAYMENT or reason is FailureReason.CANCELLED:
        return
    outcome = f"failed.{reason}" if reason else "completed"
    await notify_owner(uow, transaction, f"{transaction.type}_{outcome}")
