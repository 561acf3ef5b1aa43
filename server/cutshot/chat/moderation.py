"""Blocks between users."""

from uuid import UUID

from sqlalchemy import delete, exists, or_, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from cutshot.chat import threads
from cutshot.chat.models import Block, Report
from cutshot.context import Context
from cutshot.core.pagination import Page, PageRequest, fetch_page
from cutshot.users.models import User
from cutshot.users.schemas import UserSummary


async def is_blocked_pair(context: Context, first_id: UUID, second_id: UUID) -> bool:
    pairs = [(first_id, second_id), (second_id, first_id)]
    statement = select(exists().where(tuple_(Block.blocker_id, Block.blocked_id).in_(pairs)))
    return (await context.session.scalars(statement)).one()


async def block_peer(context: Context, user_id: UUID, thread_id: UUID) -> None:
    thread = await threads.get_thread_or_raise(context, user_id, thread_id)
    await context.session.execute(
        insert(Block)
        .values(blocker_id=user_id, blocked_id=thread.get_peer_id(user_id))
        .on_conflict_do_nothing()
    )


async def unblock_user(context: Context, blocker_id: UUID, blocked_id: UUID) -> None:
    await context.session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


async def list_blocked_users(context: Context, user_id: UUID, page: PageRequest) -> Page[UserSummary]:
    statement = select(User).join(Block, Block.blocked_id == User.id).where(Block.blocker_id == user_id)
    rows, next_cursor = await fetch_page(context.session, statement, [User.display_name, User.id], page)
    return Page(items=[UserSummary.model_validate(row.User) for row in rows], next_cursor=next_cursor)


async def remove_user_data(context: Context, user_id: UUID) -> None:
    """Delete the user's threads with both sides' messages, and the blocks and reports that name the user."""
    await threads.delete_user_threads(context, user_id)
    await context.session.execute(
        delete(Block).where(or_(Block.blocker_id == user_id, Block.blocked_id == user_id))
    )
    await context.session.execute(
        delete(Report).where(or_(Report.reporter_id == user_id, Report.reported_id == user_id))
    )
