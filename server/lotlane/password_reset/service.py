import hashlib
import secrets
from datetime import timedelta
from urllib.parse import urlencode

from sqlalchemy import Select, delete, func, insert, select, update

from lotlane.accounts.models import User, UserSession
from lotlane.accounts.passwords import hash_password
from lotlane.core.context import AppContext
from lotlane.core.rate_limits import RateLimit
from lotlane.mail.models import OutgoingMail
from lotlane.password_reset.models import PasswordReset
from lotlane.password_reset.rendering import TRANSLATIONS, render_template
from lotlane.password_reset.schemas import ForgotPasswordRequest

LINK_LIFETIME = timedelta(hours=1)
EMAIL_RATE_LIMIT = RateLimit("password_reset_by_email", max_attempt_count=5, window_sec=3600)
CLIENT_RATE_LIMIT = RateLimit("password_reset_by_client", max_attempt_count=100, window_sec=3600)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def select_reset_email(token: str) -> Select[str]:
    return (
        select(User.email)
        .join_from(PasswordReset, User)
        .where(
            PasswordReset.token_hash == hash_token(token),
            PasswordReset.email == User.email,
            PasswordReset.expires_at > func.now(),
        )
    )


async def request_reset(context: AppContext, request: ForgotPasswordRequest, client_address: str) -> None:
    # In this order, one user's refused repeats do not use up the limit that colleagues share.
    await EMAIL_RATE_LIMIT.count_attempt(context.redis, request.email)
    await CLIENT_RATE_LIMIT.count_attempt(context.redis, client_address)

    async with context.database.begin() as connection:
        await connection.execute(delete(PasswordReset).where(PasswordReset.expires_at <= func.now()))
        user = (await connection.execute(select(User).where(User.email == request.email))).first()
        if user is None:
            return

        token = secrets.token_urlsafe(32)
        locale = user.locale or request.locale
        base_url = str(context.settings.public_url).rstrip("/")
        link = f"{base_url}/auth/reset-password?{urlencode({'token': token, 'lang': locale})}"
        expires_at = func.now() + LINK_LIFETIME
        await connection.execute(
            insert(PasswordReset).values(
                token_hash=hash_token(token), user_id=user.id, email=user.email, expires_at=expires_at
            )
        )
        await connection.execute(
            insert(OutgoingMail).values(
                recipient=user.email,
                subject=TRANSLATIONS[locale]["mail_subject"],
                text_body=render_template("mail.txt", locale, name=user.name, link=link),
                html_body=render_template("mail.html", locale, name=user.name, link=link),
                expires_at=expires_at,
            )
        )


async def find_reset_email(context: AppContext, token: str) -> str | None:
    """Return the address of the user whose valid token this is. The token stays valid."""
    async with context.database.connect() as connection:
        return await connection.scalar(select_reset_email(token))


async def reset_password(context: AppContext, token: str, password: str) -> bool:
    """Store the password, and revoke the user's sessions and links. Return False for an invalid token."""
    password_hash = await hash_password(password)
    async with context.database.begin() as connection:
        # The user's lock orders concurrent resets. The second statement sees what an earlier one revoked.
        await connection.execute(select_reset_email(token).with_for_update(of=User, key_share=True))
        email = await connection.scalar(select_reset_email(token))
        if email is None:
            return False
        user_id = await connection.scalar(
            update(User).where(User.email == email).values(password_hash=password_hash).returning(User.id)
        )
        await connection.execute(delete(PasswordReset).where(PasswordReset.user_id == user_id))
        await connection.execute(delete(UserSession).where(UserSession.user_id == user_id))
        return True
