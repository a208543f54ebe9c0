"""What operators read about accounts."""

import re
from dataclasses import replace
from uuid import UUID

from sqlalchemy import bindparam, func, select, true

from lipat.domain.orders.states import ACTIVE_STATUSES
from lipat.domain.users import UserStatus
from lipat.errors import NotFoundError
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.models.wallet import Wallet
from lipat.schemas.base import Page
from lipat.schemas.people import PeopleRequest, PersonResponse, PersonShop, PersonSummary
from lipat.schemas.users import UserResponse
from lipat.services.accounts.applications import get_application
from lipat.services.accounts.moderation import list_person_actions
from lipat.services.conditions import bind_literal, match_any, match_substring
from lipat.services.orders.access import PARTY_COLUMNS
from lipat.services.pagination import ListQuery
from lipat.services.projections import Join, select_projection
from lipat.services.unit_of_work import UnitOfWork

PARTIAL_PHONE_PATTERN = re.compile(r"(?:\+?62|0)?([0-9]+)")
HIGHEST_PHONE_SUFFIX = "9" * 15

PEOPLE_LIST = ListQuery(
    select_projection(User, Join(User.shop, Partner.name)).where(User.deleted_at.is_(None)),
    User.created_at,
    filters={"role": User.role == bind_literal("role"), "status": User.status == bind_literal("status")},
)
OWNER_ID_QUERY = select(Partner.owner_user_id)
HAS_WORDS = User.search_vector.bool_op("@@")(func.to_tsquery("simple", bindparam("words")))
WORD_SEARCH_LIST = replace(
    PEOPLE_LIST,
    alternatives=[
        match_any(User.id, select(User.id).where(HAS_WORDS).correlate(None)),
        match_any(User.id, OWNER_ID_QUERY.where(match_substring(Partner.name, "text"))),
    ],
)
PHONE_SEARCH_LIST = replace(
    PEOPLE_LIST,
    alternatives=[
        User.phone.between(bindparam("min_phone"), bindparam("max_phone")),
        # Digits have no case, and converting every name takes most of the time of `match_substring`.
        match_any(User.id, OWNER_ID_QUERY.where(func.strpos(Partner.name, bindparam("text")) > 0)),
    ],
    reuses_plan=False,
)
ORDER_COUNTS = (
    select(func.count().label("total"), func.count().filter(Order.status.in_(ACTIVE_STATUSES)).label("active"))
    .where(User.id.in_(PARTY_COLUMNS))
    .lateral()
)
PERSON_QUERY = (
    select(User, Partner, func.coalesce(Wallet.balance, 0), ORDER_COUNTS.c.total, ORDER_COUNTS.c.active)
    .outerjoin_from(User, Partner)
    .outerjoin_from(User, Wallet)
    .join_from(User, ORDER_COUNTS, true())
    .where(User.id == bindparam("user_id"))
)


async def list_people(uow: UnitOfWork, request: PeopleRequest) -> Page[PersonSummary]:
    users, next_cursor = await _fetch_matching_users(uow, request)
    return Page[PersonSummary](items=[PersonSummary.from_attributes(user) for user in users], next_cursor=next_cursor)


async def get_person(uow: UnitOfWork, operator: User, user_id: UUID) -> PersonResponse:
    row = (await uow.session.execute(PERSON_QUERY, {"user_id": user_id})).first()
    if row is None:
        raise NotFoundError("not_found")
    user, shop, balance, order_count, active_order_count = row
    if user.deleted_at is not None:
        raise NotFoundError("account_deleted")
    return PersonResponse(
        user=UserResponse.from_attributes(user),
        application=await get_application(uow, user) if user.status is UserStatus.PENDING else None,
        shop=PersonShop.from_attributes(shop) if shop else None,
        balance=balance,
        order_count=order_count,
        active_order_count=active_order_count,
        allowed_actions=list_person_actions(operator, user),
    )


async def _fetch_matching_users(uow: UnitOfWork, request: PeopleRequest) -> tuple[list[User], str | None]:
    parameters = {"role": request.role, "status": request.status, "text": request.query}
    if request.query is None:
        return await PEOPLE_LIST.fetch_page(uow, request, **parameters)
    if match := PARTIAL_PHONE_PATTERN.fullmatch(re.sub(r"[^\w+]", "", request.query)):
        phone_prefix = f"+62{match[1]}"
        return await PHONE_SEARCH_LIST.fetch_page(
            uow, request, min_phone=phone_prefix, max_phone=phone_prefix + HIGHEST_PHONE_SUFFIX, **parameters
        )
    words = " & ".join(f"{word}:*" for word in re.findall(r"[^\W_]+", request.query))
    return await WORD_SEARCH_LIST.fetch_page(uow, request, words=words, **parameters)
