from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from cutshot.core.templates import render_template

router = APIRouter()


@router.get("/sign-in/{link_token}")
async def render_sign_in_page(link_token: str) -> HTMLResponse:
    """Hand the token to the app without redeeming it, because mail scanners fetch links."""
    html = render_template("sign_in.html", link_token=link_token)
    return HTMLResponse(html, headers={"Cache-Control": "no-store"})
