from alembic import context
from sqlalchemy import create_engine, pool

import lotlane.jobs
import lotlane.main  # noqa: F401  (the two entry points import every model)
from lotlane.core.database import Base, build_driver_url
from lotlane.core.settings import DatabaseSettings, load_settings

database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
engine = create_engine(build_driver_url(database_url), poolclass=pool.NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
