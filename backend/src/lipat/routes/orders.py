from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lipat.routes.dependencies import CurrentCustomer, IdempotencyKeyHeader, SignedInUser, Uow
from lipat.schemas.base import Page
from lipat.schemas.events import Resource
from lipat.schemas.order_requests import CreateOrderRequest, OrderListRequest, QuoteRequest
from lipat.schemas.orders import OrderResponse, OrderSummary, QuoteResponse
from lipat.services.orders import booking, listing, quotes
from lipat.services.orders.serialization import read_order, serialize_order

router = APIRouter(prefix="/orders", tags=[Resource.ORDERS])


@router.post("/quote")
async def quote_order(uow: Uow, customer: CurrentCustomer, request: QuoteRequest) -> QuoteResponse:
    return await quotes.quote_order(uow, customer, request)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_order(
    uow: Uow, customer: CurrentCustomer, request: CreateOrderRequest, idempotency_key: IdempotencyKeyHeader = None
) -> OrderResponse:
    order = await booking.create_order(uow, customer, request, idempotency_key)
    return await serialize_order(uow, order, customer)


@router.get("")
async def list_orders(
    uow: Uow, user: SignedInUser, request: Annotated[OrderListRequest, Query()]
) -> Page[OrderSummary]:
    return await listing.list_orders(uow, user, request)


@router.get("/{id}")
async def get_order(uow: Uow, user: SignedInUser, id: UUID) -> OrderResponse:
    return await read_order(uow, user, id)
