from uuid import UUID

from lotlane.core.context import Context
from lotlane.operator.authentication import create_operator_router
from lotlane.transport import tariffs
from lotlane.transport.schemas import StoredTariff, TariffInput

router = create_operator_router()


@router.put("/tariffs/{tariff_id}")
async def upsert_tariff(context: Context, tariff_id: UUID, body: TariffInput) -> StoredTariff:
    return await tariffs.upsert_tariff(context, tariff_id, body)
