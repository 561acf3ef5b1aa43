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


def decode_image(file: BinaryIO, max_side_pixels: int) -> Image.Image:
    image = Image.open(file, formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_IMAGE_PIXELS:
        raise Image.DecompressionBombError(f"size={image.size}")
    if image.has_transparency_data:
        # Smooth resampling copies an image with alpha at full size, so subsample it first.
        image.thumbnail((2 * max_side_pixels, 2 * max_side_pixels), Image.Resampling.NEAREST)
    image.thumbnail((max_side_pixels, max_side_pixels))
    upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    # Copying the pixels to a new image drops all metadata, and turns transparency white.
    flattened_image = Image.new("RGB", upright_image.size, "white")
    flattened_image.paste(upright_image, mask=upright_image)
    return flattened_image


def encode_jpeg(file: BinaryIO, max_side_pixels: int) -> bytes:
    output = BytesIO()
    try:
        decode_image(file, max_side_pixels).save(output, "JPEG", quality=JPEG_QUALITY)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image exceeds max_pixels={MAX_IMAGE_PIXELS}") from error
    # For corrupt data Pillow also raises IndexError, TypeError and struct.error.
    except Exception as error:
        raise InvalidImageError(f"file is not a complete image in one of {ACCEPTED_FORMATS}") from error
    return output.getvalue()


async def convert_image(file: BinaryIO, max_side_pixels: int) -> bytes:
    """Return `file` as an upright JPEG that fits a square of `max_side_pixels`."""
    return await to_thread.run_sync(encode_jpeg, file, max_side_pixels, limiter=DECODE_LIMITER)
