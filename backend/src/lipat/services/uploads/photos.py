import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import func, select

from lipat.domain.photos import MAX_UPLOADS_PER_DAY, UNATTACHED_UPLOAD_LIFETIME, PhotoPurpose
from lipat.errors import InvalidInputError, RateLimitedError
from lipat.models.upload import Upload, UploadAttachment
from lipat.models.user import User
from lipat.services.accounts.users import lock_user
from lipat.services.unit_of_work import UnitOfWork
from lipat.services.uploads.images import convert_to_jpeg

# One thread, because each may hold a decoded image of up to 64 megapixels.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


async def upload_photo(uow: UnitOfWork, owner: User, file: BinaryIO) -> Upload:
    await _check_quota(uow, owner)
    # Returns the connection to the pool while the image is decoded.
    await uow.commit_changes()
    content = await asyncio.get_running_loop().run_in_executor(IMAGE_EXECUTOR, convert_to_jpeg, file)
    return await store_photo(uow, owner, content)


async def store_photo(uow: UnitOfWork, owner: User, content: bytes) -> Upload:
    """Store `content`, which is a converted JPEG, and commit `uow`."""
    # The lock keeps concurrent uploads from exceeding the quota.
    await lock_user(uow, owner.id)
    await _check_quota(uow, owner)
    upload = await uow.insert_entity(Upload(owner_id=owner.id, expires_at=uow.now + UNATTACHED_UPLOAD_LIFETIME))
    await uow.gateways.storage.write_photo(upload.id, content)
    try:
        await uow.commit_changes()
    except Exception:
        await uow.gateways.storage.delete_photo(upload.id)
        raise
    return upload


async def attach_photo(
    uow: UnitOfWork,
    owner: User,
    url: str,
    purpose: PhotoPurpose,
    *,
    field: str,
    order_id: UUID | None = None,
    recipient_id: UUID | None = None,
) -> None:
    """Share the upload at `url` with the audience of `purpose`. Refuses `field` unless `owner` uploaded it."""
    upload = await _lock_upload(uow, url)
    if upload is None or upload.owner_id != owner.id or upload.url != url:
        raise InvalidInputError("photo_not_found", field=field)
    uow.add_entity(UploadAttachment(upload_id=upload.id, purpose=purpose, order_id=order_id, recipient_id=recipient_id))


async def _check_quota(uow: UnitOfWork, owner: User) -> None:
    query = select(func.count()).where(Upload.owner_id == owner.id, Upload.created_at > uow.now - timedelta(days=1))
    if (await uow.session.scalars(query)).one() >= MAX_UPLOADS_PER_DAY:
        raise RateLimitedError("photo_quota_exceeded", field="file", count=MAX_UPLOADS_PER_DAY)


async def _lock_upload(uow: UnitOfWork, url: str) -> Upload | None:
    """Return the upload at `url` under a shared lock, which excludes the expiry job."""
    try:
        upload_id = UUID(url.rpartition("/")[2])
    except ValueError:
        return None
    return await uow.session.get(Upload, upload_id, with_for_update={"read": True})
