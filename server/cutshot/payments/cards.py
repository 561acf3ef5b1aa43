"""Saved cards. The processor holds the card; a row holds its token and what the app shows of it."""

from uuid import UUID

from sqlalchemy import delete, select, update

from cutshot.context import Context, Runtime
from cutshot.core.errors import ConflictError, NotFoundError
from cutshot.payments.models import Payment, RemovedCard, SavedCard
from cutshot.payments.processing import claim_due_rows, get_processor_or_raise, suppress_processor_outage
from cutshot.users.models import User

MAX_SAVED_CARDS = 10


class TooManyCardsError(ConflictError):
    code = "too_many_cards"


class CardNotFoundError(NotFoundError):
    code = "card_not_found"


async def list_cards(context: Context, user_id: UUID) -> list[SavedCard]:
    """Return the default card first, then the newest."""
    statement = (
        select(SavedCard)
        .filter_by(user_id=user_id)
        .order_by(SavedCard.is_default.desc(), SavedCard.created_at.desc(), SavedCard.id)
        .execution_options(populate_existing=True)
    )
    return list(await context.session.scalars(statement))


async def lock_cards(context: Context, user_id: UUID) -> list[SavedCard]:
    # Lock the user row so that concurrent changes leave exactly one default card.
    await context.session.execute(select(User.id).filter_by(id=user_id).with_for_update(key_share=True))
    return await list_cards(context, user_id)


async def find_default_card(context: Context, user_id: UUID) -> SavedCard | None:
    return await context.session.scalar(select(SavedCard).filter_by(user_id=user_id, is_default=True))


def get_card_or_raise(cards: list[SavedCard], card_id: UUID) -> SavedCard:
    for card in cards:
        if card.id == card_id:
            return card
    raise CardNotFoundError(f"card_id={card_id} is not one of the user's cards")


async def save_card(context: Context, user_id: UUID, payment_method_id: str) -> SavedCard:
    """Save a tokenized card. A card number that is already saved is replaced, keeping its row."""
    if len(await list_cards(context, user_id)) >= MAX_SAVED_CARDS:
        raise TooManyCardsError(f"user_id={user_id} has {MAX_SAVED_CARDS} cards", limit=MAX_SAVED_CARDS)
    await context.commit()
    card = await get_processor_or_raise(context).save_card(user_id, payment_method_id)

    cards = await lock_cards(context, user_id)
    saved_card = next((other for other in cards if other.fingerprint == card.fingerprint), None)
    if saved_card is None:
        saved_card = SavedCard(
            user_id=user_id, fingerprint=card.fingerprint, is_default=not cards, created_at=context.now
        )
        context.session.add(saved_card)
    elif saved_card.payment_method_id != payment_method_id:
        queue_detachment(context, saved_card)
    saved_card.payment_method_id = payment_method_id
    saved_card.brand = card.brand
    saved_card.last_digits = card.last_digits
    saved_card.expiry_month = card.expiry_month
    saved_card.expiry_year = card.expiry_year
    await context.session.flush()
    return saved_card


async def set_default_card(context: Context, user_id: UUID, card_id: UUID) -> None:
    cards = await lock_cards(context, user_id)
    default_card = get_card_or_raise(cards, card_id)
    for card in cards:
        card.is_default = card is default_card


async def remove_card(context: Context, user_id: UUID, card_id: UUID) -> None:
    cards = await lock_cards(context, user_id)
    card = get_card_or_raise(cards, card_id)
    cards.remove(card)
    if cards:
        cards[0].is_default = True
    queue_detachment(context, card)
    await context.session.delete(card)


def queue_detachment(context: Context, card: SavedCard) -> None:
    context.session.add(RemovedCard(payment_method_id=card.payment_method_id, process_at=context.now))


async def detach_removed_cards(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        async for card in claim_due_rows(context, RemovedCard):
            with suppress_processor_outage(removed_card_id=card.id):
                await get_processor_or_raise(context).detach_card(card.payment_method_id)
                await context.session.execute(delete(RemovedCard).filter_by(id=card.id))


async def remove_user_data(context: Context, user_id: UUID) -> None:
    """Remove the user's cards, and keep the payments without their payer or card."""
    for card in await lock_cards(context, user_id):
        queue_detachment(context, card)
        await context.session.delete(card)
    await context.session.execute(
        update(Payment)
        .filter_by(user_id=user_id)
        .values(user_id=None, payment_method_id="", card_brand=None, card_last_digits=None)
    )
