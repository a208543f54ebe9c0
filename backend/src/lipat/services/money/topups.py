"""What a customer does with a top-up. `transfers` holds the operator's side."""

from uuid import UUID

from lipat.domain.payments import FailureReason
from lipat.domain.photos import PhotoPurpose
from lipat.domain.queue import QueueKind, QueueOutcome
from lipat.domain.users import Role
from lipat.domain.wallet import TRANSFER_TIMEOUT, TransactionMethod, TransactionState, TransactionType
from lipat.errors import InvalidInputError
from lipat.models.user import User
from lipat.models.wallet import WalletTxn
from lipat.schemas.events import Resource
from lipat.schemas.wallet_requests import TopupRequest
from lipat.services.accounts.users import lock_user
from lipat.services.events import publish_change
from lipat.services.idempotency import reserve_resource_id
from lipat.services.money.charge_outcomes import abandon_charge
from lipat.services.money.charges import create_charge, lock_charge, process_charge
from lipat.services.money.history import get_transaction
from lipat.services.money.ledger import check_pending, lock_transaction, record_transaction, reject_transaction
from lipat.services.money.transfers import lock_transfer
from lipat.services.queue import close_queue_item, open_queue_item
from lipat.services.unit_of_work import UnitOfWork
from lipat.services.uploads.photos import attach_photo


async def create_topup(
    uow: UnitOfWork, customer: User, request: TopupRequest, idempotency_key: str | None = None
) -> WalletTxn:
    # Keeps a concurrent deletion of the account from missing this top-up.
    await lock_user(uow, customer.id)
    topup_id, is_repeated = await reserve_resource_id(uow, customer, idempotency_key, "create_topup", request)
    if not is_repeated:
        topup = WalletTxn(
            id=topup_id,
            user_id=customer.id,
            type=TransactionType.TOPUP,
            method=TransactionMethod(request.method),
            state=TransactionState.PENDING,
            amount=request.amount,
        )
        if topup.method is TransactionMethod.EXTERNAL:
            await _charge_topup(uow, topup)
        else:
            await _request_transfer(uow, topup, request.bank_code)
    return await get_transaction(uow, customer, topup_id)


async def cancel_topup(uow: UnitOfWork, customer: User, topup_id: UUID) -> WalletTxn:
    topup = await get_transaction(uow, customer, topup_id)
    if topup.type is TransactionType.TOPUP and topup.charge_id is not None:
        charge = await lock_charge(uow, topup.charge_id)
        check_pending(await lock_transaction(uow, topup_id))
        await abandon_charge(uow, charge, None, FailureReason.CANCELLED)
    else:
        topup = await lock_transfer(uow, topup_id, TransactionType.TOPUP)
        await reject_transaction(uow, topup, FailureReason.CANCELLED)
        await close_queue_item(uow, topup_id, QueueOutcome.RESOLVED)
    return await get_transaction(uow, customer, topup_id)


async def set_transfer_receipt(uow: UnitOfWork, customer: User, topup_id: UUID, photo_url: str) -> WalletTxn:
    topup = await lock_transfer(uow, topup_id, TransactionType.TOPUP, WalletTxn.user_id == customer.id)
    check_pending(topup)
    await attach_photo(uow, customer, photo_url, PhotoPurpose.TRANSFER_RECEIPT, field="photoUrl")
    topup.receipt_photo_url = photo_url
    publish_change(uow, Role.OPERATOR, Resource.QUEUE)
    return await get_transaction(uow, customer, topup_id)


async def _charge_topup(uow: UnitOfWork, topup: WalletTxn) -> None:
    charge = create_charge(uow, topup.user_id, topup.amount)
    topup.charge = charge
    topup.reference = charge.ref
    topup.expires_at = charge.expires_at
    await record_transaction(uow, topup)
    await process_charge(uow, charge)


async def _request_transfer(uow: UnitOfWork, topup: WalletTxn, bank_code: str | None) -> None:
    if bank_code is None or bank_code not in uow.settings.bank_account_numbers:
        raise InvalidInputError("bank_unavailable", field="bankCode")
    deadline = uow.now + TRANSFER_TIMEOUT
    topup.bank_code = bank_code
    topup.account_number = uow.settings.bank_account_numbers[bank_code]
    topup.account_holder = uow.settings.bank_account_holder
    topup.expires_at = deadline
    await record_transaction(uow, topup)
    await open_queue_item(uow, QueueKind.TOPUP, topup.id, user_id=topup.user_id, due_at=deadline)
