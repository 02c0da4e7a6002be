from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from lotlane.accounts.models import Locale
from lotlane.core.schemas import NO_NUL_PATTERN, Schema

EmailAddress = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_lower=True, max_length=254, pattern=r"^[^@\s\x00]+@[^@\s\x00]+$"
    ),
]
Password = Annotated[str, StringConstraints(min_length=1, max_length=200, pattern=NO_NUL_PATTERN)]
NewPassword = Annotated[Password, StringConstraints(min_length=8)]


class SignInRequest(Schema):
    email: EmailAddress
    password: Password


class UserResponse(Schema):
    id: UUID
    email: str
    name: str
    is_admin: bool
    locale: Locale | None
    company_id: UUID
    company_name: str
    company_vat_number: str
    company_country: str
    preferred_makes: list[str]
    preferred_countries: list[str]
    notify_new_auction: bool
    notify_saved_search: bool
    notify_outbid: bool
    notify_closing: bool
    delivery_country: str | None
    delivery_postcode: str | None
    delivery_town: str | None


class SessionResponse(Schema):
    access_token: str
    user: UserResponse
