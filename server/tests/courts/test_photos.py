from contextlib import suppress
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from cutshot.core.images import MAX_IMAGE_BYTES, InvalidImageError, encode_jpeg
from cutshot.courts.photos import MAX_PHOTO_COUNT
from tests.factories.courts import create_court
from tests.support import get_error

ROTATE_90_CLOCKWISE = 6


@pytest.fixture
async def photos_path(runtime):
    return f"/api/courts/{(await create_court(runtime)).id}/photos"


@pytest.fixture
def upload_photo(admin, photos_path):
    return lambda content: admin.post(photos_path, files={"file": ("photo.jpg", content, "image/jpeg")})


@pytest.fixture
def fetch_stored_image(upload_photo, anonymous):
    async def upload_and_fetch(content):
        [url] = (await upload_photo(content)).json()["photoUrls"]
        return Image.open(BytesIO((await anonymous.get(url)).content))

    return upload_and_fetch


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", exif_values=()):
    exif = Image.Exif()
    exif.update(exif_values)
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, exif=exif)
    return output.getvalue()


async def test_photo_is_resized(fetch_stored_image):
    assert (await fetch_stored_image(encode_image((3200, 1600)))).size == (1600, 800)


async def test_photo_loses_its_exif(fetch_stored_image):
    image = await fetch_stored_image(encode_image(exif_values={ExifTags.Base.Artist: "Ada"}))
    assert dict(image.getexif()) == {}


async def test_photo_is_rotated_by_its_exif_orientation(fetch_stored_image):
    content = encode_image((40, 20), exif_values={ExifTags.Base.Orientation: ROTATE_90_CLOCKWISE})
    assert (await fetch_stored_image(content)).size == (20, 40)


async def test_transparent_png_becomes_a_white_jpeg(fetch_stored_image):
    image = await fetch_stored_image(encode_image(image_format="PNG", mode="RGBA"))
    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


@pytest.mark.parametrize("content", [b"", b"plain text", encode_image((400, 400))[:900]], ids=len)
async def test_undecodable_file_is_refused(upload_photo, content):
    assert get_error(await upload_photo(content)) == (422, "invalid_image")


@pytest.mark.filterwarnings("ignore::UserWarning")
def test_corrupt_header_gives_a_jpeg_or_invalid_image():
    content = encode_image(
        exif_values={ExifTags.Base.Orientation: ROTATE_90_CLOCKWISE, ExifTags.Base.Artist: "Ada"}
    )
    for index in range(100):
        corrupt_content = content[:index] + b"\x05" + content[index + 1 :]
        with suppress(InvalidImageError):
            assert Image.open(BytesIO(encode_jpeg(BytesIO(corrupt_content), 30))).format == "JPEG"


async def test_image_over_50_megapixels_is_refused(upload_photo):
    content = encode_image((7100, 7100), image_format="PNG", mode="1")
    assert get_error(await upload_photo(content)) == (422, "image_too_large")


async def test_file_over_10_megabytes_is_refused(upload_photo):
    assert get_error(await upload_photo(bytes(MAX_IMAGE_BYTES + 1))) == (413, "body_too_large")


async def test_photo_past_the_count_limit_is_refused(upload_photo):
    for _ in range(MAX_PHOTO_COUNT):
        await upload_photo(encode_image())
    assert get_error(await upload_photo(encode_image())) == (422, "too_many_photos")


async def test_removed_photo_is_no_longer_served(admin, photos_path, upload_photo):
    [url] = (await upload_photo(encode_image())).json()["photoUrls"]
    court = await admin.request_json("DELETE", photos_path, params={"url": url})
    assert (court["photoUrls"], (await admin.get(url)).status_code) == ([], 404)
