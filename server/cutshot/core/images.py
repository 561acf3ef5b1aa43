"""Converts an uploaded image to a bounded JPEG without metadata."""

from io import BytesIO
from typing import BinaryIO

from anyio import CapacityLimiter, to_thread
from PIL import Image, ImageOps

from cutshot.core.errors import InvalidInputError

MAX_IMAGE_BYTES = 10_000_000
MAX_IMAGE_PIXELS = 50_000_000
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
JPEG_QUALITY = 85

# A decoded image of MAX_IMAGE_PIXELS takes 200 MB, so a worker decodes one at a time.
DECODE_LIMITER = CapacityLimiter(1)


class InvalidImageError(InvalidInputError):
    code = "invalid_image"


class ImageTooLargeError(InvalidInputError):
    code = "image_too_large"

    def __init__(self) -> None:
        super().__init__(f"image exceeds max_pixels={MAX_IMAGE_PIXELS}", max_pixels=MAX_IMAGE_PIXELS)


def decode_image(file: BinaryIO, max_side_pixels: int) -> Image.Image:
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise ImageTooLargeError
        image.thumbnail((max_side_pixels, max_side_pixels))
        return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError(f"file is not a complete image in one of {ACCEPTED_FORMATS}") from error


def encode_jpeg(file: BinaryIO, max_side_pixels: int) -> bytes:
    image = decode_image(file, max_side_pixels)
    # Copying the pixels to a new image drops all metadata, and turns transparency white.
    flattened_image = Image.new("RGB", image.size, "white")
    flattened_image.paste(image, mask=image)
    output = BytesIO()
    flattened_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


async def convert_image(file: BinaryIO, max_side_pixels: int) -> bytes:
    """Return `file` as an upright JPEG that fits a square of `max_side_pixels`."""
    return await to_thread.run_sync(encode_jpeg, file, max_side_pixels, limiter=DECODE_LIMITER)
