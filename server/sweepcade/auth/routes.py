"""The sign-in routes."""

from apiflask import APIBlueprint
from authlib.common.urls import add_params_to_uri
from flask import redirect
from werkzeug import Response

from sweepcade.auth.google import (
    GoogleTimeoutError,
    GoogleUnavailableError,
    GrantRefusedError,
    ScopeDeniedError,
)
from sweepcade.auth.redirects import decode_state, encode_state
from sweepcade.auth.schemas import (
    CallbackQuery,
    ExchangeRequest,
    ExchangeResponse,
    GrantRequest,
    RefreshResponse,
    StartQuery,
)
from sweepcade.dependencies import get_dependencies
from sweepcade.errors import POST_ERRORS, RATE_LIMIT_ERRORS, describe_errors

REVOKE_ERRORS = POST_ERRORS | describe_errors(GoogleUnavailableError, GoogleTimeoutError)
REFRESH_ERRORS = REVOKE_ERRORS | describe_errors(GrantRefusedError)
EXCHANGE_ERRORS = REFRESH_ERRORS | describe_errors(ScopeDeniedError)

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.get("/google/start")
@blueprint.input(StartQuery, location="query", arg_name="query")
@blueprint.doc(operation_id="startSignIn", responses={302: "To Google", **RATE_LIMIT_ERRORS})
def start_sign_in(query: StartQuery) -> Response:
    """Redirect the browser to Google's consent page."""
    dependencies = get_dependencies()
    app_url = query.redirect_uri or dependencies.settings.app_redirect_url
    state = encode_state(query.state, app_url, dependencies.settings.app_redirect_urls)
    return redirect(
        dependencies.google.build_authorization_url(state, query.code_challenge, query.login_hint)
    )


@blueprint.get("/google/callback")
@blueprint.input(CallbackQuery, location="query", arg_name="query")
@blueprint.doc(operation_id="forwardCallback", responses={302: "To the app", **RATE_LIMIT_ERRORS})
def forward_callback(query: CallbackQuery) -> Response:
    """Redirect the browser to the app with Google's code or error."""
    app_state, app_url = decode_state(query.state, get_dependencies().settings.app_redirect_urls)
    result = {"code": query.code} if query.code else {"error": query.error}
    return redirect(add_params_to_uri(app_url, {"state": app_state, **result}))


@blueprint.post("/google/exchange")
@blueprint.input(ExchangeRequest, arg_name="body")
@blueprint.output(ExchangeResponse)
@blueprint.doc(operation_id="exchangeCode", responses=EXCHANGE_ERRORS)
def exchange_code(body: ExchangeRequest) -> ExchangeResponse:
    """Exchange an authorization code for an access token and a refresh handle."""
    dependencies = get_dependencies()
    tokens = dependencies.google.exchange_code(body.code, body.code_verifier)
    return ExchangeResponse(
        access_token=tokens.access_token,
        expires_in_seconds=tokens.expires_in,
        refresh_handle=dependencies.grants.create_grant(tokens.refresh_token),
    )


@blueprint.post("/google/refresh")
@blueprint.input(GrantRequest, arg_name="body")
@blueprint.output(RefreshResponse)
@blueprint.doc(operation_id="refreshAccessToken", responses=REFRESH_ERRORS)
def refresh_access_token(body: GrantRequest) -> RefreshResponse:
    """Get a new access token for a refresh handle."""
    dependencies = get_dependencies()
    refresh_token = dependencies.grants.find_refresh_token(body.refresh_handle)
    if refresh_token is None:
        raise GrantRefusedError
    tokens = dependencies.google.refresh_tokens(refresh_token)
    rotated_token = None if tokens.refresh_token == refresh_token else tokens.refresh_token
    dependencies.grants.renew_grant(body.refresh_handle, rotated_token)
    return RefreshResponse(access_token=tokens.access_token, expires_in_seconds=tokens.expires_in)


@blueprint.post("/revoke")
@blueprint.input(GrantRequest, arg_name="body")
@blueprint.output({}, status_code=204, description="The grant no longer exists")
@blueprint.doc(operation_id="revokeGrant", responses=REVOKE_ERRORS)
def revoke_grant(body: GrantRequest) -> str:
    """Revoke a grant at Google and delete it. Safe to repeat."""
    dependencies = get_dependencies()
    refresh_token = dependencies.grants.find_refresh_token(body.refresh_handle)
    if refresh_token is not None:
        dependencies.google.revoke_token(refresh_token)
        dependencies.grants.delete_grant(body.refresh_handle)
    return ""
