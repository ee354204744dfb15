"""Carries the choice of app URL through Google in `state`, so that the server stores nothing.

The first configured URL leaves `state` unchanged; any other appends `~<index>`. A forged index
can therefore only select another configured URL.
"""

from apiflask import abort

INDEX_SEPARATOR = "~"


def encode_state(app_state: str, app_url: str, allowed_urls: list[str]) -> str:
    if app_url not in allowed_urls:
        abort(422, "redirect_uri: Not a configured app URL")
    index = allowed_urls.index(app_url)
    return f"{app_state}{INDEX_SEPARATOR}{index}" if index else app_state


def decode_state(state: str, allowed_urls: list[str]) -> tuple[str, str]:
    """Return the `app_state` and `app_url` that `encode_state` received."""
    app_state, _, index_text = state.partition(INDEX_SEPARATOR)
    index = int(index_text or 0)
    if index >= len(allowed_urls):
        abort(422, "state: Does not select a configured app URL")
    return app_state, allowed_urls[index]
