from http import HTTPStatus

from fastapi import APIRouter

from lipat.domain.accounts import CODE_RESEND_INTERVAL
from lipat.routes.client_address import ClientAddress
from lipat.routes.dependencies import CurrentPrincipal, RequestLanguage, Uow
from lipat.schemas.auth import (
    ResetPasswordRequest,
    SendCodeRequest,
    SentCodeResponse,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from lipat.schemas.events import Resource
from lipat.services.accounts import codes, credentials, registration, sessions

router = APIRouter(prefix="/auth", tags=[Resource.ACCOUNT])


@router.post("/signup", status_code=HTTPStatus.CREATED)
async def sign_up(
    uow: Uow, request: SignUpRequest, language: RequestLanguage, client_address: ClientAddress
) -> SessionResponse:
    return await registration.sign_up(uow, request, language, client_address)


@router.post("/login")
async def sign_in(uow: Uow, request: SignInRequest, client_address: ClientAddress) -> SessionResponse:
    return await credentials.sign_in(uow, request, client_address)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(uow: Uow, principal: CurrentPrincipal) -> None:
    await sessions.revoke_session(uow, principal.session_id)


@router.post("/code")
async def send_code(
    uow: Uow, request: SendCodeRequest, language: RequestLanguage, client_address: ClientAddress
) -> SentCodeResponse:
    await codes.send_code(uow, request.identifier, language, client_address)
    return SentCodeResponse(resend_after_seconds=CODE_RESEND_INTERVAL.seconds)


@router.post("/reset-password")
async def reset_password(uow: Uow, request: ResetPasswordRequest, client_address: ClientAddress) -> SessionResponse:
    return await credentials.reset_password(uow, request, client_address)
