import pytest
from sqlalchemy import event, inspect
from sqlalchemy.exc import IntegrityError

from halka.database import begin_transaction, db
from halka.tables import metadata
from tests.support.api import generate_id
from tests.support.processes import build_app, create_migrated_database, run_flask_command

DESCRIBE_SCHEMA = """
    SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = current_schema()::regnamespace AND conname NOT LIKE 'alembic%%'
    UNION SELECT indexname, replace(indexdef, schemaname || '.', '') FROM pg_indexes
    WHERE schemaname = current_schema() AND tablename <> 'alembic_version'
    UNION SELECT table_name || '.' || column_name, concat(data_type, is_nullable, column_default)
    FROM information_schema.columns
    WHERE table_schema = current_schema() AND table_name <> 'alembic_version'
"""


def test_database_has_only_the_four_tables(database):
    expected = ["alembic_version", "member", "room", "task", "zikir_share"]

    assert sorted(inspect(database).get_table_names()) == expected


def test_migrations_match_the_table_definitions(database):
    """Alembic's own comparison ignores check constraints."""
    migrated = set(database.exec_driver_sql(DESCRIBE_SCHEMA))
    database.exec_driver_sql("CREATE SCHEMA defined; SET search_path = defined")
    try:
        metadata.create_all(database, checkfirst=False)
        defined = set(database.exec_driver_sql(DESCRIBE_SCHEMA))
    finally:
        database.exec_driver_sql("RESET search_path; DROP SCHEMA defined CASCADE")

    assert migrated == defined


def test_downgrade_is_complete_enough_to_upgrade_again():
    with create_migrated_database() as url:
        run_flask_command(url, "db", "downgrade", "base")
        run_flask_command(url, "db", "upgrade")

        assert "(head)" in run_flask_command(url, "db", "current")


@pytest.mark.parametrize(
    ("table", "assignments", "expected_constraint"),
    [
        ("room", "code = 'ABCDE0'", "ck_room_code"),
        ("room", "code = 'BBBBB2'", "uq_room_code"),
        ("room", "title = ''", "ck_room_title_length"),
        ("room", "target = 31", "ck_room_type_and_target"),
        ("room", "zikir_text = NULL", "ck_room_zikir_text"),
        ("room", "status = 'paused'", "ck_room_status"),
        ("room", "next_room_id = id", "ck_room_next_room"),
        ("room", "creator_id = gen_random_uuid()", "fk_room_id_creator_id"),
        ("member", "nickname_key = 'same'", "uq_member_active_nickname"),
        ("member", "participant_hash = sha256('')", "uq_member_participant_hash_room_id"),
        ("member", "participant_hash = 'plain text'", "ck_member_participant_hash"),
        ("task", "state = 'assigned'", "ck_task_assignee"),
        ("task", "done_at = now()", "ck_task_done_at"),
        ("task", "state = 'assigned', assignee_id = room_id", "fk_task_room_id_assignee_id"),
        ("task", "index = 1", "pk_task"),
        ("zikir_share", "count = -1", "ck_zikir_share_count"),
    ],
)
def test_constraint_refuses(hatim, zikir, database, table, assignments, expected_constraint):
    key = "id" if table == "room" else "room_id"
    statement = f"UPDATE {table} SET {assignments} WHERE {key} IN (%s, %s)"

    with pytest.raises(IntegrityError) as raised:
        database.exec_driver_sql(statement, (hatim["id"], zikir["id"]))

    assert raised.value.orig.diag.constraint_name == expected_constraint


def count_statements(app, token, method, path, body=None):
    statements = []

    def record_statement(*arguments):
        statements.append(arguments)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    response = app.test_client().open(
        path, method=method, json=body, headers={"Authorization": f"Bearer {token}"}
    )
    event.remove(engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200
    return len(statements)


@pytest.mark.parametrize("size", [1, 20])
def test_statement_counts_do_not_depend_on_size(app, creator, size):
    for _ in range(size):
        hatim, zikir = creator.create_room(), creator.create_zikir_room(1000)
    for index in range(size):
        creator.add_member(hatim, f"Üye {index}")
        creator.add_member(zikir, f"Üye {index}")
    token = generate_id()
    calls = {
        "join hatim": ("POST", "/rooms/join", {"code": hatim["code"], "nickname": "Elif"}),
        "join zikir": ("POST", "/rooms/join", {"code": zikir["code"], "nickname": "Elif"}),
        "snapshot": ("GET", f"/rooms/{zikir['id']}"),
        "unchanged": ("GET", f"/rooms/{zikir['id']}?sinceRevision=99"),
        "claim": ("POST", f"/rooms/{hatim['id']}/tasks/claim", {"sequence": 1}),
        "delta": ("POST", f"/rooms/{zikir['id']}/zikir-deltas", {"sequence": 1, "delta": 1}),
    }

    counts = {name: count_statements(app, token, *call) for name, call in calls.items()}
    counts["list"] = count_statements(app, creator.token, "GET", "/rooms")

    assert counts == {
        "join hatim": 7,
        "join zikir": 9,
        "snapshot": 3,
        "unchanged": 1,
        "claim": 2,
        "delta": 2,
        "list": 1,
    }


@pytest.mark.parametrize("isolation_level", ["AUTOCOMMIT", "REPEATABLE READ"])
def test_isolation_level_of_a_read_does_not_outlive_it(database_url, isolation_level):
    query = "SELECT current_setting('transaction_isolation'), txid_current()"
    with build_app(database_url, DATABASE_POOL_SIZE="1").app_context():
        with begin_transaction(isolation_level) as connection:
            connection.exec_driver_sql(query)

        with begin_transaction() as connection:
            first, second = (connection.exec_driver_sql(query).one() for _ in range(2))

    assert first == second
    assert first[0] == "read committed"
