"""Password hashing, in a thread because it takes tens of milliseconds."""

import asyncio

from passlib.context import CryptContext

# OWASP's minimum parameters for Argon2id.
_crypt_context = CryptContext(["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(_crypt_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash=None`, passlib checks a dummy hash, so the duration reveals no account."""
    return await asyncio.to_thread(_crypt_context.verify, password, password_hash)
