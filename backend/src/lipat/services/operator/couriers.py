from collections import Counter

from sqlalchemy import any_, bindparam, or_, select

from lipat.domain.orders.states import JobState
from lipat.domain.users import Role, UserStatus
from lipat.models.courier_job import CourierJob
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.operator_orders import AssignableCourier, CourierSearchRequest
from lipat.services.pagination import fetch_page
from lipat.services.unit_of_work import UnitOfWork

JOB_HOLDER_QUERY = select(CourierJob.courier_id).where(
    CourierJob.state == JobState.ASSIGNED, CourierJob.courier_id == any_(bindparam("courier_ids"))
)


async def list_assignable_couriers(uow: UnitOfWork, request: CourierSearchRequest) -> Page[AssignableCourier]:
    query = select(User).filter_by(role=Role.COURIER, status=UserStatus.ACTIVE)
    if request.is_online is not None:
        query = query.where(User.is_online == request.is_online)
    if request.query:
        columns = (User.name, User.vehicle_plate)
        query = query.where(or_(*(column.icontains(request.query, autoescape=True) for column in columns)))
    couriers, next_cursor = await fetch_page(uow, query, User.created_at, request)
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
    return Page(items=items, next_cursor=next_cursor)
