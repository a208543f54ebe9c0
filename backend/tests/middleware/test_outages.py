import errno
from tempfile import SpooledTemporaryFile
from unittest.mock import AsyncMock, Mock

import pytest
from aiofiles.threadpool.binary import AsyncBufferedIOBase

from lipat.gateways.rate_limiter import create_rate_limiter
from lipat.gateways.storage import PhotoStorage
from lipat.models.order import Order
from lipat.models.upload import Upload
from tests.support.client import create_image, read_error
from tests.support.faults import disable_database, inject_write_fault

UNAVAILABLE = (503, "service_unavailable")
DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


@pytest.mark.parametrize("path", ["/ready", "/me"])
async def test_a_request_gets_503_while_postgresql_is_down(runtime, customer, path):
    async with disable_database(runtime):
        assert read_error(await customer.get(path)) == UNAVAILABLE


async def test_health_does_not_depend_on_postgresql(runtime, anonymous):
    async with disable_database(runtime):
        assert await anonymous.get_json("/health") == {"status": "ok"}


async def test_the_first_request_after_a_postgresql_restart_succeeds(runtime, anonymous):
    async with disable_database(runtime):
        pass

    assert await anonymous.get_json("/ready") == {"status": "ok"}


@pytest.mark.parametrize(
    "statement",
    ["RAISE disk_full", "PERFORM pg_terminate_backend(pg_backend_pid())"],
    ids=["full disk", "lost connection"],
)
async def test_a_database_fault_during_booking_leaves_no_order(runtime, factory, customer, orders, statement):
    async with inject_write_fault(runtime, "notifications", statement):
        response = await customer.post("/orders", json=orders.build_request())

    assert read_error(response) == UNAVAILABLE
    assert await factory.list_entities(Order) == []


async def test_a_full_upload_disk_leaves_no_row_and_no_file(runtime, factory, courier, monkeypatch, tmp_path):
    monkeypatch.setattr(runtime.gateways, "storage", PhotoStorage(tmp_path))
    monkeypatch.setattr(AsyncBufferedIOBase, "write", AsyncMock(side_effect=DISK_FULL_ERROR))

    response = await courier.post("/uploads", files={"file": create_image()})

    assert read_error(response) == (503, "storage_unavailable")
    assert await factory.list_entities(Upload) == []
    assert list(tmp_path.rglob("*.jpg")) == []


async def test_a_failed_commit_of_an_upload_leaves_no_file(runtime, courier, monkeypatch, tmp_path):
    class DisconnectingStorage(PhotoStorage):
        async def write_photo(self, upload_id, content):
            async with disable_database(runtime):
                await super().write_photo(upload_id, content)

    monkeypatch.setattr(runtime.gateways, "storage", DisconnectingStorage(tmp_path))

    assert read_error(await courier.post("/uploads", files={"file": create_image()})) == UNAVAILABLE
    assert list(tmp_path.rglob("*.jpg")) == []


async def test_a_full_temporary_disk_is_not_blamed_on_the_upload(courier, monkeypatch):
    monkeypatch.setattr(SpooledTemporaryFile, "write", Mock(side_effect=DISK_FULL_ERROR))
    assert read_error(await courier.post("/uploads", files={"file": create_image()})) == UNAVAILABLE


@pytest.fixture
def unreachable_redis(runtime, unused_tcp_port):
    runtime.gateways.rate_limiter = create_rate_limiter(f"redis://127.0.0.1:{unused_tcp_port}")


@pytest.mark.usefixtures("unreachable_redis")
async def test_sign_in_gets_503_while_redis_is_down(anonymous):
    response = await anonymous.post("/auth/login", json={"identifier": "081234567890", "password": "correct horse"})
    assert read_error(response) == UNAVAILABLE


@pytest.mark.usefixtures("unreachable_redis")
async def test_readiness_fails_while_redis_is_down(anonymous):
    assert read_error(await anonymous.get("/ready")) == UNAVAILABLE
