"""Reads complaints as their author sees them."""

from uuid import UUID

from sqlalchemy import bindparam

from lipat.domain.complaints import ComplaintKind
from lipat.errors import NotFoundError
from lipat.models.complaint import Complaint
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.complaints import ComplaintListRequest, ComplaintResponse
from lipat.services.conditions import bind_literal
from lipat.services.pagination import ListQuery
from lipat.services.projections import Join, select_projection
from lipat.services.unit_of_work import UnitOfWork

COMPLAINT_ORDER_ATTRIBUTES = (Order.code, Order.service_kind, Order.customer_id, Join(Order.partner, Partner.name))
"""What `serialize_complaint` reads from the order."""
COMPLAINT_QUERY = select_projection(Complaint, Join(Complaint.order, *COMPLAINT_ORDER_ATTRIBUTES))
OWN_COMPLAINT_QUERY = COMPLAINT_QUERY.where(Complaint.author_id == bindparam("author_id"))
COMPLAINT_BY_ID_QUERY = OWN_COMPLAINT_QUERY.where(Complaint.id == bindparam("id"))
COMPLAINT_LIST = ListQuery(
    OWN_COMPLAINT_QUERY,
    Complaint.created_at,
    filters={
        "status": Complaint.status == bind_literal("status"),
        "order_id": Complaint.order_id == bindparam("order_id"),
    },
)


async def get_complaint(uow: UnitOfWork, author: User, complaint_id: UUID) -> ComplaintResponse:
    complaint = await uow.session.scalar(COMPLAINT_BY_ID_QUERY, {"id": complaint_id, "author_id": author.id})
    if complaint is None:
        raise NotFoundError("complaint_not_found")
    return serialize_complaint(complaint)


async def list_complaints(uow: UnitOfWork, author: User, request: ComplaintListRequest) -> Page[ComplaintResponse]:
    complaints, next_cursor = await COMPLAINT_LIST.fetch_page(
        uow, request, author_id=author.id, status=request.status, order_id=request.order_id
    )
    return Page[ComplaintResponse](items=[serialize_complaint(item) for item in complaints], next_cursor=next_cursor)


def serialize_complaint(complaint: Complaint) -> ComplaintResponse:
    order = complaint.order
    return ComplaintResponse(
        id=complaint.id,
        order_id=order.id,
        order_code=order.code,
        service_kind=order.service_kind,
        shop_name=order.partner.name,
        customer_id=order.customer_id,
        kind=complaint.kind,
        is_claim=complaint.kind is ComplaintKind.CLAIM,
        category=complaint.category,
        description=complaint.description,
        photo_urls=complaint.photo_urls,
        status=complaint.status,
        resolution_note=complaint.resolution_note,
        payout=complaint.payout,
        created_at=complaint.created_at,
        review_started_at=complaint.review_started_at,
        decided_at=complaint.decided_at,
    )
