from uuid import UUID

from sqlalchemy import delete

from lipat.models.chat import ChatMessage
from lipat.models.notification import Notification
from lipat.services.unit_of_work import UnitOfWork


async def erase_user_messages(uow: UnitOfWork, user_id: UUID) -> None:
    """Delete the messages that `user_id` sent, and the notifications that quote them."""
    await uow.session.execute(delete(ChatMessage).filter_by(sender_id=user_id))
    await uow.session.execute(delete(Notification).filter_by(sender_id=user_id))
