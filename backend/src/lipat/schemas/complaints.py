from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lipat.domain.catalog import ServiceKind
from lipat.domain.complaints import MAX_COMPLAINT_PHOTOS, ComplaintCategory, ComplaintKind, ComplaintStatus
from lipat.schemas.base import Schema
from lipat.schemas.fields import Description, PhotoUrl
from lipat.schemas.pagination import PageRequest


class ProblemReportRequest(Schema):
    order_id: UUID
    category: ComplaintCategory
    description: Description
    photo_urls: list[PhotoUrl] = Field(default_factory=list, max_length=MAX_COMPLAINT_PHOTOS)


class ComplaintRequest(ProblemReportRequest):
    is_claim: Annotated[bool, Field(strict=True)] = False


class ComplaintListRequest(PageRequest):
    status: ComplaintStatus | None = None
    order_id: UUID | None = None


class ComplaintResponse(Schema):
    id: UUID
    order_id: UUID
    order_code: str
    service_kind: ServiceKind
    shop_name: str
    customer_id: UUID
    kind: ComplaintKind
    is_claim: bool
    category: ComplaintCategory
    description: str
    photo_urls: list[str]
    status: ComplaintStatus
    resolution_note: str | None
    payout: int | None
    """The insurance payout of a claim, or the refund of a complaint."""
    created_at: datetime
    review_started_at: datetime | None
    decided_at: datetime | None


class ClaimRefusal(Schema):
    category: ComplaintCategory
    message: str


class ClaimEligibilityResponse(Schema):
    remaining_payout: int
    """The order's payout limit, less earlier payouts."""
    deadline: datetime | None
    """Null until the order is delivered or closed."""
    refusals: list[ClaimRefusal]
    """The categories that cannot be claimed now."""
