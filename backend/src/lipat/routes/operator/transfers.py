from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from lipat.domain.wallet import TransactionType
from lipat.routes.dependencies import CurrentOperator, Uow
from lipat.schemas.events import Resource
from lipat.schemas.wallet import OperatorTransactionResponse
from lipat.schemas.wallet_requests import TransferApprovalRequest, TransferRejectionRequest
from lipat.services.money import transfers

router = APIRouter(tags=[Resource.QUEUE])


@router.get("/transactions/{id}")
async def get_operator_transaction(uow: Uow, operator: CurrentOperator, id: UUID) -> OperatorTransactionResponse:
    return await transfers.get_operator_transaction(uow, operator, id)


@router.post("/topups/{id}/approve")
async def approve_topup(
    uow: Uow, operator: CurrentOperator, id: UUID, request: TransferApprovalRequest | None = None
) -> OperatorTransactionResponse:
    return await transfers.approve_transfer(uow, operator, id, TransactionType.TOPUP, request.note if request else None)


@router.post("/topups/{id}/reject")
async def reject_topup(
    uow: Uow, operator: CurrentOperator, id: UUID, request: TransferRejectionRequest
) -> OperatorTransactionResponse:
    return await transfers.reject_transfer(uow, operator, id, TransactionType.TOPUP, request.note)


@router.post("/topups/{id}/credit-late", status_code=HTTPStatus.CREATED)
async def credit_late_topup(
    uow: Uow, operator: CurrentOperator, id: UUID, request: TransferApprovalRequest | None = None
) -> OperatorTransactionResponse:
    """Returns the new top-up. The one named by `id` stays rejected."""
    return await transfers.credit_late_transfer(uow, operator, id, request.note if request else None)


@router.post("/withdrawals/{id}/approve")
async def approve_withdrawal(
    uow: Uow, operator: CurrentOperator, id: UUID, request: TransferApprovalRequest | None = None
) -> OperatorTransactionResponse:
    return await transfers.approve_transfer(
        uow, operator, id, TransactionType.WITHDRAWAL, request.note if request else None
    )


@router.post("/withdrawals/{id}/reject")
async def reject_withdrawal(
    uow: Uow, operator: CurrentOperator, id: UUID, request: TransferRejectionRequest
) -> OperatorTransactionResponse:
    return await transfers.reject_transfer(uow, operator, id, TransactionType.WITHDRAWAL, request.note)
