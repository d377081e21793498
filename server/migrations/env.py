"""Connects Alembic to `DATABASE_URL` and to the models."""

import logging
from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from labelight.database import Base, build_driver_url
from labelight.settings import DatabaseSettings, load_settings

MODEL_MODULES = (
    "labelight.accounts.models",
    "labelight.entitlements.models",
    "labelight.rate_limits",
    "labelight.sync.models",
)
# Celery's SQLAlchemy transport creates these in the same database.
BROKER_TABLES = ("kombu_message", "kombu_queue")


def include_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    return not (object_type == "table" and name in BROKER_TABLES)


for module_name in MODEL_MODULES:
    import_module(module_name)

# Python callers pass the URL as an attribute. The command line takes it from the environment.
database_url = context.config.attributes.get("database_url")
if database_url is None:
    database_url = load_settings(DatabaseSettings).database_url
    logging.basicConfig(format="%(message)s")
    logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=include_name,
        compare_server_default=True,
    )
    with context.begin_transaction():
        context.run_migrations()
