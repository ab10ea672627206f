import subprocess
import sys
from contextlib import closing

import pytest
import requests

from halka.config import SERVER_DIRECTORY, read_settings
from tests.support.api import Participant, get_body, get_refusal
from tests.support.processes import TIMEOUT_SECONDS, build_app, build_environment, run_server
from tests.support.sockets import RoomSocket

PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.fixture(scope="module")
def proxied_server(database_url):
    with run_server(
        database_url,
        TRUSTED_PROXY_COUNT="1",
        FAILED_JOIN_LIMIT="1 per hour",
        ALLOWED_ORIGINS=f"https://other.example, {PREVIEW_ORIGIN}",
    ) as server:
        yield server


def test_health_succeeds_with_a_database(server):
    assert requests.get(f"{server.url}/health").json() == {"status": "ok"}


def test_health_is_unavailable_without_a_database(database_url):
    app = build_app(database_url.set(database=f"{database_url.database}_missing"))

    response = app.test_client().get("/health")

    assert (response.status_code, response.json["code"]) == (503, "unavailable")


def test_server_recovers_from_lost_database_connections(database_url, database):
    url = database_url.update_query_dict({"application_name": "recovery_test"})
    client = build_app(url).test_client()
    client.get("/health")

    database.exec_driver_sql(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
        "WHERE datname = current_database() AND application_name = 'recovery_test'"
    )

    assert [client.get("/health").status_code for _ in range(2)] == [503, 200]


def test_several_processes_without_redis_refuse_to_start(database_url):
    result = subprocess.run(
        [sys.executable, "-m", "gunicorn", "--bind", "127.0.0.1:0"],
        cwd=SERVER_DIRECTORY,
        env=build_environment(database_url, WEB_CONCURRENCY="2"),
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode == 1
    assert "set REDIS_URL" in result.stderr


def test_shutdown_closes_sockets_with_an_engine_close_packet(database_url, open_socket):
    with run_server(database_url) as server:
        socket = open_socket(Participant(server.url))

        server.process.terminate()

        assert socket.receive_packet() == "1"
        assert server.process.wait(TIMEOUT_SECONDS) == 0


def test_rate_limit_uses_the_address_that_the_proxy_appended(proxied_server):
    participant = Participant(proxied_server.url)

    statuses = [
        participant.send_join("ZZZZZZ", "Elif", headers={"X-Forwarded-For": addresses}).status_code
        for addresses in ("192.0.2.1", "192.0.2.9, 192.0.2.1", "192.0.2.2")
    ]

    assert statuses == [404, 429, 404]


def test_no_browser_origin_is_allowed_by_default(creator):
    response = creator.send_request("GET", "/rooms", headers={"Origin": PREVIEW_ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_allowed_origin_passes_the_preflight(proxied_server):
    headers = {
        "Origin": PREVIEW_ORIGIN,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "authorization",
    }

    response = requests.options(f"{proxied_server.url}/rooms/join", headers=headers)

    assert response.status_code == 200
    assert response.headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN


@pytest.mark.parametrize(
    "options",
    [
        {"origin": PREVIEW_ORIGIN},
        {"origin": "https://halka.example", "host": "halka.example"},
        {"suppress_origin": True},
    ],
    ids=["allowed origin", "own origin behind TLS", "no origin"],
)
def test_socket_accepts(proxied_server, creator, options):
    with closing(RoomSocket(proxied_server.url, **options)) as socket:
        assert "sid" in socket.authenticate({"token": creator.token})


@pytest.mark.parametrize(
    "variable", ["DATABASE_POOL_SIZE", "TRUSTED_PROXY_COUNT", "FAILED_JOIN_LIMIT", "DATABASE_URL"]
)
def test_malformed_setting_is_named(variable):
    with pytest.raises(SystemExit, match=variable):
        read_settings({"DATABASE_URL": "postgres://localhost/halka", variable: "many"})


def test_purge_deletes_only_long_finished_rooms(app, creator, database):
    old_open, old_closed, recently_closed = [creator.create_room() for _ in range(3)]
    creator.write(old_closed, "close")
    creator.write(recently_closed, "close")
    successor = get_body(creator.send_restart(old_closed))["room"]
    database.exec_driver_sql(
        "UPDATE room SET updated_at = now() - interval '31 days' WHERE id IN (%s, %s)",
        (old_open["id"], old_closed["id"]),
    )

    result = app.test_cli_runner().invoke(args=["purge-rooms", "--days", "30"])

    assert result.output == "Deleted rooms: 1\n"
    assert get_refusal(creator.send_fetch(old_closed)) == (404, "room_not_found")
    assert creator.list_room_ids() == [successor["id"], recently_closed["id"], old_open["id"]]
