"""Stored rows for generated requests, in a state that the requested operation accepts."""

from lipat.domain.accounts import ApplicationStatus
from lipat.domain.users import UserStatus
from lipat.models.chat import ChatMessage
from tests.support.client import read_json
from tests.support.wallets import post_topup, post_withdrawal

STAGE_BY_ORDER_ACTION = {
    **dict.fromkeys(["accept", "decline"], "requested"),
    **dict.fromkeys(["cancel", "assign-courier"], "accepted"),
    **dict.fromkeys(["release", "arrive", "preview-price", "weigh"], "courier_assigned"),
    **dict.fromkeys(["deliver-to-partner", "close", "refund"], "paid"),
    **dict.fromkeys(["count-garments", "start-washing"], "at_partner"),
    "mark-ready": "washing",
    "collect-from-partner": "return_assigned",
    **dict.fromkeys(["deliver-to-customer", "record-failed-delivery"], "out_for_delivery"),
    **dict.fromkeys(["complete", "review"], "delivered"),
}


async def create_path_resource(path, factory, orders):
    """Return the id of a row of the collection that precedes `{id}` in `path`."""
    prefix, _, suffix = path.partition("/{id}")
    customer, partner = orders.customer, orders.partner
    match prefix.rpartition("/")[2]:
        case "orders":
            return (await orders.create_order(STAGE_BY_ORDER_ACTION.get(suffix.lstrip("/"), "picked_up")))["id"]
        case "jobs":
            return (await orders.find_job(await orders.create_order("accepted")))["id"]
        case "addresses":
            return customer.address.id
        case "partners":
            return partner.shop.id
        case "services":
            return partner.service.id
        case "people":
            return customer.user.id
        case "applications":
            applicant = await factory.create_courier(
                status=UserStatus.PENDING, application_status=ApplicationStatus.SUBMITTED
            )
            return applicant.user.id
        case "topups" | "transactions":
            return read_json(await post_topup(customer))["id"]
        case "withdrawals":
            return read_json(await post_withdrawal(customer, 10_000))["id"]
        case "uploads":
            return (await customer.upload_photo()).rpartition("/")[2]
        case "notifications":
            await orders.create_order()
            return (await partner.list_items("/notifications"))[0]["id"]
        case "messages":
            order = await orders.create_order("accepted")
            parties = {"sender_id": partner.user.id, "recipient_id": customer.user.id}
            message = ChatMessage(order_id=order["id"], client_id="1", body="Hello", **parties)
            return (await factory.insert_entity(message)).id
        case "complaints" | "cases":
            request = {"orderId": (await orders.create_order("paid"))["id"], "category": "late", "description": "Late"}
            return (await customer.post_json("/complaints", request))["id"]
        case collection:
            raise ValueError(f"create_path_resource has no case for the collection {collection!r} of {path}")


async def build_reference_values(orders):
    """Return a valid value of each body field that refers to stored data."""
    booking = orders.build_request()
    return {
        "serviceId": booking["serviceId"],
        "addressId": booking["addressId"],
        "slotStart": booking["slotStart"],
        "orderId": (await orders.create_order("accepted"))["id"],
        "courierId": str(orders.courier.user.id),
        "scalePhotoUrl": await orders.courier.upload_photo(),
        "identifier": orders.customer.user.phone,
        "bankCode": "014",
    }
