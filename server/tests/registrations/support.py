from sqlalchemy import select

from cutshot.events.models import Event
from cutshot.registrations.models import Registration
from tests.factories.payments import pay_for_purchase
from tests.factories.registrations import register_client
from tests.support import fetch_all

FEE_CENTS = 4000


async def get_viewer(client, event):
    return await client.get_json(f"/api/events/{event.id}/viewer-registration")


async def get_own_registration(client, event):
    return (await get_viewer(client, event))["registration"]


async def get_status(runtime, registration):
    [status] = await fetch_all(runtime, select(Registration.status).filter_by(id=registration["id"]))
    return status


async def reload_event(runtime, event):
    [event] = await fetch_all(runtime, select(Event).filter_by(id=event.id))
    return event


async def post_action(client, registration, action, **body):
    return await client.post(f"/api/registrations/{registration['id']}/{action}", json=body)


async def run_action(client, registration, action, **body):
    return await client.post_json(f"/api/registrations/{registration['id']}/{action}", body)


async def cancel_entry(client, registration, **body):
    return await run_action(client, registration, "cancellation", **body)


async def register_and_pay(client, event, **body):
    registration = await register_client(client, event, **body)
    response = await pay_for_purchase(client, "event", registration["id"])
    assert response.is_success, response.text
    return registration


async def list_notification_titles(client):
    """Return the titles, newest first."""
    return [item["title"] for item in (await client.get_json("/api/notifications"))["items"]]
