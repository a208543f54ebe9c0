from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lipat.routes.dependencies import CurrentCourier, PageQuery, Uow
from lipat.schemas.base import Page
from lipat.schemas.events import Resource
from lipat.schemas.jobs import JobListRequest, JobResponse
from lipat.schemas.orders import OrderResponse, OrderSummary
from lipat.services.orders import assignment, job_offers, listing
from lipat.services.orders.serialization import serialize_order

router = APIRouter(prefix="/jobs", tags=[Resource.JOBS])


@router.get("")
async def list_open_jobs(
    uow: Uow, courier: CurrentCourier, request: Annotated[JobListRequest, Query()]
) -> Page[JobResponse]:
    return await job_offers.list_open_jobs(uow, courier, request)


@router.get("/active")
async def list_active_jobs(uow: Uow, courier: CurrentCourier, request: PageQuery) -> Page[OrderSummary]:
    return await listing.list_active_jobs(uow, courier, request)


@router.post("/{id}/accept")
async def accept_job(uow: Uow, courier: CurrentCourier, id: UUID) -> OrderResponse:
    return await serialize_order(uow, await assignment.accept_job(uow, courier, id), courier)
