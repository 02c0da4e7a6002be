"""The back office's API key."""

import secrets

from fastapi import APIRouter, Depends

from lotlane.accounts.authentication import BearerCredentials
from lotlane.accounts.tokens import InvalidTokenError
from lotlane.core.context import Context


async def require_operator_key(context: Context, credentials: BearerCredentials) -> None:
    expected_key = context.settings.operator_api_key.get_secret_value()
    if credentials is None or not secrets.compare_digest(
        credentials.credentials.encode(), expected_key.encode()
    ):
        raise InvalidTokenError


def create_operator_router() -> APIRouter:
    return APIRouter(prefix="/operator", tags=["operator"], dependencies=[Depends(require_operator_key)])
