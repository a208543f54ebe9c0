from collections import Counter

from sqlalchemy import any_, bindparam, or_, select

from lipat.domain.orders.states import JobState
from lipat.domain.users import Role, UserStatus
from lipat.models.courier_job import CourierJob
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.operator_orders import AssignableCourier, CourierSearchRequest
from lipat.services.conditions import inline_value, match_substring
from lipat.services.pagination import ListQuery
from lipat.services.projections import select_projection
from lipat.services.unit_of_work import UnitOfWork

COURIER_LIST = ListQuery(
    select_projection(User, User.created_at, User.name, User.photo_url, User.vehicle_plate, User.is_online).where(
        User.role == inline_value(Role.COURIER), User.status == inline_value(UserStatus.ACTIVE)
    ),
    User.created_at,
    filters={
        "is_online": User.is_online == bindparam("is_online"),
        "text": or_(match_substring(User.name, "text"), match_substring(User.vehicle_plate, "text")),
    },
)
JOB_HOLDER_QUERY = select(CourierJob.courier_id).where(
    CourierJob.state == inline_value(JobState.ASSIGNED), CourierJob.courier_id == any_(bindparam("courier_ids"))
)


async def list_assignable_couriers(uow: UnitOfWork, request: CourierSearchRequest) -> Page[AssignableCourier]:
    couriers, next_cursor = await COURIER_LIST.fetch_page(uow, request, is_online=request.is_online, text=request.query)
    job_counts = Counter(
        await uow.session.scalars(JOB_HOLDER_QUERY, {"courier_ids": [courier.id for courier in couriers]})
    )
    items = [
        AssignableCourier(
            id=courier.id,
            name=courier.name,
            photo_url=courier.photo_url,
            vehicle_plate=courier.vehicle_plate,
            is_online=courier.is_online,
            active_job_count=job_counts[courier.id],
        )
        for courier in couriers
    ]
    return Page[AssignableCourier](items=items, next_cursor=next_cursor)
