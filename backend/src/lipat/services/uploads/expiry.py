from functools import partial

from sqlalchemy import exists, select

from lipat.models.upload import Upload, UploadAttachment
from lipat.services.due_rows import process_due_rows
from lipat.services.unit_of_work import Runtime, UnitOfWork


async def delete_unattached_uploads(runtime: Runtime) -> None:
    await process_due_rows(runtime, Upload, Upload.expires_at, _expire_upload)


async def _expire_upload(uow: UnitOfWork, upload: Upload) -> None:
    # Queried after the upload is locked, so that it sees every attachment that committed before the lock.
    if await uow.session.scalar(select(exists().where(UploadAttachment.upload_id == upload.id))):
        upload.expires_at = None
    else:
        await uow.session.delete(upload)
        uow.defer_effect(partial(uow.gateways.storage.delete_photo, upload.id))
