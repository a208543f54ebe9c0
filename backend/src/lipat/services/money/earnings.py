from uuid import UUID

from lipat.models.order import Order
from lipat.services.unit_of_work import UnitOfWork


async def credit_earnings(uow: UnitOfWork, order: Order, amounts: dict[UUID, int]) -> None:
    pass
