from fastapi import APIRouter

from cutshot.courts import models  # noqa: F401

router = APIRouter()
