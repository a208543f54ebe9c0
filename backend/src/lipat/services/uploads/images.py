"""Converts an uploaded image to the stored form: an upright JPEG without metadata.

Each conversion is a child process. Decoding takes up to 800 MB, and a worker's allocator would keep most of it.
"""

import subprocess
import sys
from shutil import copyfileobj
from tempfile import TemporaryFile
from typing import BinaryIO

from lipat.errors import InvalidInputError, UnavailableError
from lipat.services.uploads.exit_statuses import ERROR_CODE_BY_STATUS

CONVERTER_COMMAND = [sys.executable, "-P", "-W", "ignore", "-m", "lipat.services.uploads.converter"]
CONVERSION_TIMEOUT_SECONDS = 60


def convert_to_jpeg(file: BinaryIO) -> bytes:
    try:
        process = _run_converter(file)
        if error_code := ERROR_CODE_BY_STATUS.get(process.returncode):
            raise InvalidInputError(error_code, field="file")
        process.check_returncode()
    except (OSError, subprocess.SubprocessError) as error:
        raise UnavailableError("storage_unavailable") from error
    return process.stdout


def _run_converter(file: BinaryIO) -> subprocess.CompletedProcess[bytes]:
    # `file` may have no descriptor, and passing its content as `input` would load it into the worker.
    with TemporaryFile() as stdin:
        copyfileobj(file, stdin)
        stdin.seek(0)
        return subprocess.run(
            CONVERTER_COMMAND, stdin=stdin, stdout=subprocess.PIPE, timeout=CONVERSION_TIMEOUT_SECONDS
        )
