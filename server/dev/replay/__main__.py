"""`python -m dev.replay [--live] FILE...` prints one line of JSON per file."""

import argparse
import asyncio
import json
import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import httpx
import psycopg

from cutshot.core.clock import Clock, SystemClock
from cutshot.core.log_config import configure_logging
from dev.app import create_dev_app
from dev.database import create_scratch_database
from dev.environment import create_dev_integrations, create_dev_settings
from dev.replay.results_file import ReplayError, ResultsFile, read_results_file
from dev.replay.tournament import TournamentReplay

DEFAULT_API_PORT = 8000
REQUEST_TIMEOUT_SECONDS = 30

ResultsFiles = list[tuple[Path, ResultsFile]]


@contextmanager
def exit_on_error(path: Path) -> Iterator[None]:
    try:
        yield
    except ReplayError as error:
        raise SystemExit(f"{path}: {error}") from None


async def replay_files(
    files: ResultsFiles, client: httpx.AsyncClient, clock: Clock, *, is_live: bool
) -> None:
    for path, results in files:
        with exit_on_error(path):
            standings = await TournamentReplay(results, client, clock, is_live).run_tournament()
        print(json.dumps(standings, ensure_ascii=False), flush=True)


async def replay_on_dev_server(files: ResultsFiles) -> None:
    server_url = f"http://127.0.0.1:{os.environ.get('API_PORT') or DEFAULT_API_PORT}"
    async with httpx.AsyncClient(
        base_url=server_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
    ) as client:
        await replay_files(files, client, SystemClock(), is_live=True)


async def replay_in_process(files: ResultsFiles, database_url: str) -> None:
    settings = create_dev_settings(database_url)
    integrations = create_dev_integrations(settings)
    app = create_dev_app(settings, integrations)
    try:
        async with httpx.AsyncClient(
            transport=httpx.ASGITransport(app), base_url="http://localhost"
        ) as client:
            await replay_files(files, client, integrations.clock, is_live=False)
    finally:
        await app.state.runtime.wait_for_background_tasks()
        await app.state.runtime.engine.dispose()
        await integrations.payment_processor.close_connections()


def main() -> None:
    parser = argparse.ArgumentParser(prog="npm run -s replay --")
    parser.add_argument("--live", action="store_true", help="play slowly against the running dev server")
    parser.add_argument("paths", metavar="FILE", type=Path, nargs="+")
    arguments = parser.parse_args()
    configure_logging(logging.WARNING)
    files = []
    for path in arguments.paths:
        with exit_on_error(path):
            files.append((path, read_results_file(path)))

    try:
        if arguments.live:
            asyncio.run(replay_on_dev_server(files))
        else:
            with create_scratch_database("replay") as database_url:
                asyncio.run(replay_in_process(files, database_url))
    except httpx.TransportError as error:
        raise SystemExit(f"Cannot reach the dev server ({error}). Start it with `npm run dev`.") from None
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Cannot use PostgreSQL ({cause}). Start it, or set DATABASE_URL.") from None


if __name__ == "__main__":
    main()
