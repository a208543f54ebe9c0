"""What a route can ask for in its signature."""

from collections.abc import AsyncIterator, Awaitable, Callable, Collection
from typing import Annotated

from fastapi import Depends, Header, Query, Request
from fastapi.security import OAuth2PasswordBearer

from lipat.domain.users import Role, UserStatus
from lipat.errors import ForbiddenError, UnauthenticatedError
from lipat.locales import Language, parse_accept_language
from lipat.models.user import User
from lipat.schemas.fields import Name
from lipat.schemas.pagination import PageRequest
from lipat.services.accounts.sessions import Principal, authenticate_token
from lipat.services.unit_of_work import Runtime, UnitOfWork

BearerToken = Annotated[str | None, Depends(OAuth2PasswordBearer(tokenUrl="/auth/login", auto_error=False))]


async def begin_work(request: Request) -> AsyncIterator[UnitOfWork]:
    runtime: Runtime = request.app.state.runtime
    async with runtime.begin_work() as uow:
        yield uow


# The function scope commits before the response is sent, so that a client never reads stale data after a write.
Uow = Annotated[UnitOfWork, Depends(begin_work, scope="function")]


async def get_principal(uow: Uow, token: BearerToken) -> Principal:
    if token is None:
        raise UnauthenticatedError("unauthenticated")
    return await authenticate_token(uow, token)


def require_user(
    *roles: Role, statuses: Collection[UserStatus] = (UserStatus.ACTIVE,)
) -> Callable[[UnitOfWork, str | None], Awaitable[User]]:
    """Return a dependency that yields the signed-in user if they have one of `roles` and one of `statuses`."""

    async def get_user(uow: Uow, token: BearerToken) -> User:
        user = (await get_principal(uow, token)).user
        if user.role not in roles:
            raise ForbiddenError("wrong_role")
        if user.status not in statuses:
            raise ForbiddenError("account_pending" if user.status is UserStatus.PENDING else "account_suspended")
        return user

    return get_user


async def get_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language"))


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]
SignedInUser = Annotated[User, Depends(require_user(*Role, statuses=tuple(UserStatus)))]
"""Any role, also while the account is pending or suspended. The `Current...` users below must be active."""
CurrentUser = Annotated[User, Depends(require_user(*Role))]
CurrentCustomer = Annotated[User, Depends(require_user(Role.CUSTOMER))]
CurrentPartner = Annotated[User, Depends(require_user(Role.PARTNER))]
CurrentCourier = Annotated[User, Depends(require_user(Role.COURIER))]
CurrentOperator = Annotated[User, Depends(require_user(Role.OPERATOR))]

RequestLanguage = Annotated[Language, Depends(get_language)]
PageQuery = Annotated[PageRequest, Query()]
IdempotencyKeyHeader = Annotated[Name | None, Header(alias="Idempotency-Key")]
