"""Whether an order's insurance can be claimed."""

from uuid import UUID

from lipat.domain.complaints import ClaimState, ComplaintCategory, check_claim
from lipat.errors import ConflictError, InvalidInputError
from lipat.locales import Language, format_message
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.complaints import ClaimEligibilityResponse, ClaimRefusal, ProblemReportRequest
from lipat.services.money.refunds import get_remaining_payout
from lipat.services.orders.access import get_order
from lipat.services.unit_of_work import UnitOfWork


async def get_claim_eligibility(
    uow: UnitOfWork, customer: User, order_id: UUID, language: Language
) -> ClaimEligibilityResponse:
    state = _get_claim_state(await get_order(uow, customer, order_id))
    refusals = [
        ClaimRefusal(category=category, message=format_message(language, f"errors.{error_code}"))
        for category in ComplaintCategory
        if (error_code := check_claim(state, category, uow.now))
    ]
    return ClaimEligibilityResponse(remaining_payout=state.remaining_payout, deadline=state.deadline, refusals=refusals)


def validate_claim(uow: UnitOfWork, order: Order, request: ProblemReportRequest) -> None:
    if error_code := check_claim(_get_claim_state(order), request.category, uow.now):
        raise ConflictError(error_code, field="isClaim")
    if request.category is ComplaintCategory.DAMAGE and not request.photo_urls:
        raise InvalidInputError("claim_photo_required", field="photoUrls")


def _get_claim_state(order: Order) -> ClaimState:
    return ClaimState(
        insured=order.insured,
        remaining_payout=get_remaining_payout(order),
        paid_at=order.payment.paid_at,
        delivered_at=order.delivered_at,
        closed_at=order.closed_at,
    )
