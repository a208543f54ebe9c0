"""Applications of partners and couriers, whose accounts are pending until an operator approves them."""

from uuid import UUID

from lipat.domain.accounts import APPLICATION_REVIEW_TIME, ApplicationStatus, ApplicationStepKind
from lipat.domain.audit import AuditAction
from lipat.domain.queue import QueueKind, QueueOutcome
from lipat.domain.users import Role, UserStatus
from lipat.errors import ConflictError, NotFoundError
from lipat.models.user import User
from lipat.schemas.users import ApplicationResponse, ApplicationStep
from lipat.services.accounts.users import lock_user, publish_account, set_user_status
from lipat.services.audit import record_audit_entry
from lipat.services.notifications import notify_user
from lipat.services.partners.shop import get_shop, serialize_shop
from lipat.services.queue import close_queue_item, open_queue_item
from lipat.services.unit_of_work import UnitOfWork


async def get_application(uow: UnitOfWork, user: User) -> ApplicationResponse:
    if user.application_status is None:
        raise NotFoundError("not_found")
    steps = [ApplicationStep(kind=kind, is_done=is_done) for kind, is_done in (await _check_steps(uow, user)).items()]
    return ApplicationResponse(status=user.application_status, steps=steps)


async def submit_application(uow: UnitOfWork, user: User) -> None:
    user.application_status = ApplicationStatus.SUBMITTED
    user.status_note = None
    due_at = uow.now + APPLICATION_REVIEW_TIME
    await open_queue_item(uow, QueueKind.APPLICATION, user.id, user_id=user.id, due_at=due_at)
    publish_account(uow, user)


async def resubmit_application(uow: UnitOfWork, user: User) -> ApplicationResponse:
    user = await lock_user(uow, user.id)
    if user.application_status is not ApplicationStatus.REJECTED:
        raise ConflictError("application_not_rejected")
    await submit_application(uow, user)
    return await get_application(uow, user)


async def approve_application(uow: UnitOfWork, operator: User, user_id: UUID, note: str | None) -> User:
    user = await _lock_applicant(uow, user_id)
    user.application_status = ApplicationStatus.APPROVED
    await close_queue_item(uow, user.id, QueueOutcome.APPROVED, operator, note)
    record_audit_entry(uow, operator, AuditAction.APPLICATION_APPROVED, user_id=user.id, note=note)
    await notify_user(uow, user.id, "application_approved")
    set_user_status(uow, user, UserStatus.ACTIVE)
    return user


async def reject_application(uow: UnitOfWork, operator: User, user_id: UUID, note: str) -> User:
    user = await _lock_applicant(uow, user_id)
    user.application_status = ApplicationStatus.REJECTED
    user.status_note = note
    await close_queue_item(uow, user.id, QueueOutcome.REJECTED, operator, note)
    record_audit_entry(uow, operator, AuditAction.APPLICATION_REJECTED, user_id=user.id, note=note)
    await notify_user(uow, user.id, "application_rejected", {"note": note})
    publish_account(uow, user)
    return user


async def _lock_applicant(uow: UnitOfWork, user_id: UUID) -> User:
    user = await lock_user(uow, user_id)
    if user.application_status in (None, ApplicationStatus.DRAFT):
        raise NotFoundError("not_found")
    if user.application_status is not ApplicationStatus.SUBMITTED:
        raise ConflictError("application_already_decided")
    return user


async def _check_steps(uow: UnitOfWork, user: User) -> dict[ApplicationStepKind, bool]:
    if user.role is Role.COURIER:
        return {
            ApplicationStepKind.PHONE: user.phone is not None,
            ApplicationStepKind.VEHICLE_PLATE: user.vehicle_plate is not None,
            ApplicationStepKind.PROFILE_PHOTO: user.photo_url is not None,
        }
    checklist = (await serialize_shop(uow, await get_shop(uow, user))).checklist
    return {
        ApplicationStepKind.PHONE: user.phone is not None,
        ApplicationStepKind.SHOP_LOCATION: checklist.has_location,
        ApplicationStepKind.SHOP_HOURS: checklist.has_hours,
        ApplicationStepKind.SHOP_SERVICES: checklist.has_service,
    }
