from fastapi import APIRouter

from cutshot.matches import draw_router, match_router, schedule_router

router = APIRouter()
router.include_router(draw_router.router)
router.include_router(match_router.router)
router.include_router(schedule_router.router)
