from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from lipat.routes.dependencies import CurrentCustomer, Uow
from lipat.schemas.addresses import AddressResponse, CreateAddressRequest, UpdateAddressRequest
from lipat.schemas.base import Page
from lipat.schemas.events import Resource
from lipat.services import addresses

router = APIRouter(prefix="/addresses", tags=[Resource.ADDRESSES])


@router.get("")
async def list_addresses(uow: Uow, customer: CurrentCustomer) -> Page[AddressResponse]:
    items = [AddressResponse.from_attributes(address) for address in await addresses.list_addresses(uow, customer)]
    return Page(items=items, next_cursor=None)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_address(uow: Uow, customer: CurrentCustomer, request: CreateAddressRequest) -> AddressResponse:
    return AddressResponse.from_attributes(await addresses.create_address(uow, customer, request))


@router.patch("/{id}")
async def update_address(
    uow: Uow, customer: CurrentCustomer, id: UUID, request: UpdateAddressRequest
) -> AddressResponse:
    return AddressResponse.from_attributes(await addresses.update_address(uow, customer, id, request))


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_address(uow: Uow, customer: CurrentCustomer, id: UUID) -> None:
    await addresses.delete_address(uow, customer, id)
