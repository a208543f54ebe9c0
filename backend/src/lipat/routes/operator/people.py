from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lipat.routes.dependencies import CurrentOperator, Uow
from lipat.schemas.base import Page
from lipat.schemas.events import Resource
from lipat.schemas.people import PeopleRequest, PersonResponse, PersonSummary, ResetCodeResponse, StatusNoteRequest
from lipat.schemas.users import UserResponse
from lipat.services.accounts import moderation, people

router = APIRouter(prefix="/people", tags=[Resource.PEOPLE])


@router.get("")
async def list_people(
    uow: Uow, operator: CurrentOperator, request: Annotated[PeopleRequest, Query()]
) -> Page[PersonSummary]:
    return await people.list_people(uow, request)


@router.get("/{id}")
async def get_person(uow: Uow, operator: CurrentOperator, id: UUID) -> PersonResponse:
    return await people.get_person(uow, operator, id)


@router.post("/{id}/suspend")
async def suspend_user(uow: Uow, operator: CurrentOperator, id: UUID, request: StatusNoteRequest) -> UserResponse:
    return UserResponse.from_attributes(await moderation.suspend_user(uow, operator, id, request.note))


@router.post("/{id}/reinstate")
async def reinstate_user(uow: Uow, operator: CurrentOperator, id: UUID) -> UserResponse:
    return UserResponse.from_attributes(await moderation.reinstate_user(uow, operator, id))


@router.post("/{id}/reset-code")
async def issue_reset_code(uow: Uow, operator: CurrentOperator, id: UUID) -> ResetCodeResponse:
    return await moderation.issue_reset_code(uow, operator, id)
