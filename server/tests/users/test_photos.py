from io import BytesIO

from PIL import Image

from tests.factories.images import build_photo_upload
from tests.support import get_error


async def upload_photo(client):
    await client.request_json("PUT", "/api/me/photo", files=build_photo_upload())
    return (await client.get_json("/api/me"))["photoUrl"]


async def test_photo_is_served_resized_and_without_exif(player):
    response = await player.get(await upload_photo(player))

    image = Image.open(BytesIO(response.content))
    assert (image.width, dict(image.getexif())) == (512, {})


async def test_new_photo_deletes_previous_file(player, settings):
    await upload_photo(player)

    photo_url = await upload_photo(player)

    assert [f"/uploads/{path.name}" for path in settings.upload_directory.iterdir()] == [photo_url]


async def test_removing_photo_deletes_file(player, settings):
    await upload_photo(player)

    await player.request_json("DELETE", "/api/me/photo")

    assert list(settings.upload_directory.iterdir()) == []


async def test_file_that_is_not_an_image_is_refused(player):
    response = await player.put("/api/me/photo", files={"file": ("photo.jpg", b"text", "image/jpeg")})

    assert get_error(response) == (422, "invalid_image")
