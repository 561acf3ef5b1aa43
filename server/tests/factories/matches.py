"""A published draw, driven through the API by its organizer."""

from dataclasses import dataclass
from uuid import uuid4

from cutshot.events.models import Event
from cutshot.rules.formats import DrawOptions, EventFormat
from tests.factories.events import create_event
from tests.factories.registrations import create_registration
from tests.factories.users import create_user
from tests.support import ApiClient

A_WINS = [{"a": 21, "b": 15}, {"a": 21, "b": 15}]
B_WINS = [{"a": 15, "b": 21}, {"a": 15, "b": 21}]


def is_ready(match):
    has_both_sides = match["sideA"]["registrationId"] and match["sideB"]["registrationId"]
    return match["status"] == "scheduled" and has_both_sides


def get_names(match):
    return match["sideA"]["name"], match["sideB"]["name"]


@dataclass
class Tournament:
    """The player at index i is named "P{i + 1}" and has seed i + 1."""

    organizer: ApiClient
    event: Event
    users: list
    registration_ids: list[str]

    @property
    def path(self):
        return f"/api/events/{self.event.id}"

    async def publish_draw(self, **body):
        return await self.organizer.put_json(f"{self.path}/draw", body)

    async def get_draw(self):
        return await self.organizer.get_json(f"{self.path}/draw")

    async def get_match(self, name, **fields):
        """Return the first match with `name` and the given response fields."""
        matches = (await self.get_draw())["matches"]
        return next(match for match in matches if match.items() >= {"name": name, **fields}.items())

    async def submit_result(self, match, client=None, **body):
        body = {"version": match["version"], "sets": A_WINS, **body}
        return await (client or self.organizer).put(f"/api/matches/{match['id']}/result", json=body)

    async def play_match(self, name, sets=A_WINS, **body):
        response = await self.submit_result(await self.get_match(name), sets=sets, **body)
        assert response.is_success, response.text
        return response.json()

    async def add_points(self, match, taps, client=None, **body):
        body = {"version": match["version"], "writeId": uuid4().hex, "taps": list(taps), **body}
        return await (client or self.organizer).post(f"/api/matches/{match['id']}/points", json=body)

    async def play_ready_matches(self):
        """Let the better seed win until no match is ready."""
        while ready_matches := list(filter(is_ready, (await self.get_draw())["matches"])):
            for match in ready_matches:
                sets = A_WINS if match["sideA"]["seed"] < match["sideB"]["seed"] else B_WINS
                response = await self.submit_result(match, sets=sets)
                assert response.is_success, response.text

    async def get_ratings(self):
        """Return each player's rating, or None for a player with no rated match."""
        responses = [await self.organizer.get_json(f"/api/players/{user.id}/ratings") for user in self.users]
        return [
            next((item["rating"] for item in response["ratings"] if item["matchCount"]), None)
            for response in responses
        ]


async def create_tournament(
    runtime,
    organizer,
    entry_count,
    event_format=EventFormat.SINGLE_ELIMINATION,
    *,
    options=None,
    is_published=True,
    **event_fields,
):
    draw_options = DrawOptions(**options or {})
    event = await create_event(
        runtime, organizer.user, format=event_format, draw_options=draw_options, **event_fields
    )
    users = [await create_user(runtime, display_name=f"P{seed}") for seed in range(1, entry_count + 1)]
    registration_ids = [str((await create_registration(runtime, event, user)).id) for user in users]
    tournament = Tournament(organizer, event, users, registration_ids)
    if is_published:
        await tournament.publish_draw()
    return tournament
