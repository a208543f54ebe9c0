from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lipat.domain.photos import PhotoPurpose
from lipat.models.base import Entity


class Upload(Entity):
    __tablename__ = "uploads"
    __table_args__ = (
        Index(None, "owner_id", "created_at"),
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime | None]
    """When the expiry job deletes the upload unless it has an attachment. None once it is known to have one."""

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
