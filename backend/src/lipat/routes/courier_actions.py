"""The courier's actions on an order."""

from uuid import UUID

from fastapi import APIRouter

from lipat.routes.dependencies import CurrentCourier, Uow
from lipat.schemas.events import Resource
from lipat.schemas.order_requests import DeliverRequest, MeasurementRequest, ReasonRequest, WeighRequest
from lipat.schemas.orders import OrderResponse, PricePreviewResponse
from lipat.services.orders import assignment, cancellation, delivery, handovers, weighing
from lipat.services.orders.serialization import serialize_order

router = APIRouter(prefix="/orders/{id}", tags=[Resource.ORDERS])


@router.post("/release")
async def release_job(uow: Uow, courier: CurrentCourier, id: UUID, request: ReasonRequest) -> OrderResponse:
    order = await assignment.release_job(uow, courier, id, request.reason)
    return await serialize_order(uow, order, courier)


@router.post("/arrive")
async def record_arrival(uow: Uow, courier: CurrentCourier, id: UUID) -> OrderResponse:
    order = await handovers.record_arrival(uow, courier, id)
    return await serialize_order(uow, order, courier)


@router.post("/preview-price")
async def preview_price(
    uow: Uow, courier: CurrentCourier, id: UUID, request: MeasurementRequest
) -> PricePreviewResponse:
    return await weighing.preview_price(uow, courier, id, request)


@router.post("/weigh")
async def weigh_order(uow: Uow, courier: CurrentCourier, id: UUID, request: WeighRequest) -> OrderResponse:
    order = await weighing.weigh_order(uow, courier, id, request)
    return await serialize_order(uow, order, courier)


@router.post("/return-unpaid")
async def return_unpaid_bag(uow: Uow, courier: CurrentCourier, id: UUID) -> OrderResponse:
    order = await cancellation.return_unpaid_bag(uow, courier, id)
    return await serialize_order(uow, order, courier)


@router.post("/deliver-to-partner")
async def deliver_to_partner(uow: Uow, courier: CurrentCourier, id: UUID) -> OrderResponse:
    order = await handovers.deliver_to_partner(uow, courier, id)
    return await serialize_order(uow, order, courier)


@router.post("/collect-from-partner")
async def collect_from_partner(uow: Uow, courier: CurrentCourier, id: UUID) -> OrderResponse:
    order = await handovers.collect_from_partner(uow, courier, id)
    return await serialize_order(uow, order, courier)


@router.post("/deliver-to-customer")
async def deliver_to_customer(uow: Uow, courier: CurrentCourier, id: UUID, request: DeliverRequest) -> OrderResponse:
    order = await delivery.deliver_to_customer(uow, courier, id, request)
    return await serialize_order(uow, order, courier)


@router.post("/record-failed-delivery")
async def record_failed_delivery(uow: Uow, courier: CurrentCourier, id: UUID, request: ReasonRequest) -> OrderResponse:
    order = await delivery.record_failed_delivery(uow, courier, id, request.reason)
    return await serialize_order(uow, order, courier)
