"""The services that an owner offers. A service is paused and never deleted, because orders refer to it."""

from uuid import UUID

from sqlalchemy import exists, select

from lipat.domain.catalog import ServiceKind
from lipat.errors import ConflictError, NotFoundError
from lipat.models.partner import Partner, Service
from lipat.models.user import User
from lipat.schemas.events import Resource
from lipat.schemas.shop import CreateServiceRequest, UpdateServiceRequest
from lipat.services.events import publish_change
from lipat.services.partners.shop import get_shop
from lipat.services.unit_of_work import UnitOfWork


async def create_service(uow: UnitOfWork, owner: User, request: CreateServiceRequest) -> Service:
    shop = await get_shop(uow, owner)
    await _reserve_variant(uow, shop, request.kind, is_express=request.is_express)
    publish_change(uow, owner.id, Resource.PARTNERS)
    return await uow.insert_entity(Service(partner_id=shop.id, **dict(request)))


async def update_service(uow: UnitOfWork, owner: User, service_id: UUID, request: UpdateServiceRequest) -> Service:
    shop = await get_shop(uow, owner)
    service = await uow.session.get(Service, service_id)
    if service is None or service.partner_id != shop.id:
        raise NotFoundError("not_found")
    if request.is_express is not None and request.is_express != service.is_express:
        await _reserve_variant(uow, shop, service.kind, is_express=request.is_express)
    for name, value in request.get_changes().items():
        setattr(service, name, value)
    publish_change(uow, owner.id, Resource.PARTNERS)
    return service


async def _reserve_variant(uow: UnitOfWork, shop: Partner, kind: ServiceKind, *, is_express: bool) -> None:
    """Refuse a second regular or express service of `kind`. The lock on `shop` orders concurrent requests."""
    await uow.session.execute(select(Partner.id).where(Partner.id == shop.id).with_for_update(key_share=True))
    is_offered = exists().where(Service.partner_id == shop.id, Service.kind == kind, Service.is_express == is_express)
    if await uow.session.scalar(select(is_offered)):
        raise ConflictError("express_service_exists" if is_express else "regular_service_exists", field="isExpress")
