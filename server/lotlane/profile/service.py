from sqlalchemy import update

from lotlane.accounts.authentication import Buyer
from lotlane.accounts.models import User
from lotlane.accounts.schemas import UserResponse
from lotlane.accounts.service import load_user
from lotlane.core.context import AppContext
from lotlane.core.errors import InvalidFieldsError
from lotlane.profile.schemas import ProfileUpdate
from lotlane.transport.service import resolve_destination


async def get_profile(context: AppContext, buyer: Buyer) -> UserResponse:
    async with context.database.connect() as connection:
        return await load_user(connection, buyer.user_id)


def resolve_delivery_address(
    context: AppContext, buyer: Buyer, changes: ProfileUpdate
) -> dict[str, str | None]:
    """Return the columns of the address. An omitted field keeps its value, and nulls remove the address."""
    if changes.delivery_country is None and changes.delivery_postcode is None:
        return {"delivery_country": None, "delivery_postcode": None, "delivery_town": None}

    sent_fields = changes.model_fields_set
    country = changes.delivery_country if "delivery_country" in sent_fields else buyer.delivery_country
    # A stored postcode says nothing about another country.
    is_postcode_kept = "delivery_postcode" not in sent_fields and country == buyer.delivery_country
    postcode = buyer.delivery_postcode if is_postcode_kept else changes.delivery_postcode
    if country is None:
        raise InvalidFieldsError({"deliveryCountry": "required with deliveryPostcode"})
    if postcode is None:
        raise InvalidFieldsError({"deliveryPostcode": "required with deliveryCountry"})
    destination = resolve_destination(context, country, postcode)
    return {
        "delivery_country": destination.country,
        "delivery_postcode": destination.postcode,
        "delivery_town": destination.town,
    }


async def update_profile(context: AppContext, buyer: Buyer, changes: ProfileUpdate) -> UserResponse:
    values = changes.model_dump(exclude_unset=True)
    if "delivery_country" in values or "delivery_postcode" in values:
        values |= resolve_delivery_address(context, buyer, changes)
    async with context.database.connect() as connection:
        if values:
            await connection.execute(update(User).where(User.id == buyer.user_id).values(values))
        return await load_user(connection, buyer.user_id)
