"""Bearer tokens, each of which names a stored `AuthSession`."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from jose import JWTError, jwt
from sqlalchemy import bindparam, delete, select

from lipat.errors import UnauthenticatedError
from lipat.models.user import AuthSession, User
from lipat.schemas.auth import SessionResponse
from lipat.schemas.users import UserResponse
from lipat.services.events import disconnect_sessions
from lipat.services.unit_of_work import UnitOfWork

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"

SESSION_USER_QUERY = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
)


class Principal(NamedTuple):
    user: User
    session_id: UUID


async def create_session(uow: UnitOfWork, user: User) -> str:
    """Return the bearer token of a new session."""
    session = await uow.insert_entity(AuthSession(user_id=user.id, expires_at=uow.now + SESSION_LIFETIME))
    claims = {"sub": str(user.id), "jti": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, uow.settings.token_secret.get_secret_value(), TOKEN_ALGORITHM)


async def start_session(uow: UnitOfWork, user: User) -> SessionResponse:
    return SessionResponse(access_token=await create_session(uow, user), user=UserResponse.from_attributes(user))


async def authenticate_token(uow: UnitOfWork, token: str) -> Principal:
    try:
        claims = jwt.decode(
            token,
            uow.settings.token_secret.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            options={"require_exp": True, "require_jti": True},
        )
        session_id = UUID(claims["jti"])
    except (JWTError, ValueError) as error:
        raise UnauthenticatedError("unauthenticated") from error
    user = await uow.session.scalar(SESSION_USER_QUERY, {"session_id": session_id, "now": uow.now})
    if user is None:
        raise UnauthenticatedError("unauthenticated")
    return Principal(user, session_id)


async def revoke_session(uow: UnitOfWork, session_id: UUID) -> None:
    await uow.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    disconnect_sessions(uow, [session_id])


async def revoke_sessions(uow: UnitOfWork, user: User, *, except_session_id: UUID | None = None) -> None:
    session_ids = await uow.session.scalars(
        delete(AuthSession)
        .where(AuthSession.user_id == user.id, AuthSession.id.is_distinct_from(except_session_id))
        .returning(AuthSession.id)
    )
    disconnect_sessions(uow, list(session_ids))
