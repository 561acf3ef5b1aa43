from cutshot.auth import email_sign_in, sessions
from cutshot.context import Job, Runtime


async def delete_expired_credentials(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        await email_sign_in.delete_expired_challenges(context)
        await sessions.revoke_expired_sessions(context)


JOBS: list[Job] = [delete_expired_credentials]
