import asyncio
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from lipat.errors import UnavailableError


class PhotoStorage:
    """Photos as JPEG files in a directory that all workers share."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, upload_id: UUID) -> Path:
        # The last digits of a time-ordered id are random, so they spread the files evenly over subdirectories.
        return self._directory / upload_id.hex[-2:] / f"{upload_id}.jpg"

    async def write_photo(self, upload_id: UUID, content: bytes) -> None:
        path = self.get_path(upload_id)
        try:
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            async with aiofiles.open(path, "wb") as file:
                await file.write(content)
        except OSError as error:
            await self.delete_photo(upload_id)
            raise UnavailableError("storage_unavailable") from error

    async def delete_photo(self, upload_id: UUID) -> None:
        await asyncio.to_thread(self.get_path(upload_id).unlink, missing_ok=True)
