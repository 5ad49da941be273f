import pytest
from pydantic import SecretStr


async def test_health_answers_when_database_does(api):
    assert (await api.get("/health")).json() == {"status": "ok"}


async def test_unknown_path_uses_error_format(api):
    response = await api.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_responses_are_not_cacheable(artist):
    assert (await artist.api.get("/me")).headers["Cache-Control"] == "no-store"


async def test_oversized_json_is_refused(api):
    response = await api.post("/auth/login", json={"email": "x" * 65536})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_oversized_body_without_content_length_is_refused(api):
    async def generate_chunks():
        for _ in range(70):
            yield b" " * 1024

    assert (await api.post("/auth/login", content=generate_chunks())).status_code == 413


@pytest.mark.parametrize("escape", ["\\u0000", "\\ud800"])
async def test_unstorable_character_is_refused(api, escape):
    response = await api.post(
        "/auth/login",
        content=f'{{"email": "ada@example.com", "password": "a{escape}"}}',
        headers={"Content-Type": "application/json"},
    )

    assert response.json()["fields"] == {
        "password": "This text contains a character we can't save."
    }


async def test_malformed_cursor_is_refused(artist):
    assert (await artist.api.get("/bookings", params={"cursor": "é"})).status_code == 422


async def test_metrics_are_hidden_without_token(api):
    assert (await api.get("/metrics")).status_code == 404


async def test_metrics_count_requests_by_route(api, settings):
    settings.metrics_token = SecretStr("m" * 32)
    await api.get("/health")

    response = await api.get("/metrics", headers={"Authorization": f"Bearer {'m' * 32}"})

    assert 'method="GET",route="/health",status="200"' in response.text
