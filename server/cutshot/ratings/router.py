from fastapi import APIRouter

from cutshot.ratings import models  # noqa: F401

router = APIRouter()
