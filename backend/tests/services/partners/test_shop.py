import pytest

from lipat.domain.users import Role, UserStatus
from lipat.models.partner import Partner
from tests.geo.fixture_region import locate_point
from tests.support.client import read_error, read_json

MONDAY = {"weekday": 0, "opens": "08:00", "closes": "21:00"}
SHOE_SERVICE = {"kind": "shoes", "unit": "item", "unitPrice": 35_000, "turnaroundHours": 72}


@pytest.fixture
async def applicant(factory):
    client = await factory.create_user(Role.PARTNER, status=UserStatus.PENDING)
    await factory.insert_entity(Partner(owner_user_id=client.user.id, name="Cuci Baru"))
    return client


async def update_shop(owner, **body):
    return await owner.patch("/partners/me", json=body)


async def test_a_new_shop_has_no_checklist_item_done(applicant):
    shop = await applicant.get_json("/partners/me")

    assert set(shop["checklist"].values()) == {False}


async def test_a_pending_owner_completes_the_checklist_without_a_photo(applicant):
    await applicant.post_json("/services", SHOE_SERVICE)

    shop = read_json(await update_shop(applicant, **locate_point(1)._asdict(), hours=[MONDAY]))

    assert [name for name, is_done in shop["checklist"].items() if not is_done] == ["hasPhoto"]


async def test_an_update_changes_only_the_fields_sent(partner):
    before = await partner.get_json("/partners/me")

    await update_shop(partner, name="  Dago Wangi ", isOpen=False)

    assert await partner.get_json("/partners/me") == before | {"name": "Dago Wangi", "isOpen": False}


async def test_a_pin_outside_the_region_is_refused(partner):
    assert read_error(await update_shop(partner, lat=-6.2, lng=106.8)) == (422, "outside_region")


async def test_a_latitude_without_a_longitude_is_refused(partner):
    response = await update_shop(partner, lat=-6.9)

    assert response.json()["fields"] == {"lng": "Please fill this in."}


async def test_hours_are_stored_in_weekday_order(partner):
    sunday = {"weekday": 6, "opens": "18:00", "closes": "02:00"}

    await update_shop(partner, hours=[sunday, MONDAY])

    assert (await partner.get_json("/partners/me"))["hours"] == [MONDAY, sunday]


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ([MONDAY, MONDAY], "Set the hours of each day only once."),
        ([MONDAY | {"closes": "09:59"}], "Open for at least 2 hours on each working day, so that a pickup fits in."),
        ([MONDAY | {"closes": "24:00"}], "This value is not valid."),
        ([MONDAY | {"weekday": 7}], "Enter 6 or less."),
    ],
)
async def test_invalid_hours_are_refused_with_the_cause(partner, hours, expected):
    response = await update_shop(partner, hours=hours)

    assert list(response.json()["fields"].values()) == [expected]


async def test_customers_can_read_the_shop_photo(partner, customer):
    photo_url = await partner.upload_photo()

    await update_shop(partner, photoUrl=photo_url)

    assert (await customer.get(photo_url)).status_code == 200


async def test_another_users_upload_is_refused_as_the_photo(partner, customer):
    response = await update_shop(partner, photoUrl=await customer.upload_photo())

    assert read_error(response) == (422, "photo_not_found")


async def test_a_suspended_owner_cannot_edit_the_shop(factory, partner):
    await factory.update_entity(partner.user, status=UserStatus.SUSPENDED)

    assert read_error(await update_shop(partner, isOpen=True)) == (403, "account_suspended")


async def test_orders_are_counted_by_stage(orders, partner):
    for stage in ("requested", "accepted", "picked_up", "washing", "delivered"):
        await orders.create_order(stage)

    counts = await partner.get_json("/partners/me/order-counts")

    assert counts == {"requested": 1, "inbound": 2, "atPartner": 0, "washing": 1, "ready": 0}
