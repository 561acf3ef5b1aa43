"""Push toggles and device tokens."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from cutshot.context import Context
from cutshot.core.errors import InvalidInputError
from cutshot.notifications.models import DeviceToken, MutedCategory, NotificationCategory
from cutshot.notifications.schemas import DeviceTokenCreate, NotificationToggle

TOGGLE_CATEGORIES = [
    category for category in NotificationCategory if category != NotificationCategory.ACCOUNT
]


async def list_toggles(context: Context, user_id: UUID) -> list[NotificationToggle]:
    statement = select(MutedCategory.category).where(MutedCategory.user_id == user_id)
    muted_categories = set(await context.session.scalars(statement))
    return [
        NotificationToggle(category=category, is_enabled=category not in muted_categories)
        for category in TOGGLE_CATEGORIES
    ]


async def update_toggle(context: Context, user_id: UUID, toggle: NotificationToggle) -> None:
    if toggle.category not in TOGGLE_CATEGORIES:
        raise InvalidInputError(f"category={toggle.category} has no toggle")
    if toggle.is_enabled:
        await context.session.execute(
            delete(MutedCategory).filter_by(user_id=user_id, category=toggle.category)
        )
    else:
        await context.session.execute(
            insert(MutedCategory).values(user_id=user_id, category=toggle.category).on_conflict_do_nothing()
        )


async def register_device_token(
    context: Context, user_id: UUID, session_id: UUID, device: DeviceTokenCreate
) -> None:
    values = {"user_id": user_id, "session_id": session_id, "platform": device.platform}
    await context.session.execute(
        insert(DeviceToken)
        .values(token=device.token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )
    context.run_in_background(
        partial(context.integrations.push_service.register_token, user_id, device.token)
    )
