from uuid import UUID

from lipat.locales import Language, format_message
from lipat.models.notification import Notification
from lipat.models.user import User
from lipat.schemas.notifications import NotificationResponse
from lipat.services.events import publish_event
from lipat.services.unit_of_work import UnitOfWork


async def notify_user(
    uow: UnitOfWork,
    user_id: UUID,
    kind: str,
    parameters: dict[str, str | int] | None = None,
    *,
    order_id: UUID | None = None,
    transaction_id: UUID | None = None,
    complaint_id: UUID | None = None,
) -> None:
    """Store and publish the notification whose title and body are under `[notifications.<kind>]` in the catalogs."""
    user = await uow.session.get_one(User, user_id)
    if user.deleted_at is not None:
        return
    notification = uow.add_entity(
        Notification(
            user_id=user_id,
            kind=kind,
            parameters=parameters or {},
            order_id=order_id,
            transaction_id=transaction_id,
            complaint_id=complaint_id,
            read=False,
        )
    )
    publish_event(uow, [user_id], "notification:new", serialize_notification(notification, user.language))


def serialize_notification(notification: Notification, language: Language) -> NotificationResponse:
    key = f"notifications.{notification.kind}"
    return NotificationResponse(
        id=notification.id,
        user_id=notification.user_id,
        kind=notification.kind,
        title=format_message(language, f"{key}.title", **notification.parameters),
        body=format_message(language, f"{key}.body", **notification.parameters),
        order_id=notification.order_id,
        transaction_id=notification.transaction_id,
        complaint_id=notification.complaint_id,
        read=notification.read,
        created_at=notification.created_at,
    )
