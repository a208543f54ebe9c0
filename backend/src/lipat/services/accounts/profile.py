from lipat.domain.accounts import ApplicationStatus
from lipat.domain.photos import PhotoPurpose
from lipat.domain.users import Role
from lipat.errors import ForbiddenError
from lipat.models.user import User
from lipat.schemas.events import Resource
from lipat.schemas.users import UpdateMeRequest
from lipat.services.accounts.applications import submit_application
from lipat.services.accounts.users import lock_user, refuse_duplicate
from lipat.services.events import publish_change
from lipat.services.unit_of_work import UnitOfWork
from lipat.services.uploads.photos import attach_photo

COURIER_FIELDS = {"vehicle_plate", "is_online"}


async def update_profile(uow: UnitOfWork, user: User, request: UpdateMeRequest) -> User:
    changes = request.get_changes(nullable={"photo_url"})
    if user.role is not Role.COURIER and COURIER_FIELDS & changes.keys():
        raise ForbiddenError("wrong_role")
    user = await lock_user(uow, user.id)
    if request.photo_url is not None and request.photo_url != user.photo_url:
        await attach_photo(uow, user, request.photo_url, PhotoPurpose.PROFILE, field="photoUrl")
    if phone := changes.pop("phone", None):
        await _set_phone(uow, user, phone)
    for name, value in changes.items():
        setattr(user, name, value)
    publish_change(uow, user.id, Resource.ACCOUNT)
    return user


async def _set_phone(uow: UnitOfWork, user: User, phone: str) -> None:
    async with refuse_duplicate(uow, phone, field="phone"):
        user.phone = phone
    if user.application_status is ApplicationStatus.DRAFT:
        await submit_application(uow, user)
