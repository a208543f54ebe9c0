"""Gives a leg to a courier and takes it back."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select

from lipat.domain.audit import AuditAction
from lipat.domain.opening_hours import SLOT_DURATION
from lipat.domain.orders.deadlines import LATE_PICKUP_TIMEOUT, LEG_TIMEOUT, RETURN_ASSIGNMENT_TIMEOUT, DeadlineKind
from lipat.domain.orders.jobs import MAX_JOBS_PER_HOUR
from lipat.domain.orders.states import JobState, OrderAction, OrderEventKind, OrderStatus
from lipat.domain.users import Role, UserStatus
from lipat.errors import ConflictError, InvalidInputError, NotFoundError
from lipat.models.courier_job import CourierJob
from lipat.models.order import Order
from lipat.models.user import User
from lipat.services.audit import record_audit_entry
from lipat.services.notifications import notify_user
from lipat.services.orders.actions import begin_action, lock_current_order
from lipat.services.orders.legs import set_courier, update_current_job
from lipat.services.orders.timeline import clear_overdue_flag, notify_party, record_event, set_deadline
from lipat.services.orders.weighing import discard_measurement
from lipat.services.unit_of_work import UnitOfWork

JOB_QUERY = select(CourierJob.order_id, CourierJob.state, CourierJob.due_at).where(CourierJob.id == bindparam("job_id"))
COURIER_LOCK_QUERY = select(func.pg_advisory_xact_lock(func.hashtext(bindparam("courier_id"))))
WORKLOAD_QUERY = select(func.count()).where(
    CourierJob.courier_id == bindparam("courier_id"),
    CourierJob.state == JobState.ASSIGNED,
    CourierJob.due_at >= bindparam("start"),
    CourierJob.due_at < bindparam("end"),
)


async def accept_job(uow: UnitOfWork, courier: User, job_id: UUID) -> Order:
    job = (await uow.execute_statement(JOB_QUERY, job_id=job_id)).one_or_none()
    if job is None:
        raise NotFoundError("job_unavailable")
    if not courier.is_online:
        raise ConflictError("courier_offline")
    order = await lock_current_order(uow, job.order_id)
    job = (await uow.execute_statement(JOB_QUERY, job_id=job_id)).one()
    if job.state is not JobState.OPEN:
        if order.active_courier_id == courier.id:
            return order
        raise ConflictError("job_unavailable" if job.state is JobState.CANCELLED else "job_taken")
    await _check_workload(uow, courier, job.due_at)
    await _start_leg(uow, order, courier, actor=courier)
    return order


async def assign_courier(uow: UnitOfWork, operator: User, order_id: UUID, courier_id: UUID) -> Order:
    """Assign or reassign the current leg. The limit of jobs per hour does not bind an operator."""
    order, _ = await begin_action(uow, operator, order_id, OrderAction.ASSIGN_COURIER)
    courier = await uow.session.get(User, courier_id)
    if (
        courier is None
        or courier.role is not Role.COURIER
        or courier.status is not UserStatus.ACTIVE
        or courier.deleted_at
    ):
        raise InvalidInputError("courier_unavailable", field="courierId")
    if courier.id == order.courier_id:
        raise ConflictError("courier_already_assigned", field="courierId")
    if order.courier_id is not None:
        await notify_user(uow, order.courier_id, "job_reassigned", {"code": order.code})
        await release_leg(uow, order, operator, reason=None)
    await _start_leg(uow, order, courier, actor=operator)
    await notify_party(uow, order, courier.id, "job_assigned")
    record_audit_entry(uow, operator, AuditAction.COURIER_ASSIGNED, user_id=courier.id, order_id=order.id)
    return order


async def release_job(uow: UnitOfWork, courier: User, order_id: UUID, reason: str) -> Order:
    order, _ = await begin_action(uow, courier, order_id, OrderAction.RELEASE)
    await release_leg(uow, order, courier, reason)
    await notify_party(uow, order, order.customer_id, "courier_released")
    return order


async def release_leg(uow: UnitOfWork, order: Order, actor: User, reason: str | None) -> None:
    """Take the current leg of the locked `order` from its courier and offer it again."""
    is_before_pickup = order.status is OrderStatus.COURIER_ASSIGNED
    status = OrderStatus.ACCEPTED if is_before_pickup else order.status
    await record_event(uow, order, OrderEventKind.COURIER_RELEASED, actor, status, reason=reason)
    set_courier(order, None)
    if is_before_pickup:
        discard_measurement(order)
        set_deadline(order, DeadlineKind.PICKUP_ASSIGNMENT, max(order.slot_start, uow.now))
    elif order.status is OrderStatus.READY:
        set_deadline(order, DeadlineKind.RETURN_ASSIGNMENT, uow.now + RETURN_ASSIGNMENT_TIMEOUT)
    await update_current_job(uow, order, JobState.OPEN)


async def _start_leg(uow: UnitOfWork, order: Order, courier: User, actor: User) -> None:
    set_courier(order, courier)
    status = order.status
    if status is OrderStatus.ACCEPTED:
        status = OrderStatus.COURIER_ASSIGNED
        set_deadline(order, DeadlineKind.PICKUP, max(order.slot_start + SLOT_DURATION, uow.now + LATE_PICKUP_TIMEOUT))
    elif order.deadline_kind is not DeadlineKind.PAYMENT:
        set_deadline(order, DeadlineKind.LEG, uow.now + LEG_TIMEOUT)
    await clear_overdue_flag(uow, order, actor)
    await record_event(uow, order, OrderEventKind.COURIER_ASSIGNED, actor, status)
    await update_current_job(uow, order, JobState.ASSIGNED)
    if status is OrderStatus.READY:
        await notify_party(uow, order, order.partner_user_id, "return_courier_assigned")
    else:
        await notify_party(uow, order, order.customer_id, "courier_assigned")


async def _check_workload(uow: UnitOfWork, courier: User, due_at: datetime) -> None:
    # Serializes one courier's concurrent acceptances, so that they cannot pass the limit together.
    await uow.execute_statement(COURIER_LOCK_QUERY, courier_id=str(courier.id))
    start = due_at.replace(minute=0, second=0, microsecond=0)
    result = await uow.execute_statement(
        WORKLOAD_QUERY, courier_id=courier.id, start=start, end=start + timedelta(hours=1)
    )
    if result.scalar_one() >= MAX_JOBS_PER_HOUR:
        raise ConflictError("too_many_jobs", maximum=MAX_JOBS_PER_HOUR)
