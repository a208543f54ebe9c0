from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from lipat.domain.chat import CHAT_CLOSING_DELAY
from lipat.domain.users import Role
from lipat.models.chat import ChatMessage
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.schemas.chat import ChatMessageResponse, ChatPeer, ChatThreadResponse
from lipat.services.chat.access import CHAT_ROLES, get_chat_order, get_peer_ids, get_thread_state, match_participant
from lipat.services.chat.receipts import match_unread
from lipat.services.unit_of_work import UnitOfWork


async def list_threads(uow: UnitOfWork, user: User, order_id: UUID) -> list[ChatThreadResponse]:
    """Return the threads that `user` has in the order and those that they can start, ordered by the peer's role."""
    order = await get_chat_order(uow, user, order_id)
    last_messages = await _get_last_messages(uow, user, order_id)
    unread_counts = await _get_unread_counts(uow, user, order_id)
    peer_ids = get_peer_ids(order, user) | set(last_messages)
    peers = await uow.session.scalars(select(User).where(User.id.in_(peer_ids)))
    return [
        ChatThreadResponse(
            order_id=order.id,
            order_code=order.code,
            peer=_serialize_peer(order, user, peer),
            state=get_thread_state(uow, order, user, peer),
            closes_at=order.closed_at + CHAT_CLOSING_DELAY if order.accepted_at and order.closed_at else None,
            unread_count=unread_counts.get(peer.id, 0),
            last_message=last_messages.get(peer.id),
        )
        for peer in sorted(peers, key=lambda peer: (CHAT_ROLES.index(peer.role), peer.id != order.courier_id, peer.id))
    ]


def get_public_profile(order: Order, user: User) -> Partner | User:
    """Return the source of the name and photo that others see: a partner appears as the shop."""
    return order.partner if user.role is Role.PARTNER else user


async def _get_last_messages(uow: UnitOfWork, user: User, order_id: UUID) -> dict[UUID, ChatMessageResponse]:
    peer_column = case((ChatMessage.sender_id == user.id, ChatMessage.recipient_id), else_=ChatMessage.sender_id).label(
        "peer_id"
    )
    rows = await uow.session.execute(
        select(peer_column, ChatMessage)
        .ext(distinct_on(peer_column))
        .where(ChatMessage.order_id == order_id, match_participant(user.id))
        .order_by(peer_column, ChatMessage.created_at.desc(), ChatMessage.id.desc())
    )
    return {peer_id: ChatMessageResponse.model_validate(message) for peer_id, message in rows}


async def _get_unread_counts(uow: UnitOfWork, user: User, order_id: UUID) -> dict[UUID, int]:
    rows = await uow.session.execute(
        select(ChatMessage.sender_id, func.count())
        .where(ChatMessage.order_id == order_id, match_unread(user))
        .group_by(ChatMessage.sender_id)
    )
    return dict(rows.all())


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
