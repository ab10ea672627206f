from datetime import timedelta

import click
from flask.cli import with_appcontext

from halka.rooms.lifecycle import purge_finished_rooms


@click.command("purge-rooms")
@click.option(
    "--days",
    type=click.IntRange(1, 36_500),
    default=365,
    show_default=True,
    help="Minimum number of days since the room's last change.",
)
@with_appcontext
def purge_rooms(days: int) -> None:
    """Delete long-finished rooms with all their data. Open rooms are never deleted."""
    click.echo(f"Deleted rooms: {purge_finished_rooms(timedelta(days=days))}")
