from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, bindparam, func, insert, select, update

from lipat.domain.users import Role, UserStatus
from lipat.errors import NotFoundError
from lipat.locales import Language, format_message
from lipat.models.base import generate_id
from lipat.models.notification import Notification
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.events import Resource
from lipat.schemas.notifications import NotificationResponse
from lipat.schemas.pagination import PageRequest
from lipat.services.events import publish_change, publish_event
from lipat.services.pagination import ListQuery
from lipat.services.projections import select_projection
from lipat.services.unit_of_work import UnitOfWork

NOTIFICATION_LIST = ListQuery(
    select_projection(Notification).where(Notification.user_id == bindparam("user_id")), Notification.created_at
)
INSERT_NOTIFICATIONS = (
    insert(Notification)
    .values(
        id=func.unnest(bindparam("notification_ids", type_=ARRAY(Uuid))),
        user_id=func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))),
    )
    .inline()
)
"""One row for each pair of ids. The other columns are the same in every row."""
OPERATOR_IDS_BY_LANGUAGE_QUERY = (
    select(User.language, func.array_agg(User.id))
    .where(User.role == Role.OPERATOR, User.status == UserStatus.ACTIVE, User.deleted_at.is_(None))
    .group_by(User.language)
)


async def notify_user(
    uow: UnitOfWork,
    user_id: UUID,
    kind: str,
    parameters: dict[str, str | int] | None = None,
    *,
    order_id: UUID | None = None,
    transaction_id: UUID | None = None,
    complaint_id: UUID | None = None,
    sender_id: UUID | None = None,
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
            sender_id=sender_id,
            read=False,
        )
    )
    publish_event(uow, [user_id], "notification:new", serialize_notification(notification, user.language))


async def notify_operators(uow: UnitOfWork, kind: str, parameters: dict[str, str | int], order_id: UUID) -> None:
    """Like `notify_user` for each active operator, but with one insert and one formatted text per language."""
    values = {"kind": kind, "parameters": parameters, "order_id": order_id, "read": False, "created_at": uow.now}
    for language, user_ids in await uow.execute_statement(OPERATOR_IDS_BY_LANGUAGE_QUERY):
        notification_ids = [generate_id() for _ in user_ids]
        await uow.execute_statement(
            INSERT_NOTIFICATIONS, notification_ids=notification_ids, user_ids=user_ids, **values
        )
        template = serialize_notification(Notification(id=notification_ids[0], user_id=user_ids[0], **values), language)
        for notification_id, user_id in zip(notification_ids, user_ids, strict=True):
            payload = template.model_copy(update={"id": notification_id, "user_id": user_id})
            publish_event(uow, [user_id], "notification:new", payload)


async def list_notifications(
    uow: UnitOfWork, user: User, page: PageRequest, language: Language
) -> Page[NotificationResponse]:
    notifications, next_cursor = await NOTIFICATION_LIST.fetch_page(uow, page, user_id=user.id)
    items = [serialize_notification(notification, language) for notification in notifications]
    return Page[NotificationResponse](items=items, next_cursor=next_cursor)


async def count_unread_notifications(uow: UnitOfWork, user: User) -> int:
    query = select(func.count()).where(Notification.user_id == user.id, ~Notification.read)
    return (await uow.session.scalars(query)).one()


async def mark_notification_read(uow: UnitOfWork, user: User, notification_id: UUID) -> None:
    notification = await uow.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user.id:
        raise NotFoundError("not_found")
    await mark_notifications_read(uow, user, Notification.id == notification_id)


async def mark_notifications_read(uow: UnitOfWork, user: User, *conditions: ColumnElement[bool]) -> None:
    await uow.session.execute(
        update(Notification).where(Notification.user_id == user.id, ~Notification.read, *conditions).values(read=True)
    )
    publish_change(uow, user.id, Resource.NOTIFICATIONS)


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
        sender_id=notification.sender_id,
        read=notification.read,
        created_at=notification.created_at,
    )
