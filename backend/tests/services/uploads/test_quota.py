import asyncio

import pytest

from lipat.domain.photos import MAX_UPLOADS_PER_DAY
from lipat.models.upload import Upload
from tests.support.client import create_image, read_error


async def insert_uploads(runtime, client, upload_count):
    async with runtime.begin_work() as uow:
        for _ in range(upload_count):
            uow.add_entity(Upload(owner_id=client.user.id))


async def post_photo(client):
    return await client.post("/uploads", files={"file": create_image()})


@pytest.fixture
async def courier_at_quota(runtime, courier):
    await insert_uploads(runtime, courier, MAX_UPLOADS_PER_DAY)
    return courier


async def test_an_upload_past_the_quota_is_refused_with_the_limit(courier_at_quota):
    response = await post_photo(courier_at_quota)

    assert read_error(response) == (429, "photo_quota_exceeded")
    assert response.json()["message"] == "You can add 300 photos in 24 hours. Try again later."


async def test_the_quota_is_checked_before_the_file_is_decoded(courier_at_quota):
    response = await courier_at_quota.post("/uploads", files={"file": b"not an image"})

    assert read_error(response) == (429, "photo_quota_exceeded")


async def test_the_quota_is_per_account(courier_at_quota, customer):
    assert (await post_photo(customer)).status_code == 201


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23.9, 429), (24, 201)])
async def test_an_upload_counts_for_24_hours(courier_at_quota, clock, elapsed_hours, expected_status):
    clock.advance_time(hours=elapsed_hours)

    assert (await post_photo(courier_at_quota)).status_code == expected_status


async def test_concurrent_uploads_cannot_exceed_the_quota(runtime, courier):
    await insert_uploads(runtime, courier, MAX_UPLOADS_PER_DAY - 1)

    responses = await asyncio.gather(*(post_photo(courier) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 429, 429, 429, 429]
