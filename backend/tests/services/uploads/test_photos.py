import sys
from io import BytesIO

import pytest
from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

from lipat.domain.photos import MAX_UPLOAD_BYTES
from lipat.services.uploads import images
from tests.support.client import create_image, read_error, read_json

register_heif_opener()


async def post_file(client, content):
    return await client.post("/uploads", files={"file": ("scale.jpg", content, "image/jpeg")})


async def store_and_open(client, content):
    url = read_json(await post_file(client, content))["url"]
    return Image.open(BytesIO((await client.get(url)).content))


def create_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_a_photo_is_recognized_by_content_and_stored_as_jpeg(courier, image_format):
    image = await store_and_open(courier, create_image((64, 48), image_format))
    assert (image.format, image.size) == ("JPEG", (64, 48))


async def test_a_rotated_photo_is_stored_upright(courier):
    image = await store_and_open(courier, create_image((40, 30), exif=create_exif(ExifTags.Base.Orientation, 6)))
    assert image.size == (30, 40)


async def test_metadata_is_removed(courier):
    image = await store_and_open(courier, create_image(exif=create_exif(ExifTags.Base.Artist, "Budi")))
    assert dict(image.getexif()) == {}


async def test_transparency_becomes_white(courier):
    content = BytesIO()
    Image.new("RGBA", (40, 30)).save(content, "PNG")
    assert (await store_and_open(courier, content.getvalue())).getpixel((0, 0)) == (255, 255, 255)


async def test_a_large_photo_is_scaled_to_1600_pixels(courier):
    assert (await store_and_open(courier, create_image((3200, 800)))).size == (1600, 400)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", create_image(image_format="GIF"), create_image((400, 300))[:700]],
    ids=["empty", "svg", "gif", "truncated"],
)
async def test_a_file_that_is_not_a_supported_photo_is_refused(courier, content):
    assert read_error(await post_file(courier, content)) == (422, "photo_unreadable")


async def test_more_than_64_megapixels_is_refused(courier):
    content = BytesIO()
    Image.new("1", (8001, 8000)).save(content, "PNG")
    assert read_error(await post_file(courier, content.getvalue())) == (422, "photo_too_many_pixels")


@pytest.mark.parametrize(
    "command",
    [
        [sys.executable, "-c", "import sys; sys.stdin.buffer.read(); raise MemoryError"],
        [sys.executable, "-c", "import signal; signal.raise_signal(signal.SIGKILL)"],
        ["/nonexistent"],
    ],
    ids=["out of memory", "killed before reading", "not started"],
)
async def test_a_failed_converter_is_not_blamed_on_the_photo(courier, monkeypatch, command):
    monkeypatch.setattr(images, "CONVERTER_COMMAND", command)
    assert read_error(await post_file(courier, bytes(2_000_000))) == (503, "storage_unavailable")


async def test_a_converter_that_hangs_times_out(courier, monkeypatch):
    monkeypatch.setattr(images, "CONVERTER_COMMAND", [sys.executable, "-c", "import time; time.sleep(60)"])
    monkeypatch.setattr(images, "CONVERSION_TIMEOUT_SECONDS", 0)
    assert read_error(await post_file(courier, create_image())) == (503, "storage_unavailable")


async def test_more_than_15_mb_is_refused(courier):
    assert read_error(await post_file(courier, bytes(MAX_UPLOAD_BYTES + 1))) == (413, "photo_too_large")
