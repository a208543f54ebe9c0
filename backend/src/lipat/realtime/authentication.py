from lipat.domain.users import UserStatus
from lipat.errors import ForbiddenError, UnauthenticatedError
from lipat.services.accounts.sessions import Principal, authenticate_token
from lipat.services.unit_of_work import UnitOfWork


def read_token(auth: object) -> str:
    """Return the bearer token of a connection's `auth` payload, which can be any JSON value."""
    match auth:
        case {"token": str(token)}:
            return token
        case _:
            raise UnauthenticatedError("unauthenticated")


async def authenticate_socket(uow: UnitOfWork, token: str) -> Principal:
    principal = await authenticate_token(uow, token)
    if principal.user.status is UserStatus.SUSPENDED:
        raise ForbiddenError("account_suspended")
    return principal
