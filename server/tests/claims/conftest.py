import pytest

from tests.support.purchases import create_delivered_purchase


@pytest.fixture(autouse=True)
def upload_directory(context, tmp_path, monkeypatch):
    monkeypatch.setattr(context.settings, "upload_directory", tmp_path)
    return tmp_path


@pytest.fixture
async def purchase_id(factory, buyer):
    return await create_delivered_purchase(factory, buyer)
