from functools import partial
from typing import BinaryIO
from uuid import UUID

from cutshot.context import Context
from cutshot.core.errors import InvalidInputError
from cutshot.core.images import convert_image
from cutshot.courts.models import Court
from cutshot.courts.service import lock_court

MAX_PHOTO_COUNT = 8
MAX_PHOTO_SIDE_PIXELS = 1600


class TooManyPhotosError(InvalidInputError):
    code = "too_many_photos"


async def add_photo(context: Context, court_id: UUID, file: BinaryIO) -> Court:
    jpeg_content = await convert_image(file, MAX_PHOTO_SIDE_PIXELS)
    court = await lock_court(context, court_id)
    if len(court.photo_urls) >= MAX_PHOTO_COUNT:
        raise TooManyPhotosError(f"court_id={court_id} has {MAX_PHOTO_COUNT} photos", limit=MAX_PHOTO_COUNT)
    court.photo_urls = [*court.photo_urls, await context.integrations.file_storage.save_image(jpeg_content)]
    return court


async def remove_photo(context: Context, court_id: UUID, photo_url: str) -> Court:
    court = await lock_court(context, court_id)
    if photo_url in court.photo_urls:
        court.photo_urls = [url for url in court.photo_urls if url != photo_url]
        context.run_after_commit(partial(context.integrations.file_storage.delete_file, photo_url))
    return court
