from lipat.domain.accounts import ApplicationStatus
from lipat.domain.identifiers import is_email
from lipat.domain.users import Role, UserStatus
from lipat.errors import InvalidInputError
from lipat.locales import Language
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.schemas.auth import CreateOperatorRequest, SessionResponse, SignUpRequest
from lipat.services.accounts.applications import submit_application
from lipat.services.accounts.codes import CODE_FIELD, consume_code
from lipat.services.accounts.hashing import hash_secret
from lipat.services.accounts.rate_limits import limit_client_address
from lipat.services.accounts.sessions import start_session
from lipat.services.accounts.users import refuse_duplicate
from lipat.services.unit_of_work import UnitOfWork

APPLICANT_ROLES = (Role.PARTNER, Role.COURIER)


async def sign_up(uow: UnitOfWork, request: SignUpRequest, language: Language, client_address: str) -> SessionResponse:
    await limit_client_address(uow, client_address)
    password_hash = await hash_secret(uow, request.password) if request.password else None
    if is_email(request.identifier):
        if request.one_time_code is None:
            raise InvalidInputError("code_required", field=CODE_FIELD)
        await consume_code(uow, request.identifier, request.one_time_code)
    elif password_hash is None:
        raise InvalidInputError("password_required_for_phone", field="password")
    user = User(role=request.role, name=request.name, password_hash=password_hash, language=language)
    await _register_with_identifier(uow, user, request.identifier)
    return await start_session(uow, user)


async def create_operator(uow: UnitOfWork, request: CreateOperatorRequest) -> User:
    user = User(role=Role.OPERATOR, name=request.name, password_hash=await hash_secret(uow, request.password))
    await _register_with_identifier(uow, user, request.identifier)
    return user


async def register_user(uow: UnitOfWork, user: User) -> User:
    """Insert `user` with the status, the application and the empty shop that their role starts with."""
    is_applicant = user.role in APPLICANT_ROLES
    user.status = UserStatus.PENDING if is_applicant else UserStatus.ACTIVE
    user.application_status = ApplicationStatus.DRAFT if is_applicant else None
    await uow.insert_entity(user)
    if user.role is Role.PARTNER:
        await uow.insert_entity(Partner(owner_user_id=user.id, name=user.name))
    if is_applicant and user.phone is not None:
        await submit_application(uow, user)
    return user


async def _register_with_identifier(uow: UnitOfWork, user: User, identifier: str) -> None:
    if is_email(identifier):
        user.email = identifier
    else:
        user.phone = identifier
    async with refuse_duplicate(uow, identifier, field="identifier"):
        await register_user(uow, user)
