from cutshot.events.models import EventStatus
from cutshot.rules.formats import EventFormat
from tests.factories.events import create_event
from tests.factories.matches import create_tournament


async def test_page_shows_details_and_the_app_link_without_an_account(runtime, organizer, anonymous):
    event = await create_event(runtime, organizer.user, fee_cents=1250)

    html = (await anonymous.get(f"/events/{event.id}")).text

    assert "Mon, Mar 8 at 10:00 AM" in html
    assert "$12.50 per player" in html
    assert f'href="cutshot://events/{event.id}">Open in Cutshot' in html


async def test_page_shows_standings_results_and_final_ranks(runtime, organizer, anonymous):
    tournament = await create_tournament(runtime, organizer, 3, EventFormat.ROUND_ROBIN)
    await tournament.play_ready_matches()
    await organizer.post_json(f"{tournament.path}/complete")

    html = (await anonymous.get(f"/events/{tournament.event.id}")).text

    assert '<tr class="winner"><th scope="row">P1</th><td>1</td>' in html
    assert "1. P1</th>\n    <td>2–0</td>" in html
    assert html.count("<td>21</td><td>21</td>") == 3


async def test_page_escapes_user_text(runtime, organizer, anonymous):
    text = '"><script>alert(1)</script>'
    event = await create_event(runtime, organizer.user, name=text, description=text, venue_text=text)

    assert "<script>" not in (await anonymous.get(f"/events/{event.id}")).text


async def test_page_of_a_draft_is_not_found(runtime, organizer, anonymous):
    event = await create_event(runtime, organizer.user, status=EventStatus.DRAFT)

    assert (await anonymous.get(f"/events/{event.id}")).status_code == 404


async def test_truncated_link_gets_the_not_found_page(anonymous):
    response = await anonymous.get("/events/8d3f")

    assert (response.status_code, "find that event" in response.text) == (404, True)
