from fastapi import APIRouter

from cutshot.payments import models  # noqa: F401

router = APIRouter()
