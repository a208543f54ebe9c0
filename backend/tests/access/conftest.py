import pytest

from lipat.domain.accounts import ApplicationStatus
from lipat.domain.users import UserStatus
from tests.support.chat import create_message
from tests.support.client import read_json
from tests.support.complaints import create_complaint
from tests.support.order_driver import OrderDriver
from tests.support.sockets import connect_socket, server_url, websocket
from tests.support.wallets import post_topup, post_withdrawal

__all__ = ["connect_socket", "server_url", "websocket"]


@pytest.fixture
async def courier(factory):
    return await factory.create_courier(application_status=ApplicationStatus.APPROVED)


@pytest.fixture
def related_users(customer, partner, courier, operator):
    """The parties of the order in `records`, and an operator."""
    return {"customer": customer, "partner": partner, "courier": courier, "operator": operator}


@pytest.fixture
async def unrelated_users(factory):
    return {
        "customer": await factory.create_customer(distance_km=3),
        "partner": await factory.create_partner(),
        "courier": await factory.create_courier(),
    }


@pytest.fixture
async def records(runtime, factory, orders, customer, partner, courier):
    """The value of each placeholder in the rules."""
    order = await orders.create_order("delivered", insured=True)
    await customer.post_json(f"/orders/{order['id']}/review", {"stars": 4})
    photo_url = await customer.upload_photo()
    applicant = await factory.create_courier(status=UserStatus.PENDING, application_status=ApplicationStatus.SUBMITTED)
    other_orders = OrderDriver(orders.clock, await factory.create_customer(balance=0, distance_km=4), partner, courier)
    return {
        "address": customer.address.id,
        "applicant": applicant.user.id,
        "complaint": (await create_complaint(customer, order, photoUrls=[photo_url]))["id"],
        "courier": courier.user.id,
        "delivery_code": order["deliveryCode"],
        "message": (await create_message(runtime, order, partner, customer))["id"],
        "notification": (await customer.list_items("/notifications"))[0]["id"],
        "open_job": (await orders.find_job(await other_orders.create_order("accepted")))["id"],
        "order": order["id"],
        "scale_photo_url": order["scalePhotoUrl"],
        "service": partner.service.id,
        "shop": partner.shop.id,
        "slot_start": order["slotStart"],
        "topup": read_json(await post_topup(customer))["id"],
        "upload": photo_url.removeprefix("/uploads/"),
        "withdrawal": read_json(await post_withdrawal(customer, 5_000))["id"],
    }
