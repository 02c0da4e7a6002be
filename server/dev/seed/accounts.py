"""The test logins of `dev/accounts.json`, and rival companies without a login."""

import json
from dataclasses import dataclass
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import update

from dev.settings import PROJECT_DIRECTORY
from lotlane.accounts.models import CompanyStatus, User
from lotlane.accounts.service import create_session
from lotlane.core.context import AppContext
from lotlane.operator.accounts import upsert_company, upsert_user
from lotlane.operator.schemas import CompanyInput, UserInput

RIVAL_COMPANIES = {
    "Auto Handel Warta": "PL",
    "Garage des Flandres": "BE",
    "Occasions du Rhône": "FR",
    "Veluwe Autobedrijf": "NL",
    "Motori Padani": "IT",
    "Autohaus Isartal": "DE",
}


@dataclass(frozen=True)
class SeedUser:
    user_id: UUID
    company_id: UUID
    session_id: UUID


@dataclass(frozen=True)
class SeedUsers:
    by_role: dict[str, SeedUser]
    rivals: list[SeedUser]


def build_seed_id(name: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"lotlane:{name}")


async def seed_user(context: AppContext, company: CompanyInput, fields: dict[str, object]) -> SeedUser:
    company_id = build_seed_id(company.name)
    await upsert_company(context, company_id, company)
    user = UserInput.model_validate({"companyId": company_id, "isAdmin": False} | fields)
    user_id = build_seed_id(user.email)
    await upsert_user(context, user_id, user)
    async with context.database.connect() as connection:
        return SeedUser(user_id, company_id, await create_session(connection, user_id))


async def seed_rivals(context: AppContext) -> list[SeedUser]:
    return [
        await seed_user(
            context,
            CompanyInput(
                name=name, vat_number=f"{country}99900{index}", country=country, status=CompanyStatus.ACTIVE
            ),
            {"email": f"rival{index}@dealers.example", "name": name},
        )
        for index, (name, country) in enumerate(RIVAL_COMPANIES.items())
    ]


async def seed_accounts(context: AppContext) -> SeedUsers:
    accounts = json.loads((PROJECT_DIRECTORY / "dev" / "accounts.json").read_text(encoding="utf-8"))
    by_role = {}
    for role, account in accounts["users"].items():
        company = CompanyInput.model_validate(accounts["companies"][account["company"]])
        by_role[role] = await seed_user(context, company, account)

    async with context.database.connect() as connection:
        await connection.execute(
            update(User)
            .where(User.company_id == by_role["buyer"].company_id)
            .values(
                preferred_makes=["Volkswagen", "Škoda", "Renault"],
                preferred_countries=["DE", "NL", "BE", "FR"],
                delivery_country="DE",
                delivery_postcode="10115",
                delivery_town="Berlin",
            )
        )
    return SeedUsers(by_role, await seed_rivals(context))
