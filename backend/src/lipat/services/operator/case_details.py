"""Reads complaints, claims and problem reports as operators see them."""

from uuid import UUID

from sqlalchemy import bindparam

from lipat.domain.complaints import ComplaintKind
from lipat.errors import NotFoundError
from lipat.models.complaint import Complaint
from lipat.models.order import Order
from lipat.models.payment import Payment
from lipat.models.user import User
from lipat.schemas.queue import CaseResponse, QueueUser
from lipat.services.complaints.history import COMPLAINT_ORDER_ATTRIBUTES, serialize_complaint
from lipat.services.money.refunds import get_remaining_payout, get_remaining_refund
from lipat.services.projections import Join, select_projection
from lipat.services.unit_of_work import UnitOfWork

QUEUE_USER_COLUMNS = (User.role, User.name, User.phone, User.vehicle_plate)
CASE_DETAILS_QUERY = select_projection(
    Complaint,
    Join(Complaint.author, *QUEUE_USER_COLUMNS),
    Join(Complaint.operator, User.name),
    Join(
        Complaint.order,
        *COMPLAINT_ORDER_ATTRIBUTES,
        Order.insured,
        Order.subtotal,
        Order.total,
        Join(Order.payment, Payment.paid_at, Payment.refunded_amount, Payment.claim_payout_amount),
    ),
)
"""Complaints with what `serialize_case` reads."""
CASE_BY_ID_QUERY = CASE_DETAILS_QUERY.where(Complaint.id == bindparam("case_id"))


async def read_case(uow: UnitOfWork, case_id: UUID) -> CaseResponse:
    complaint = await uow.session.scalar(CASE_BY_ID_QUERY, {"case_id": case_id})
    if complaint is None:
        raise NotFoundError("complaint_not_found")
    return serialize_case(complaint)


def serialize_case(complaint: Complaint) -> CaseResponse:
    return CaseResponse(
        **vars(serialize_complaint(complaint)),
        author=QueueUser.from_attributes(complaint.author),
        max_amount=_get_max_amount(complaint),
        operator_id=complaint.operator.id if complaint.operator else None,
        operator_name=complaint.operator.name if complaint.operator else None,
    )


def _get_max_amount(complaint: Complaint) -> int:
    match complaint.kind:
        case ComplaintKind.CLAIM:
            return get_remaining_payout(complaint.order)
        case ComplaintKind.COMPLAINT:
            return get_remaining_refund(complaint.order)
        case ComplaintKind.PROBLEM_REPORT:
            return 0
