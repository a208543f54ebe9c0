"""Three orders with a case of each kind. One of them is also overdue."""

from datetime import timedelta

from dev.seed.marketplace import Marketplace
from dev.seed.order_script import STEP_DURATION, OrderScript, Stage, play_order
from dev.seed.pictures import draw_stained_shirt
from lipat.domain.complaints import ComplaintCategory, ComplaintKind
from lipat.models.order import Order
from lipat.schemas.chat import SendMessageRequest
from lipat.schemas.complaints import ComplaintRequest, ProblemReportRequest
from lipat.schemas.queue import CaseApprovalRequest
from lipat.services.chat.sending import send_message
from lipat.services.complaints.filing import file_complaint
from lipat.services.operator.cases import approve_case, open_case
from lipat.services.orders.actions import lock_current_order
from lipat.services.unit_of_work import UnitOfWork
from lipat.services.uploads.photos import store_photo

REFUND_AMOUNT = 12_000
"""Also the wallet's share of the refunded order, so that the main customer's balance does not change."""


async def seed_cases(uow: UnitOfWork, marketplace: Marketplace) -> None:
    await _seed_refunded_complaint(uow, marketplace)
    await _seed_claim(uow, marketplace)
    await _seed_overdue_order(uow, marketplace)


async def _play_morning_order(uow: UnitOfWork, marketplace: Marketplace, age_days: int, script: OrderScript) -> Order:
    local_present = marketplace.clock.present.astimezone(uow.region.time_zone)
    marketplace.clock.set_time(local_present.replace(hour=8, minute=10) - timedelta(days=age_days))
    return await play_order(uow, marketplace.clock, script)


async def _seed_refunded_complaint(uow: UnitOfWork, marketplace: Marketplace) -> None:
    clock, customer, operator = marketplace.clock, marketplace.customers[0], marketplace.operators[1]
    script = OrderScript(
        customer,
        marketplace.shops[1],
        marketplace.couriers[1],
        Stage.DELIVERED,
        insured=True,
        wallet_amount=REFUND_AMOUNT,
    )
    order = await _play_morning_order(uow, marketplace, 2, script)
    clock.set_time(uow.now + timedelta(minutes=25))
    request = ComplaintRequest(
        order_id=order.id,
        category=ComplaintCategory.OTHER,
        description="The towels were still damp when I opened the bag.",
    )
    complaint = await file_complaint(uow, customer.user, ComplaintKind.COMPLAINT, request)
    clock.set_time(uow.now + timedelta(minutes=35))
    await open_case(uow, operator, complaint.id)
    clock.set_time(uow.now + timedelta(minutes=12))
    note = "Sorry about that, Rina. We have talked to the laundry and refunded the towels."
    await approve_case(uow, operator, complaint.id, CaseApprovalRequest(amount=REFUND_AMOUNT, note=note))


async def _seed_claim(uow: UnitOfWork, marketplace: Marketplace) -> None:
    clock, customer, shop = marketplace.clock, marketplace.customers[2], marketplace.shops[1]
    script = OrderScript(customer, shop, marketplace.couriers[2], Stage.DELIVERED, insured=True)
    order = await _play_morning_order(uow, marketplace, 1, script)
    clock.rewind_time(hours=3, minutes=20)
    photo = await store_photo(uow, customer.user, draw_stained_shirt())
    conversation = [
        (customer.user, "My white shirt came back with pink stains.", photo.url),
        (shop.owner, "We are very sorry. A red sock got into that load. Please claim it on the insurance.", None),
    ]
    for index, (sender, body, image_url) in enumerate(conversation):
        message = SendMessageRequest(client_id=f"seed-claim-{index}", order_id=order.id, body=body, image_url=image_url)
        await send_message(uow, sender, message)
        clock.set_time(uow.now + STEP_DURATION)
    request = ComplaintRequest(
        order_id=order.id,
        category=ComplaintCategory.DAMAGE,
        description="A white shirt came back with pink stains. I bought it last month for Rp180,000.",
        photo_urls=[photo.url],
    )
    await file_complaint(uow, customer.user, ComplaintKind.CLAIM, request)


async def _seed_overdue_order(uow: UnitOfWork, marketplace: Marketplace) -> None:
    clock, customer, shop = marketplace.clock, marketplace.customers[5], marketplace.shops[1]
    order = await _play_morning_order(
        uow, marketplace, 1, OrderScript(customer, shop, marketplace.couriers[3], Stage.READY)
    )
    clock.rewind_time(minutes=55)
    await lock_current_order(uow, order.id)
    complaint = ComplaintRequest(
        order_id=order.id,
        category=ComplaintCategory.LATE,
        description="Sudah siap dari kemarin, tapi belum juga diantar.",
    )
    await file_complaint(uow, customer.user, ComplaintKind.COMPLAINT, complaint)
    clock.rewind_time(minutes=20)
    photo = await store_photo(uow, shop.owner, draw_stained_shirt())
    report = ProblemReportRequest(
        order_id=order.id,
        category=ComplaintCategory.DAMAGE,
        description="One shirt arrived stained, and the stain did not wash out.",
        photo_urls=[photo.url],
    )
    await file_complaint(uow, shop.owner, ComplaintKind.PROBLEM_REPORT, report)
