import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO
from uuid import UUID

from lipat.domain.photos import PhotoPurpose
from lipat.errors import InvalidInputError
from lipat.models.upload import Upload, UploadAttachment
from lipat.models.user import User
from lipat.services.unit_of_work import UnitOfWork
from lipat.services.uploads.images import convert_to_jpeg

# One thread, because each may hold a decoded image of up to 64 megapixels.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


async def store_photo(uow: UnitOfWork, owner: User, file: BinaryIO) -> Upload:
    # Returns the connection to the pool while the image is decoded.
    await uow.commit_changes()
    content = await asyncio.get_running_loop().run_in_executor(IMAGE_EXECUTOR, convert_to_jpeg, file)
    upload = await uow.insert_entity(Upload(owner_id=owner.id))
    await uow.gateways.storage.write_photo(upload.id, content)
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
    upload = await _find_upload(uow, url)
    if upload is None or upload.owner_id != owner.id or upload.url != url:
        raise InvalidInputError("photo_not_found", field=field)
    uow.add_entity(UploadAttachment(upload_id=upload.id, purpose=purpose, order_id=order_id, recipient_id=recipient_id))


async def _find_upload(uow: UnitOfWork, url: str) -> Upload | None:
    try:
        upload_id = UUID(url.rpartition("/")[2])
    except ValueError:
        return None
    return await uow.session.get(Upload, upload_id)
