from uuid import UUID

from sqlalchemy import bindparam, select

from lipat.errors import ConflictError, NotFoundError
from lipat.models.address import Address
from lipat.models.user import User
from lipat.schemas.addresses import CreateAddressRequest, UpdateAddressRequest
from lipat.schemas.pagination import MAX_PAGE_SIZE
from lipat.services.unit_of_work import UnitOfWork

# All of a customer's addresses fit on one page.
MAX_ADDRESS_COUNT = MAX_PAGE_SIZE

ADDRESS_BY_ID_QUERY = select(Address).where(Address.id == bindparam("address_id"))


async def list_addresses(uow: UnitOfWork, customer: User) -> list[Address]:
    query = select(Address).where(Address.user_id == customer.id).order_by(Address.created_at, Address.id)
    return list(await uow.session.scalars(query))


async def get_address(uow: UnitOfWork, customer: User, address_id: UUID) -> Address:
    address = await uow.session.scalar(ADDRESS_BY_ID_QUERY, {"address_id": address_id})
    if address is None or address.user_id != customer.id:
        raise NotFoundError("address_not_found", field="addressId")
    return address


async def create_address(uow: UnitOfWork, customer: User, request: CreateAddressRequest) -> Address:
    if len(await list_addresses(uow, customer)) >= MAX_ADDRESS_COUNT:
        raise ConflictError("too_many_addresses", maximum=MAX_ADDRESS_COUNT)
    return await uow.insert_entity(Address(user_id=customer.id, **dict(request)))


async def update_address(uow: UnitOfWork, customer: User, address_id: UUID, request: UpdateAddressRequest) -> Address:
    address = await get_address(uow, customer, address_id)
    for name, value in request.get_changes(nullable={"note"}).items():
        setattr(address, name, value)
    return address


async def delete_address(uow: UnitOfWork, customer: User, address_id: UUID) -> None:
    await uow.session.delete(await get_address(uow, customer, address_id))
