"""Converts an uploaded image to the stored form: an upright JPEG without metadata."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from lipat.domain.photos import MAX_STORED_EDGE_PIXELS, MAX_UPLOAD_PIXELS
from lipat.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
JPEG_QUALITY = 82

register_heif_opener()


def convert_to_jpeg(file: BinaryIO) -> bytes:
    try:
        image = _decode_image(file)
    except Image.DecompressionBombError as error:
        raise InvalidInputError("photo_too_many_pixels", field="file") from error
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        raise InvalidInputError("photo_unreadable", field="file") from error
    # A new image has none of the original's metadata, and its white background replaces transparency.
    flattened_image = Image.new("RGB", image.size, "white")
    flattened_image.paste(image, mask=image)
    output = BytesIO()
    flattened_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(file: BinaryIO) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_UPLOAD_PIXELS:
            raise Image.DecompressionBombError(f"Image size {image.size} exceeds {MAX_UPLOAD_PIXELS} pixels")
        image.thumbnail((MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS))
        ImageOps.exif_transpose(image, in_place=True)
        return image.convert("RGBA")
