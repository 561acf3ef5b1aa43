from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from cutshot.core.templates import render_template

router = APIRouter()


@router.get("/open/{link:path}")
async def render_open_app_page(link: str) -> HTMLResponse:
    """Hand a deep link to the app, because mail clients strip custom URL schemes."""
    return HTMLResponse(render_template("open_app.html", link=link))
