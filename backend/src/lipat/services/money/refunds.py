from lipat.models.order import Order
from lipat.services.unit_of_work import UnitOfWork


async def refund_closed_order(uow: UnitOfWork, order: Order) -> None:
    pass
