"""Plays one order through the real services, at a believable pace."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import IntEnum, auto

from sqlalchemy import select

from dev.seed.people import SeededCustomer
from dev.seed.pictures import draw_scale
from dev.seed.shops import SeededShop
from lipat.domain.catalog import ServiceUnit
from lipat.domain.opening_hours import list_slots
from lipat.domain.orders.states import JobState
from lipat.models.courier_job import CourierJob
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.order_requests import CreateOrderRequest, DeliverRequest, WeighRequest
from lipat.schemas.payments import PayRequest
from lipat.services.money.payments import pay_order
from lipat.services.orders import assignment, booking, delivery, handovers, shop_steps, weighing
from lipat.services.unit_of_work import UnitOfWork
from lipat.services.uploads.photos import store_photo


class Stage(IntEnum):
    REQUESTED = auto()
    ACCEPTED = auto()
    COURIER_ASSIGNED = auto()
    PICKED_UP = auto()
    PAID = auto()
    AT_PARTNER = auto()
    WASHING = auto()
    READY = auto()
    RETURN_ASSIGNED = auto()
    OUT_FOR_DELIVERY = auto()
    DELIVERED = auto()
    COMPLETED = auto()


STEP_DURATION = timedelta(minutes=3)
RIDE_DURATION = timedelta(minutes=16)
WASH_DURATION = timedelta(hours=3, minutes=25)


class ReplayClock:
    """A clock that is set back into the past and never passes `present`."""

    def __init__(self, present: datetime) -> None:
        self.present = present
        self._time = present

    def get_time(self) -> datetime:
        return self._time

    def set_time(self, time: datetime) -> None:
        self._time = min(time, self.present)

    def rewind_time(self, **age: float) -> None:
        self.set_time(self.present - timedelta(**age))


@dataclass
class OrderScript:
    customer: SeededCustomer
    shop: SeededShop
    courier: User
    last_stage: Stage
    service_index: int = 0
    weight_kg: float = 4.2
    item_count: int = 2
    insured: bool = False
    notes: str | None = None
    wallet_amount: int = 0
    slot_index: int = 0


async def play_order(uow: UnitOfWork, clock: ReplayClock, script: OrderScript) -> Order:
    """Book the order at the clock's time and take it to `script.last_stage`."""
    slots = [slot for slot in list_slots(script.shop.partner.hours, uow.local_now) if slot.is_available]
    request = CreateOrderRequest(
        service_id=script.shop.services[script.service_index].id,
        address_id=script.customer.address.id,
        slot_start=slots[script.slot_index].start,
        estimated_kg=round(script.weight_kg),
        estimated_item_count=script.item_count,
        insured=script.insured,
        notes=script.notes,
    )
    order = await booking.create_order(uow, script.customer.user, request)
    for stage in Stage:
        if Stage.REQUESTED < stage <= script.last_stage:
            clock.set_time(_get_stage_time(stage, order, uow.now))
            await _enter_stage(uow, script, order, stage)
    await uow.commit_changes()
    return order


def _get_stage_time(stage: Stage, order: Order, previous_time: datetime) -> datetime:
    match stage:
        case Stage.PICKED_UP:
            return order.slot_start + RIDE_DURATION
        case Stage.AT_PARTNER | Stage.OUT_FOR_DELIVERY | Stage.DELIVERED:
            return previous_time + RIDE_DURATION
        case Stage.READY:
            return previous_time + WASH_DURATION
        case _:
            return previous_time + STEP_DURATION


async def _enter_stage(uow: UnitOfWork, script: OrderScript, order: Order, stage: Stage) -> None:
    customer, owner, courier = script.customer.user, script.shop.owner, script.courier
    match stage:
        case Stage.ACCEPTED:
            await shop_steps.accept_order(uow, owner, order.id)
        case Stage.COURIER_ASSIGNED | Stage.RETURN_ASSIGNED:
            job_ids = await uow.session.scalars(select(CourierJob.id).filter_by(order_id=order.id, state=JobState.OPEN))
            await assignment.accept_job(uow, courier, job_ids.one())
        case Stage.PICKED_UP:
            await weighing.weigh_order(uow, courier, order.id, await _build_weigh_request(uow, script, order))
        case Stage.PAID:
            await pay_order(uow, customer, order.id, PayRequest(wallet_amount=script.wallet_amount))
        case Stage.AT_PARTNER:
            await handovers.deliver_to_partner(uow, courier, order.id)
        case Stage.WASHING:
            if order.garment_count:
                await shop_steps.count_garments(uow, owner, order.id, order.garment_count)
            await shop_steps.start_washing(uow, owner, order.id)
        case Stage.READY:
            await shop_steps.mark_ready(uow, owner, order.id)
        case Stage.OUT_FOR_DELIVERY:
            await handovers.collect_from_partner(uow, courier, order.id)
        case Stage.DELIVERED:
            await delivery.deliver_to_customer(
                uow, courier, order.id, DeliverRequest(delivery_code=order.delivery_code)
            )
        case Stage.COMPLETED:
            await delivery.complete_order(uow, customer, order.id)


async def _build_weigh_request(uow: UnitOfWork, script: OrderScript, order: Order) -> WeighRequest:
    photo = await store_photo(uow, script.courier, draw_scale(script.weight_kg))
    if order.unit is ServiceUnit.ITEM:
        return WeighRequest(item_count=script.item_count, scale_photo_url=photo.url)
    return WeighRequest(
        weight_kg=script.weight_kg, garment_count=round(script.weight_kg * 4.3), scale_photo_url=photo.url
    )
