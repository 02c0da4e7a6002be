from datetime import timedelta

from sqlalchemy import func, update

from dev.seed.accounts import SeedUsers, build_seed_id
from lotlane.core.context import AppContext
from lotlane.saved_searches.models import SavedSearch
from lotlane.saved_searches.schemas import SavedSearchInput
from lotlane.saved_searches.service import create_saved_search

CRITERIA_BY_NAME = {
    "Small petrol cars": {"bodyType": ["hatchback"], "fuel": ["petrol"], "priceMax": 10_000},
    "Hybrid SUVs": {"bodyType": ["suv"], "fuel": ["hybrid", "plugin_hybrid"], "country": ["NL", "BE"]},
    "Diesel estates": {
        "bodyType": ["estate"],
        "fuel": ["diesel"],
        "registeredFrom": "2019-01-01",
        "registeredTo": "2022-12-31",
        "mileageMax": 120_000,
    },
}
NAME_WITHOUT_ALERT = "Small petrol cars"
NAME_WITH_NEW_MATCHES = "Diesel estates"


async def seed_saved_searches(context: AppContext, users: SeedUsers) -> None:
    for name, criteria in CRITERIA_BY_NAME.items():
        search = SavedSearchInput.model_validate(
            {
                "id": build_seed_id(name),
                "name": name,
                "criteria": criteria,
                "alertEnabled": name != NAME_WITHOUT_ALERT,
            }
        )
        await create_saved_search(context, users.by_role["buyer"].user_id, search)

    async with context.database.connect() as connection:
        await connection.execute(
            update(SavedSearch)
            .where(SavedSearch.id == build_seed_id(NAME_WITH_NEW_MATCHES))
            .values(last_run_at=func.now() - timedelta(days=1))
        )
