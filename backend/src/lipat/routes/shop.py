"""The routes with which an owner manages their laundry."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from lipat.domain.users import Role, UserStatus
from lipat.models.user import User
from lipat.routes.dependencies import Uow, require_user
from lipat.schemas.events import Resource
from lipat.schemas.partners import ServiceResponse
from lipat.schemas.shop import (
    CreateServiceRequest,
    ShopOrderCounts,
    ShopResponse,
    UpdateServiceRequest,
    UpdateShopRequest,
)
from lipat.services.partners import price_list, shop, workload

ShopReader = Annotated[User, Depends(require_user(Role.PARTNER, statuses=tuple(UserStatus)))]
ShopEditor = Annotated[User, Depends(require_user(Role.PARTNER, statuses=(UserStatus.ACTIVE, UserStatus.PENDING)))]

router = APIRouter(tags=[Resource.PARTNERS])


@router.get("/partners/me")
async def get_shop(uow: Uow, owner: ShopReader) -> ShopResponse:
    return await shop.serialize_shop(uow, await shop.get_shop(uow, owner))


@router.patch("/partners/me")
async def update_shop(uow: Uow, owner: ShopEditor, request: UpdateShopRequest) -> ShopResponse:
    return await shop.serialize_shop(uow, await shop.update_shop(uow, owner, request))


@router.get("/partners/me/order-counts", tags=[Resource.ORDERS])
async def count_shop_orders(uow: Uow, owner: ShopReader) -> ShopOrderCounts:
    return await workload.count_orders(uow, owner)


@router.post("/services", status_code=HTTPStatus.CREATED)
async def create_service(uow: Uow, owner: ShopEditor, request: CreateServiceRequest) -> ServiceResponse:
    return ServiceResponse.from_attributes(await price_list.create_service(uow, owner, request))


@router.patch("/services/{id}")
async def update_service(uow: Uow, owner: ShopEditor, id: UUID, request: UpdateServiceRequest) -> ServiceResponse:
    return ServiceResponse.from_attributes(await price_list.update_service(uow, owner, id, request))
