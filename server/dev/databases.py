"""Creates, migrates and drops the databases of development, tests and benchmarks."""

from urllib.parse import urlsplit

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY
from lotlane.core.settings import Settings


def derive_settings(settings: Settings, database_suffix: str, redis_index: int) -> Settings:
    """Return `settings` with another database and Redis index on the same servers."""
    url = make_url(settings.database_url)
    return settings.model_copy(
        update={
            "database_url": url.set(database=f"{url.database}_{database_suffix}").render_as_string(False),
            "redis_url": urlsplit(settings.redis_url)._replace(path=f"/{redis_index}").geturl(),
        }
    )


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=3)


def drop_database(database_url: str) -> None:
    name = sql.Identifier(str(make_url(database_url).database))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")
