"""The actions of customers, partners and operators on an order."""

from uuid import UUID

from fastapi import APIRouter

from lipat.routes.dependencies import CurrentCustomer, CurrentOperator, CurrentPartner, CurrentUser, Uow
from lipat.schemas.events import Resource
from lipat.schemas.order_requests import (
    ApprovePriceRequest,
    AssignCourierRequest,
    CancelRequest,
    CloseRequest,
    GarmentCountRequest,
    ReasonRequest,
    ReviewRequest,
)
from lipat.schemas.orders import OrderResponse
from lipat.services.orders import assignment, cancellation, delivery, reviews, shop_steps, weighing
from lipat.services.orders.serialization import serialize_order

router = APIRouter(prefix="/orders/{id}", tags=[Resource.ORDERS])


@router.post("/cancel")
async def cancel_order(uow: Uow, user: CurrentUser, id: UUID, request: CancelRequest | None = None) -> OrderResponse:
    order = await cancellation.cancel_order(uow, user, id, request.reason if request else None)
    return await serialize_order(uow, order, user)


@router.post("/approve-price")
async def approve_price(
    uow: Uow, customer: CurrentCustomer, id: UUID, request: ApprovePriceRequest | None = None
) -> OrderResponse:
    order = await weighing.approve_price(uow, customer, id, request.expected_total if request else None)
    return await serialize_order(uow, order, customer)


@router.post("/request-reweigh")
async def request_reweigh(uow: Uow, customer: CurrentCustomer, id: UUID) -> OrderResponse:
    order = await weighing.request_reweigh(uow, customer, id)
    return await serialize_order(uow, order, customer)


@router.post("/complete")
async def complete_order(uow: Uow, customer: CurrentCustomer, id: UUID) -> OrderResponse:
    order = await delivery.complete_order(uow, customer, id)
    return await serialize_order(uow, order, customer)


@router.post("/review")
async def review_order(uow: Uow, customer: CurrentCustomer, id: UUID, request: ReviewRequest) -> OrderResponse:
    order = await reviews.review_order(uow, customer, id, request)
    return await serialize_order(uow, order, customer)


@router.post("/accept")
async def accept_order(uow: Uow, owner: CurrentPartner, id: UUID) -> OrderResponse:
    order = await shop_steps.accept_order(uow, owner, id)
    return await serialize_order(uow, order, owner)


@router.post("/decline")
async def decline_order(uow: Uow, owner: CurrentPartner, id: UUID, request: ReasonRequest) -> OrderResponse:
    order = await cancellation.decline_order(uow, owner, id, request.reason)
    return await serialize_order(uow, order, owner)


@router.post("/count-garments")
async def count_garments(uow: Uow, owner: CurrentPartner, id: UUID, request: GarmentCountRequest) -> OrderResponse:
    order = await shop_steps.count_garments(uow, owner, id, request.garment_count)
    return await serialize_order(uow, order, owner)


@router.post("/start-washing")
async def start_washing(uow: Uow, owner: CurrentPartner, id: UUID) -> OrderResponse:
    order = await shop_steps.start_washing(uow, owner, id)
    return await serialize_order(uow, order, owner)


@router.post("/mark-ready")
async def mark_ready(uow: Uow, owner: CurrentPartner, id: UUID) -> OrderResponse:
    order = await shop_steps.mark_ready(uow, owner, id)
    return await serialize_order(uow, order, owner)


@router.post("/assign-courier")
async def assign_courier(uow: Uow, operator: CurrentOperator, id: UUID, request: AssignCourierRequest) -> OrderResponse:
    order = await assignment.assign_courier(uow, operator, id, request.courier_id)
    return await serialize_order(uow, order, operator)


@router.post("/close")
async def close_order(uow: Uow, operator: CurrentOperator, id: UUID, request: CloseRequest) -> OrderResponse:
    order = await cancellation.close_order(uow, operator, id, request.close_reason, request.note)
    return await serialize_order(uow, order, operator)
