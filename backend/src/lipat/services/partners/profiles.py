"""One laundry as customers see it."""

from typing import Any
from uuid import UUID

from sqlalchemy import Text, bindparam, select

from lipat.domain import opening_hours
from lipat.domain.catalog import ServiceKind
from lipat.domain.point import Point
from lipat.domain.pricing import calculate_delivery_fee
from lipat.domain.users import UserStatus
from lipat.errors import NotFoundError
from lipat.models.partner import Partner, Review, Service
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.opening_hours import OpeningStatusResponse, SlotResponse
from lipat.schemas.pagination import PageRequest
from lipat.schemas.partners import PartnerIdentity, PartnerRequest, PartnerResponse, ReviewResponse
from lipat.services.pagination import ListQuery
from lipat.services.partners.positions import measure_shop_distance
from lipat.services.projections import Join, select_projection
from lipat.services.unit_of_work import UnitOfWork

OWNER_STATUS = select(User.status).where(User.id == Partner.owner_user_id).scalar_subquery()
IS_PUBLIC = Partner.lat.is_not(None) & (OWNER_STATUS == UserStatus.ACTIVE)
# As text, the hours are hashable, so a list evaluates them once for all the shops that share them.
HOURS_JSON = Partner.hours.cast(Text).label("hours_json")

PUBLIC_SHOP_QUERY = select(Partner).where(Partner.id == bindparam("shop_id"), IS_PUBLIC)
SERVICE_QUERY = select(Service).where(Service.partner_id == bindparam("shop_id"))
REVIEW_LIST = ListQuery(
    select_projection(Review, Join(Review.customer, User.name, User.deleted_at)).where(
        Review.partner_id == bindparam("shop_id"), Review.hidden_at.is_(None)
    ),
    Review.created_at,
)


async def get_partner(uow: UnitOfWork, partner_id: UUID, request: PartnerRequest) -> PartnerResponse:
    shop = await _get_public_shop(uow, partner_id)
    distance_tenths = None
    if request.lat is not None and request.lng is not None:
        distance_tenths = measure_shop_distance(uow, Point(request.lat, request.lng), shop)
    return PartnerResponse(
        **describe_profile(uow, shop, [service for service in await list_services(uow, shop) if service.active]),
        distance_km=None if distance_tenths is None else distance_tenths / 10,
        delivery_fee=None if distance_tenths is None else calculate_delivery_fee(distance_tenths),
    )


async def list_slots(uow: UnitOfWork, partner_id: UUID) -> Page[SlotResponse]:
    shop = await _get_public_shop(uow, partner_id)
    items = [
        SlotResponse(
            slot_start=slot.start,
            slot_end=slot.start + opening_hours.SLOT_DURATION,
            is_available=slot.is_available and shop.is_open,
        )
        for slot in opening_hours.list_slots(shop.hours, uow.local_now)
    ]
    return Page[SlotResponse](items=items, next_cursor=None)


async def list_reviews(uow: UnitOfWork, partner_id: UUID, request: PageRequest) -> Page[ReviewResponse]:
    reviews, next_cursor = await REVIEW_LIST.fetch_page(uow, request, shop_id=partner_id)
    return Page[ReviewResponse](items=[_serialize_review(review) for review in reviews], next_cursor=next_cursor)


async def list_services(uow: UnitOfWork, shop: Partner) -> list[Service]:
    """Return the services in the order of `ServiceKind`, each regular one before its express one."""
    services = await uow.session.scalars(SERVICE_QUERY, {"shop_id": shop.id})
    return sorted(services, key=lambda service: (list(ServiceKind).index(service.kind), service.is_express))


def describe_profile(uow: UnitOfWork, shop: Partner, services: list[Service]) -> dict[str, Any]:
    """Return the fields of `PartnerProfile`."""
    opening_status = opening_hours.get_opening_status(shop.hours, uow.local_now)
    return dict(PartnerIdentity.from_attributes(shop)) | {
        "lat": shop.lat,
        "lng": shop.lng,
        "address_text": shop.address_text,
        "is_open": shop.is_open,
        "opening_status": OpeningStatusResponse.from_attributes(opening_status),
        "hours": shop.hours,
        "services": services,
    }


async def _get_public_shop(uow: UnitOfWork, partner_id: UUID) -> Partner:
    shop = await uow.session.scalar(PUBLIC_SHOP_QUERY, {"shop_id": partner_id})
    if shop is None:
        raise NotFoundError("shop_not_found")
    return shop


def _serialize_review(review: Review) -> ReviewResponse:
    return ReviewResponse(
        id=review.id,
        customer_name=None if review.customer.deleted_at else review.customer.name.split()[0],
        stars=review.stars,
        comment=review.comment,
        created_at=review.created_at,
    )
