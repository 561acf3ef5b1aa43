from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from cutshot.core.templates import render_template
from cutshot.teams.share_codes import normalize_share_code

router = APIRouter()


@router.get("/join/{share_code}")
async def render_join_page(share_code: str) -> HTMLResponse:
    """The target of a team's QR code and shared link. It hands the code to the app."""
    link = f"join/{normalize_share_code(share_code)}"
    return HTMLResponse(render_template("open_app.html", link=link))
