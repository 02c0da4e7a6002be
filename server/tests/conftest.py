import pytest
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import text

from dev.databases import derive_settings, drop_database, prepare_database
from dev.settings import load_development_settings
from lotlane.core.database import Base
from lotlane.main import create_app
from tests.support.factory import Factory

TEST_REDIS_INDEX = 14
EXTENDED_TIMEOUT_SEC = 60
EXTENDED_TIMEOUT_NAMES = [
    "lotlane.core.context.REDIS_TIMEOUT_SEC",
    "lotlane.core.database.POOL_TIMEOUT_SEC",
    "lotlane.core.database_connections.CONNECTION_TIMEOUT_SEC",
    "lotlane.main.API_STATEMENT_TIMEOUT_SEC",
]


class FakeMailer:
    def __init__(self):
        self.messages = []

    async def send_message(self, message):
        self.messages.append(message)


@pytest.fixture(scope="session", autouse=True)
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session", autouse=True)
def extended_timeouts():
    """Keep a busy machine from causing a 503 in this process. API and worker processes keep their limits."""
    with pytest.MonkeyPatch.context() as patch:
        for name in EXTENDED_TIMEOUT_NAMES:
            patch.setattr(name, EXTENDED_TIMEOUT_SEC)
        yield


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    settings = derive_settings(load_development_settings(), "test", TEST_REDIS_INDEX)
    settings.upload_directory = tmp_path_factory.mktemp("uploads")
    drop_database(settings.database_url)
    prepare_database(settings.database_url)
    return settings


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, FakeMailer())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def context(app):
    """The application's context, with an empty database, Redis index and mailbox."""
    context = app.state.context
    await context.background_tasks.wait_for_tasks()
    async with context.database.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(text(f"DELETE FROM {table.name}"))
    await context.redis.flushdb()
    context.mailer.messages.clear()
    return context


@pytest.fixture
async def client(app, context):
    """A client without a token."""
    async with AsyncClient(transport=ASGITransport(app), base_url="http://api.test") as client:
        yield client


@pytest.fixture
def factory(app, context):
    return Factory(app, context)


@pytest.fixture
def operator(factory):
    return factory.operator


@pytest.fixture
async def buyer(factory):
    return await factory.create_buyer()


@pytest.fixture
async def rival(factory):
    return await factory.create_buyer()
