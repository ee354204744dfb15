"""Google's token and revocation endpoints, on a loopback port."""

from threading import Thread

from flask import Flask, request
from werkzeug.serving import make_server

from tests.support.samples import GOOGLE_EXCHANGE_RESPONSE, GOOGLE_REFRESH_RESPONSE


class FakeGoogle:
    """Grants every request, unless `response` is set to a Flask return value."""

    def __init__(self):
        self.forms_by_endpoint = {"token": [], "revoke": []}
        self.response = None
        self.on_request = lambda: None
        app = Flask(__name__)
        app.post("/<endpoint>")(self._handle_request)
        self._server = make_server("127.0.0.1", 0, app, threaded=True)
        self.environment = {
            "GOOGLE_TOKEN_URL": f"http://127.0.0.1:{self._server.port}/token",
            "GOOGLE_REVOCATION_URL": f"http://127.0.0.1:{self._server.port}/revoke",
        }
        Thread(target=self._server.serve_forever, kwargs={"poll_interval": 0.01}).start()

    def stop_server(self):
        self._server.shutdown()
        self._server.server_close()

    def _handle_request(self, endpoint):
        self.forms_by_endpoint[endpoint].append(request.form.to_dict())
        self.on_request()
        if self.response is not None:
            return self.response
        if endpoint == "revoke":
            return {}
        is_exchange = request.form["grant_type"] == "authorization_code"
        return GOOGLE_EXCHANGE_RESPONSE if is_exchange else GOOGLE_REFRESH_RESPONSE
