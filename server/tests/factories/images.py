from io import BytesIO

from PIL import Image

EXIF_ARTIST_TAG = 0x013B


def build_photo_upload(size=(1200, 800), artist="Photographer"):
    """Return the `files` argument of a request that uploads a JPEG with EXIF data."""
    exif = Image.Exif()
    exif[EXIF_ARTIST_TAG] = artist
    file = BytesIO()
    Image.new("RGB", size, "gold").save(file, "JPEG", exif=exif)
    return {"file": ("photo.jpg", file.getvalue(), "image/jpeg")}
