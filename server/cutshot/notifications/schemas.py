from datetime import datetime

from pydantic import Field

from cutshot.core.schemas import ApiModel
from cutshot.notifications.models import DevicePlatform, NotificationCategory


class NotificationResponse(ApiModel):
    id: int
    category: NotificationCategory
    title: str
    body: str
    link: str
    created_at: datetime
    read_at: datetime | None


class UnreadCountResponse(ApiModel):
    unread_count: int


class NotificationReadRequest(ApiModel):
    notification_id: int | None = Field(default=None, description="Null marks every notification as read.")


class NotificationToggle(ApiModel):
    category: NotificationCategory
    is_enabled: bool


class DeviceTokenCreate(ApiModel):
    token: str = Field(min_length=1, max_length=500)
    platform: DevicePlatform
