from lipat.domain.queue import QueueKind
from lipat.domain.wallet import WITHDRAWAL_REVIEW_PERIOD, TransactionMethod, TransactionState, TransactionType
from lipat.models.user import User
from lipat.models.wallet import WalletTxn
from lipat.schemas.wallet_requests import WithdrawalRequest
from lipat.services.idempotency import reserve_resource_id
from lipat.services.money.history import get_transaction
from lipat.services.money.ledger import record_transaction
from lipat.services.queue import open_queue_item
from lipat.services.unit_of_work import UnitOfWork


async def create_withdrawal(
    uow: UnitOfWork, user: User, request: WithdrawalRequest, idempotency_key: str | None = None
) -> WalletTxn:
    """Hold the amount until an operator records the bank transfer or rejects it."""
    withdrawal_id, is_repeated = await reserve_resource_id(uow, user, idempotency_key, "create_withdrawal", request)
    if not is_repeated:
        withdrawal = WalletTxn(
            id=withdrawal_id,
            user_id=user.id,
            type=TransactionType.WITHDRAWAL,
            method=TransactionMethod.BANK_TRANSFER,
            state=TransactionState.PENDING,
            **dict(request),
        )
        await record_transaction(uow, withdrawal)
        await open_queue_item(
            uow, QueueKind.WITHDRAWAL, withdrawal_id, user_id=user.id, due_at=uow.now + WITHDRAWAL_REVIEW_PERIOD
        )
    return await get_transaction(uow, user, withdrawal_id)
