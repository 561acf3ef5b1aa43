from fastapi import APIRouter

from cutshot.events import models  # noqa: F401

router = APIRouter()
