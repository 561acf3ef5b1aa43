from fastapi import APIRouter

from cutshot.bookings import models  # noqa: F401

router = APIRouter()
