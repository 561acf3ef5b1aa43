from cutshot.core.schemas import ApiModel


class DeletionCheck(ApiModel):
    """`open_event_count` above 0 prevents deletion. `unsent_payout_cents` is forfeited by it."""

    open_event_count: int
    unsent_payout_cents: int


class ContactResponse(ApiModel):
    email: str
