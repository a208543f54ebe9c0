from sqlalchemy import delete, select

from lipat.domain.chat import CHAT_CLOSING_DELAY
from lipat.models.chat import OpenChat
from lipat.models.order import Order
from lipat.schemas.events import Resource
from lipat.services.events import publish_change
from lipat.services.unit_of_work import Runtime

BATCH_SIZE = 200


async def close_expired_chats(runtime: Runtime) -> None:
    """Switch open chat screens to read-only. `send_message` checks the time itself and does not depend on this job."""
    while True:
        async with runtime.begin_work() as uow:
            query = (
                select(Order)
                .join(OpenChat)
                .where(Order.closed_at <= uow.now - CHAT_CLOSING_DELAY)
                .limit(BATCH_SIZE)
                .with_for_update(of=OpenChat, skip_locked=True)
            )
            orders = list(await uow.session.scalars(query))
            if not orders:
                return
            await uow.session.execute(delete(OpenChat).where(OpenChat.order_id.in_(order.id for order in orders)))
            for user_id in {user_id for order in orders for user_id in order.party_ids}:
                publish_change(uow, user_id, Resource.CHAT)
