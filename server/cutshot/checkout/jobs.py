from cutshot.checkout.charges import settle_due_payments
from cutshot.context import Job

JOBS: list[Job] = [settle_due_payments]
