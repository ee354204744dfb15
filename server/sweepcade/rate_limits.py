"""Rate limits per client and route."""

import hmac
from ipaddress import IPv6Address, IPv6Network

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from sweepcade.auth import routes as auth_routes
from sweepcade.settings import WebSettings
from sweepcade.telemetry import routes as telemetry_routes

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64
STORAGE_TIMEOUT_SECONDS = 1


def register_rate_limits(app: Flask, settings: WebSettings) -> None:
    secret_key = settings.secret_key.get_secret_value().encode()

    def get_client_key() -> str:
        """Return a keyed hash, so that the limiter's storage and log hold no address."""
        network = get_client_network(get_remote_address())
        return hmac.new(secret_key, network.encode(), "sha256").hexdigest()

    limiter = Limiter(
        get_client_key,
        app=app,
        headers_enabled=True,
        in_memory_fallback_enabled=True,
        storage_options={
            "socket_connect_timeout": STORAGE_TIMEOUT_SECONDS,
            "socket_timeout": STORAGE_TIMEOUT_SECONDS,
        },
        storage_uri=settings.rate_limit_storage_url,
    )
    limiter.limit(settings.auth_rate_limit)(auth_routes.blueprint)
    limiter.limit(settings.telemetry_rate_limit)(telemetry_routes.blueprint)


def get_client_network(client_address: str) -> str:
    """Return the /64 of an IPv6 `client_address`, as one subscriber holds all of it."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
