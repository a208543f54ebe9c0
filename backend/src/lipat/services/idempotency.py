from datetime import timedelta
from hashlib import sha256
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from lipat.errors import ConflictError
from lipat.models.base import generate_id
from lipat.models.idempotency_key import IdempotencyKey
from lipat.models.user import User
from lipat.schemas.base import Schema
from lipat.services.unit_of_work import Runtime, UnitOfWork

KEY_LIFETIME = timedelta(days=30)
INSERT_KEY = insert(IdempotencyKey).on_conflict_do_nothing()


class Reservation(NamedTuple):
    resource_id: UUID
    is_repeated: bool
    """Whether an earlier request with the same key has already created the resource."""


async def reserve_resource_id(
    uow: UnitOfWork, user: User, key: str | None, operation: str, request: Schema
) -> Reservation:
    """Return the id of the resource that `request` creates, which is the same for every request with `key`.

    A concurrent request with the same key waits on the primary key until the first commits or rolls back.
    """
    resource_id = generate_id()
    if key is None:
        return Reservation(resource_id, is_repeated=False)
    request_digest = sha256(f"{operation} {request.model_dump_json()}".encode()).hexdigest()
    result = await uow.execute_statement(
        INSERT_KEY, user_id=user.id, key=key, request_digest=request_digest, resource_id=resource_id, created_at=uow.now
    )
    if result.rowcount:
        return Reservation(resource_id, is_repeated=False)
    earlier_request = await uow.session.get_one(IdempotencyKey, (user.id, key))
    if earlier_request.request_digest != request_digest:
        raise ConflictError("idempotency_key_reused")
    return Reservation(earlier_request.resource_id, is_repeated=True)


async def delete_expired_idempotency_keys(runtime: Runtime) -> None:
    async with runtime.begin_work() as uow:
        await uow.execute_statement(delete(IdempotencyKey).where(IdempotencyKey.created_at <= uow.now - KEY_LIFETIME))
