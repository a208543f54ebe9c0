from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from lipat.domain.users import UserStatus
from lipat.models.user import User
from lipat.routes.dependencies import SignedInUser, Uow, require_user
from lipat.schemas.base import Page
from lipat.schemas.chat import ChatMessageResponse, ChatThreadResponse, MessageListRequest, UnreadMessagesResponse
from lipat.schemas.events import Resource
from lipat.services.chat import history, receipts, threads
from lipat.services.chat.access import CHAT_ROLES

router = APIRouter(tags=[Resource.CHAT])

ChatUser = Annotated[User, Depends(require_user(*CHAT_ROLES, statuses=tuple(UserStatus)))]


@router.get("/orders/{id}/threads")
async def list_chat_threads(uow: Uow, user: ChatUser, id: UUID) -> Page[ChatThreadResponse]:
    return Page(items=await threads.list_threads(uow, user, id), next_cursor=None)


@router.get("/orders/{id}/messages")
async def list_messages(
    uow: Uow, user: ChatUser, id: UUID, request: Annotated[MessageListRequest, Query()]
) -> Page[ChatMessageResponse]:
    return await history.list_messages(uow, user, id, request)


@router.get("/messages/unread")
async def count_unread_messages(uow: Uow, user: SignedInUser) -> UnreadMessagesResponse:
    return await receipts.count_unread_messages(uow, user)


@router.post("/messages/{id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_messages_read(uow: Uow, user: ChatUser, id: UUID) -> None:
    """Mark a received message, and the earlier ones of its thread, as read."""
    await receipts.mark_messages_read(uow, user, id)
