from lotlane.core.jobs import Job
from lotlane.mail.delivery import send_pending_mail

JOBS = [Job(send_pending_mail, interval_sec=2)]
