"""The delivered orders of the past week, which give the shops their reviews and earnings."""

from datetime import timedelta
from itertools import cycle
from random import Random

from dev.seed.marketplace import Marketplace
from dev.seed.order_script import OrderScript, Stage, play_order
from lipat.schemas.order_requests import ReviewRequest
from lipat.services.orders.reviews import review_order
from lipat.services.unit_of_work import UnitOfWork

MAIN_SHOP_ORDER_AGES_DAYS = [6, 5, 4, 4, 3, 2, 1]
REVIEWS = [
    (5, "Wangi dan rapi banget. Pasti pesan lagi."),
    (5, "Ditimbang di depan saya, jadi harganya jelas."),
    (4, "Bersih, cuma pewanginya agak kuat buat saya."),
    (5, None),
    (5, "Selesai lebih cepat dari janjinya."),
    (4, None),
    (5, "Every piece came back, neatly folded."),
    (4, "Harga pas buat anak kos."),
    (5, "Noda kopi hilang total. Mantap."),
    (5, "Ramah dan cepat balas chat."),
    (5, "Dikemas rapi, tidak ada yang tertukar."),
    (3, "Hasilnya oke, tapi ada yang masih agak lembap."),
    (5, "Like new. Easy to book, too."),
]


async def seed_past_orders(uow: UnitOfWork, marketplace: Marketplace) -> None:
    random = Random(1)
    main_shop, *other_shops = marketplace.shops
    bookings = [(main_shop, age_days) for age_days in MAIN_SHOP_ORDER_AGES_DAYS]
    bookings += [(shop, age_days) for shop in other_shops for age_days in random.sample(range(1, 7), 2)]
    local_present = marketplace.clock.present.astimezone(uow.region.time_zone)

    for (shop, age_days), (stars, comment), customer, courier in zip(
        bookings, cycle(REVIEWS), cycle(marketplace.customers[1:]), cycle(marketplace.couriers[:2])
    ):
        morning = local_present.replace(hour=random.randint(8, 11), minute=random.randrange(60))
        marketplace.clock.set_time(morning - timedelta(days=age_days))
        script = OrderScript(
            customer,
            shop,
            courier,
            Stage.COMPLETED,
            service_index=random.randrange(len(shop.services)),
            weight_kg=random.randint(30, 78) / 10,
            item_count=random.randint(1, 3),
            insured=random.random() < 0.3,
        )
        order = await play_order(uow, marketplace.clock, script)
        await review_order(uow, customer.user, order.id, ReviewRequest(stars=stars, comment=comment))
