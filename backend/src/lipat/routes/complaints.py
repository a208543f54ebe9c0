from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from lipat.domain.complaints import ComplaintKind
from lipat.domain.users import Role
from lipat.models.user import User
from lipat.routes.dependencies import (
    CurrentCustomer,
    IdempotencyKeyHeader,
    RequestLanguage,
    SignedInUser,
    Uow,
    require_user,
)
from lipat.schemas.base import Page
from lipat.schemas.complaints import (
    ClaimEligibilityResponse,
    ComplaintListRequest,
    ComplaintRequest,
    ComplaintResponse,
    ProblemReportRequest,
)
from lipat.schemas.events import Resource
from lipat.services.complaints import claims, filing, history

router = APIRouter(tags=[Resource.COMPLAINTS])

PartnerOrCourier = Annotated[User, Depends(require_user(Role.PARTNER, Role.COURIER))]


@router.post("/complaints", status_code=HTTPStatus.CREATED)
async def create_complaint(
    uow: Uow, customer: CurrentCustomer, request: ComplaintRequest, idempotency_key: IdempotencyKeyHeader = None
) -> ComplaintResponse:
    kind = ComplaintKind.CLAIM if request.is_claim else ComplaintKind.COMPLAINT
    return await filing.file_complaint(uow, customer, kind, request, idempotency_key)


@router.post("/problem-reports", status_code=HTTPStatus.CREATED)
async def create_problem_report(
    uow: Uow, author: PartnerOrCourier, request: ProblemReportRequest, idempotency_key: IdempotencyKeyHeader = None
) -> ComplaintResponse:
    return await filing.file_complaint(uow, author, ComplaintKind.PROBLEM_REPORT, request, idempotency_key)


@router.get("/complaints")
async def list_complaints(
    uow: Uow, author: SignedInUser, request: Annotated[ComplaintListRequest, Query()]
) -> Page[ComplaintResponse]:
    """The user's own complaints, claims and problem reports, newest first."""
    return await history.list_complaints(uow, author, request)


@router.get("/complaints/{id}")
async def get_complaint(uow: Uow, author: SignedInUser, id: UUID) -> ComplaintResponse:
    return await history.get_complaint(uow, author, id)


@router.get("/orders/{id}/claim-eligibility", tags=[Resource.ORDERS])
async def get_claim_eligibility(
    uow: Uow, customer: CurrentCustomer, id: UUID, language: RequestLanguage
) -> ClaimEligibilityResponse:
    return await claims.get_claim_eligibility(uow, customer, id, language)
