"""Operator commands: `python -m cutshot.cli --help`."""

import argparse
import asyncio

from sqlalchemy.ext.asyncio import AsyncSession

from cutshot.core.database import create_database_engine
from cutshot.core.settings import DatabaseSettings
from cutshot.users import roles, service
from cutshot.users.models import Role


async def grant_role(email: str, role: Role) -> None:
    engine = create_database_engine(DatabaseSettings())
    try:
        async with AsyncSession(engine) as session, session.begin():
            user = await service.find_user_by_email(session, email)
            if user is None:
                raise SystemExit(f"No account has email={email!r}. Sign in with it once, then retry.")
            roles.grant_role(user, role)
    finally:
        await engine.dispose()
    print(f"Granted role={role} to email={email!r}.")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m cutshot.cli")
    commands = parser.add_subparsers(required=True)
    grant_parser = commands.add_parser("grant-role", help="give a role to an existing account")
    grant_parser.add_argument("email")
    grant_parser.add_argument("role", type=Role, choices=[Role.ADMIN, Role.ORGANIZER])
    arguments = parser.parse_args()
    asyncio.run(grant_role(arguments.email, arguments.role))


if __name__ == "__main__":
    main()
