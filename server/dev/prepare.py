"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import argparse
import asyncio

import psycopg
import redis

from dev.databases import connect_to_server, drop_database, prepare_database
from dev.seed.run import seed_database
from dev.settings import load_development_settings
from lotlane.core.settings import Settings


def require_services(settings: Settings) -> None:
    try:
        connect_to_server(settings.database_url).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"PostgreSQL is not reachable: start it, or set DATABASE_URL in .env ({reason})"
        ) from None
    try:
        redis.Redis.from_url(settings.redis_url, socket_connect_timeout=3).ping()
    except redis.RedisError as error:
        raise SystemExit(f"Redis is not reachable: start it, or set REDIS_URL in .env ({error})") from None


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()

    settings = load_development_settings()
    require_services(settings)
    if arguments.reset:
        drop_database(settings.database_url)
    try:
        prepare_database(settings.database_url)
    except psycopg.errors.InsufficientPrivilege:
        raise SystemExit(
            "The PostgreSQL role cannot create databases: run ALTER ROLE <name> CREATEDB"
        ) from None
    asyncio.run(seed_database(settings))


if __name__ == "__main__":
    main()
