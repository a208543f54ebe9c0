"""Who may read and write which thread."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, or_, select

from lipat.domain.chat import ChatState, get_chat_state
from lipat.domain.users import Role, UserStatus
from lipat.errors import NotFoundError
from lipat.models.chat import ChatMessage
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.services.orders.access import PARTY_COLUMNS
from lipat.services.projections import Join, select_projection
from lipat.services.unit_of_work import UnitOfWork

CHAT_ROLES = (Role.CUSTOMER, Role.PARTNER, Role.COURIER)
CHAT_ORDER_QUERY = select_projection(
    Order,
    *PARTY_COLUMNS,
    Order.code,
    Order.status,
    Order.accepted_at,
    Order.closed_at,
    Join(Order.partner, Partner.name, Partner.photo_url),
).where(Order.id == bindparam("order_id"))


def match_participant(user_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    return or_(ChatMessage.sender_id == user_id, ChatMessage.recipient_id == user_id)


async def get_chat_order(uow: UnitOfWork, user: User, order_id: UUID) -> Order:
    """Return the order if `user` is one of its parties or, like a released courier, has messages in it."""
    order = await uow.session.scalar(CHAT_ORDER_QUERY, {"order_id": order_id})
    if order is None or not (user.id in order.party_ids or await _has_messages(uow, user, order)):
        raise NotFoundError("order_not_found")
    return order


def get_peer_ids(order: Order, user: User) -> set[UUID]:
    """Return the users with whom `user` can start a thread."""
    if user.id not in order.party_ids:
        return set()
    if user.role is Role.COURIER:
        return {order.customer_id, order.partner_user_id}
    return order.party_ids - {user.id}


def get_thread_state(uow: UnitOfWork, order: Order, user: User, peer: User) -> ChatState:
    state = get_chat_state(order.accepted_at, order.closed_at, uow.now)
    if state is not ChatState.OPEN:
        return state
    if peer.id not in get_peer_ids(order, user) or peer.deleted_at is not None:
        return ChatState.PARTY_REMOVED
    return ChatState.SUSPENDED if user.status is UserStatus.SUSPENDED else ChatState.OPEN


async def _has_messages(uow: UnitOfWork, user: User, order: Order) -> bool:
    query = select(exists().where(ChatMessage.order_id == order.id, match_participant(user.id)))
    return bool(await uow.session.scalar(query))
