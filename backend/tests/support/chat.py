from uuid import uuid4

from lipat.schemas.chat import SendMessageRequest
from lipat.services.chat.sending import send_message


async def create_message(runtime, order, sender, recipient, body="Hello", image_url=None):
    """Send a message between two API clients without a socket, and return it as JSON."""
    request = SendMessageRequest(
        client_id=str(uuid4()), order_id=order["id"], recipient_id=recipient.user.id, body=body, image_url=image_url
    )
    async with runtime.begin_work() as uow:
        return (await send_message(uow, sender.user, request)).model_dump(mode="json")
