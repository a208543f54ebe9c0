"""What operators read about accounts."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func, or_, select

from lipat.domain.orders.states import ACTIVE_STATUSES
from lipat.domain.users import UserStatus
from lipat.errors import NotFoundError
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.people import PeopleRequest, PersonResponse, PersonShop
from lipat.schemas.users import UserResponse
from lipat.services.accounts.applications import get_application
from lipat.services.accounts.moderation import list_person_actions
from lipat.services.accounts.users import match_own_orders
from lipat.services.money.ledger import get_balance
from lipat.services.pagination import fetch_page
from lipat.services.partners.shop import OWN_SHOP_QUERY
from lipat.services.unit_of_work import UnitOfWork

PARTIAL_PHONE_PATTERN = re.compile(r"(?:\+?62|0)?([0-9]+)")
HIGHEST_PHONE_SUFFIX = "9" * 15
ORDER_COUNT_QUERY = select(func.count(), func.count().filter(Order.status.in_(ACTIVE_STATUSES)))


async def list_people(uow: UnitOfWork, request: PeopleRequest) -> Page[UserResponse]:
    query = select(User).where(User.deleted_at.is_(None))
    if request.query:
        query = query.where(await _match_search_text(uow, request.query))
    if request.role:
        query = query.where(User.role == request.role)
    if request.status:
        query = query.where(User.status == request.status)
    users, next_cursor = await fetch_page(uow, query, User.created_at, request)
    return Page(items=[UserResponse.model_validate(user) for user in users], next_cursor=next_cursor)


async def get_person(uow: UnitOfWork, operator: User, user_id: UUID) -> PersonResponse:
    user = await uow.session.get(User, user_id)
    if user is None:
        raise NotFoundError("not_found")
    if user.deleted_at is not None:
        raise NotFoundError("account_deleted")
    shop = await uow.session.scalar(OWN_SHOP_QUERY, {"owner_id": user.id})
    order_count, active_order_count = (await uow.session.execute(ORDER_COUNT_QUERY.where(match_own_orders(user)))).one()
    return PersonResponse(
        user=UserResponse.model_validate(user),
        application=await get_application(uow, user) if user.status is UserStatus.PENDING else None,
        shop=PersonShop.model_validate(shop) if shop else None,
        balance=await get_balance(uow, user.id),
        order_count=order_count,
        active_order_count=active_order_count,
        allowed_actions=list_person_actions(operator, user),
    )


async def _match_search_text(uow: UnitOfWork, text: str) -> ColumnElement[bool]:
    # Fetched first, because a subquery inside the OR would prevent the use of any index.
    owner_ids = await uow.session.scalars(
        select(Partner.owner_user_id).where(Partner.name.icontains(text, autoescape=True))
    )
    return or_(_match_user_prefixes(text), User.id.in_(owner_ids.all()))


def _match_user_prefixes(text: str) -> ColumnElement[bool]:
    if match := PARTIAL_PHONE_PATTERN.fullmatch(re.sub(r"[^\w+]", "", text)):
        return User.phone.between(f"+62{match[1]}", f"+62{match[1]}{HIGHEST_PHONE_SUFFIX}")
    prefix_query = " & ".join(f"{term}:*" for term in re.findall(r"[^\W_]+", text))
    matches = select(User.id).where(User.search_vector.bool_op("@@")(func.to_tsquery("simple", prefix_query)))
    # PostgreSQL overestimates the matches of a prefix, and without the array it scans all users in page order.
    return User.id == any_(func.array(matches.correlate(None).scalar_subquery()))
