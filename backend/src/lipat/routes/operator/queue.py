from typing import Annotated

from fastapi import APIRouter, Query

from lipat.routes.dependencies import CurrentOperator, Uow
from lipat.schemas.base import Page
from lipat.schemas.events import Resource
from lipat.schemas.queue import QueueCountsResponse, QueueHistoryRequest, QueueItemResponse, QueueRequest
from lipat.services.operator import queue_listing

router = APIRouter(prefix="/queue", tags=[Resource.QUEUE])


@router.get("")
async def list_queue(
    uow: Uow, operator: CurrentOperator, request: Annotated[QueueRequest, Query()]
) -> Page[QueueItemResponse]:
    """Open items, the earliest `dueAt` first."""
    return await queue_listing.list_open_items(uow, request)


@router.get("/counts")
async def count_queue(uow: Uow, operator: CurrentOperator) -> QueueCountsResponse:
    return await queue_listing.count_open_items(uow)


@router.get("/history")
async def list_queue_history(
    uow: Uow, operator: CurrentOperator, request: Annotated[QueueHistoryRequest, Query()]
) -> Page[QueueItemResponse]:
    """Closed items, the latest decision first."""
    return await queue_listing.list_closed_items(uow, request)
