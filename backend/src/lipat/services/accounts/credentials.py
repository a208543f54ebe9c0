"""Signing in, and changing what a user signs in with."""

from lipat.errors import InvalidInputError, UnauthenticatedError
from lipat.models.user import User
from lipat.schemas.auth import ResetPasswordRequest, SessionResponse, SignInRequest
from lipat.schemas.users import ChangeEmailRequest, ChangePasswordRequest
from lipat.services.accounts.codes import CODE_FIELD, consume_code, revoke_codes
from lipat.services.accounts.hashing import hash_secret, verify_secret
from lipat.services.accounts.rate_limits import limit_failed_sign_ins
from lipat.services.accounts.sessions import Principal, revoke_sessions, start_session
from lipat.services.accounts.users import find_user, lock_user, publish_account, refuse_duplicate
from lipat.services.notifications import notify_user
from lipat.services.unit_of_work import UnitOfWork


async def sign_in(uow: UnitOfWork, request: SignInRequest, client_address: str) -> SessionResponse:
    async with limit_failed_sign_ins(uow, request.identifier, client_address):
        if request.one_time_code:
            user = await _authenticate_code(uow, request.identifier, request.one_time_code)
        elif request.password:
            user = await _authenticate_password(uow, request.identifier, request.password)
        else:
            raise InvalidInputError("field_required", field="password")
    return await start_session(uow, user)


async def reset_password(uow: UnitOfWork, request: ResetPasswordRequest, client_address: str) -> SessionResponse:
    """Set the password, revoke every session and start a new one."""
    async with limit_failed_sign_ins(uow, request.identifier, client_address):
        password_hash = await hash_secret(uow, request.new_password)
        user = await _authenticate_code(uow, request.identifier, request.one_time_code)
    user.password_hash = password_hash
    await revoke_sessions(uow, user)
    await notify_user(uow, user.id, "password_reset")
    return await start_session(uow, user)


async def change_password(
    uow: UnitOfWork, principal: Principal, request: ChangePasswordRequest, client_address: str
) -> User:
    """Set the password and revoke every session except the caller's."""
    await _confirm_password(uow, principal.user, request.current_password, client_address)
    password_hash = await hash_secret(uow, request.new_password)
    user = await lock_user(uow, principal.user.id)
    user.password_hash = password_hash
    await revoke_sessions(uow, user, except_session_id=principal.session_id)
    return user


async def change_email(uow: UnitOfWork, user: User, request: ChangeEmailRequest, client_address: str) -> User:
    await _confirm_password(uow, user, request.current_password, client_address)
    await consume_code(uow, request.email, request.one_time_code)
    # A code that was mailed to the previous address must no longer sign in.
    await revoke_codes(uow, user)
    user = await lock_user(uow, user.id)
    async with refuse_duplicate(uow, request.email, field="email"):
        user.email = request.email
    publish_account(uow, user)
    return user


async def _authenticate_password(uow: UnitOfWork, identifier: str, password: str) -> User:
    user = await find_user(uow, identifier)
    password_hash = user.password_hash if user else None
    if await verify_secret(uow, password, password_hash) and user is not None:
        user = await lock_user(uow, user.id)
        # The password may have changed during the verification.
        if user.password_hash == password_hash:
            return user
    raise UnauthenticatedError("credentials_incorrect", field="password")


async def _authenticate_code(uow: UnitOfWork, identifier: str, code: str) -> User:
    user_id = await consume_code(uow, identifier, code)
    if user_id is None:
        # The correct code proves that the caller owns the address, so this reveals nothing to anyone else.
        raise InvalidInputError("account_not_found", field=CODE_FIELD)
    return await lock_user(uow, user_id)


async def _confirm_password(uow: UnitOfWork, user: User, password: str | None, client_address: str) -> None:
    if not user.has_password:
        return
    async with limit_failed_sign_ins(uow, str(user.id), client_address):
        # Not a 401, which would make the app sign out.
        if not await verify_secret(uow, password or "", user.password_hash):
            raise InvalidInputError("current_password_incorrect", field="currentPassword")
