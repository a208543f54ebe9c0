from uuid import UUID

from sqlalchemy import bindparam

from lipat.models.chat import ChatMessage
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.chat import ChatMessageResponse, MessageListRequest
from lipat.services.chat.access import get_chat_order, match_participant
from lipat.services.pagination import ListQuery
from lipat.services.projections import select_projection
from lipat.services.unit_of_work import UnitOfWork

MESSAGE_LIST = ListQuery(
    select_projection(ChatMessage).where(
        ChatMessage.order_id == bindparam("order_id"), match_participant(bindparam("user_id"))
    ),
    ChatMessage.created_at,
    filters={"peer_id": match_participant(bindparam("peer_id"))},
)


async def list_messages(
    uow: UnitOfWork, user: User, order_id: UUID, request: MessageListRequest
) -> Page[ChatMessageResponse]:
    """Return the messages that `user` sent or received, newest first."""
    messages, next_cursor = await MESSAGE_LIST.fetch_page(
        uow, request, order_id=order_id, user_id=user.id, peer_id=request.peer_id
    )
    if not messages:
        # A message of `user` would have proved their access.
        await get_chat_order(uow, user, order_id)
    items = [ChatMessageResponse.from_attributes(message) for message in messages]
    return Page[ChatMessageResponse](items=items, next_cursor=next_cursor)
