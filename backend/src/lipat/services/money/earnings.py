from datetime import datetime, time
from uuid import UUID

from sqlalchemy import Date, cast, func, select

from lipat.domain.earnings import EarningsPeriod, list_bucket_dates
from lipat.domain.wallet import TransactionState, TransactionType
from lipat.models.order import Order
from lipat.models.user import User
from lipat.models.wallet import WalletTxn
from lipat.schemas.wallet import EarningsBucket, EarningsResponse
from lipat.services.money.ledger import record_transaction
from lipat.services.unit_of_work import UnitOfWork


async def credit_earnings(uow: UnitOfWork, order: Order, amounts: dict[UUID, int]) -> None:
    """Credit `amounts` by user id, in the order in which wallets are locked."""
    for user_id, amount in sorted(amounts.items()):
        earning = WalletTxn(
            user_id=user_id, type=TransactionType.EARNING, state=TransactionState.DONE, amount=amount, order_id=order.id
        )
        await record_transaction(uow, earning)


async def summarize_earnings(uow: UnitOfWork, user: User, period: EarningsPeriod) -> EarningsResponse:
    today = uow.local_now.date()
    bucket_dates = list_bucket_dates(period, today)
    local_time = func.timezone(str(uow.region.time_zone), WalletTxn.created_at)
    bucket_date = cast(func.date_trunc("month" if period is EarningsPeriod.YEAR else "day", local_time), Date)
    conditions = (
        WalletTxn.user_id == user.id,
        WalletTxn.type == TransactionType.EARNING,
        WalletTxn.created_at >= datetime.combine(bucket_dates[0], time.min, uow.region.time_zone),
    )
    rows = await uow.session.execute(
        select(bucket_date, func.sum(WalletTxn.amount)).where(*conditions).group_by(bucket_date)
    )
    amount_by_date = {start_date: int(amount) for start_date, amount in rows}
    order_count = await uow.session.scalar(select(func.count(WalletTxn.order_id.distinct())).where(*conditions))
    return EarningsResponse(
        period=period,
        start_date=bucket_dates[0],
        end_date=today,
        total=sum(amount_by_date.values()),
        order_count=order_count or 0,
        buckets=[EarningsBucket(start_date=date, amount=amount_by_date.get(date, 0)) for date in bucket_dates],
    )
