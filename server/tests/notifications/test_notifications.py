from datetime import timedelta

from cutshot.notifications.models import NotificationCategory
from cutshot.notifications.service import NotificationContent, notify_users


async def notify_client(runtime, client, **overrides):
    fields = {"category": NotificationCategory.TEAM, "title": "Title", "body": "Body", "link": "teams"}
    async with runtime.open_context() as context:
        await notify_users(context, [client.user.id], NotificationContent(**fields | overrides))
    await runtime.wait_for_background_tasks()


async def mute_team_category(client):
    await client.put_json("/api/notifications/toggles", {"category": "team", "isEnabled": False})


async def test_push_reaches_open_socket(runtime, player, connect_socket):
    socket = await connect_socket(player)

    await notify_client(runtime, player, title="You’re in")

    assert (await socket.receive_event("notification:new"))["title"] == "You’re in"


async def test_muted_category_sends_no_push(runtime, player, integrations):
    await mute_team_category(player)

    await notify_client(runtime, player)

    assert integrations.push_service.pushes == []


async def test_muted_category_still_reaches_inbox(runtime, player):
    await mute_team_category(player)

    await notify_client(runtime, player)

    assert await player.get_json("/api/notifications/unread-count") == {"unreadCount": 1}


async def test_inbox_pages_newest_first(runtime, player):
    for title in ["1", "2", "3"]:
        await notify_client(runtime, player, title=title)

    first_page = await player.get_json("/api/notifications", limit=2)
    second_page = await player.get_json("/api/notifications", limit=2, cursor=first_page["nextCursor"])

    assert [item["title"] for item in first_page["items"] + second_page["items"]] == ["3", "2", "1"]
    assert second_page["nextCursor"] is None


async def test_mark_read_leaves_other_users_unread(runtime, player, admin):
    await notify_client(runtime, player)
    await notify_client(runtime, admin)

    await player.post_json("/api/notifications/read", {})

    assert await player.get_json("/api/notifications/unread-count") == {"unreadCount": 0}
    assert await admin.get_json("/api/notifications/unread-count") == {"unreadCount": 1}


async def test_job_sends_each_email_once(runtime, player, run_jobs, integrations):
    await notify_client(runtime, player, is_emailed=True)

    await run_jobs()
    await run_jobs()

    assert [email.recipient for email in integrations.mailer.emails] == [player.user.email]


async def test_job_retries_email_after_outage(runtime, player, run_jobs, integrations, clock):
    await notify_client(runtime, player, is_emailed=True)
    integrations.mailer.is_available = False
    await run_jobs()
    integrations.mailer.is_available = True

    clock.advance_time(timedelta(minutes=5))
    await run_jobs()

    assert len(integrations.mailer.emails) == 1


async def test_device_token_is_registered_with_push_service(player, integrations):
    await player.put_json("/api/notifications/device-token", {"token": "device-1", "platform": "ios"})

    assert integrations.push_service.tokens == [(player.user.id, "device-1")]
