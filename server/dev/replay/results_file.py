"""The format of a results file."""

from pathlib import Path
from typing import Literal, Self

from pydantic import BaseModel, Field, ValidationError, model_validator

from cutshot.rules.formats import EventFormat, FinalFormat, TiebreakPreset


class ReplayError(Exception):
    pass


class RecordedMatch(BaseModel):
    winner: str
    loser: str
    outcome: Literal["played", "retired", "forfeit"] = "played"
    # Each item is (winner's points, loser's points).
    sets: list[tuple[int, int]] = Field(default_factory=list)


class ResultsFile(BaseModel):
    name: str = "Replay"
    format: Literal[EventFormat.SINGLE_ELIMINATION, EventFormat.DOUBLE_ELIMINATION, EventFormat.ROUND_ROBIN]
    third_place_match: bool = False
    final_format: FinalFormat = FinalFormat.GRAND_FINAL
    tiebreak: TiebreakPreset = TiebreakPreset.USAV
    # In seed order.
    teams: list[str]
    # In playing order.
    matches: list[RecordedMatch]

    @model_validator(mode="after")
    def validate_team_names(self) -> Self:
        if len(set(self.teams)) != len(self.teams):
            raise ValueError("teams contains a name twice")
        for number, match in enumerate(self.matches, start=1):
            if unknown_names := {match.winner, match.loser} - set(self.teams):
                raise ValueError(f"match {number} names {sorted(unknown_names)}, which teams does not list")
        return self


def read_results_file(path: Path) -> ResultsFile:
    try:
        return ResultsFile.model_validate_json(path.read_text("utf-8-sig"))
    except (OSError, UnicodeDecodeError) as error:
        raise ReplayError(f"cannot read the file: {error}") from error
    except ValidationError as error:
        reasons = (" ".join([*map(str, item["loc"]), item["msg"]]) for item in error.errors())
        raise ReplayError(f"not a results file: {'; '.join(reasons)}") from error
