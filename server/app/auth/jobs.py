from app.jobs import Job

JOBS: list[Job] = []
