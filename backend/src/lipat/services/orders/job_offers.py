"""The open jobs near a courier."""

from datetime import datetime
from math import cos, radians

from sqlalchemy import bindparam, func

from lipat.domain.catalog import ServiceUnit
from lipat.domain.opening_hours import SLOT_DURATION, get_opening_status
from lipat.domain.orders.jobs import JOB_SEARCH_RADIUS_METERS
from lipat.domain.orders.states import JobState
from lipat.domain.point import Point
from lipat.domain.pricing import calculate_leg_pay, round_distance
from lipat.geo.distance import METERS_PER_DEGREE, measure_great_circles, stack_points
from lipat.models.courier_job import CourierJob
from lipat.models.order import QUANTITY_COLUMNS, Order
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.jobs import JobListRequest, JobResponse
from lipat.schemas.opening_hours import OpeningStatusResponse
from lipat.services.conditions import inline_value
from lipat.services.pagination import ListQuery
from lipat.services.projections import Join, select_projection
from lipat.services.unit_of_work import UnitOfWork

JOB_QUERY = select_projection(
    CourierJob,
    Join(
        CourierJob.order,
        Order.district,
        Order.partner_address_text,
        Order.distance_tenths,
        Order.delivery_fee,
        Order.slot_start,
        Order.service_kind,
        *QUANTITY_COLUMNS,
        Join(Order.partner, Partner.name, Partner.hours),
    ),
)
NORTH_METERS = (CourierJob.origin_lat - bindparam("lat")) * METERS_PER_DEGREE
EAST_METERS = (CourierJob.origin_lng - bindparam("lng")) * bindparam("meters_per_lng_degree")
IS_NEARBY = func.sqrt(NORTH_METERS * NORTH_METERS + EAST_METERS * EAST_METERS) <= JOB_SEARCH_RADIUS_METERS
OPEN_JOB_LIST = ListQuery(
    JOB_QUERY.where(CourierJob.state == inline_value(JobState.OPEN), IS_NEARBY), CourierJob.due_at, ascending=True
)


async def list_open_jobs(uow: UnitOfWork, courier: User, request: JobListRequest) -> Page[JobResponse]:
    """Return the jobs within the search radius, the earliest due first. An offline courier is offered none."""
    if not courier.is_online:
        return Page[JobResponse](items=[], next_cursor=None)
    position = Point(request.lat, request.lng)
    jobs, next_cursor = await OPEN_JOB_LIST.fetch_page(
        uow,
        request,
        lat=position.lat,
        lng=position.lng,
        meters_per_lng_degree=METERS_PER_DEGREE * cos(radians(position.lat)),
    )
    origins = stack_points([Point(job.origin_lat, job.origin_lng) for job in jobs])
    distances_meters = measure_great_circles(stack_points([position]), origins).tolist()
    local_now = uow.local_now
    items = [_serialize_job(job, meters, local_now) for job, meters in zip(jobs, distances_meters, strict=True)]
    return Page[JobResponse](items=items, next_cursor=next_cursor)


def _serialize_job(job: CourierJob, distance_meters: float, local_now: datetime) -> JobResponse:
    order = job.order
    is_per_kg = order.unit is ServiceUnit.KG
    return JobResponse(
        id=job.id,
        order_id=order.id,
        leg=job.leg,
        pay=calculate_leg_pay(order.delivery_fee),
        district=order.district,
        partner_name=order.partner.name,
        partner_address_text=order.partner_address_text,
        partner_opening=OpeningStatusResponse.from_attributes(get_opening_status(order.partner.hours, local_now)),
        distance_km=order.distance_tenths / 10,
        distance_from_courier_km=round_distance(round(distance_meters)) / 10,
        slot_start=order.slot_start,
        slot_end=order.slot_start + SLOT_DURATION,
        due_at=job.due_at,
        service_kind=order.service_kind,
        weight_kg=order.quantity / 10 if is_per_kg else None,
        item_count=None if is_per_kg else order.quantity,
    )
