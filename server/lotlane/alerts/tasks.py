from lotlane.core.jobs import Job

JOBS: list[Job] = []
