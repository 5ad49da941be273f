from app.auth.jobs import remove_expired_tokens
from app.models.account import RefreshToken


async def test_job_removes_expired_tokens_only(api, artist, clock, factory, resources):
    credentials = {"email": artist.email, "password": artist.password}
    await api.post("/auth/login", json=credentials)
    clock.advance_time(days=59)
    await api.post("/auth/login", json=credentials)
    clock.advance_time(days=1)

    await remove_expired_tokens(resources)

    [token] = await factory.list_rows(RefreshToken)
    assert token.expires_at > clock.now
