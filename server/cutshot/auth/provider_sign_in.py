"""Sign-in with Apple or Google. An identity is keyed by its provider and subject."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete, func, select, update

from cutshot.auth.models import ProviderIdentity
from cutshot.auth.schemas import ProviderSignIn
from cutshot.context import Context, Runtime
from cutshot.core.schemas import collapse_whitespace
from cutshot.integrations.identity import IdentityProviderUnavailableError, ProviderName, VerifiedIdentity
from cutshot.users.models import User
from cutshot.users.service import create_user_without_email, get_or_create_user

MAX_DISPLAY_NAME_LENGTH = 60


async def get_or_create_identity_user(
    context: Context, provider_name: ProviderName, identity: VerifiedIdentity
) -> User:
    # Serialize first sign-ins of one subject, so that they create one account.
    await context.session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(identity.subject, 0)))
    )
    if stored_identity := await context.session.get(ProviderIdentity, (provider_name, identity.subject)):
        return await context.session.get_one(User, stored_identity.user_id)
    if identity.email:
        user = await get_or_create_user(context, identity.email)
    else:
        user = await create_user_without_email(context)
    context.session.add(ProviderIdentity(provider=provider_name, subject=identity.subject, user_id=user.id))
    return user


async def store_refresh_token(
    runtime: Runtime, provider_name: ProviderName, subject: str, authorization_code: str
) -> None:
    provider = runtime.integrations.identity_providers[provider_name]
    refresh_token = await provider.fetch_refresh_token(authorization_code)
    async with runtime.open_context() as context:
        await context.session.execute(
            update(ProviderIdentity)
            .where(ProviderIdentity.provider == provider_name, ProviderIdentity.subject == subject)
            .values(refresh_token=refresh_token)
        )


async def redeem_id_token(context: Context, request: ProviderSignIn) -> User:
    provider = context.integrations.identity_providers.get(request.provider)
    if provider is None:
        raise IdentityProviderUnavailableError(f"provider={request.provider} is not configured")
    identity = await provider.verify_token(request.id_token, request.nonce)
    user = await get_or_create_identity_user(context, request.provider, identity)
    if request.display_name and not user.is_profile_complete:
        user.display_name = collapse_whitespace(request.display_name)[:MAX_DISPLAY_NAME_LENGTH]
    if request.authorization_code:
        context.run_in_background(
            partial(
                store_refresh_token,
                context.runtime,
                request.provider,
                identity.subject,
                request.authorization_code,
            )
        )
    return user


async def remove_user_data(context: Context, user_id: UUID) -> None:
    """Delete the user's identities. A failure to revoke a token at its provider is only logged."""
    rows = await context.session.execute(
        delete(ProviderIdentity)
        .where(ProviderIdentity.user_id == user_id)
        .returning(ProviderIdentity.provider, ProviderIdentity.refresh_token)
    )
    for provider_name, refresh_token in rows:
        provider = context.integrations.identity_providers.get(provider_name)
        if provider and refresh_token:
            context.run_in_background(partial(provider.revoke_token, refresh_token))
