"""The damage report and the maintenance history, which a vehicle stores as JSON."""

import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from lotlane.core.schemas import LongText, Schema, ShortText

MileageKm = Annotated[int, Field(ge=0, le=5_000_000)]
# An absolute address, or a path that the app resolves against the API's address.
PhotoUrl = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2000, pattern=r"^(https?://|/)[^\x00]+$")
]


class DamageItem(Schema):
    area: ShortText
    kind: ShortText
    severity: ShortText
    description: LongText
    photo_url: PhotoUrl | None = None


class MaintenanceEntry(Schema):
    date: datetime.date
    mileage_km: MileageKm
    workshop_type: ShortText
    description: LongText
