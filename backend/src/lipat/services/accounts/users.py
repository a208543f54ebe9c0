from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError

from lipat.domain.identifiers import is_email
from lipat.domain.users import Role, UserStatus
from lipat.errors import ConflictError, NotFoundError
from lipat.models.user import User
from lipat.schemas.events import Resource
from lipat.services.events import publish_change, refresh_user_sockets
from lipat.services.unit_of_work import UnitOfWork

LOCK_QUERY = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def find_user(uow: UnitOfWork, identifier: str) -> User | None:
    column = User.email if is_email(identifier) else User.phone
    return (await uow.session.scalars(select(User).where(column == identifier))).one_or_none()


async def lock_user(uow: UnitOfWork, user_id: UUID) -> User:
    """Lock and reload an account that is not deleted. This lock is taken before any order lock."""
    user = await uow.session.scalar(LOCK_QUERY, {"user_id": user_id})
    if user is None or user.deleted_at is not None:
        raise NotFoundError("not_found")
    return user


@asynccontextmanager
async def refuse_duplicate(uow: UnitOfWork, identifier: str, *, field: str) -> AsyncIterator[None]:
    """Flush the block, which stores `identifier`, and refuse `field` when another account has that identifier."""
    try:
        yield
        await uow.session.flush()
    except IntegrityError as error:
        raise ConflictError("email_taken" if is_email(identifier) else "phone_taken", field=field) from error


def publish_account(uow: UnitOfWork, user: User) -> None:
    publish_change(uow, user.id, Resource.ACCOUNT)
    publish_change(uow, Role.OPERATOR, Resource.PEOPLE)


def set_user_status(uow: UnitOfWork, user: User, status: UserStatus, note: str | None = None) -> None:
    """Also closes the user's sockets, so an event that is published later in `uow` does not reach them."""
    user.status = status
    user.status_note = note
    refresh_user_sockets(uow, user)
    publish_change(uow, Role.OPERATOR, Resource.PEOPLE)
