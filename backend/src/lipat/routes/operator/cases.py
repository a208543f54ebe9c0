from uuid import UUID

from fastapi import APIRouter

from lipat.routes.dependencies import CurrentOperator, Uow
from lipat.schemas.events import Resource
from lipat.schemas.queue import CaseApprovalRequest, CaseRejectionRequest, CaseResponse
from lipat.services.operator import cases
from lipat.services.operator.case_details import read_case, serialize_case

router = APIRouter(prefix="/cases/{id}", tags=[Resource.QUEUE])


@router.get("")
async def get_case(uow: Uow, operator: CurrentOperator, id: UUID) -> CaseResponse:
    return await read_case(uow, id)


@router.post("/open")
async def open_case(uow: Uow, operator: CurrentOperator, id: UUID) -> CaseResponse:
    return serialize_case(await cases.open_case(uow, operator, id))


@router.post("/approve")
async def approve_case(uow: Uow, operator: CurrentOperator, id: UUID, request: CaseApprovalRequest) -> CaseResponse:
    return serialize_case(await cases.approve_case(uow, operator, id, request))


@router.post("/reject")
async def reject_case(uow: Uow, operator: CurrentOperator, id: UUID, request: CaseRejectionRequest) -> CaseResponse:
    return serialize_case(await cases.reject_case(uow, operator, id, request.note))
