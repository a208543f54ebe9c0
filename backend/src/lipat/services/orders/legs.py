"""Keeps the `CourierJob` of a locked order's current leg in step with the order."""

from datetime import datetime

from sqlalchemy import bindparam, update

from lipat.domain.orders.states import JobState, Leg
from lipat.domain.users import Role
from lipat.models.courier_job import CourierJob
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.events import Resource
from lipat.services.events import publish_change
from lipat.services.unit_of_work import UnitOfWork

UPDATE_CURRENT_JOB = update(CourierJob).where(
    CourierJob.order_id == bindparam("job_order_id"), CourierJob.state.in_([JobState.OPEN, JobState.ASSIGNED])
)


def publish_job(uow: UnitOfWork, order: Order, leg: Leg, due_at: datetime) -> None:
    origin = uow.region.find_district(order.address_point).center if leg is Leg.PICKUP else order.partner_point
    uow.add_entity(
        CourierJob(
            order_id=order.id, leg=leg, state=JobState.OPEN, due_at=due_at, origin_lat=origin.lat, origin_lng=origin.lng
        )
    )
    publish_change(uow, Role.COURIER, Resource.JOBS)


async def update_current_job(uow: UnitOfWork, order: Order, state: JobState) -> None:
    await uow.execute_statement(UPDATE_CURRENT_JOB, job_order_id=order.id, state=state, courier_id=order.courier_id)
    if state is not JobState.FINISHED:
        publish_change(uow, Role.COURIER, Resource.JOBS)


def set_courier(order: Order, courier: User | None) -> None:
    order.courier = courier
    order.courier_id = courier.id if courier else None
    order.arrived_at = None
