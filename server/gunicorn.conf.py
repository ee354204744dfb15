"""Production settings. Override them with flags or with GUNICORN_CMD_ARGS."""

import os

from sweepcade.logs import LOGGING_CONFIG

wsgi_app = "sweepcade.wsgi:app"

# A missing setting then stops the master process before it forks a worker.
preload_app = True

workers = int(os.environ.get("WEB_CONCURRENCY", "2"))

# Sign-in requests spend most of their time waiting for Google.
threads = 16

logconfig_dict = LOGGING_CONFIG

# Method, path, status and duration: no client address and no query string.
access_log_format = "%(m)s %(U)s %(s)s %(M)sms"

# Instances on one host would share the default socket path.
control_socket_disable = True
