from dataclasses import dataclass

from dev.seed.order_script import ReplayClock
from dev.seed.people import SeededCustomer
from dev.seed.shops import SeededShop
from lipat.models.user import User


@dataclass
class Marketplace:
    """The seeded users and shops. The first of each list is the main account of its role."""

    clock: ReplayClock
    operators: list[User]
    customers: list[SeededCustomer]
    couriers: list[User]
    shops: list[SeededShop]
