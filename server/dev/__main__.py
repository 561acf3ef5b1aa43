"""Dev entry point: `python -m dev --help`."""

import argparse
import asyncio
import logging

import psycopg
import uvicorn
from sqlalchemy import make_url

from cutshot.context import Runtime
from cutshot.core.log_config import configure_logging
from cutshot.core.settings import Settings
from cutshot.courts.directory import load_directory
from dev.app import create_dev_app
from dev.database import create_database_if_missing, drop_database, migrate_database
from dev.demo import load_demo_data
from dev.environment import create_dev_integrations, create_dev_settings, get_database_url


async def load_bundled_courts(settings: Settings) -> None:
    runtime = Runtime(settings, create_dev_integrations(settings))
    await load_directory(runtime)
    await runtime.engine.dispose()


def prepare_database(arguments: argparse.Namespace) -> None:
    database_url = get_database_url()
    try:
        if arguments.reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({cause}). "
            "Start it, or set DATABASE_URL to a server on which you can create databases."
        ) from None
    migrate_database(database_url)
    settings = create_dev_settings(database_url)
    asyncio.run(load_bundled_courts(settings))
    if not arguments.empty:
        asyncio.run(load_demo_data(settings))


def run_server(arguments: argparse.Namespace) -> None:
    settings = create_dev_settings(get_database_url(), arguments.port)
    app = create_dev_app(settings, create_dev_integrations(settings))
    uvicorn.run(app, host=arguments.host, port=arguments.port, log_level="warning")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    commands = parser.add_subparsers(required=True)

    prepare_parser = commands.add_parser(
        "prepare", help="create and migrate the database, and load demo data once"
    )
    prepare_parser.add_argument("--empty", action="store_true", help="load no demo data")
    prepare_parser.add_argument("--reset", action="store_true", help="drop the database first")
    prepare_parser.set_defaults(run_command=prepare_database)

    serve_parser = commands.add_parser("serve", help="run the API with stand-in integrations")
    serve_parser.add_argument("--host", default="127.0.0.1")
    serve_parser.add_argument("--port", type=int, default=8000)
    serve_parser.set_defaults(run_command=run_server)

    arguments = parser.parse_args()
    configure_logging(logging.WARNING)
    arguments.run_command(arguments)


if __name__ == "__main__":
    main()
