from fastapi import APIRouter

from cutshot.registrations import models  # noqa: F401

router = APIRouter()
