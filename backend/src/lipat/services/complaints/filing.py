from uuid import UUID

from lipat.domain.complaints import REVIEW_PERIOD_BY_KIND, ComplaintKind
from lipat.domain.orders.states import OrderAction
from lipat.domain.orders.transitions import check_action
from lipat.domain.photos import PhotoPurpose
from lipat.domain.queue import QueueKind
from lipat.models.complaint import Complaint
from lipat.models.user import User
from lipat.schemas.complaints import ComplaintResponse, ProblemReportRequest
from lipat.schemas.events import Resource
from lipat.services.complaints.claims import validate_claim
from lipat.services.complaints.history import get_complaint
from lipat.services.events import publish_change
from lipat.services.idempotency import reserve_resource_id
from lipat.services.notifications import notify_operators
from lipat.services.orders.access import get_party
from lipat.services.orders.locking import lock_order
from lipat.services.queue import open_queue_item
from lipat.services.unit_of_work import UnitOfWork
from lipat.services.uploads.photos import attach_photo


async def file_complaint(
    uow: UnitOfWork,
    author: User,
    kind: ComplaintKind,
    request: ProblemReportRequest,
    idempotency_key: str | None = None,
) -> ComplaintResponse:
    complaint_id, is_repeated = await reserve_resource_id(uow, author, idempotency_key, kind, request)
    if not is_repeated:
        await _insert_complaint(uow, author, kind, request, complaint_id)
    return await get_complaint(uow, author, complaint_id)


async def _insert_complaint(
    uow: UnitOfWork, author: User, kind: ComplaintKind, request: ProblemReportRequest, complaint_id: UUID
) -> None:
    action = OrderAction.REPORT_PROBLEM if kind is ComplaintKind.PROBLEM_REPORT else OrderAction.COMPLAIN
    # Not `begin_action`: it can commit an expired deadline, and with it the reservation of a refused request.
    order = await lock_order(uow, request.order_id, author)
    check_action(order.state, get_party(order, author), action, uow.now)
    if kind is ComplaintKind.CLAIM:
        validate_claim(uow, order, request)
    photo_urls = list(dict.fromkeys(request.photo_urls))
    for url in photo_urls:
        await attach_photo(uow, author, url, PhotoPurpose.COMPLAINT, field="photoUrls", order_id=order.id)
    await uow.insert_entity(
        Complaint(
            id=complaint_id,
            order=order,
            author_id=author.id,
            kind=kind,
            category=request.category,
            description=request.description,
            photo_urls=photo_urls,
        )
    )
    due_at = uow.now + REVIEW_PERIOD_BY_KIND[kind]
    await open_queue_item(uow, QueueKind(kind), complaint_id, user_id=author.id, order_id=order.id, due_at=due_at)
    await notify_operators(uow, f"case_filed.{kind}", {"code": order.code}, order.id)
    publish_change(uow, author.id, Resource.COMPLAINTS)
