from pydantic import Field

from lotlane.accounts.models import Locale
from lotlane.core.schemas import CountryCode, OptionalText, Schema, ShortText

MAX_PREFERENCE_COUNT = 100


class ProfileUpdate(Schema):
    """Only the fields in the request change. The defaults are never stored."""

    locale: Locale = Locale.EN
    preferred_makes: list[ShortText] = Field(default=[], max_length=MAX_PREFERENCE_COUNT)
    preferred_countries: list[CountryCode] = Field(default=[], max_length=MAX_PREFERENCE_COUNT)
    notify_new_auction: bool = True
    notify_saved_search: bool = True
    notify_outbid: bool = True
    notify_closing: bool = True
    delivery_country: CountryCode | None = None
    delivery_postcode: OptionalText | None = None
