"""The base model and the field types that all request and response schemas share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_DATABASE_INTEGER = 2**31 - 1
# PostgreSQL cannot store the NUL character in text.
NO_NUL_PATTERN = r"^[^\x00]*$"


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


OptionalText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=NO_NUL_PATTERN)
]
ShortText = Annotated[OptionalText, StringConstraints(min_length=1)]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000, pattern=NO_NUL_PATTERN)]
CountryCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{2}$")
]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]
