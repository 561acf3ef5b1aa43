"""Single-use codes and links that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, select

from cutshot.auth.models import SignInChallenge
from cutshot.context import Context
from cutshot.core.errors import InvalidInputError, RateLimitedError
from cutshot.integrations.mail import Email, MailUnavailableError
from cutshot.users.models import User
from cutshot.users.service import get_or_create_user

CHALLENGE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
MAX_EMAILS_PER_ADDRESS = 5


class WrongCodeError(InvalidInputError):
    code = "wrong_code"
    commits_transaction = True


class SignInExpiredError(InvalidInputError):
    code = "sign_in_expired"


def hash_secret(context: Context, value: str) -> str:
    key = context.settings.session_secret.get_secret_value()
    return hmac.new(key.encode(), value.encode(), "sha256").hexdigest()


async def enforce_rate_limit(context: Context, condition: ColumnElement[bool], limit: int) -> None:
    email_count = await context.session.scalar(
        select(func.count()).where(condition, SignInChallenge.expires_at > context.now)
    )
    if email_count is not None and email_count >= limit:
        raise RateLimitedError(f"reached limit={limit} sign-in emails per {CHALLENGE_LIFETIME}", limit=limit)


async def send_sign_in_email(context: Context, email: str, client_address: str) -> None:
    client_hash = hash_secret(context, client_address)
    # Serialize requests per address, so that concurrent ones cannot exceed its limit.
    await context.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
    await enforce_rate_limit(context, SignInChallenge.email == email, MAX_EMAILS_PER_ADDRESS)
    await enforce_rate_limit(
        context, SignInChallenge.client_hash == client_hash, context.settings.sign_in_emails_per_client
    )

    code = f"{secrets.randbelow(1_000_000):06d}"
    link_token = secrets.token_urlsafe()
    challenge = SignInChallenge(
        email=email,
        client_hash=client_hash,
        code_hash=hash_secret(context, code),
        link_token_hash=hash_secret(context, link_token),
        expires_at=context.now + CHALLENGE_LIFETIME,
    )
    context.session.add(challenge)
    # Release the database connection before waiting for the SMTP server.
    await context.commit()
    try:
        await context.integrations.mailer.send_email(
            Email(
                recipient=email,
                subject=f"{code} is your Cutshot code",
                body=f"Tap the link on your phone, or type {code} in the app. "
                "It works once, for 10 minutes. If you didn’t ask to sign in, you can ignore this email.",
                action_label="Sign in to Cutshot",
                action_url=f"{context.settings.public_url}/sign-in/{link_token}",
            )
        )
    except MailUnavailableError:
        await context.session.delete(challenge)
        await context.commit()
        raise


async def lock_usable_challenge(context: Context, condition: ColumnElement[bool]) -> SignInChallenge:
    challenge = await context.session.scalar(
        select(SignInChallenge)
        .where(condition)
        .order_by(SignInChallenge.id.desc())
        .limit(1)
        .with_for_update()
    )
    if (
        challenge is None
        or challenge.is_redeemed
        or challenge.expires_at <= context.now
        or challenge.failed_attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise SignInExpiredError("the sign-in code or link is unknown, expired, redeemed or out of attempts")
    return challenge


async def redeem_code(context: Context, email: str, code: str) -> User:
    challenge = await lock_usable_challenge(context, SignInChallenge.email == email)
    if not hmac.compare_digest(challenge.code_hash, hash_secret(context, code)):
        challenge.failed_attempt_count += 1
        raise WrongCodeError(
            "code does not match the latest sign-in email",
            remaining_attempt_count=MAX_ATTEMPT_COUNT - challenge.failed_attempt_count,
        )
    challenge.is_redeemed = True
    return await get_or_create_user(context, email)


async def redeem_link(context: Context, link_token: str) -> User:
    link_token_hash = hash_secret(context, link_token)
    challenge = await lock_usable_challenge(context, SignInChallenge.link_token_hash == link_token_hash)
    challenge.is_redeemed = True
    return await get_or_create_user(context, challenge.email)


async def delete_challenges(context: Context, email: str) -> None:
    await context.session.execute(delete(SignInChallenge).where(SignInChallenge.email == email))


async def delete_expired_challenges(context: Context) -> None:
    await context.session.execute(delete(SignInChallenge).where(SignInChallenge.expires_at <= context.now))
