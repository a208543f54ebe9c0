from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lipat.routes.dependencies import CurrentOperator, IdempotencyKeyHeader, PageQuery, Uow
from lipat.schemas.base import Page
from lipat.schemas.events import Resource
from lipat.schemas.operator_orders import (
    AssignableCourier,
    CourierSearchRequest,
    HideReviewRequest,
    OperatorOrderDetails,
    OrderSearchRequest,
    RefundRequest,
    TranscriptMessage,
    TransferSearchRequest,
)
from lipat.schemas.orders import OrderResponse, OrderSummary
from lipat.schemas.wallet import TransactionResponse
from lipat.services.operator import couriers, orders, search, transcripts
from lipat.services.orders.serialization import serialize_order

router = APIRouter()


@router.get("/orders", tags=[Resource.ORDERS])
async def search_orders(
    uow: Uow, operator: CurrentOperator, request: Annotated[OrderSearchRequest, Query()]
) -> Page[OrderSummary]:
    return await search.search_orders(uow, operator, request)


@router.get("/transfers", tags=[Resource.QUEUE])
async def search_transfers(
    uow: Uow, operator: CurrentOperator, request: Annotated[TransferSearchRequest, Query()]
) -> Page[TransactionResponse]:
    return await search.search_transfers(uow, request)


@router.get("/orders/{id}", tags=[Resource.ORDERS, Resource.QUEUE])
async def get_operator_order_details(uow: Uow, operator: CurrentOperator, id: UUID) -> OperatorOrderDetails:
    return await orders.get_order_details(uow, operator, id)


@router.get("/orders/{id}/transcript", tags=[Resource.CHAT])
async def read_transcript(uow: Uow, operator: CurrentOperator, id: UUID, page: PageQuery) -> Page[TranscriptMessage]:
    """All chats of an order that has a case, oldest first. The reading is audited and unlocks the chats' images."""
    return await transcripts.read_transcript(uow, operator, id, page)


@router.post("/orders/{id}/refund", tags=[Resource.ORDERS])
async def refund_order(
    uow: Uow, operator: CurrentOperator, id: UUID, request: RefundRequest, idempotency_key: IdempotencyKeyHeader = None
) -> OrderResponse:
    order = await orders.issue_refund(uow, operator, id, request, idempotency_key)
    return await serialize_order(uow, order, operator)


@router.post("/orders/{id}/hide-review", tags=[Resource.ORDERS])
async def hide_review(uow: Uow, operator: CurrentOperator, id: UUID, request: HideReviewRequest) -> OrderResponse:
    return await serialize_order(uow, await orders.hide_review(uow, operator, id, request.note), operator)


@router.get("/couriers", tags=[Resource.ORDERS])
async def list_assignable_couriers(
    uow: Uow, operator: CurrentOperator, request: Annotated[CourierSearchRequest, Query()]
) -> Page[AssignableCourier]:
    return await couriers.list_assignable_couriers(uow, request)
