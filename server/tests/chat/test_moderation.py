from cutshot.chat.reports import list_open_reports
from cutshot.core.pagination import PageRequest


async def test_blocked_user_cannot_send(player, coach, thread_id, send_message):
    await coach.post_json(f"/api/chat/threads/{thread_id}/block")

    assert (await send_message(player))["error"]["code"] == "chat_blocked"


async def test_block_list_names_blocked_user(player, coach, thread_id):
    await coach.post_json(f"/api/chat/threads/{thread_id}/block")

    page = await coach.get_json("/api/chat/blocks")

    assert [user["id"] for user in page["items"]] == [str(player.user.id)]


async def test_unblocked_user_can_send(player, coach, thread_id, send_message):
    await coach.post_json(f"/api/chat/threads/{thread_id}/block")

    await coach.delete(f"/api/chat/blocks/{player.user.id}")

    assert (await send_message(player))["data"]["body"] == "Hello"


async def test_report_holds_only_messages_of_reported_user(runtime, player, coach, thread_id, send_message):
    await send_message(player, "From the player")
    await send_message(coach, "From the coach")

    await coach.post_json(f"/api/chat/threads/{thread_id}/report", {"reason": "Spam"})

    async with runtime.open_context() as context:
        [report] = (await list_open_reports(context, PageRequest())).items
    assert report.message_bodies == ["From the player"]
