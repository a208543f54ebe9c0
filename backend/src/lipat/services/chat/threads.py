from uuid import UUID

from sqlalchemy import BindParameter, bindparam, case, func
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
from lipat.services.projections import select_projection
from lipat.services.unit_of_work import UnitOfWork

USER_ID: BindParameter[UUID] = bindparam("user_id", type_=ChatMessage.sender_id.type)
PEER_ID = case((ChatMessage.sender_id == USER_ID, ChatMessage.recipient_id), else_=ChatMessage.sender_id)
THREAD_QUERY = (
    select_projection(ChatMessage)
    .add_columns(PEER_ID, func.count().filter(match_unread(USER_ID)).over(partition_by=PEER_ID))
    .ext(distinct_on(PEER_ID))
    .where(ChatMessage.order_id == bindparam("order_id"), match_participant(USER_ID))
    .order_by(PEER_ID, ChatMessage.created_at.desc(), ChatMessage.id.desc())
)
"""The last message, the peer and the unread count of each thread of a user in an order."""
PEER_QUERY = select_projection(User, User.role, User.name, User.photo_url, User.phone, User.deleted_at).where(
    User.id.in_(bindparam("peer_ids"))
)


async def list_threads(uow: UnitOfWork, user: User, order_id: UUID) -> list[ChatThreadResponse]:
    """Return the threads that `user` has in the order and those that they can start, ordered by the peer's role."""
    order = await get_chat_order(uow, user, order_id)
    rows = (await uow.session.execute(THREAD_QUERY, {"user_id": user.id, "order_id": order_id})).all()
    last_messages = {peer_id: ChatMessageResponse.from_attributes(message) for message, peer_id, _ in rows}
    unread_counts = {peer_id: unread_count for _, peer_id, unread_count in rows}
    peers = await uow.session.scalars(PEER_QUERY, {"peer_ids": list(get_peer_ids(order, user) | set(last_messages))})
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
