import pytest

FINGERPRINTS = [":".join(["AB"] * 32), ":".join(["0C"] * 32)]


def test_android_links_name_the_signing_certificates(create_client):
    client = create_client(ANDROID_CERT_FINGERPRINTS=", ".join(FINGERPRINTS).lower())

    assert client.get("/.well-known/assetlinks.json").json == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "com.sweepcade.app",
                "sha256_cert_fingerprints": FINGERPRINTS,
            },
        }
    ]


def test_apple_association_names_the_team_and_the_app(create_client):
    client = create_client(APPLE_TEAM_ID="ABCDE12345")

    assert client.get("/.well-known/apple-app-site-association").json == {
        "webcredentials": {"apps": ["ABCDE12345.com.sweepcade.app"]}
    }


@pytest.mark.parametrize("file_name", ["assetlinks.json", "apple-app-site-association"])
def test_association_is_absent_until_configured(client, file_name):
    assert client.get(f"/.well-known/{file_name}").status_code == 404


def test_fallback_page_gives_the_next_step_without_the_code(client):
    page = client.get("/app/oauth?code=sample-code").text

    assert "Open Sweepcade and connect again" in page
    assert "sample-code" not in page
