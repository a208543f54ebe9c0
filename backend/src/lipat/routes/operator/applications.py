from uuid import UUID

from fastapi import APIRouter

from lipat.routes.dependencies import CurrentOperator, Uow
from lipat.schemas.events import Resource
from lipat.schemas.people import ApproveApplicationRequest, StatusNoteRequest
from lipat.schemas.users import UserResponse
from lipat.services.accounts import applications

router = APIRouter(prefix="/applications", tags=[Resource.QUEUE])


@router.post("/{id}/approve")
async def approve_application(
    uow: Uow, operator: CurrentOperator, id: UUID, request: ApproveApplicationRequest
) -> UserResponse:
    """`id` is the applicant's user id."""
    return UserResponse.from_attributes(await applications.approve_application(uow, operator, id, request.note))


@router.post("/{id}/reject")
async def reject_application(uow: Uow, operator: CurrentOperator, id: UUID, request: StatusNoteRequest) -> UserResponse:
    """`id` is the applicant's user id."""
    return UserResponse.from_attributes(await applications.reject_application(uow, operator, id, request.note))
