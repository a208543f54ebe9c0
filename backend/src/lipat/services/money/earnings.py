from datetime import datetime, time

from sqlalchemy import Date, Text, bindparam, cast, func, select

from lipat.domain.earnings import EarningsPeriod, list_bucket_dates
from lipat.domain.orders.states import Leg
from lipat.domain.pricing import calculate_leg_pay
from lipat.domain.wallet import TransactionState, TransactionType
from lipat.models.order import Order
from lipat.models.user import User
from lipat.models.wallet import WalletTxn
from lipat.schemas.wallet import EarningsBucket, EarningsResponse
from lipat.services.money.ledger import record_transaction
from lipat.services.unit_of_work import UnitOfWork

IS_PERIOD_EARNING = (
    (WalletTxn.user_id == bindparam("user_id"))
    & (WalletTxn.type == TransactionType.EARNING)
    & (WalletTxn.created_at >= bindparam("start"))
)
LOCAL_TIME = func.timezone(bindparam("time_zone", type_=Text), WalletTxn.created_at)
BUCKET_DATE = cast(func.date_trunc(bindparam("bucket_unit", type_=Text), LOCAL_TIME), Date)
BUCKET_QUERY = select(BUCKET_DATE, func.sum(WalletTxn.amount)).where(IS_PERIOD_EARNING).group_by(BUCKET_DATE)
ORDER_COUNT_QUERY = select(func.count(WalletTxn.order_id.distinct())).where(IS_PERIOD_EARNING)


async def credit_earnings(uow: UnitOfWork, order: Order, courier: User, leg: Leg) -> None:
    """Pay `courier` for the finished `leg`. The return leg also pays the partner."""
    amount_by_user_id = {courier.id: calculate_leg_pay(order.delivery_fee)}
    if leg is Leg.RETURN:
        amount_by_user_id[order.partner_user_id] = order.subtotal
    # Wallets are locked in the order of their user ids.
    for user_id, amount in sorted(amount_by_user_id.items()):
        earning = WalletTxn(
            user_id=user_id,
            type=TransactionType.EARNING,
            state=TransactionState.DONE,
            amount=amount,
            order_id=order.id,
            leg=leg if user_id == courier.id else None,
        )
        await record_transaction(uow, earning)


async def summarize_earnings(uow: UnitOfWork, user: User, period: EarningsPeriod) -> EarningsResponse:
    today = uow.local_now.date()
    bucket_dates = list_bucket_dates(period, today)
    start = datetime.combine(bucket_dates[0], time.min, uow.region.time_zone)
    bucket_unit = "month" if period is EarningsPeriod.YEAR else "day"
    rows = await uow.execute_statement(
        BUCKET_QUERY, user_id=user.id, start=start, bucket_unit=bucket_unit, time_zone=str(uow.region.time_zone)
    )
    amount_by_date = {start_date: int(amount) for start_date, amount in rows}
    order_count = (await uow.execute_statement(ORDER_COUNT_QUERY, user_id=user.id, start=start)).scalar_one()
    return EarningsResponse(
        period=period,
        start_date=bucket_dates[0],
        end_date=today,
        total=sum(amount_by_date.values()),
        order_count=order_count,
        buckets=[EarningsBucket(start_date=date, amount=amount_by_date.get(date, 0)) for date in bucket_dates],
    )
