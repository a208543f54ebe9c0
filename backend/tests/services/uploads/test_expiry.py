import pytest

from lipat.domain.photos import PhotoPurpose
from lipat.models.upload import Upload, UploadAttachment
from lipat.services.uploads.expiry import delete_unattached_uploads
from tests.support.chat import create_message
from tests.support.client import read_error, read_json
from tests.support.complaints import create_claim
from tests.support.interleaving import run_interleaved
from tests.support.wallets import post_topup


async def run_expiry(runtime, **elapsed_time):
    runtime.gateways.clock.advance_time(**elapsed_time)
    await delete_unattached_uploads(runtime)


@pytest.fixture
async def upload(factory, customer):
    await customer.upload_photo()
    [upload] = await factory.list_entities(Upload)
    return upload


@pytest.fixture
async def attachments(runtime, factory, orders, customer, partner, courier):
    """One attachment for each purpose, each made by its own use case."""
    order = await orders.create_order("out_for_delivery", insured=True)
    await create_message(runtime, order, customer, partner, image_url=await customer.upload_photo())
    proof = {"photoUrl": await courier.upload_photo(), "recipientName": "Budi"}
    await courier.post_json(f"/orders/{order['id']}/deliver-to-customer", proof)
    await create_claim(customer, order)
    topup = read_json(await post_topup(customer))
    await customer.put(f"/wallet/topups/{topup['id']}/receipt", json={"photoUrl": await customer.upload_photo()})
    await customer.patch("/me", json={"photoUrl": await customer.upload_photo()})
    await partner.patch("/partners/me", json={"photoUrl": await partner.upload_photo()})
    return await factory.list_entities(UploadAttachment)


async def test_an_unattached_upload_is_deleted_with_its_file_after_30_days(runtime, factory, upload):
    await run_expiry(runtime, days=30)

    assert await factory.list_entities(Upload) == []
    assert not runtime.gateways.storage.get_path(upload.id).exists()


async def test_an_upload_can_be_attached_until_it_expires(runtime, customer, upload):
    await run_expiry(runtime, days=30, seconds=-1)

    assert (await customer.patch("/me", json={"photoUrl": upload.url})).status_code == 200


async def test_attached_uploads_of_every_purpose_are_kept(runtime, attachments):
    await run_expiry(runtime, days=365)

    get_path = runtime.gateways.storage.get_path
    kept_purposes = {attachment.purpose for attachment in attachments if get_path(attachment.upload_id).exists()}
    assert kept_purposes == set(PhotoPurpose)


async def test_an_attachment_in_progress_keeps_an_expired_upload(runtime, clock, customer, upload):
    clock.advance_time(days=30)

    await run_interleaved(
        runtime, customer.patch("/me", json={"photoUrl": upload.url}), delete_unattached_uploads(runtime)
    )

    assert (await customer.get(upload.url)).status_code == 200


async def test_an_attachment_during_the_deletion_is_refused(runtime, clock, customer, upload):
    clock.advance_time(days=30)

    _, response = await run_interleaved(
        runtime, delete_unattached_uploads(runtime), customer.patch("/me", json={"photoUrl": upload.url})
    )

    assert read_error(response) == (422, "photo_not_found")
