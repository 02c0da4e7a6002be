"""The production worker, with mail printed instead of sent."""

from dev.mailer import PrintingMailer
from dev.settings import load_development_settings
from lotlane.jobs import create_celery_app

app = create_celery_app(load_development_settings(), PrintingMailer())
