"""What Android and iOS need to hand the https sign-in redirect to the signed app only."""

from apiflask import APIBlueprint, abort
from flask import Response, jsonify, render_template

from sweepcade.dependencies import get_dependencies

APPLICATION_ID = "com.sweepcade.app"

blueprint = APIBlueprint("app_links", __name__, enable_openapi=False)


@blueprint.get("/.well-known/assetlinks.json")
def get_android_asset_links() -> Response:
    fingerprints = get_dependencies().settings.android_cert_fingerprints
    if not fingerprints:
        abort(404, "ANDROID_CERT_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": APPLICATION_ID,
        "sha256_cert_fingerprints": fingerprints,
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])


@blueprint.get("/.well-known/apple-app-site-association")
def get_apple_site_association() -> Response:
    team_id = get_dependencies().settings.apple_team_id
    if team_id is None:
        abort(404, "APPLE_TEAM_ID is not set")
    return jsonify({"webcredentials": {"apps": [f"{team_id}.{APPLICATION_ID}"]}})


@blueprint.get("/app/oauth")
def get_fallback_page() -> str:
    """Shown only when the browser does not hand the redirect to the app."""
    return render_template("open_app.html")
