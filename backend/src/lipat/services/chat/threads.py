from uuid import UUID

from sqlalchemy import ARRAY, BindParameter, Uuid, and_, bindparam, case, func, select, true, union
from sqlalchemy.orm import aliased

from lipat.domain.chat import CHAT_CLOSING_DELAY
from lipat.domain.users import Role
from lipat.models.chat import ChatMessage
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.schemas.chat import ChatMessageResponse, ChatPeer, ChatThreadResponse
from lipat.services.chat.access import CHAT_ROLES, get_chat_order, get_peer_ids, get_thread_state, match_participant
from lipat.services.chat.receipts import match_unread
from lipat.services.conditions import match_any
from lipat.services.projections import select_projection
from lipat.services.unit_of_work import UnitOfWork

USER_ID: BindParameter[UUID] = bindparam("user_id", type_=ChatMessage.sender_id.type)
PEER_ID = case((ChatMessage.sender_id == USER_ID, ChatMessage.recipient_id), else_=ChatMessage.sender_id)
IS_OWN_MESSAGE = and_(ChatMessage.order_id == bindparam("order_id"), match_participant(USER_ID))
PEER_ID_QUERY = union(
    select(func.unnest(bindparam("peer_ids", type_=ARRAY(Uuid)))), select(PEER_ID).where(IS_OWN_MESSAGE)
)
LAST_MESSAGE = aliased(
    ChatMessage,
    select(ChatMessage)
    .where(IS_OWN_MESSAGE, User.id == PEER_ID)
    .order_by(ChatMessage.created_at.desc(), ChatMessage.id.desc())
    .limit(1)
    .lateral(),
)
UNREAD_COUNT = select(func.count()).where(IS_OWN_MESSAGE, User.id == PEER_ID, match_unread(USER_ID)).scalar_subquery()
THREAD_QUERY = (
    select_projection(User, User.role, User.name, User.photo_url, User.phone, User.deleted_at)
    .add_columns(LAST_MESSAGE, UNREAD_COUNT)
    .outerjoin(LAST_MESSAGE, true())
    .where(match_any(User.id, PEER_ID_QUERY))
)
"""The users in `peer_ids` and those who share messages with a user, each with the last message and unread count."""


async def list_threads(uow: UnitOfWork, user: User, order_id: UUID) -> list[ChatThreadResponse]:
    """Return the threads that `user` has in the order and those that they can start, ordered by the peer's role."""
    order = await get_chat_order(uow, user, order_id)
    parameters = {"user_id": user.id, "order_id": order_id, "peer_ids": list(get_peer_ids(order, user))}
    rows = await uow.session.execute(THREAD_QUERY, parameters)
    threads = [
        ChatThreadResponse(
            order_id=order.id,
            order_code=order.code,
            peer=_serialize_peer(order, user, peer),
            state=get_thread_state(uow, order, user, peer),
            closes_at=order.closed_at + CHAT_CLOSING_DELAY if order.accepted_at and order.closed_at else None,
            unread_count=unread_count,
            last_message=ChatMessageResponse.from_attributes(last_message) if last_message else None,
        )
        for peer, last_message, unread_count in rows
    ]
    return sorted(threads, key=lambda thread: _get_sort_key(order, thread.peer))


def get_public_profile(order: Order, user: User) -> Partner | User:
    """Return the source of the name and photo that others see: a partner appears as the shop."""
    return order.partner if user.role is Role.PARTNER else user


def _serialize_peer(order: Order, user: User, peer: User) -> ChatPeer:
    profile = get_public_profile(order, peer)
    can_call = peer.id == order.active_courier_id or (peer.role is Role.CUSTOMER and user.id == order.active_courier_id)
    return ChatPeer(
        id=peer.id,
        role=peer.role,
        name=profile.name,
        photo_url=profile.photo_url if peer.id in get_peer_ids(order, user) else None,
        phone=peer.phone if can_call else None,
    )


def _get_sort_key(order: Order, peer: ChatPeer) -> tuple[int, bool, UUID]:
    return CHAT_ROLES.index(peer.role), peer.id != order.courier_id, peer.id
