from fastapi import APIRouter

from cutshot.auth.dependencies import CurrentPrincipal, CurrentUser
from cutshot.context import ContextDep
from cutshot.core.pagination import Page, PageRequestDep
from cutshot.notifications import inbox, preferences
from cutshot.notifications.schemas import (
    DeviceTokenCreate,
    NotificationReadRequest,
    NotificationResponse,
    NotificationToggle,
    UnreadCountResponse,
)

router = APIRouter(prefix="/notifications")


@router.get("", tags=["notifications"])
async def list_notifications(
    context: ContextDep, user: CurrentUser, page: PageRequestDep
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(context, user.id, page)


@router.get("/unread-count", tags=["notifications"])
async def count_unread_notifications(context: ContextDep, user: CurrentUser) -> UnreadCountResponse:
    return UnreadCountResponse(unread_count=await inbox.count_unread(context, user.id))


@router.post("/read", status_code=204, tags=["notifications"])
async def mark_notifications_read(
    context: ContextDep, user: CurrentUser, body: NotificationReadRequest
) -> None:
    await inbox.mark_read(context, user.id, body.notification_id)


@router.get("/toggles", tags=["notificationToggles"])
async def list_notification_toggles(context: ContextDep, user: CurrentUser) -> list[NotificationToggle]:
    return await preferences.list_toggles(context, user.id)


@router.put("/toggles", status_code=204, tags=["notificationToggles"])
async def update_notification_toggle(
    context: ContextDep, user: CurrentUser, body: NotificationToggle
) -> None:
    await preferences.update_toggle(context, user.id, body)


@router.put("/device-token", status_code=204)
async def register_device_token(
    context: ContextDep, principal: CurrentPrincipal, body: DeviceTokenCreate
) -> None:
    await preferences.register_device_token(context, principal.user.id, principal.session_id, body)
