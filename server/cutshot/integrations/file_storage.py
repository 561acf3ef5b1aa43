"""Storage of uploaded images."""

from contextlib import suppress
from pathlib import Path
from typing import Protocol
from uuid import uuid4

import aiofiles
import aiofiles.os

UPLOAD_URL_PREFIX = "/uploads"


class FileStorage(Protocol):
    async def save_image(self, jpeg_content: bytes) -> str:
        """Store `jpeg_content` under a new name and return its URL."""

    async def delete_file(self, url: str) -> None: ...


class LocalFileStorage:
    """Writes to `directory`, which `cutshot.uploads` serves. Its URLs are relative to the server."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    async def save_image(self, jpeg_content: bytes) -> str:
        file_name = f"{uuid4().hex}.jpg"
        await aiofiles.os.makedirs(self.directory, exist_ok=True)
        async with aiofiles.open(self.directory / file_name, "wb") as file:
            await file.write(jpeg_content)
        return f"{UPLOAD_URL_PREFIX}/{file_name}"

    async def delete_file(self, url: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self.directory / Path(url).name)
