"""Entry point for `celery --app sweepcade.worker`."""

from sweepcade.jobs import create_celery_app
from sweepcade.settings import JobSettings, load_settings

app = create_celery_app(load_settings(JobSettings))
