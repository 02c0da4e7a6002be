from typing import Annotated

from pydantic import StringConstraints

from lotlane.core.schemas import LongText, OptionalText, Schema


class FeedbackRequest(Schema):
    message: Annotated[LongText, StringConstraints(min_length=1)]
    app_version: OptionalText = ""


class FeedbackAddress(Schema):
    email: str
