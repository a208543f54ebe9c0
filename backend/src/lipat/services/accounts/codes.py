"""One-time codes, which prove access to an e-mail address."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from lipat.domain.accounts import CODE_LENGTH, CODE_LIFETIME, CODE_RESEND_INTERVAL, MAX_CODE_ATTEMPTS
from lipat.domain.identifiers import is_email
from lipat.errors import InvalidInputError, RateLimitedError, UnavailableError
from lipat.gateways.mail import Mail
from lipat.locales import Language, format_message
from lipat.models.user import OneTimeCode, User
from lipat.services.accounts.hashing import hash_secret, verify_secret
from lipat.services.accounts.rate_limits import limit_client_address, limit_sent_codes
from lipat.services.accounts.users import find_user
from lipat.services.unit_of_work import UnitOfWork

CODE_FIELD = "oneTimeCode"


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


async def send_code(uow: UnitOfWork, identifier: str, language: Language, client_address: str) -> None:
    """Mail a code to `identifier` or, for a phone number, to the e-mail address of its account."""
    await limit_client_address(uow, client_address)
    async with limit_sent_codes(uow, identifier):
        code = generate_code()
        code_hash = await hash_secret(uow, code)
        user = await find_user(uow, identifier)
        await _store_code(uow, identifier, user, code_hash, replaceable_after=CODE_RESEND_INTERVAL)
        await uow.commit_changes()
        try:
            await _deliver_code(uow, _get_recipient(identifier, user), code, language)
        except UnavailableError:
            await _delete_code(uow, identifier)
            await uow.commit_changes()
            raise


async def store_reset_code(uow: UnitOfWork, user: User, phone: str, code_hash: str) -> None:
    """Store a code that an operator reads out. No request replaces it, since a replacement would reach nobody."""
    await _delete_code(uow, phone)
    await _store_code(uow, phone, user, code_hash, replaceable_after=CODE_LIFETIME)


async def consume_code(uow: UnitOfWork, identifier: str, code: str) -> UUID | None:
    """Return the id of the account for which `code` was issued, if any.

    The attempt is committed at once. The code is deleted in the caller's transaction, so it survives a rollback.
    """
    stored_code = await uow.session.scalar(
        update(OneTimeCode)
        .where(OneTimeCode.identifier == identifier, OneTimeCode.expires_at > uow.now)
        .values(attempt_count=OneTimeCode.attempt_count + 1)
        .returning(OneTimeCode)
    )
    if stored_code is None:
        raise InvalidInputError("code_expired", field=CODE_FIELD)
    if stored_code.attempt_count > MAX_CODE_ATTEMPTS:
        raise RateLimitedError("code_attempts_exceeded", field=CODE_FIELD, count=MAX_CODE_ATTEMPTS)
    if not await verify_secret(uow, code, stored_code.code_hash):
        raise InvalidInputError("code_incorrect", field=CODE_FIELD)
    deleted_id = await uow.session.scalar(
        delete(OneTimeCode).where(OneTimeCode.id == stored_code.id).returning(OneTimeCode.id)
    )
    if deleted_id is None:
        raise InvalidInputError("code_expired", field=CODE_FIELD)
    return stored_code.user_id


async def revoke_codes(uow: UnitOfWork, user: User) -> None:
    await uow.session.execute(delete(OneTimeCode).where(OneTimeCode.user_id == user.id))


async def _store_code(
    uow: UnitOfWork, identifier: str, user: User | None, code_hash: str, *, replaceable_after: timedelta
) -> None:
    await uow.session.execute(
        delete(OneTimeCode).where(OneTimeCode.identifier == identifier, OneTimeCode.replaceable_at <= uow.now)
    )
    code_id = await uow.session.scalar(
        insert(OneTimeCode)
        .values(
            identifier=identifier,
            user_id=user.id if user else None,
            code_hash=code_hash,
            attempt_count=0,
            created_at=uow.now,
            replaceable_at=uow.now + replaceable_after,
            expires_at=uow.now + CODE_LIFETIME,
        )
        .on_conflict_do_nothing()
        .returning(OneTimeCode.id)
    )
    if code_id is None:
        raise RateLimitedError("code_already_sent", seconds=CODE_RESEND_INTERVAL.seconds)


async def _delete_code(uow: UnitOfWork, identifier: str) -> None:
    await uow.session.execute(delete(OneTimeCode).where(OneTimeCode.identifier == identifier))


def _get_recipient(identifier: str, user: User | None) -> str | None:
    if is_email(identifier):
        return identifier
    return user.email if user else None


async def _deliver_code(uow: UnitOfWork, recipient: str | None, code: str, language: Language) -> None:
    if recipient is None:
        # Otherwise an outage of the mail server would reveal which phone numbers have an account.
        await uow.gateways.mailer.check_connection()
        return
    subject = format_message(language, "mail.code.subject", code=code)
    body = format_message(language, "mail.code.body", code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))
    await uow.gateways.mailer.send_mail(Mail(recipient, subject, body))
