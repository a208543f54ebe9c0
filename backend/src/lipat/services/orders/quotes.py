"""Prices a booking from the customer's estimate."""

from typing import NamedTuple

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from lipat.domain import pricing
from lipat.domain.pricing import Price, PriceTerms
from lipat.domain.users import UserStatus
from lipat.errors import ConflictError, InvalidInputError, NotFoundError
from lipat.models.address import Address
from lipat.models.partner import Partner, Service
from lipat.models.user import User
from lipat.schemas.order_requests import QuoteRequest
from lipat.schemas.orders import QuoteResponse
from lipat.services.addresses import get_address
from lipat.services.money.ledger import get_balance
from lipat.services.orders.serialization import describe_price
from lipat.services.partners.positions import measure_shop_distance
from lipat.services.unit_of_work import UnitOfWork

SERVICE_QUERY = (
    select(Service)
    .options(joinedload(Service.partner).joinedload(Partner.owner))
    .where(Service.id == bindparam("service_id"))
)


class Quote(NamedTuple):
    service: Service
    address: Address
    terms: PriceTerms
    quantity: int
    price: Price
    balance_shortfall: int


async def quote_order(uow: UnitOfWork, customer: User, request: QuoteRequest) -> QuoteResponse:
    quote = await calculate_quote(uow, customer, request)
    return QuoteResponse(
        **describe_price(quote.service.kind, quote.terms, quote.price),
        offered_insurance_fee=pricing.calculate_insurance_fee(quote.price.subtotal),
        balance_shortfall=quote.balance_shortfall,
    )


async def calculate_quote(uow: UnitOfWork, customer: User, request: QuoteRequest) -> Quote:
    address = await get_address(uow, customer, request.address_id)
    service = await uow.session.scalar(SERVICE_QUERY, {"service_id": request.service_id})
    if service is None or service.partner.owner.status is not UserStatus.ACTIVE or service.partner.point is None:
        raise NotFoundError("service_withdrawn", field="serviceId")
    if not service.active:
        raise ConflictError("service_withdrawn", field="serviceId")
    distance_tenths = measure_shop_distance(uow, address.point, service.partner)
    if distance_tenths is None:
        raise InvalidInputError("address_too_far", field="addressId", maximum=pricing.MAX_DISTANCE_TENTHS)

    quantity = pricing.select_quantity(
        service.unit,
        request.estimated_kg,
        request.estimated_item_count,
        weight_field="estimatedKg",
        count_field="estimatedItemCount",
    )
    terms = PriceTerms(service.unit, service.unit_price, distance_tenths, request.insured)
    price = pricing.calculate_price(terms, quantity)
    balance_shortfall = 0 if uow.gateways.payment else max(price.total - await get_balance(uow, customer.id), 0)
    return Quote(service, address, terms, quantity, price, balance_shortfall)
