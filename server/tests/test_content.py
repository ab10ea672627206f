import gzip
import hashlib
import json

import pytest

from tests.support.processes import build_app


def publish_pack(directory, body, version):
    entry = {
        "name": "duas",
        "version": version,
        "sha256": hashlib.sha256(body).hexdigest(),
        "sizeBytes": len(body),
    }
    (directory / "duas.pack").write_bytes(body)
    (directory / "manifest.json").write_text(json.dumps({"packs": [entry]}))


@pytest.fixture
def client(database_url, tmp_path):
    publish_pack(tmp_path, b'{"duas": [1]}', version=1)
    return build_app(database_url, CONTENT_DIRECTORY=str(tmp_path)).test_client()


def test_pack_matches_its_manifest_entry(client):
    [entry] = client.get("/content/manifest").json["packs"]

    assert hashlib.sha256(client.get("/content/duas").data).hexdigest() == entry["sha256"]


def test_pack_is_compressed_on_request(client):
    response = client.get("/content/duas", headers={"Accept-Encoding": "gzip"})

    assert (response.content_encoding, response.headers["Vary"]) == ("gzip", "Accept-Encoding")
    assert gzip.decompress(response.data) == b'{"duas": [1]}'


@pytest.mark.parametrize("path", ["/content/manifest", "/content/duas"])
def test_current_etag_is_not_modified(client, path):
    etag = client.get(path).headers["ETag"]

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 304


def test_replaced_pack_is_served_without_a_restart(client, tmp_path):
    etag = client.get("/content/duas").headers["ETag"]

    publish_pack(tmp_path, b'{"duas": [1, 2]}', version=2)

    assert client.get("/content/manifest").json["packs"][0]["version"] == 2
    assert client.get("/content/duas", headers={"If-None-Match": etag}).json == {"duas": [1, 2]}


@pytest.mark.parametrize("name", ["unlisted", "duas.pack", "..%2Fduas", "%2E%2E", "duas%00"])
def test_name_that_the_manifest_lacks_is_not_found(client, tmp_path, name):
    (tmp_path / "unlisted.pack").write_text("{}")

    response = client.get(f"/content/{name}")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_missing_pack_file_is_unavailable(client, tmp_path):
    (tmp_path / "duas.pack").unlink()

    assert client.get("/content/duas").json["code"] == "unavailable"


def test_truncated_manifest_is_unavailable(client, tmp_path):
    (tmp_path / "manifest.json").write_text('{"packs": [')

    assert client.get("/content/manifest").json["code"] == "unavailable"
