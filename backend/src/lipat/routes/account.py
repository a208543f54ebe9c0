from http import HTTPStatus

from fastapi import APIRouter

from lipat.routes.client_address import ClientAddress
from lipat.routes.dependencies import CurrentPrincipal, SignedInUser, Uow
from lipat.schemas.base import Page
from lipat.schemas.events import Resource
from lipat.schemas.users import (
    ApplicationResponse,
    ChangeEmailRequest,
    ChangePasswordRequest,
    DeletionBlocker,
    UpdateMeRequest,
    UserResponse,
)
from lipat.services.accounts import applications, credentials, deletion, profile

router = APIRouter(prefix="/me", tags=[Resource.ACCOUNT])


@router.get("")
async def get_me(user: SignedInUser) -> UserResponse:
    return UserResponse.from_attributes(user)


@router.patch("")
async def update_me(uow: Uow, user: SignedInUser, request: UpdateMeRequest) -> UserResponse:
    return UserResponse.from_attributes(await profile.update_profile(uow, user, request))


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_me(uow: Uow, user: SignedInUser) -> None:
    await deletion.delete_account(uow, user)


@router.get("/deletion-blockers", tags=[Resource.ORDERS, Resource.WALLET, Resource.COMPLAINTS])
async def list_deletion_blockers(uow: Uow, user: SignedInUser) -> Page[DeletionBlocker]:
    return Page(items=await deletion.list_deletion_blockers(uow, user), next_cursor=None)


@router.put("/password")
async def change_password(
    uow: Uow, principal: CurrentPrincipal, request: ChangePasswordRequest, client_address: ClientAddress
) -> UserResponse:
    return UserResponse.from_attributes(await credentials.change_password(uow, principal, request, client_address))


@router.put("/email")
async def change_email(
    uow: Uow, user: SignedInUser, request: ChangeEmailRequest, client_address: ClientAddress
) -> UserResponse:
    return UserResponse.from_attributes(await credentials.change_email(uow, user, request, client_address))


@router.get("/application", tags=[Resource.PARTNERS])
async def get_application(uow: Uow, user: SignedInUser) -> ApplicationResponse:
    return await applications.get_application(uow, user)


@router.post("/application/resubmit")
async def resubmit_application(uow: Uow, user: SignedInUser) -> ApplicationResponse:
    return await applications.resubmit_application(uow, user)
