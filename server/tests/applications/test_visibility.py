"""An applicant's handles and image URLs are issued only to her and to directors."""

import re

import pytest

from tests.helpers.images import create_portfolio

HANDLE = "imani.private"


@pytest.fixture
async def applicant(factory):
    applicant = await factory.create_artist(status="draft")
    await create_portfolio(applicant)
    body = {"socialHandles": [{"platform": "instagram", "handle": HANDLE}]}
    await applicant.api.post("/application", json=body)
    return applicant


async def read_all_routes(api, app, applicant):
    """Join the answers of every GET route, with her id or her application's as the parameter."""
    application_id = (await applicant.api.get("/application")).json()["id"]
    paths = {
        re.sub(r"\{\w+\}", str(resource_id), path)
        for path, methods in app.openapi()["paths"].items()
        for resource_id in (applicant.id, application_id)
        if "get" in methods
    }
    return "".join([(await api.get(path)).text for path in sorted(paths)])


@pytest.mark.parametrize(
    ("reader", "is_issued"),
    [("owner", True), ("director", True), ("artist", False), ("client", False), ("nobody", False)],
)
async def test_who_receives_handles_and_image_urls(
    app, api, applicant, director, artist, client, reader, is_issued
):
    users = {"owner": applicant, "director": director, "artist": artist, "client": client}

    text = await read_all_routes(users[reader].api if reader in users else api, app, applicant)

    assert (HANDLE in text, "signature=" in text) == (is_issued, is_issued)


async def test_clients_receive_images_but_no_handles_after_approval(
    app, applicant, director, client
):
    application = (await applicant.api.get("/application")).json()
    await director.api.post(f"/director/applications/{application['id']}/approve")

    text = await read_all_routes(client.api, app, applicant)

    assert (HANDLE in text, "signature=" in text) == (False, True)
