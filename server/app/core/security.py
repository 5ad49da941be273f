"""Password hashes, signed tokens and random secrets."""

import asyncio
import hashlib
import secrets
from collections.abc import Mapping
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from functools import lru_cache
from typing import Any

import jwt
from passlib.context import CryptContext
from pydantic import SecretStr

JWT_ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 4096

# OWASP's minimum Argon2id parameters.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19456, argon2__rounds=2, argon2__parallelism=1
)
hashing_executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="password-hashing")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(hashing_executor, password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With `password_hash=None`, takes as long as a real comparison and returns False."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        hashing_executor, password_context.verify, password, password_hash
    )


def generate_secret() -> str:
    return secrets.token_urlsafe(32)


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()


def encode_token(
    claims: dict[str, str], audience: str, expires_at: datetime, secret: SecretStr
) -> str:
    payload = {**claims, "aud": audience, "exp": int(expires_at.timestamp())}
    return jwt.encode(payload, secret.get_secret_value(), JWT_ALGORITHM)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(token: str, audience: str, secret: str) -> Mapping[str, Any]:
    """Cached, because an app sends the same token for 15 minutes. A failure is not cached."""
    # PyJWT would compare exp with the system time instead of the caller's `now`.
    return jwt.decode(
        token,
        secret,
        [JWT_ALGORITHM],
        audience=audience,
        options={"verify_exp": False, "require": ["exp"]},
    )


def decode_token(
    token: str, audience: str, now: datetime, secret: SecretStr
) -> Mapping[str, Any] | None:
    """Return the claims, or None when `token` is forged, expired or for another audience."""
    try:
        claims = verify_token(token, audience, secret.get_secret_value())
    except jwt.InvalidTokenError:
        return None
    return claims if now.timestamp() < claims["exp"] else None
