from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from lipat.domain.earnings import EarningsPeriod
from lipat.domain.users import Role, UserStatus
from lipat.models.user import User
from lipat.routes.dependencies import CurrentCustomer, IdempotencyKeyHeader, Uow, require_user
from lipat.schemas.base import Page
from lipat.schemas.events import Resource
from lipat.schemas.wallet import EarningsResponse, TransactionResponse, WalletConfigResponse, WalletResponse
from lipat.schemas.wallet_requests import (
    TopupRequest,
    TransactionListRequest,
    TransferReceiptRequest,
    WithdrawalRequest,
)
from lipat.services.money import earnings, history, topups, wallets, withdrawals
from lipat.services.money.history import serialize_transaction

router = APIRouter(prefix="/wallet", tags=[Resource.WALLET])

WalletOwner = Annotated[
    User, Depends(require_user(Role.CUSTOMER, Role.PARTNER, Role.COURIER, statuses=tuple(UserStatus)))
]
"""In any account status: a suspended user can still read and withdraw their money."""


@router.get("")
async def get_wallet(uow: Uow, owner: WalletOwner) -> WalletResponse:
    return await wallets.get_wallet(uow, owner.id)


@router.get("/config")
async def get_wallet_config(uow: Uow, _owner: WalletOwner) -> WalletConfigResponse:
    return wallets.get_wallet_config(uow)


@router.get("/transactions")
async def list_transactions(
    uow: Uow, owner: WalletOwner, request: Annotated[TransactionListRequest, Query()]
) -> Page[TransactionResponse]:
    return await history.list_transactions(uow, owner, request)


@router.get("/transactions/{id}")
async def get_transaction(uow: Uow, owner: WalletOwner, id: UUID) -> TransactionResponse:
    return serialize_transaction(await history.get_transaction(uow, owner, id))


@router.get("/earnings")
async def get_earnings(uow: Uow, owner: WalletOwner, period: EarningsPeriod = EarningsPeriod.WEEK) -> EarningsResponse:
    return await earnings.summarize_earnings(uow, owner, period)


@router.post("/topups", status_code=HTTPStatus.CREATED)
async def create_topup(
    uow: Uow, customer: CurrentCustomer, request: TopupRequest, idempotency_key: IdempotencyKeyHeader = None
) -> TransactionResponse:
    return serialize_transaction(await topups.create_topup(uow, customer, request, idempotency_key))


@router.post("/topups/{id}/cancel")
async def cancel_topup(uow: Uow, customer: CurrentCustomer, id: UUID) -> TransactionResponse:
    return serialize_transaction(await topups.cancel_topup(uow, customer, id))


@router.put("/topups/{id}/receipt")
async def set_transfer_receipt(
    uow: Uow, customer: CurrentCustomer, id: UUID, request: TransferReceiptRequest
) -> TransactionResponse:
    return serialize_transaction(await topups.set_transfer_receipt(uow, customer, id, request.photo_url))


@router.post("/withdrawals", status_code=HTTPStatus.CREATED)
async def create_withdrawal(
    uow: Uow, owner: WalletOwner, request: WithdrawalRequest, idempotency_key: IdempotencyKeyHeader = None
) -> TransactionResponse:
    return serialize_transaction(await withdrawals.create_withdrawal(uow, owner, request, idempotency_key))
