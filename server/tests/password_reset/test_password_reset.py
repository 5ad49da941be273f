import asyncio
import re

import pytest

from app.models.password_reset import PasswordReset
from app.password_reset.jobs import remove_old_resets, send_reset_codes

NEW_PASSWORD = "a new password"
WRONG_CODE = "0000000"


@pytest.fixture
def request_code(api, artist, resources):
    async def request_code():
        await api.post("/auth/forgot", json={"email": artist.email})
        await send_reset_codes(resources)
        [code] = re.findall(r"\d{8}", resources.mailer.list_mail(artist.email)[0].text)
        return code

    return request_code


@pytest.fixture
def reset_password(api, artist):
    def reset_password(code, **fields):
        body = {"email": artist.email, "code": code, "password": NEW_PASSWORD, **fields}
        return api.post("/auth/reset", json=body)

    return reset_password


async def log_in(api, user, password):
    return await api.post("/auth/login", json={"email": user.email, "password": password})


async def test_code_changes_password(api, artist, request_code, reset_password):
    response = await reset_password(await request_code())

    assert response.status_code == 204
    assert (await log_in(api, artist, NEW_PASSWORD)).status_code == 200
    assert (await log_in(api, artist, artist.password)).status_code == 401


async def test_code_works_once_under_concurrent_use(request_code, reset_password):
    code = await request_code()

    responses = await asyncio.gather(*(reset_password(code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 422, 422]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(1799, 204), (1800, 422)])
async def test_code_is_valid_for_30_minutes(
    clock, request_code, reset_password, age_seconds, expected_status
):
    code = await request_code()
    clock.advance_time(seconds=age_seconds)

    assert (await reset_password(code)).status_code == expected_status


async def test_new_code_replaces_previous_code(request_code, reset_password):
    first_code = await request_code()
    second_code = await request_code()

    assert (await reset_password(first_code)).status_code == 422
    assert (await reset_password(second_code)).status_code == 204


async def test_code_is_stored_only_as_hash(factory, request_code):
    code = await request_code()

    [reset] = await factory.list_rows(PasswordReset)
    assert reset.code_hash.startswith("$argon2")
    assert code not in reset.model_dump_json()


async def test_code_does_not_reset_another_account(client, request_code, reset_password):
    response = await reset_password(await request_code(), email=client.email)

    assert response.json()["fields"] == {"code": "That code is wrong or has expired."}


async def test_short_password_does_not_spend_code(request_code, reset_password):
    code = await request_code()

    refused = await reset_password(code, password="short")

    assert refused.json()["fields"] == {"password": "Use at least 10 characters."}
    assert (await reset_password(code)).status_code == 204


async def test_reset_revokes_every_refresh_token(api, artist, request_code, reset_password):
    logins = [(await log_in(api, artist, artist.password)).json() for _ in range(2)]

    await reset_password(await request_code())

    for login in logins:
        assert (await api.post("/auth/refresh", json=login)).status_code == 401


async def test_five_failures_block_even_a_new_code(request_code, reset_password):
    await request_code()
    await asyncio.gather(*(reset_password(WRONG_CODE) for _ in range(5)))

    response = await reset_password(await request_code())

    assert (response.status_code, response.headers["Retry-After"]) == (429, "1800")


async def test_failures_stop_counting_after_30_minutes(clock, request_code, reset_password):
    await request_code()
    await asyncio.gather(*(reset_password(WRONG_CODE) for _ in range(5)))
    clock.advance_time(minutes=30)

    assert (await reset_password(await request_code())).status_code == 204


async def test_forgot_answers_alike_for_unknown_email(api, artist, resources):
    known = await api.post("/auth/forgot", json={"email": artist.email.upper()})
    unknown = await api.post("/auth/forgot", json={"email": "nobody@example.com"})
    await send_reset_codes(resources)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)
    assert [mail.recipient for mail in resources.mailer.list_mail()] == [artist.email]


async def test_forgot_is_rate_limited_per_email(api):
    responses = [await api.post("/auth/forgot", json={"email": "a@example.com"}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_request_during_smtp_conversation_gets_its_own_mail(api, artist, resources):
    send_mail = resources.mailer.send_mail

    async def request_again_and_send(mail):
        resources.mailer.send_mail = send_mail
        await api.post("/auth/forgot", json={"email": artist.email})
        await send_mail(mail)

    resources.mailer.send_mail = request_again_and_send
    await api.post("/auth/forgot", json={"email": artist.email})
    await send_reset_codes(resources)

    assert len(resources.mailer.list_mail()) == 2


async def test_old_request_is_removed(clock, factory, resources, request_code):
    await request_code()
    clock.advance_time(days=4)

    await remove_old_resets(resources)

    assert await factory.list_rows(PasswordReset) == []
