from uuid import UUID

from fastapi import APIRouter

from lipat.routes.dependencies import CurrentCustomer, IdempotencyKeyHeader, Uow
from lipat.schemas.events import Resource
from lipat.schemas.orders import OrderResponse
from lipat.schemas.payments import PayRequest
from lipat.services.money import payments
from lipat.services.orders.serialization import serialize_order

router = APIRouter(prefix="/orders/{id}", tags=[Resource.ORDERS])


@router.post("/pay")
async def pay_order(
    uow: Uow, customer: CurrentCustomer, id: UUID, request: PayRequest, idempotency_key: IdempotencyKeyHeader = None
) -> OrderResponse:
    """The outcome is in `payment.state`: `paid`, `failed`, or `pending` until the gateway's answer is final."""
    order = await payments.pay_order(uow, customer, id, request, idempotency_key)
    return await serialize_order(uow, order, customer)


@router.post("/abandon-payment")
async def abandon_payment(uow: Uow, customer: CurrentCustomer, id: UUID) -> OrderResponse:
    order = await payments.abandon_payment(uow, customer, id)
    return await serialize_order(uow, order, customer)
