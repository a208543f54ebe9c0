"""The open jobs near a courier."""

from math import cos, radians

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload, load_only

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
from lipat.services.pagination import fetch_page
from lipat.services.unit_of_work import UnitOfWork

OPEN_JOB_QUERY = (
    select(CourierJob)
    .options(
        joinedload(CourierJob.order).options(
            load_only(
                Order.district,
                Order.partner_address_text,
                Order.distance_tenths,
                Order.delivery_fee,
                Order.slot_start,
                Order.service_kind,
                *QUANTITY_COLUMNS,
            ),
            joinedload(Order.partner).load_only(Partner.name, Partner.hours),
        )
    )
    .where(CourierJob.state == JobState.OPEN)
)


async def list_open_jobs(uow: UnitOfWork, courier: User, request: JobListRequest) -> Page[JobResponse]:
    """Return the jobs within the search radius, the earliest due first. An offline courier is offered none."""
    if not courier.is_online:
        return Page[JobResponse](items=[], next_cursor=None)
    position = Point(request.lat, request.lng)
    query = OPEN_JOB_QUERY.where(_match_nearby(position))
    jobs, next_cursor = await fetch_page(uow, query, CourierJob.due_at, request, ascending=True)
    origins = stack_points([Point(job.origin_lat, job.origin_lng) for job in jobs])
    distances_meters = measure_great_circles(stack_points([position]), origins).tolist()
    items = [_serialize_job(uow, job, meters) for job, meters in zip(jobs, distances_meters, strict=True)]
    return Page[JobResponse](items=items, next_cursor=next_cursor)


def _match_nearby(position: Point) -> ColumnElement[bool]:
    north_meters = (CourierJob.origin_lat - position.lat) * METERS_PER_DEGREE
    east_meters = (CourierJob.origin_lng - position.lng) * (METERS_PER_DEGREE * cos(radians(position.lat)))
    return north_meters * north_meters + east_meters * east_meters <= float(JOB_SEARCH_RADIUS_METERS**2)


def _serialize_job(uow: UnitOfWork, job: CourierJob, distance_meters: float) -> JobResponse:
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
        partner_opening=OpeningStatusResponse.model_validate(get_opening_status(order.partner.hours, uow.local_now)),
        distance_km=order.distance_tenths / 10,
        distance_from_courier_km=round_distance(round(distance_meters)) / 10,
        slot_start=order.slot_start,
        slot_end=order.slot_start + SLOT_DURATION,
        due_at=job.due_at,
        service_kind=order.service_kind,
        weight_kg=order.quantity / 10 if is_per_kg else None,
        item_count=None if is_per_kg else order.quantity,
    )
