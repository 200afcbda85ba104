import pytest

ANDROID_HEADERS = {"User-Agent": "Mozilla/5.0 (Linux; Android 10; K)"}
IPHONE_HEADERS = {"User-Agent": "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)"}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"app_launch_url": None})


def test_link_page_gives_android_an_intent_for_the_app_alone(anonymous_client):
    page = anonymous_client.get("/app/sign-in?token=abc", headers=ANDROID_HEADERS).text

    assert (
        'href="intent://api.tuppence.example/app/sign-in?token=abc'
        '#Intent;scheme=https;package=uk.co.tuppence.app;end"'
    ) in page


@pytest.mark.parametrize("path", ["sign-in?token=abc", "bank-callback"])
def test_link_page_gives_an_iphone_instructions_and_no_custom_scheme(anonymous_client, path):
    page = anonymous_client.get(f"/app/{path}", headers=IPHONE_HEADERS).text

    assert "On an iPhone" in page
    assert "tuppence://" not in page
