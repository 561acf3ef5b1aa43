from cutshot.context import Job
from cutshot.payments.cards import detach_removed_cards
from cutshot.payments.refunds import send_due_refunds

JOBS: list[Job] = [send_due_refunds, detach_removed_cards]
