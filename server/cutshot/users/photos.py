from functools import partial
from typing import BinaryIO

from cutshot.context import Context
from cutshot.core.errors import UnauthenticatedError
from cutshot.core.images import convert_image
from cutshot.users.models import User

PHOTO_SIDE_PIXELS = 512


def remove_photo(context: Context, user: User) -> None:
    if user.photo_url:
        context.run_after_commit(partial(context.integrations.file_storage.delete_file, user.photo_url))
    user.photo_url = None


async def replace_photo(context: Context, user: User, file: BinaryIO) -> None:
    jpeg_content = await convert_image(file, PHOTO_SIDE_PIXELS)
    # Lock and reload, so that a concurrent upload or account deletion leaves no unreferenced file.
    await context.session.refresh(user, with_for_update={"key_share": True})
    if user.deleted_at:
        raise UnauthenticatedError(f"user_id={user.id} was deleted during the upload")
    remove_photo(context, user)
    user.photo_url = await context.integrations.file_storage.save_image(jpeg_content)
