from datetime import datetime
from uuid import UUID

from lipat.domain.catalog import ServiceKind
from lipat.domain.orders.states import OverdueReason
from lipat.domain.queue import QueueKind, QueueOutcome
from lipat.domain.users import Role
from lipat.schemas.base import Schema
from lipat.schemas.complaints import ComplaintResponse
from lipat.schemas.fields import Amount, Note, OptionalNote
from lipat.schemas.pagination import PageRequest
from lipat.schemas.wallet import TransactionResponse


class QueueRequest(PageRequest):
    kind: QueueKind | None = None


class QueueHistoryRequest(QueueRequest):
    subject_id: UUID | None = None


class CaseApprovalRequest(Schema):
    amount: Amount = 0
    """The payout, which a claim requires, or the optional refund of a complaint."""
    note: OptionalNote = None
    """Required when `amount` is 0."""


class CaseRejectionRequest(Schema):
    note: Note


class QueueUser(Schema):
    id: UUID
    role: Role
    name: str
    phone: str | None
    vehicle_plate: str | None


class CaseResponse(ComplaintResponse):
    author: QueueUser
    max_amount: int
    """The most that an approval can pay out or refund."""
    operator_id: UUID | None
    operator_name: str | None
    """Who decided the case, or until then who opened it."""


class QueueOrder(Schema):
    code: str
    service_kind: ServiceKind
    shop_name: str
    courier_name: str | None
    overdue_reason: OverdueReason | None


class QueueDecision(Schema):
    outcome: QueueOutcome
    operator_name: str | None
    """Null when a deadline or the action of another user closed the item."""
    note: str | None
    decided_at: datetime


class QueueItemResponse(Schema):
    id: UUID
    """The id of the case, wallet transaction, applicant or order."""
    entry_id: UUID
    """Unique also in the history, which can list a subject more than once."""
    kind: QueueKind
    user: QueueUser
    complaint: CaseResponse | None
    transfer: TransactionResponse | None
    order: QueueOrder | None
    decision: QueueDecision | None
    created_at: datetime
    due_at: datetime


class QueueKindCount(Schema):
    kind: QueueKind
    count: int


class QueueCountsResponse(Schema):
    total: int
    kinds: list[QueueKindCount]
