"""The worker application: `celery -A lotlane.worker worker --beat`."""

from lotlane.core.settings import Settings, load_settings
from lotlane.jobs import create_celery_app

app = create_celery_app(load_settings(Settings))
