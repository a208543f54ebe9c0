"""The main customer's week, which leaves one order in the wash and a balance of 20,000."""

from dev.seed.marketplace import Marketplace
from dev.seed.order_script import STEP_DURATION, OrderScript, Stage, play_order
from lipat.domain.wallet import TransactionType
from lipat.schemas.addresses import CreateAddressRequest
from lipat.schemas.chat import SendMessageRequest
from lipat.schemas.order_requests import ReviewRequest
from lipat.schemas.wallet_requests import TopupRequest
from lipat.services.addresses import create_address
from lipat.services.chat.sending import send_message
from lipat.services.money.topups import create_topup
from lipat.services.money.transfers import approve_transfer
from lipat.services.orders.cancellation import cancel_order, decline_order
from lipat.services.orders.reviews import review_order
from lipat.services.unit_of_work import UnitOfWork


async def seed_main_customer(uow: UnitOfWork, marketplace: Marketplace) -> None:
    clock, customer, courier = marketplace.clock, marketplace.customers[0], marketplace.couriers[0]
    main_shop, second_shop, *_ = marketplace.shops

    clock.rewind_time(days=6)
    office = CreateAddressRequest(label="Office", text="Jl. Buah Batu No. 120", lat=-6.9392, lng=107.6249)
    await create_address(uow, customer.user, office)
    topup = await create_topup(uow, customer.user, TopupRequest(amount=50_000, method="bank_transfer", bank_code="008"))
    await approve_transfer(uow, marketplace.operators[0], topup.id, TransactionType.TOPUP, None)

    clock.rewind_time(days=5, hours=3)
    order = await play_order(uow, clock, OrderScript(customer, second_shop, courier, Stage.ACCEPTED))
    await cancel_order(uow, customer.user, order.id, "My plans changed")

    clock.rewind_time(days=4, hours=1)
    order = await play_order(uow, clock, OrderScript(customer, second_shop, courier, Stage.REQUESTED))
    await decline_order(uow, second_shop.owner, order.id, "We are fully booked")

    clock.rewind_time(days=4)
    script = OrderScript(customer, main_shop, courier, Stage.COMPLETED, weight_kg=3.8, wallet_amount=20_000)
    order = await play_order(uow, clock, script)
    await review_order(uow, customer.user, order.id, ReviewRequest(stars=5, comment="Picked up right on time."))

    clock.rewind_time(hours=3)
    order = await play_order(uow, clock, OrderScript(customer, main_shop, courier, Stage.WASHING, wallet_amount=10_000))
    conversation = [
        (customer.user, "Hello! Could you wash the batik shirt in cold water?"),
        (main_shop.owner, "Of course. We will wash it separately and dry it in the shade."),
    ]
    for index, (sender, body) in enumerate(conversation):
        clock.set_time(uow.now + STEP_DURATION)
        await send_message(uow, sender, SendMessageRequest(client_id=f"seed-{index}", order_id=order.id, body=body))
