from datetime import datetime, time, timedelta

from sqlalchemy import Date, cast, func, select

from lipat.domain.orders.states import OrderStatus
from lipat.domain.pricing import divide_half_up
from lipat.models.order import Order
from lipat.models.payment import Payment
from lipat.schemas.reports import DailyTotals, Rate, SummaryResponse
from lipat.services.money.discrepancies import sum_amounts
from lipat.services.unit_of_work import UnitOfWork


async def summarize_orders(uow: UnitOfWork, day_count: int) -> SummaryResponse:
    """Summarize the orders that were booked in the last `day_count` days, today included."""
    dates = [uow.local_now.date() - timedelta(days=age) for age in reversed(range(day_count))]
    booking_date = cast(func.timezone(str(uow.region.time_zone), Order.created_at), Date).label("booking_date")
    is_ready_or_late = Order.ready_at.is_not(None) | (Order.ready_by < func.coalesce(Order.closed_at, uow.now))
    query = (
        select(
            booking_date,
            func.count().label("order_count"),
            sum_amounts(Order.total - Payment.refunded_amount, Payment.paid_at.is_not(None)).label("revenue"),
            func.count(Order.accepted_at).label("accepted_count"),
            func.count().filter(Order.status == OrderStatus.DECLINED).label("declined_count"),
            func.count().filter(Order.ready_at <= Order.ready_by).label("on_time_count"),
            func.count().filter(is_ready_or_late).label("due_count"),
        )
        .join_from(Order, Payment)
        .where(Order.created_at >= datetime.combine(dates[0], time.min, uow.region.time_zone))
        .group_by(booking_date)
    )
    rows = (await uow.session.execute(query)).all()
    totals_by_date = {row.booking_date: DailyTotals.from_attributes(row) for row in rows}
    days = [totals_by_date.get(date) or DailyTotals(booking_date=date, order_count=0, revenue=0) for date in dates]
    accepted_count = sum(row.accepted_count for row in rows)
    return SummaryResponse(
        start_date=dates[0],
        end_date=dates[-1],
        order_count=sum(day.order_count for day in days),
        revenue=sum(day.revenue for day in days),
        days=days,
        acceptance_rate=_calculate_rate(accepted_count, accepted_count + sum(row.declined_count for row in rows)),
        on_time_rate=_calculate_rate(sum(row.on_time_count for row in rows), sum(row.due_count for row in rows)),
    )


def _calculate_rate(success_count: int, total_count: int) -> Rate:
    percent = divide_half_up(success_count * 100, total_count) if total_count else None
    return Rate(success_count=success_count, total_count=total_count, percent=percent)
