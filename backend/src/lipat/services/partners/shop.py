"""An owner's own laundry."""

from sqlalchemy import bindparam, select

from lipat.domain.photos import PhotoPurpose
from lipat.domain.point import Point
from lipat.errors import InvalidInputError, NotFoundError
from lipat.models.partner import Partner, Service
from lipat.models.user import User
from lipat.schemas.events import Resource
from lipat.schemas.shop import SetupChecklist, ShopResponse, UpdateShopRequest
from lipat.services.events import publish_change
from lipat.services.partners.positions import move_shop
from lipat.services.partners.profiles import describe_profile, list_services
from lipat.services.unit_of_work import UnitOfWork
from lipat.services.uploads.photos import attach_photo

OWN_SHOP_QUERY = select(Partner).where(Partner.owner_user_id == bindparam("owner_id"))


async def get_shop(uow: UnitOfWork, owner: User) -> Partner:
    shop = await uow.session.scalar(OWN_SHOP_QUERY, {"owner_id": owner.id})
    if shop is None:
        raise NotFoundError("shop_not_found")
    return shop


async def update_shop(uow: UnitOfWork, owner: User, request: UpdateShopRequest) -> Partner:
    shop = await get_shop(uow, owner)
    if request.lat is not None or request.lng is not None:
        await _set_pin(uow, shop, request.lat, request.lng)
    if request.photo_url is not None and request.photo_url != shop.photo_url:
        await attach_photo(uow, owner, request.photo_url, PhotoPurpose.SHOP, field="photoUrl")
    changes = request.get_changes(nullable={"photo_url"})
    if request.hours is not None:
        changes["hours"] = [day.to_opening_day() for day in request.hours]
    for name, value in changes.items():
        setattr(shop, name, value)
    publish_change(uow, owner.id, Resource.PARTNERS)
    return shop


async def serialize_shop(uow: UnitOfWork, shop: Partner) -> ShopResponse:
    services = await list_services(uow, shop)
    return ShopResponse(
        **describe_profile(uow, shop, services),
        owner_user_id=shop.owner_user_id,
        checklist=_build_checklist(shop, services),
    )


async def _set_pin(uow: UnitOfWork, shop: Partner, lat: float | None, lng: float | None) -> None:
    if lat is None or lng is None:
        raise InvalidInputError("field_required", field="lat" if lat is None else "lng")
    point = Point(lat, lng)
    if not uow.region.contains_point(point):
        raise InvalidInputError("outside_region", field="lat", region=uow.region.name)
    if point != shop.point:
        await move_shop(uow, shop, point)
    shop.address_text = shop.address_text or uow.region.find_district(point).name


def _build_checklist(shop: Partner, services: list[Service]) -> SetupChecklist:
    has_location = shop.point is not None
    has_hours = bool(shop.hours)
    has_service = any(service.active for service in services)
    return SetupChecklist(
        has_location=has_location,
        has_hours=has_hours,
        has_service=has_service,
        has_photo=shop.photo_url is not None,
        is_complete=has_location and has_hours and has_service,
    )
