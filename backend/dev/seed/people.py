"""Invented users, registered and approved as real ones are."""

from itertools import count
from typing import NamedTuple

from dev.accounts import LOGINS
from lipat.domain.users import Role
from lipat.models.address import Address
from lipat.models.user import User
from lipat.schemas.addresses import CreateAddressRequest
from lipat.services.accounts.applications import approve_application
from lipat.services.accounts.hashing import hash_secret
from lipat.services.accounts.registration import register_user
from lipat.services.addresses import create_address
from lipat.services.unit_of_work import UnitOfWork

# The first of each list is the main account of its role.
OPERATOR_NAMES = ["Maya Lestari", "Fajar Hidayat"]
PLATE_BY_COURIER_NAME = {
    "Budi Santoso": "D 4821 ABK",
    "Ujang Supriatna": "D 3307 KLM",
    "Deni Kurniawan": "D 6154 UDA",
    "Lilis Suryani": "D 2948 SBE",
}
HOME_BY_CUSTOMER_NAME = {
    "Rina Kartika": ("Jl. Dipati Ukur No. 35", -6.8915, 107.617, "Green gate beside the mosque"),
    "Agus Wijaya": ("Jl. Cipaganti No. 71", -6.8942, 107.6024, "Kos putra, kamar 12"),
    "Sari Handayani": ("Jl. Tamansari No. 24", -6.8948, 107.6088, "Seberang warung nasi"),
    "Dewi Anggraeni": ("Jl. Cisitu Lama No. 9", -6.882, 107.6118, "Pagar hitam, bel di kiri"),
    "Yusuf Hakim": ("Jl. Pahlawan No. 58", -6.897, 107.6344, None),
    "Hendra": ("Jl. Aceh No. 43", -6.9091, 107.6179, "Titip di pos satpam"),
}

PHONE_SUFFIXES = count(100)


class SeededCustomer(NamedTuple):
    user: User
    address: Address


async def register_person(
    uow: UnitOfWork, role: Role, name: str, *, email: str | None = None, vehicle_plate: str | None = None
) -> User:
    """Register a user. One who is not among the test logins has no password and signs in by code."""
    email = email or f"{name.split()[0].lower()}@lipat.example"
    password = next((login.password for login in LOGINS if login.identifier == email), None)
    user = User(
        role=role,
        name=name,
        email=email,
        phone=f"+6281255500{next(PHONE_SUFFIXES)}",
        password_hash=await hash_secret(uow, password) if password else None,
        vehicle_plate=vehicle_plate,
    )
    return await register_user(uow, user)


async def seed_operators(uow: UnitOfWork) -> list[User]:
    return [await register_person(uow, Role.OPERATOR, name) for name in OPERATOR_NAMES]


async def seed_couriers(uow: UnitOfWork, operator: User) -> list[User]:
    couriers = []
    for name, plate in PLATE_BY_COURIER_NAME.items():
        applicant = await register_person(uow, Role.COURIER, name, vehicle_plate=plate)
        couriers.append(await approve_application(uow, operator, applicant.id, note=None))
    return couriers


async def seed_customers(uow: UnitOfWork) -> list[SeededCustomer]:
    customers = []
    for name, (text, lat, lng, note) in HOME_BY_CUSTOMER_NAME.items():
        user = await register_person(uow, Role.CUSTOMER, name)
        request = CreateAddressRequest(label="Home", text=text, lat=lat, lng=lng, note=note)
        customers.append(SeededCustomer(user, await create_address(uow, user, request)))
    return customers
