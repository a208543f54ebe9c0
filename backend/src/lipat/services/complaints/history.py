"""Reads complaints as their author sees them."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from lipat.domain.complaints import ComplaintKind
from lipat.errors import NotFoundError
from lipat.models.complaint import Complaint
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.complaints import ComplaintListRequest, ComplaintResponse
from lipat.services.pagination import fetch_page
from lipat.services.unit_of_work import UnitOfWork

COMPLAINT_QUERY: Select[Complaint] = select(Complaint).options(
    joinedload(Complaint.order)
    .load_only(Order.code, Order.service_kind, Order.customer_id)
    .joinedload(Order.partner)
    .load_only(Partner.name)
)
"""Complaints with what `serialize_complaint` reads."""


async def get_complaint(uow: UnitOfWork, author: User, complaint_id: UUID) -> ComplaintResponse:
    complaint = await uow.session.scalar(COMPLAINT_QUERY.filter_by(id=complaint_id, author_id=author.id))
    if complaint is None:
        raise NotFoundError("complaint_not_found")
    return serialize_complaint(complaint)


async def list_complaints(uow: UnitOfWork, author: User, request: ComplaintListRequest) -> Page[ComplaintResponse]:
    query = COMPLAINT_QUERY.where(Complaint.author_id == author.id)
    if request.status:
        query = query.where(Complaint.status == request.status)
    if request.order_id:
        query = query.where(Complaint.order_id == request.order_id)
    complaints, next_cursor = await fetch_page(uow, query, Complaint.created_at, request)
    return Page(items=[serialize_complaint(complaint) for complaint in complaints], next_cursor=next_cursor)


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
