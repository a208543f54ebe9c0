from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from lipat.routes.dependencies import PageQuery, RequestLanguage, SignedInUser, Uow
from lipat.schemas.base import Page
from lipat.schemas.events import Resource
from lipat.schemas.notifications import NotificationResponse, UnreadNotificationsResponse
from lipat.services import notifications

router = APIRouter(prefix="/notifications", tags=[Resource.NOTIFICATIONS])


@router.get("")
async def list_notifications(
    uow: Uow, user: SignedInUser, page: PageQuery, language: RequestLanguage
) -> Page[NotificationResponse]:
    return await notifications.list_notifications(uow, user, page, language)


@router.get("/unread")
async def count_unread_notifications(uow: Uow, user: SignedInUser) -> UnreadNotificationsResponse:
    return UnreadNotificationsResponse(unread_count=await notifications.count_unread_notifications(uow, user))


@router.post("/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(uow: Uow, user: SignedInUser) -> None:
    await notifications.mark_notifications_read(uow, user)


@router.post("/{id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notification_read(uow: Uow, user: SignedInUser, id: UUID) -> None:
    await notifications.mark_notification_read(uow, user, id)
