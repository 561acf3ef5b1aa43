"""Recomputes a division's ratings and history from one recorded result onward."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, delete, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from cutshot.context import Context
from cutshot.core.bulk import upsert_rows
from cutshot.core.enums import Division
from cutshot.ratings.models import Rating, RatingHistory, RecordedResult
from cutshot.rules.elo import PlayerRating, compute_rating_change


class Result(NamedTuple):
    sequence: int
    match_id: UUID
    winner_ids: list[UUID]
    loser_ids: list[UUID]
    played_at: datetime


class HistoryEntry(NamedTuple):
    sequence: int
    user_id: UUID
    match_id: UUID
    rating_before: int
    rating_after: int
    match_count_before: int
    played_at: datetime


SELECT_RATINGS = select(Rating.user_id, Rating.value, Rating.match_count).where(
    Rating.division == bindparam("division"), Rating.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid)))
)
SELECT_RESULTS = (
    select(*(getattr(RecordedResult, name) for name in Result._fields))
    .where(RecordedResult.division == bindparam("division"), RecordedResult.sequence >= bindparam("sequence"))
    .order_by(RecordedResult.sequence)
)
SELECT_HISTORY = (
    select(*(getattr(RatingHistory, name) for name in HistoryEntry._fields))
    .where(RatingHistory.division == bindparam("division"), RatingHistory.sequence >= bindparam("sequence"))
    .order_by(RatingHistory.sequence)
)


async def load_ratings(context: Context, division: Division, user_ids: set[UUID]) -> dict[UUID, PlayerRating]:
    rows = await context.session.execute(SELECT_RATINGS, {"division": division, "user_ids": list(user_ids)})
    stored_ratings = {user_id: PlayerRating(value, match_count) for user_id, value, match_count in rows}
    return dict.fromkeys(user_ids, PlayerRating()) | stored_ratings


def apply_result(result: Result, ratings: dict[UUID, PlayerRating]) -> Iterator[HistoryEntry]:
    """Update `ratings` in place and yield each player's history entry."""
    winners = [ratings[user_id] for user_id in result.winner_ids]
    losers = [ratings[user_id] for user_id in result.loser_ids]
    for user_ids, change in (
        (result.winner_ids, compute_rating_change(winners, losers, has_won=True)),
        (result.loser_ids, compute_rating_change(losers, winners, has_won=False)),
    ):
        for user_id in user_ids:
            value, match_count = ratings[user_id]
            ratings[user_id] = PlayerRating(value + change, match_count + 1)
            yield HistoryEntry(
                result.sequence,
                user_id,
                result.match_id,
                value,
                value + change,
                match_count,
                result.played_at,
            )


async def save_history(
    context: Context, division: Division, stored: Sequence[HistoryEntry], replayed: Sequence[HistoryEntry]
) -> None:
    stored_keys = {(entry.sequence, entry.user_id) for entry in stored}
    if removed_keys := stored_keys - {(entry.sequence, entry.user_id) for entry in replayed}:
        await context.session.execute(
            delete(RatingHistory).where(
                RatingHistory.division == division,
                tuple_(RatingHistory.sequence, RatingHistory.user_id).in_(removed_keys),
            )
        )
    changed_rows = [entry._asdict() | {"division": division} for entry in set(replayed) - set(stored)]
    await upsert_rows(context.session, RatingHistory, changed_rows)


async def replay_ratings(context: Context, division: Division, first_sequence: int) -> list[UUID]:
    """Return the ids of the users whose rating changed. The caller holds the division's lock."""
    parameters = {"division": division, "sequence": first_sequence}
    all_results = map(Result._make, await context.session.execute(SELECT_RESULTS, parameters))
    results = [result for result in all_results if result.winner_ids and result.loser_ids]
    stored_history = list(map(HistoryEntry._make, await context.session.execute(SELECT_HISTORY, parameters)))

    user_ids = {user_id for result in results for user_id in result.winner_ids + result.loser_ids}
    stored_ratings = await load_ratings(
        context, division, user_ids | {entry.user_id for entry in stored_history}
    )
    # A player's earliest replayed entry holds the rating that they had at first_sequence.
    ratings = stored_ratings | {
        entry.user_id: PlayerRating(entry.rating_before, entry.match_count_before)
        for entry in reversed(stored_history)
    }
    history = [entry for result in results for entry in apply_result(result, ratings)]

    await save_history(context, division, stored_history, history)
    changed_user_ids = [user_id for user_id, rating in ratings.items() if rating != stored_ratings[user_id]]
    rating_rows = [
        ratings[user_id]._asdict() | {"user_id": user_id, "division": division, "updated_at": context.now}
        for user_id in changed_user_ids
    ]
    await upsert_rows(context.session, Rating, rating_rows)
    return changed_user_ids
