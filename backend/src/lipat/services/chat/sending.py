from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from lipat.domain.chat import ChatState
from lipat.domain.photos import PhotoPurpose
from lipat.domain.users import Role
from lipat.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from lipat.models.chat import ChatMessage, OpenChat
from lipat.models.notification import Notification
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.chat import ChatMessageResponse, SendMessageRequest
from lipat.services.chat.access import CHAT_ROLES, get_peer_ids, get_thread_state
from lipat.services.chat.threads import get_public_profile
from lipat.services.events import publish_event
from lipat.services.notifications import notify_user
from lipat.services.orders.locking import lock_order
from lipat.services.unit_of_work import UnitOfWork
from lipat.services.uploads.photos import attach_photo

MAX_PREVIEW_LENGTH = 120


async def send_message(uow: UnitOfWork, sender: User, request: SendMessageRequest) -> ChatMessageResponse:
    """Store and publish the message, or return the stored one if `request.client_id` is a repetition."""
    if sender.role not in CHAT_ROLES:
        raise ForbiddenError("wrong_role")
    if request.body is None and request.image_url is None:
        raise InvalidInputError("message_empty", field="body")
    # The lock serializes concurrent repetitions, and makes the commit order equal to the order of `sent_at`.
    order = await lock_order(uow, request.order_id, sender)
    message = await uow.session.scalar(
        select(ChatMessage).filter_by(sender_id=sender.id, order_id=order.id, client_id=request.client_id)
    )
    if message is not None:
        return ChatMessageResponse.from_attributes(message)

    recipient = await _get_recipient(uow, order, sender, request.recipient_id)
    state = get_thread_state(uow, order, sender, recipient)
    if state is not ChatState.OPEN:
        raise ConflictError(f"chat_{state}")
    message = await _insert_message(uow, sender, recipient, request)
    response = ChatMessageResponse.from_attributes(message)
    publish_event(uow, [sender.id, recipient.id], "message:new", response)
    await _replace_notification(uow, order, sender, message)
    return response


async def _get_recipient(uow: UnitOfWork, order: Order, sender: User, recipient_id: UUID | None) -> User:
    if recipient_id is None:
        recipient_id = order.partner_user_id if sender.role is Role.CUSTOMER else order.customer_id
    if recipient_id not in get_peer_ids(order, sender):
        raise NotFoundError("recipient_not_found", field="recipientId")
    return await uow.session.get_one(User, recipient_id)


async def _insert_message(uow: UnitOfWork, sender: User, recipient: User, request: SendMessageRequest) -> ChatMessage:
    if request.image_url is not None:
        await attach_photo(
            uow,
            sender,
            request.image_url,
            PhotoPurpose.CHAT,
            field="imageUrl",
            order_id=request.order_id,
            recipient_id=recipient.id,
        )
    await uow.session.execute(insert(OpenChat).values(order_id=request.order_id).on_conflict_do_nothing())
    return await uow.insert_entity(
        ChatMessage(
            order_id=request.order_id,
            sender_id=sender.id,
            recipient_id=recipient.id,
            client_id=request.client_id,
            body=request.body or "",
            image_url=request.image_url,
        )
    )


async def _replace_notification(uow: UnitOfWork, order: Order, sender: User, message: ChatMessage) -> None:
    """Keep one notification per thread, for its latest message."""
    await uow.session.execute(
        delete(Notification).filter_by(user_id=message.recipient_id, order_id=order.id, sender_id=sender.id)
    )
    preview = message.body if len(message.body) <= MAX_PREVIEW_LENGTH else f"{message.body[:MAX_PREVIEW_LENGTH]}…"
    await notify_user(
        uow,
        message.recipient_id,
        "chat_message" if message.body else "chat_photo",
        {"sender": get_public_profile(order, sender).name, "code": order.code, "preview": preview},
        order_id=order.id,
        sender_id=sender.id,
    )
