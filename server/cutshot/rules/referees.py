"""Referees of bracket matches. Unlike a pool match, a bracket match does not wait for its referee."""

from collections import Counter, defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from cutshot.rules.scheduling import Slot


@dataclass(frozen=True, slots=True)
class RefereedMatch:
    """An unfinished bracket match."""

    match_id: UUID
    slot: Slot
    entry_ids: Sequence[UUID]
    referee_id: UUID | None
    has_started: bool
    # The match that its loser plays next.
    loser_match_id: UUID | None


class RefereeAssignment(NamedTuple):
    """An entry, or the loser of an unfinished match, or neither for a self-officiated match."""

    entry_id: UUID | None = None
    loser_of_match_id: UUID | None = None


def assign_bracket_referees(
    matches: Sequence[RefereedMatch],
    last_loser_by_court: Mapping[int, UUID],
    duty_counts: Counter[UUID],
    withdrawn_ids: Collection[UUID],
) -> dict[UUID, RefereeAssignment]:
    """Assign the loser of the previous match on the court, or else an entry that is waiting to play."""
    ordered_matches = sorted(matches, key=lambda match: (not match.has_started, match.slot.start_at))
    slot_by_match = {match.match_id: match.slot for match in matches}
    next_start_by_entry: dict[UUID, datetime] = {}
    for match in reversed(ordered_matches):
        next_start_by_entry.update(dict.fromkeys(match.entry_ids, match.slot.start_at))
    duty_slots: defaultdict[UUID, list[Slot]] = defaultdict(list)
    previous_by_court: dict[int, RefereedMatch] = {}
    reserved_ids = set(last_loser_by_court.values())

    def is_entry_free(entry_id: UUID, slot: Slot) -> bool:
        if entry_id in withdrawn_ids or next_start_by_entry.get(entry_id, slot.end_at) < slot.end_at:
            return False
        return all(
            duty.end_at <= slot.start_at or duty.start_at >= slot.end_at for duty in duty_slots[entry_id]
        )

    def choose_referee(match: RefereedMatch) -> RefereeAssignment:
        slot = match.slot
        if previous := previous_by_court.get(slot.court_number):
            loser_slot = slot_by_match.get(previous.loser_match_id) if previous.loser_match_id else None
            is_loser_free = not loser_slot or loser_slot.start_at >= slot.end_at
            return RefereeAssignment(loser_of_match_id=previous.match_id if is_loser_free else None)
        for entry_id in (last_loser_by_court.get(slot.court_number), match.referee_id):
            if entry_id and is_entry_free(entry_id, slot):
                return RefereeAssignment(entry_id)
        waiting_ids = (
            entry_id
            for entry_id in next_start_by_entry
            if entry_id not in reserved_ids and is_entry_free(entry_id, slot)
        )
        return RefereeAssignment(min(waiting_ids, key=duty_counts.__getitem__, default=None))

    assignments = {}
    for match in ordered_matches:
        assignment = RefereeAssignment(match.referee_id) if match.has_started else choose_referee(match)
        assignments[match.match_id] = assignment
        previous_by_court[match.slot.court_number] = match
        if assignment.entry_id:
            duty_slots[assignment.entry_id].append(match.slot)
    return assignments
