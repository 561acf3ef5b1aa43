"""Records match results and reads current ratings."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, delete, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from cutshot.context import Context
from cutshot.core.enums import Division
from cutshot.ratings.models import RatingHistory, RecordedResult
from cutshot.ratings.replay import load_ratings, replay_ratings
from cutshot.rules.elo import PlayerRating

LOCK_DIVISION = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("lock_name"), 0)))

INSERT_RESULT = insert(RecordedResult)
UPSERT_CHANGED_RESULT = INSERT_RESULT.on_conflict_do_update(
    index_elements=["match_id"],
    set_={"winner_ids": INSERT_RESULT.excluded.winner_ids, "loser_ids": INSERT_RESULT.excluded.loser_ids},
    where=or_(
        RecordedResult.winner_ids != INSERT_RESULT.excluded.winner_ids,
        RecordedResult.loser_ids != INSERT_RESULT.excluded.loser_ids,
    ),
).returning(RecordedResult.sequence)


@dataclass(frozen=True)
class MatchResult:
    """The user ids of a final match's sides. A match with an empty side is not rated."""

    match_id: UUID
    winner_ids: Sequence[UUID]
    loser_ids: Sequence[UUID]


async def record_results(
    context: Context,
    division: Division,
    event_id: UUID,
    results: Sequence[MatchResult] = (),
    removed_match_ids: Sequence[UUID] = (),
) -> None:
    """Add, correct or remove results, then replay the division from the earliest one that changed."""
    if not results and not removed_match_ids:
        return
    session = context.session
    await session.execute(LOCK_DIVISION, {"lock_name": f"ratings:{division}"})

    changed_sequences: list[int] = []
    if removed_match_ids:
        changed_sequences += await session.scalars(
            delete(RecordedResult)
            .where(RecordedResult.match_id.in_(removed_match_ids))
            .returning(RecordedResult.sequence)
        )
    if results:
        rows = [
            {
                "match_id": result.match_id,
                "division": division,
                "event_id": event_id,
                "winner_ids": sorted(result.winner_ids),
                "loser_ids": sorted(result.loser_ids),
                "played_at": context.now,
            }
            for result in results
        ]
        connection = await session.connection()
        changed_sequences += await connection.scalars(UPSERT_CHANGED_RESULT, rows)
    if changed_sequences:
        changed_user_ids = await replay_ratings(context, division, min(changed_sequences))
        context.invalidate_tags(changed_user_ids, "ratings")


async def get_player_ratings(
    context: Context, division: Division, user_ids: Iterable[UUID]
) -> dict[UUID, PlayerRating]:
    """Return a rating for every id of `user_ids`: the initial one for a player with no rated match."""
    return await load_ratings(context, division, set(user_ids))


async def list_match_rating_changes(context: Context, match_id: UUID) -> dict[UUID, int]:
    rows = await context.session.execute(
        select(RatingHistory.user_id, RatingHistory.rating_after - RatingHistory.rating_before).where(
            RatingHistory.match_id == match_id
        )
    )
    return {user_id: change for user_id, change in rows}  # noqa: C416 (dict() would call Result.keys)
