"""What operators do to accounts. Each action is audited."""

from uuid import UUID

from lipat.domain.accounts import CODE_LIFETIME, ApplicationStatus, PersonAction
from lipat.domain.audit import AuditAction
from lipat.domain.users import Role, UserStatus
from lipat.errors import ConflictError
from lipat.models.user import User
from lipat.schemas.people import ResetCodeResponse
from lipat.services.accounts.codes import generate_code, store_reset_code
from lipat.services.accounts.hashing import hash_secret
from lipat.services.accounts.users import lock_user, set_user_status
from lipat.services.audit import record_audit_entry
from lipat.services.notifications import notify_user
from lipat.services.orders.suspension import dequeue_orders, release_or_queue_orders
from lipat.services.unit_of_work import UnitOfWork


def list_person_actions(operator: User, user: User) -> list[PersonAction]:
    is_allowed_by_action = {
        PersonAction.DECIDE_APPLICATION: user.application_status is ApplicationStatus.SUBMITTED,
        PersonAction.SUSPEND: user.status is UserStatus.ACTIVE and user.id != operator.id,
        PersonAction.REINSTATE: user.status is UserStatus.SUSPENDED,
        # With a colleague's reset code, an operator could act under another name in the audit log.
        PersonAction.ISSUE_RESET_CODE: user.email is None and user.role is not Role.OPERATOR,
    }
    return [action for action, is_allowed in is_allowed_by_action.items() if is_allowed]


async def suspend_user(uow: UnitOfWork, operator: User, user_id: UUID, note: str) -> User:
    user = await _lock_for_action(uow, operator, user_id, PersonAction.SUSPEND)
    set_user_status(uow, user, UserStatus.SUSPENDED, note)
    await release_or_queue_orders(uow, operator, user)
    record_audit_entry(uow, operator, AuditAction.USER_SUSPENDED, user_id=user.id, note=note)
    await notify_user(uow, user.id, "account_suspended", {"note": note})
    return user


async def reinstate_user(uow: UnitOfWork, operator: User, user_id: UUID) -> User:
    user = await _lock_for_action(uow, operator, user_id, PersonAction.REINSTATE)
    set_user_status(uow, user, UserStatus.ACTIVE)
    await dequeue_orders(uow, operator, user)
    record_audit_entry(uow, operator, AuditAction.USER_REINSTATED, user_id=user.id)
    await notify_user(uow, user.id, "account_reinstated")
    return user


async def issue_reset_code(uow: UnitOfWork, operator: User, user_id: UUID) -> ResetCodeResponse:
    code = generate_code()
    code_hash = await hash_secret(uow, code)
    user = await _lock_for_action(uow, operator, user_id, PersonAction.ISSUE_RESET_CODE)
    assert user.phone is not None, "An account without an e-mail address has a phone number"
    await store_reset_code(uow, user, user.phone, code_hash)
    record_audit_entry(uow, operator, AuditAction.RESET_CODE_ISSUED, user_id=user.id)
    await notify_user(uow, user.id, "reset_code_issued")
    return ResetCodeResponse(code=code, expires_at=uow.now + CODE_LIFETIME)


async def _lock_for_action(uow: UnitOfWork, operator: User, user_id: UUID, action: PersonAction) -> User:
    user = await lock_user(uow, user_id)
    if action not in list_person_actions(operator, user):
        raise ConflictError(f"cannot_{action}")
    return user
