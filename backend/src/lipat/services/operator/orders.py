"""What operators read and do on an order, besides the transitions of its lifecycle."""

from uuid import UUID

from sqlalchemy import bindparam, select

from lipat.domain.audit import AuditAction
from lipat.errors import ConflictError, NotFoundError
from lipat.models.complaint import Complaint
from lipat.models.order import Order
from lipat.models.partner import Partner, Review
from lipat.models.payment import Payment
from lipat.models.user import User
from lipat.schemas.operator_orders import OperatorOrderDetails, OrderReview, RefundRequest
from lipat.schemas.pagination import MAX_PAGE_SIZE
from lipat.services.audit import record_audit_entry
from lipat.services.complaints.history import COMPLAINT_QUERY, serialize_complaint
from lipat.services.idempotency import reserve_resource_id
from lipat.services.money.refunds import get_remaining_refund, refund_order
from lipat.services.orders.access import PARTY_COLUMNS, get_order
from lipat.services.orders.locking import lock_order
from lipat.services.orders.reviews import adjust_rating
from lipat.services.orders.timeline import notify_party, publish_order
from lipat.services.projections import Join, select_projection
from lipat.services.unit_of_work import UnitOfWork

ORDER_DETAILS_QUERY = select_projection(
    Order,
    *PARTY_COLUMNS,
    Order.total,
    Join(Order.payment, Payment.paid_at, Payment.refunded_amount),
    Join(Order.partner, Partner.id, Join(Partner.owner, User.phone)),
    Join(Order.review),
).where(Order.id == bindparam("order_id"))
REVIEW_QUERY = select(Review).where(Review.order_id == bindparam("order_id"))
ORDER_COMPLAINT_QUERY = (
    COMPLAINT_QUERY.where(Complaint.order_id == bindparam("order_id"))
    .order_by(Complaint.created_at.desc())
    .limit(MAX_PAGE_SIZE)
)


async def get_order_details(uow: UnitOfWork, operator: User, order_id: UUID) -> OperatorOrderDetails:
    order = await get_order(uow, operator, order_id, ORDER_DETAILS_QUERY)
    complaints = await uow.session.scalars(ORDER_COMPLAINT_QUERY, {"order_id": order.id})
    return OperatorOrderDetails(
        remaining_refund=get_remaining_refund(order),
        partner_phone=order.partner.owner.phone,
        review=OrderReview.from_attributes(order.review) if order.review else None,
        cases=[serialize_complaint(complaint) for complaint in complaints],
    )


async def issue_refund(
    uow: UnitOfWork, operator: User, order_id: UUID, request: RefundRequest, idempotency_key: str | None
) -> Order:
    reservation = await reserve_resource_id(uow, operator, idempotency_key, f"refund {order_id}", request)
    order = await lock_order(uow, order_id)
    if reservation.is_repeated:
        return order
    if order.customer.deleted_at is not None:
        raise ConflictError("refund_account_deleted")
    await refund_order(uow, order, request.amount)
    await notify_party(uow, order, order.customer_id, "order_refunded", amount=request.amount, note=request.note)
    record_audit_entry(
        uow,
        operator,
        AuditAction.ORDER_REFUNDED,
        user_id=order.customer_id,
        order_id=order.id,
        amount=request.amount,
        note=request.note,
    )
    return order


async def hide_review(uow: UnitOfWork, operator: User, order_id: UUID, note: str) -> Order:
    """Remove the order's review from the shop's profile and rating. The customer cannot rate the order again."""
    order = await lock_order(uow, order_id)
    review = await uow.session.scalar(REVIEW_QUERY, {"order_id": order.id})
    if review is None:
        raise NotFoundError("review_not_found")
    if review.hidden_at is not None:
        raise ConflictError("review_already_hidden")
    review.hidden_at = uow.now
    await adjust_rating(uow, order, star_change=-review.stars, count_change=-1)
    publish_order(uow, order)
    record_audit_entry(
        uow, operator, AuditAction.REVIEW_HIDDEN, user_id=order.customer_id, order_id=order.id, note=note
    )
    return order
