"""Valid inputs that tests vary."""

CODE = "4/sample-authorization-code"
ACCESS_TOKEN = "ya29.sample-access-token"
REFRESH_TOKEN = "1//sample-refresh-token"
ID_TOKEN = "sample-id-token"
CLIENT_SECRET = "sample-client-secret"
EMAIL_ADDRESS = "player@inbox.example"
APP_URL = "https://sweepcade.example/app/oauth"
MODIFY_SCOPE = "https://www.googleapis.com/auth/gmail.modify"
SETTINGS_SCOPE = "https://www.googleapis.com/auth/gmail.settings.basic"

ENVIRONMENT = {
    "SECRET_KEY": "sample-secret-key-of-32-characters",
    "PUBLIC_URL": "https://sweepcade.example",
    "APP_REDIRECT_URL": APP_URL,
    "GOOGLE_CLIENT_ID": "sample-client-id",
    "GOOGLE_CLIENT_SECRET": CLIENT_SECRET,
}

START_QUERY = {"state": "app-state", "code_challenge": "c" * 43, "code_challenge_method": "S256"}
EXCHANGE_BODY = {"code": CODE, "codeVerifier": "v" * 43}
USAGE_BODY = {"counters": [{"name": "app_opened", "value": 1}]}
CRASH_BODY = {
    "errorClass": "TypeError",
    "frames": [{"line": 1, "column": 4821}, {"line": 1, "column": 977}],
    "appVersion": "1.0.0",
    "platform": "android",
    "breadcrumbs": ["app_opened", "archive_submitted"],
}

GOOGLE_REFRESH_RESPONSE = {
    "access_token": ACCESS_TOKEN,
    "expires_in": 3599,
    "scope": f"openid {SETTINGS_SCOPE} {MODIFY_SCOPE}",
    "token_type": "Bearer",
    "id_token": ID_TOKEN,
}
GOOGLE_EXCHANGE_RESPONSE = {**GOOGLE_REFRESH_RESPONSE, "refresh_token": REFRESH_TOKEN}
