"""The program that `images.convert_to_jpeg` runs. It reads an image from stdin and writes a JPEG to stdout."""

import sys
from io import BytesIO

from PIL import Image, ImageOps

from lipat.domain.photos import MAX_STORED_EDGE_PIXELS, MAX_UPLOAD_PIXELS
from lipat.services.uploads.exit_statuses import TOO_MANY_PIXELS_STATUS, UNREADABLE_STATUS

JPEG_QUALITY = 82


def convert_image(content: bytes) -> bytes:
    try:
        image = _decode_image(content)
    except Image.DecompressionBombError:
        sys.exit(TOO_MANY_PIXELS_STATUS)
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        sys.exit(UNREADABLE_STATUS)
    # A new image has none of the original's metadata, and its white background replaces transparency.
    flattened_image = Image.new("RGB", image.size, "white")
    flattened_image.paste(image, mask=image if image.has_transparency_data else None)
    output = BytesIO()
    flattened_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    with _open_image(content) as image:
        if image.width * image.height > MAX_UPLOAD_PIXELS:
            raise Image.DecompressionBombError(f"Image size {image.size} exceeds {MAX_UPLOAD_PIXELS} pixels")
        image.thumbnail((MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS))
        ImageOps.exif_transpose(image, in_place=True)
        return image.convert("RGBA" if image.has_transparency_data else "RGB")


def _open_image(content: bytes) -> Image.Image:
    is_heif = content[4:8] == b"ftyp"
    if not is_heif:
        return Image.open(BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
    # Imported here, because it takes as long as decoding a JPEG, the only format that the app sends.
    from pillow_heif import register_heif_opener

    register_heif_opener()
    return Image.open(BytesIO(content), formats=["HEIF"])


if __name__ == "__main__":
    sys.stdout.buffer.write(convert_image(sys.stdin.buffer.read()))
