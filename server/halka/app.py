"""The application factory."""

import os
from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from halka import content, health, invites
from halka.api import create_api
from halka.commands import purge_rooms
from halka.config import Settings, read_settings
from halka.database import init_database
from halka.logs import configure_logging
from halka.rate_limits import init_rate_limits
from halka.realtime.sockets import init_sockets
from halka.rooms import routes
from halka.serialization import ResponseJsonProvider


def disable_websocket_compression(application: WSGIApplication) -> WSGIApplication:
    """Compression doubles a socket's memory, and simple-websocket has no option against it."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return application(environ, start_response)

    return handle_request


def create_app(settings: Settings | None = None) -> Flask:
    settings = settings or read_settings(os.environ)
    configure_logging()
    app = Flask("halka")
    app.config["SETTINGS"] = settings
    app.json = ResponseJsonProvider(app)

    init_database(app, settings)
    init_rate_limits(app, settings)
    init_sockets(app, settings)
    if settings.allowed_origins:
        CORS(
            app,
            origins=settings.allowed_origins,
            expose_headers=["ETag", "Retry-After"],
            max_age=3600,
        )

    api = create_api(app)
    api.register_blueprint(routes.blueprint)
    api.register_blueprint(content.blueprint)
    api.register_blueprint(health.blueprint)
    app.register_blueprint(invites.blueprint)
    app.cli.add_command(purge_rooms)

    application: WSGIApplication = app.wsgi_app
    if proxy_count := settings.trusted_proxy_count:
        application = ProxyFix(application, x_for=proxy_count, x_proto=proxy_count)
    app.wsgi_app = disable_websocket_compression(application)  # type: ignore[method-assign,assignment]
    return app
