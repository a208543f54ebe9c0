from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lipat.domain.photos import PhotoPurpose
from lipat.models.base import Entity


class Upload(Entity):
    __tablename__ = "uploads"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)

    @property
    def url(self) -> str:
        return f"/uploads/{self.id}"


class UploadAttachment(Entity):
    """One use of an upload, which makes the file readable for the audience of its `purpose`."""

    __tablename__ = "upload_attachments"

    upload_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id", ondelete="CASCADE"), index=True)
    purpose: Mapped[PhotoPurpose]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
