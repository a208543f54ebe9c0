"""An order in every stage. None of them occupies the main courier."""

from dev.seed.marketplace import Marketplace
from dev.seed.order_script import OrderScript, Stage, play_order
from lipat.services.unit_of_work import UnitOfWork

EXPRESS, WASH_IRON, BEDDING, DRY_CLEAN, SHOES = range(1, 6)
"""Indexes of the main shop's services."""


async def seed_current_orders(uow: UnitOfWork, marketplace: Marketplace) -> None:
    _, agus, sari, dewi, yusuf, hendra = marketplace.customers
    _, ujang, deni, lilis = marketplace.couriers
    dago, melati, *_ = marketplace.shops
    scripts_by_age_hours = [
        (23, OrderScript(hendra, dago, deni, Stage.WASHING, DRY_CLEAN, item_count=1, insured=True)),
        (9, OrderScript(dewi, dago, deni, Stage.WASHING, EXPRESS, weight_kg=6.5, notes="Pisahkan baju putih, ya.")),
        (5, OrderScript(yusuf, dago, lilis, Stage.READY, BEDDING)),
        (6, OrderScript(sari, melati, ujang, Stage.OUT_FOR_DELIVERY, weight_kg=5.1)),
        (3, OrderScript(sari, dago, lilis, Stage.AT_PARTNER, WASH_IRON, weight_kg=3.7, notes="Tanpa pewangi.")),
        (1, OrderScript(agus, melati, deni, Stage.PICKED_UP, weight_kg=4.8)),
        (1, OrderScript(yusuf, dago, ujang, Stage.COURIER_ASSIGNED, weight_kg=5.4, slot_index=2)),
        (0.6, OrderScript(dewi, melati, ujang, Stage.ACCEPTED, weight_kg=6, slot_index=20)),
        (0.05, OrderScript(agus, dago, ujang, Stage.REQUESTED, SHOES, slot_index=22)),
    ]
    for age_hours, script in scripts_by_age_hours:
        marketplace.clock.rewind_time(hours=age_hours)
        await play_order(uow, marketplace.clock, script)
