import re

import pytest

from tests.support.processes import build_app


@pytest.fixture(scope="module")
def client(database_url):
    """The database does not exist, so a page that looked up a room would fail."""
    url = database_url.set(database=f"{database_url.database}_missing")
    return build_app(url, PLAY_STORE_URL="https://play.example/?id=a&hl=tr").test_client()


@pytest.mark.parametrize("text", ["K7M2PQ", "k7m-2pq", "K7M2PQ.", "K7M2PQ/"])
def test_page_shows_the_code_and_the_app_link(client, text):
    page = client.get(f"/join/{text}").text

    assert ">K7M2PQ<" in page
    assert 'href="halka://join/K7M2PQ"' in page


@pytest.mark.parametrize(
    ("accept_language", "expected_label"),
    [
        ("tr-TR,en;q=0.8", "Halka’da aç"),
        ("en-GB,tr;q=0.8", "Open in Halka"),
        ("de-DE,tr;q=0.5", "Halka’da aç"),
        ("de-DE", "Open in Halka"),
        ("", "Halka’da aç"),
    ],
)
def test_language_follows_the_browser(client, accept_language, expected_label):
    response = client.get("/join/K7M2PQ", headers={"Accept-Language": accept_language})

    assert expected_label in response.text


def test_only_outside_address_is_the_configured_store_link(client):
    page = client.get("/join/K7M2PQ").text

    assert re.findall(r'https?://[^"]+', page) == ["https://play.example/?id=a&amp;hl=tr"]


def test_policy_forbids_scripts_and_referrers(client):
    headers = client.get("/join/K7M2PQ").headers

    assert headers["Content-Security-Policy"].startswith("default-src 'none'; style-src 'self';")
    assert headers["Referrer-Policy"] == "no-referrer"


def test_linked_assets_exist(client):
    paths = re.findall(r'href="(/[^"]+)"', client.get("/join/K7M2PQ").text)

    assert [client.head(path).status_code for path in paths] == [200, 200]


@pytest.mark.parametrize("text", ["", "K7M", "<script>"])
def test_malformed_code_gets_an_explanation_and_is_not_echoed(client, text):
    response = client.get(f"/join/{text}", headers={"Accept-Language": "en"})

    assert response.status_code == 404
    assert "This link looks incomplete" in response.text
    assert "<script" not in response.text.lower()
