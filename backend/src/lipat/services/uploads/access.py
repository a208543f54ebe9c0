"""Who may read an uploaded photo."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from lipat.domain.audit import AuditAction
from lipat.domain.photos import PhotoPurpose
from lipat.errors import NotFoundError
from lipat.models.audit import AuditEntry
from lipat.models.order import Order
from lipat.models.upload import Upload, UploadAttachment
from lipat.models.user import User
from lipat.services.orders.access import match_own_orders, match_party
from lipat.services.unit_of_work import UnitOfWork


async def get_photo_path(uow: UnitOfWork, reader: User, upload_id: UUID) -> Path:
    upload = await uow.session.get(Upload, upload_id)
    if upload is None or not await _can_read_upload(uow, reader, upload):
        raise NotFoundError("not_found")
    return uow.gateways.storage.get_path(upload.id)


async def _can_read_upload(uow: UnitOfWork, reader: User, upload: Upload) -> bool:
    if upload.owner_id == reader.id:
        return True
    attachments = await uow.session.scalars(select(UploadAttachment).where(UploadAttachment.upload_id == upload.id))
    for attachment in attachments:
        if await _can_read_attachment(uow, reader, upload, attachment):
            return True
    return False


async def _can_read_attachment(uow: UnitOfWork, reader: User, upload: Upload, attachment: UploadAttachment) -> bool:
    is_operator = reader.is_active_operator
    match attachment.purpose:
        case PhotoPurpose.SHOP:
            return True
        case PhotoPurpose.PROFILE:
            owner = await uow.session.get_one(User, upload.owner_id)
            return is_operator or await _has_row(uow, match_party(reader), match_own_orders(owner))
        case PhotoPurpose.SCALE:
            return is_operator or await _has_row(uow, Order.id == attachment.order_id, match_party(reader))
        case PhotoPurpose.DELIVERY:
            return is_operator or reader.id == attachment.recipient_id
        case PhotoPurpose.CHAT if not is_operator:
            return reader.id == attachment.recipient_id
        case PhotoPurpose.CHAT:
            # An operator sees a chat's images only after the audited reading of that chat.
            return await _has_row(
                uow,
                AuditEntry.order_id == attachment.order_id,
                AuditEntry.operator_id == reader.id,
                AuditEntry.action == AuditAction.CHAT_READ,
            )
        case PhotoPurpose.COMPLAINT | PhotoPurpose.TRANSFER_RECEIPT:
            return is_operator


async def _has_row(uow: UnitOfWork, *conditions: ColumnElement[bool]) -> bool:
    return bool(await uow.session.scalar(select(exists().where(*conditions))))
