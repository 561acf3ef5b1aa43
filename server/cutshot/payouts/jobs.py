from cutshot.context import Job
from cutshot.payouts.transfers import send_due_payouts

JOBS: list[Job] = [send_due_payouts]
