from fastapi import APIRouter

from cutshot.teams import models  # noqa: F401

router = APIRouter()
