from uuid import UUID

from sqlalchemy import Select, select

from lipat.models.chat import ChatMessage
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.chat import ChatMessageResponse, MessageListRequest
from lipat.schemas.pagination import PageRequest
from lipat.services.chat.access import get_chat_order, match_participant
from lipat.services.pagination import fetch_page
from lipat.services.unit_of_work import UnitOfWork


async def list_messages(
    uow: UnitOfWork, user: User, order_id: UUID, request: MessageListRequest
) -> Page[ChatMessageResponse]:
    """Return the messages that `user` sent or received, newest first."""
    order = await get_chat_order(uow, user, order_id)
    query = select(ChatMessage).where(ChatMessage.order_id == order.id, match_participant(user.id))
    if request.peer_id is not None:
        query = query.where(match_participant(request.peer_id))
    return await _fetch_messages(uow, query, request, ascending=False)


async def list_order_messages(uow: UnitOfWork, order_id: UUID, page: PageRequest) -> Page[ChatMessageResponse]:
    """Return the messages of all threads of the order, oldest first. The caller authorizes and audits the reading."""
    return await _fetch_messages(uow, select(ChatMessage).filter_by(order_id=order_id), page, ascending=True)


async def _fetch_messages(
    uow: UnitOfWork, query: Select[ChatMessage], page: PageRequest, *, ascending: bool
) -> Page[ChatMessageResponse]:
    messages, next_cursor = await fetch_page(uow, query, ChatMessage.created_at, page, ascending=ascending)
    return Page(items=[ChatMessageResponse.model_validate(message) for message in messages], next_cursor=next_cursor)
