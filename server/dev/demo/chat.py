from datetime import timedelta

from cutshot.chat import messages, reports, threads
from cutshot.chat.schemas import MessageCreate, MessageReadRequest, ThreadCreate
from cutshot.users.service import get_user_or_raise
from dev.demo.state import DemoState

# Each line: (minutes before now, is from the coach, body).
Conversation = list[tuple[int, bool, str]]

MAYA_CONVERSATION: Conversation = [
    (1500, True, "Good luck tomorrow! Serve the weaker passer, and keep it simple."),
    (1490, False, "Will do. Any tips for the wind?"),
    (1480, True, "Serve hard into it, and keep your sets low."),
    (50, False, "We won our opener!"),
    (35, True, "Love it. Eat something and stay in the shade."),
]
QUESTION: Conversation = [(300, False, "Hi Renee, do you coach complete beginners?")]
SPAM: Conversation = [(2000, False, "Cheap jerseys, 80% off, today only!"), (1995, False, "Last chance!!")]


async def create_conversation(state: DemoState, pair: ThreadCreate, conversation: Conversation) -> None:
    for index, (minutes, is_from_coach, body) in enumerate(conversation):
        state.clock.set_time(state.now - timedelta(minutes=minutes))
        async with state.runtime.open_context() as context:
            thread = await threads.open_thread(context, pair.player_id, pair)
            sender = await get_user_or_raise(context, pair.coach_id if is_from_coach else pair.player_id)
            request = MessageCreate(thread_id=thread.id, client_id=f"demo-{thread.id.hex}-{index}", body=body)
            message = await messages.send_message(context, sender, request)
            read_request = MessageReadRequest(thread_id=thread.id, last_message_id=message.id)
            await messages.mark_messages_read(context, sender, read_request)


async def create_demo_chat(state: DemoState) -> None:
    coach_id = state.login_ids["renee"]
    spam_pair = ThreadCreate(coach_id=coach_id, player_id=state.player_ids[-1])
    await create_conversation(state, spam_pair, SPAM)
    async with state.runtime.open_context() as context:
        thread = await threads.open_thread(context, coach_id, spam_pair)
        await reports.report_peer(context, coach_id, thread.id, "Keeps sending me ads.")
    await create_conversation(state, ThreadCreate(coach_id=coach_id, player_id=state.player_ids[1]), QUESTION)
    maya_pair = ThreadCreate(coach_id=coach_id, player_id=state.login_ids["maya"])
    await create_conversation(state, maya_pair, MAYA_CONVERSATION)
