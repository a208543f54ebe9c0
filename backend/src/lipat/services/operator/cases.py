"""Operators' review of complaints, claims and problem reports."""

from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import joinedload

from lipat.domain.audit import AuditAction
from lipat.domain.complaints import ComplaintKind, ComplaintStatus
from lipat.domain.queue import QueueOutcome
from lipat.domain.users import Role
from lipat.errors import ConflictError, InvalidInputError, NotFoundError
from lipat.models.complaint import Complaint
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.events import Resource
from lipat.schemas.queue import CaseApprovalRequest
from lipat.services.audit import record_audit_entry
from lipat.services.events import publish_change
from lipat.services.money.refunds import pay_claim, refund_order
from lipat.services.notifications import notify_user
from lipat.services.orders.locking import lock_order
from lipat.services.queue import close_queue_item
from lipat.services.unit_of_work import UnitOfWork

CASE_QUERY: Select[Complaint] = (
    select(Complaint)
    .options(joinedload(Complaint.order).options(joinedload(Order.partner), joinedload(Order.payment)))
    .options(joinedload(Complaint.author), joinedload(Complaint.operator))
    .where(Complaint.id == bindparam("case_id"))
    .execution_options(populate_existing=True)
)


async def get_case(uow: UnitOfWork, case_id: UUID) -> Complaint:
    complaint = await uow.session.scalar(CASE_QUERY, {"case_id": case_id})
    if complaint is None:
        raise NotFoundError("complaint_not_found")
    return complaint


async def open_case(uow: UnitOfWork, operator: User, case_id: UUID) -> Complaint:
    """Start the review. A case that is already in review or decided stays as it is."""
    complaint = await _lock_case(uow, case_id)
    if complaint.status is ComplaintStatus.OPEN:
        complaint.status = ComplaintStatus.IN_REVIEW
        complaint.review_started_at = uow.now
        _record_step(uow, operator, complaint, AuditAction.CASE_OPENED)
        publish_change(uow, Role.OPERATOR, Resource.QUEUE)
    return complaint


async def approve_case(uow: UnitOfWork, operator: User, case_id: UUID, request: CaseApprovalRequest) -> Complaint:
    complaint = await _decide_case(uow, case_id, ComplaintStatus.RESOLVED, request.note)
    if request.amount:
        await _credit_author(uow, complaint, request.amount)
    elif complaint.kind is ComplaintKind.CLAIM:
        raise InvalidInputError("payout_required", field="amount")
    elif request.note is None:
        raise InvalidInputError("resolution_note_required", field="note")
    else:
        await _notify_author(uow, complaint, "case_resolved", note=request.note)
    await close_queue_item(uow, complaint.id, QueueOutcome.APPROVED, operator, request.note)
    _record_step(uow, operator, complaint, AuditAction.CASE_APPROVED)
    return complaint


async def reject_case(uow: UnitOfWork, operator: User, case_id: UUID, note: str) -> Complaint:
    complaint = await _decide_case(uow, case_id, ComplaintStatus.REJECTED, note)
    await _notify_author(uow, complaint, f"case_rejected.{complaint.kind}", note=note)
    await close_queue_item(uow, complaint.id, QueueOutcome.REJECTED, operator, note)
    _record_step(uow, operator, complaint, AuditAction.CASE_REJECTED)
    return complaint


async def _lock_case(uow: UnitOfWork, case_id: UUID) -> Complaint:
    await lock_order(uow, (await get_case(uow, case_id)).order_id)
    return await get_case(uow, case_id)


async def _decide_case(uow: UnitOfWork, case_id: UUID, status: ComplaintStatus, note: str | None) -> Complaint:
    complaint = await _lock_case(uow, case_id)
    if complaint.decided_at and complaint.operator:
        raise ConflictError("case_already_decided", name=complaint.operator.name)
    complaint.status = status
    complaint.resolution_note = note
    complaint.decided_at = uow.now
    return complaint


async def _credit_author(uow: UnitOfWork, complaint: Complaint, amount: int) -> None:
    match complaint.kind:
        case ComplaintKind.CLAIM:
            await pay_claim(uow, complaint.order, amount, complaint.id)
            await _notify_author(uow, complaint, "claim_paid", amount=amount)
        case ComplaintKind.COMPLAINT:
            await refund_order(uow, complaint.order, amount, complaint.id)
            await _notify_author(uow, complaint, "complaint_refunded", amount=amount)
        case ComplaintKind.PROBLEM_REPORT:
            raise InvalidInputError("report_has_no_payout", field="amount")
    complaint.payout = amount


async def _notify_author(uow: UnitOfWork, complaint: Complaint, kind: str, **parameters: str | int) -> None:
    parameters["code"] = complaint.order.code
    await notify_user(
        uow, complaint.author_id, kind, parameters, order_id=complaint.order_id, complaint_id=complaint.id
    )


def _record_step(uow: UnitOfWork, operator: User, complaint: Complaint, action: AuditAction) -> None:
    complaint.operator = operator
    record_audit_entry(
        uow,
        operator,
        action,
        user_id=complaint.author_id,
        order_id=complaint.order_id,
        amount=complaint.payout,
        note=complaint.resolution_note,
    )
    publish_change(uow, complaint.author_id, Resource.COMPLAINTS)
