from cutshot.context import Job

JOBS: list[Job] = []
