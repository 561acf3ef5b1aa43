"""Serves the images that LocalFileStorage wrote."""

from uuid import UUID

import aiofiles.os
from fastapi import APIRouter
from fastapi.responses import FileResponse

from cutshot.context import ContextDep
from cutshot.core.errors import NotFoundError
from cutshot.integrations.file_storage import UPLOAD_URL_PREFIX

router = APIRouter(prefix=UPLOAD_URL_PREFIX)


@router.get("/{image_id}.jpg")
async def get_uploaded_image(context: ContextDep, image_id: UUID) -> FileResponse:
    path = context.settings.upload_directory / f"{image_id.hex}.jpg"
    if not await aiofiles.os.path.isfile(path):
        raise NotFoundError(f"image_id={image_id.hex} does not exist")
    return FileResponse(path, headers={"Cache-Control": "public, max-age=31536000, immutable"})
