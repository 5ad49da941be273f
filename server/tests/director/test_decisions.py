import asyncio
from uuid import uuid4

import pytest

from app.models.director_action import DirectorAction
from app.models.notification import Notification
from tests.helpers.sockets import connect_event_socket, receive_json

REASON = "Photos too dark"


async def post_action(director, application, action, reason=REASON):
    path = f"/director/applications/{application.id}/{action}"
    return await director.api.post(path, json={"reason": reason} if action == "reject" else None)


async def test_opening_moves_application_to_in_review(director, application):
    response = await post_action(director, application, "open")

    assert response.json()["status"] == "in_review"


async def test_second_opening_changes_nothing(factory, director, application):
    await post_action(director, application, "open")

    response = await post_action(await factory.create_artist(role="director"), application, "open")

    assert response.status_code == 200
    assert (await factory.reload_row(application)).reviewer_id == director.id
    assert len(await factory.list_rows(DirectorAction)) == 1


async def test_approval_lists_artist(director, applicant, application):
    response = await post_action(director, application, "approve")

    me = (await applicant.api.get("/me")).json()
    assert (response.json()["status"], me["status"], me["listed"]) == ("approved", "approved", True)


async def test_rejection_stores_reason_and_leaves_artist_unlisted(director, applicant, application):
    response = await post_action(director, application, "reject")

    me = (await applicant.api.get("/me")).json()
    assert response.json()["rejectReason"] == REASON
    assert (me["status"], me["listed"], me["suspensionReason"]) == ("rejected", False, None)


async def test_rejection_requires_reason(director, application):
    response = await post_action(director, application, "reject", "  ")

    assert response.json()["fields"] == {"reason": "This field is required."}


async def test_decision_stores_reviewer_and_time(factory, director, application, clock):
    await post_action(await factory.create_artist(role="director"), application, "open")
    clock.advance_time(hours=1)

    await post_action(director, application, "approve")

    row = await factory.reload_row(application)
    assert (row.reviewer_id, row.decided_at) == (director.id, clock.now)
    assert row.opened_at == application.submitted_at


@pytest.mark.parametrize(
    ("action", "expected_kind"),
    [("approve", "application_approved"), ("reject", "application_rejected")],
)
async def test_decision_notifies_artist(
    factory, director, applicant, application, action, expected_kind
):
    await post_action(director, application, action)

    [notification] = await factory.list_rows(Notification)
    assert (notification.recipient_id, notification.kind) == (applicant.id, expected_kind)


async def test_notification_quotes_reason_verbatim(factory, director, application):
    await post_action(director, application, "reject", "Too {dark}")

    [notification] = await factory.list_rows(Notification)
    assert notification.body.endswith("Too {dark}")


@pytest.mark.parametrize("listener", ["applicant", "director"])
async def test_decision_is_announced_over_event_socket(
    socket_url, director, applicant, application, listener
):
    user = applicant if listener == "applicant" else director

    async with connect_event_socket(socket_url, user) as socket:
        await post_action(director, application, "approve")

        resources = {(await receive_json(socket))["resource"] for _ in range(2)}
    assert resources == {"account", "application"}


@pytest.mark.parametrize("action", ["open", "approve", "reject"])
async def test_decided_application_is_final(director, application, action):
    await post_action(director, application, "reject")

    response = await post_action(director, application, action)

    assert response.status_code == 409
    assert response.json()["message"] == "This application has already been rejected."


async def test_only_first_of_concurrent_decisions_applies(factory, applicant, application):
    actions = ["approve", "reject"] * 3
    directors = [await factory.create_artist(role="director") for _ in actions]

    responses = await asyncio.gather(
        *map(post_action, directors, [application] * len(actions), actions)
    )

    assert sorted(response.status_code for response in responses) == [200, *[409] * 5]
    [decision] = [response.json()["status"] for response in responses if response.is_success]
    assert (await factory.reload_row(applicant.row)).status == decision
    assert len(await factory.list_rows(Notification)) == 1


async def test_deleted_account_cannot_be_approved(factory, director, applicant, application):
    await factory.update_row(applicant.row, auth_subject=None)

    assert (await post_action(director, application, "approve")).status_code == 404


async def test_unknown_application_is_not_found(director):
    response = await director.api.post(f"/director/applications/{uuid4()}/approve")

    assert response.status_code == 404
