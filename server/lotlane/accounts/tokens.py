"""Access tokens: JWTs that name a row of `user_sessions`."""

import time
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

from jose import JWTError, jwt

from lotlane.core.errors import ApiError, ErrorCode
from lotlane.core.settings import Settings

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)
VERIFIED_TOKEN_CACHE_SIZE = 10_000


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.INVALID_TOKEN,
            "The bearer token is missing, invalid, expired or revoked",
            {"WWW-Authenticate": "Bearer"},
        )


def create_access_token(settings: Settings, session_id: UUID) -> str:
    claims = {"sid": str(session_id), "exp": datetime.now(UTC) + TOKEN_LIFETIME}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


@lru_cache(VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(secret: str, access_token: str) -> tuple[UUID, int]:
    """Return the session id and the expiry in epoch seconds. An invalid token is never cached."""
    try:
        claims = jwt.decode(access_token, secret, [ALGORITHM])
        return UUID(claims["sid"]), claims["exp"]
    except (JWTError, KeyError, ValueError):
        raise InvalidTokenError from None


def decode_session_id(settings: Settings, access_token: str) -> UUID:
    """Only the signature is verified once. Callers read the session on every request, so revocation holds."""
    session_id, expires_at_sec = verify_token(settings.jwt_secret.get_secret_value(), access_token)
    if time.time() > expires_at_sec:
        raise InvalidTokenError
    return session_id
