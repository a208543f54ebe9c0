"""Work that waits for an operator."""

from dev.seed.cases import seed_cases
from dev.seed.marketplace import Marketplace
from dev.seed.people import register_person
from lipat.domain.users import Role
from lipat.schemas.wallet_requests import TopupRequest, WithdrawalRequest
from lipat.services.money.topups import create_topup
from lipat.services.money.withdrawals import create_withdrawal
from lipat.services.unit_of_work import UnitOfWork


async def seed_queue(uow: UnitOfWork, marketplace: Marketplace) -> None:
    await seed_cases(uow, marketplace)
    await _seed_transfers(uow, marketplace)
    await _seed_applications(uow, marketplace)


async def _seed_transfers(uow: UnitOfWork, marketplace: Marketplace) -> None:
    _, agus, sari, dewi, *_ = marketplace.customers
    # The first has expired, so that it can be credited as a late transfer.
    for age_hours, customer, amount, bank_code in [
        (30, dewi, 75_000, "002"),
        (7, sari, 200_000, "008"),
        (2, agus, 100_000, "014"),
    ]:
        marketplace.clock.rewind_time(hours=age_hours)
        await create_topup(uow, customer.user, TopupRequest(amount=amount, method="bank_transfer", bank_code=bank_code))

    owner = marketplace.shops[0].owner
    request = WithdrawalRequest(amount=150_000, bank_code="014", account_number="0004445566", account_holder=owner.name)
    await create_withdrawal(uow, owner, request)


async def _seed_applications(uow: UnitOfWork, marketplace: Marketplace) -> None:
    marketplace.clock.rewind_time(hours=5)
    await register_person(uow, Role.PARTNER, "Ratna Dewanti")
    marketplace.clock.rewind_time(minutes=40)
    await register_person(uow, Role.COURIER, "Asep Nugraha", vehicle_plate="D 2290 ZCA")
