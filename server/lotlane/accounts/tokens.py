"""Access tokens: JWTs that name a row of `user_sessions`."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from jose import JWTError, jwt

from lotlane.core.errors import ApiError, ErrorCode
from lotlane.core.settings import Settings

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)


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


def decode_session_id(settings: Settings, access_token: str) -> UUID:
    try:
        claims = jwt.decode(access_token, settings.jwt_secret.get_secret_value(), [ALGORITHM])
        return UUID(claims["sid"])
    except (JWTError, KeyError, ValueError):
        raise InvalidTokenError from None
