"""Converts an uploaded image to the stored form: an upright JPEG without metadata.

Each conversion is a child process. Decoding takes up to 800 MB, and a worker's allocator would keep most of it.
"""

import sys
from shutil import copyfileobj
from subprocess import PIPE, CalledProcessError, Popen
from typing import BinaryIO

from lipat.errors import InvalidInputError, UnavailableError

CONVERTER_COMMAND = [sys.executable, "-P", "-W", "ignore", "-m", "lipat.services.uploads.converter"]
UNREADABLE_STATUS = 3
TOO_MANY_PIXELS_STATUS = 4


def convert_to_jpeg(file: BinaryIO) -> bytes:
    with Popen(CONVERTER_COMMAND, stdin=PIPE, stdout=PIPE) as process:
        assert process.stdin is not None, "stdin is a pipe"
        copyfileobj(file, process.stdin)
        content, _ = process.communicate()
    if process.returncode == UNREADABLE_STATUS:
        raise InvalidInputError("photo_unreadable", field="file")
    if process.returncode == TOO_MANY_PIXELS_STATUS:
        raise InvalidInputError("photo_too_many_pixels", field="file")
    if process.returncode:
        raise UnavailableError("storage_unavailable") from CalledProcessError(process.returncode, process.args)
    return content
