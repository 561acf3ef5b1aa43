from fastapi import APIRouter
from sqlalchemy import select

from cutshot.context import ContextDep

router = APIRouter(include_in_schema=False)


@router.api_route("/health", methods=["GET", "HEAD"])
async def check_health() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
async def check_readiness(context: ContextDep) -> dict[str, str]:
    await context.session.execute(select(1))
    return {"status": "ok"}
