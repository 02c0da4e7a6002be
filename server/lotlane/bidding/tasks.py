from lotlane.bidding.closing import close_expired_lots
from lotlane.core.jobs import Job

JOBS = [Job(close_expired_lots, interval_sec=1)]
