from uuid import UUID

from sqlalchemy import bindparam, update

from lipat.domain.orders.states import OrderAction
from lipat.models.order import Order
from lipat.models.partner import Partner, Review
from lipat.models.user import User
from lipat.schemas.events import Resource
from lipat.schemas.order_requests import ReviewRequest
from lipat.services.events import publish_change
from lipat.services.orders.actions import begin_action
from lipat.services.orders.timeline import notify_party, publish_order
from lipat.services.unit_of_work import UnitOfWork

ADJUST_RATING = (
    update(Partner)
    .where(Partner.id == bindparam("partner_id"))
    .values(
        rating_sum=Partner.rating_sum + bindparam("star_change"),
        rating_count=Partner.rating_count + bindparam("count_change"),
    )
)


async def review_order(uow: UnitOfWork, customer: User, order_id: UUID, request: ReviewRequest) -> Order:
    order, _ = await begin_action(uow, customer, order_id, OrderAction.REVIEW)
    order.review_stars = request.stars
    uow.add_entity(
        Review(
            order_id=order.id,
            partner_id=order.partner_id,
            customer_id=customer.id,
            stars=request.stars,
            comment=request.comment,
        )
    )
    await adjust_rating(uow, order, star_change=request.stars, count_change=1)
    publish_order(uow, order)
    await notify_party(uow, order, order.partner_user_id, "review_received", stars=request.stars)
    return order


async def adjust_rating(uow: UnitOfWork, order: Order, star_change: int, count_change: int) -> None:
    """Change the rating of the shop of `order` in one statement, so that concurrent reviews all count."""
    await uow.execute_statement(
        ADJUST_RATING, partner_id=order.partner_id, star_change=star_change, count_change=count_change
    )
    publish_change(uow, order.partner_user_id, Resource.PARTNERS)
    publish_change(uow, order.customer_id, Resource.PARTNERS)
