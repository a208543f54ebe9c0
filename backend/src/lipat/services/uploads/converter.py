"""The program that `images.convert_to_jpeg` runs. It reads an image from stdin and writes a JPEG to stdout."""

import sys
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from lipat.domain.photos import MAX_STORED_EDGE_PIXELS, MAX_UPLOAD_PIXELS
from lipat.services.uploads.images import TOO_MANY_PIXELS_STATUS, UNREADABLE_STATUS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
JPEG_QUALITY = 82


def convert_image(content: bytes) -> bytes:
    try:
        image = _decode_image(BytesIO(content))
    except Image.DecompressionBombError:
        sys.exit(TOO_MANY_PIXELS_STATUS)
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        sys.exit(UNREADABLE_STATUS)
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


if __name__ == "__main__":
    register_heif_opener()
    sys.stdout.buffer.write(convert_image(sys.stdin.buffer.read()))
