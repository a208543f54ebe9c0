from uuid import UUID

from lipat.services.unit_of_work import UnitOfWork


async def get_balance(uow: UnitOfWork, user_id: UUID) -> int:
    raise NotImplementedError
