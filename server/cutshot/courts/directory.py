"""The bundled North Carolina directory. docs/data-credits.md names its sources."""

from functools import cache
from pathlib import Path
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert

from cutshot.context import Runtime
from cutshot.courts.models import Court
from cutshot.courts.schemas import CourtInput

DIRECTORY_PATH = Path(__file__).with_name("courts.json")


class DirectoryCourt(CourtInput):
    id: UUID


@cache
def read_directory() -> list[DirectoryCourt]:
    return TypeAdapter(list[DirectoryCourt]).validate_json(DIRECTORY_PATH.read_bytes())


async def load_directory(runtime: Runtime) -> None:
    """Insert the bundled courts that the database lacks. An existing row keeps its edits."""
    rows = [dict(court) for court in read_directory()]
    async with runtime.open_context() as context:
        await context.session.execute(insert(Court).values(rows).on_conflict_do_nothing())
