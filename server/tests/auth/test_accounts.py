import pytest

from app.models.account import Account

SIGNUP = {"email": "ada@example.com", "password": "correct horse", "acceptedTerms": True}


def build_headers(response):
    return {"Authorization": f"Bearer {response.json()['accessToken']}"}


async def test_signup_creates_unlisted_draft_artist(api):
    response = await api.post("/auth/signup", json={**SIGNUP, "role": "director", "listed": True})

    me = (await api.get("/me", headers=build_headers(response))).json()
    assert (me["role"], me["status"], me["listed"]) == ("artist", "draft", False)


async def test_email_is_trimmed_and_case_insensitive(api):
    await api.post("/auth/signup", json=SIGNUP)

    response = await api.post("/auth/login", json={**SIGNUP, "email": " Ada@Example.COM "})

    assert response.status_code == 200


async def test_signup_rejects_existing_email(api):
    await api.post("/auth/signup", json=SIGNUP)

    response = await api.post("/auth/signup", json=SIGNUP)

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("email", "ada", "Enter a valid e-mail address."),
        ("password", "too short", "Use at least 10 characters."),
        ("password", "x" * 129, "Use at most 128 characters."),
        ("acceptedTerms", False, "Confirm that you're 18 or over and accept the guidelines."),
    ],
)
async def test_signup_names_invalid_field(api, field_name, value, expected_message):
    response = await api.post("/auth/signup", json={**SIGNUP, field_name: value})

    assert response.json()["fields"] == {field_name: expected_message}


async def test_login_answers_alike_for_unknown_email_and_wrong_password(api, artist):
    unknown = await api.post("/auth/login", json={"email": "no@example.com", "password": "x"})
    wrong = await api.post("/auth/login", json={"email": artist.email, "password": "x"})

    assert (unknown.status_code, unknown.json()) == (401, wrong.json())


async def test_login_is_rate_limited_per_email(api, artist):
    credentials = {"email": artist.email, "password": "wrong password"}
    for _ in range(20):
        await api.post("/auth/login", json=credentials)

    response = await api.post("/auth/login", json=credentials)

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


async def test_client_signup_grants_client_routes_only(api):
    body = {**SIGNUP, "firstName": "Ada", "timeZone": "Asia/Calcutta"}
    headers = build_headers(await api.post("/client/signup", json=body))

    assert (await api.get("/client/bookings", headers=headers)).status_code == 200
    assert (await api.get("/bookings", headers=headers)).status_code == 403


async def test_client_name_cannot_hold_contact_details(api):
    body = {**SIGNUP, "firstName": "Ada 555 123 4567", "timeZone": "UTC"}

    response = await api.post("/client/signup", json=body)

    assert response.json()["fields"] == {"firstName": "Personal contact details can't be shared."}


async def test_login_fails_when_password_changes_during_verification(
    api, factory, artist, monkeypatch
):
    [account] = await factory.list_rows(Account)

    async def verify_and_change_password(password, password_hash):
        await factory.update_row(account, password_hash="changed")
        return True

    monkeypatch.setattr("app.auth.accounts.verify_password", verify_and_change_password)

    response = await api.post(
        "/auth/login", json={"email": artist.email, "password": artist.password}
    )

    assert response.status_code == 401
