"""One results file, from the creation of its event to its final ranks and ratings."""

import asyncio
import sys
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import uuid4

import httpx

from cutshot.core.clock import Clock
from cutshot.rules.elo import INITIAL_RATING
from cutshot.rules.scoring import SetScore, Side
from dev.accounts import RALEIGH_CITY_ID
from dev.rallies import generate_rallies
from dev.replay.client import UserClient, register_team
from dev.replay.results_file import RecordedMatch, ReplayError, ResultsFile

DIVISION = "Open"
LIVE_RALLY_SECONDS = 0.25
LIVE_REGISTRATION_SECONDS_PER_TEAM = 3
REGISTRATION_PERIOD = timedelta(days=1)


@dataclass
class TournamentReplay:
    results: ResultsFile
    http_client: httpx.AsyncClient
    # The server's clock.
    clock: Clock
    # True scores point by point in real time, and leaves the server's clock alone.
    is_live: bool
    organizer: UserClient = field(init=False)
    event_path: str = field(init=False)
    start_at: datetime = field(init=False)
    registration_ids: dict[str, str] = field(default_factory=dict)

    async def create_event(self) -> str:
        live_period = timedelta(seconds=LIVE_REGISTRATION_SECONDS_PER_TEAM * len(self.results.teams))
        self.start_at = self.clock.get_time() + (live_period if self.is_live else REGISTRATION_PERIOD)
        body = {
            "type": "tournament",
            "name": self.results.name[:60],
            "division": DIVISION,
            "venueText": "Replay Beach",
            "cityId": RALEIGH_CITY_ID,
            "courtCount": 4,
            "startAt": self.start_at.isoformat(),
            "format": self.results.format,
            "drawOptions": {
                "seedingMethod": "manual",
                "hasThirdPlaceMatch": self.results.third_place_match,
                "finalFormat": self.results.final_format,
                "tiebreak": self.results.tiebreak,
            },
            "teamSize": 2,
            "capacity": len(self.results.teams),
            "feeCents": 5000,
        }
        return str((await self.organizer.send_request("POST", "/api/events", body))["id"])

    async def wait_for_start(self) -> None:
        seconds = max(0, (self.start_at - self.clock.get_time()).total_seconds())
        if self.is_live:
            await asyncio.sleep(seconds)
        else:
            await self.organizer.send_request("POST", "/dev/clock", {"seconds": seconds})

    async def find_ready_match(self, recorded: RecordedMatch) -> dict[str, Any]:
        expected_ids = {self.registration_ids[recorded.winner], self.registration_ids[recorded.loser]}
        for match in (await self.organizer.send_request("GET", f"{self.event_path}/draw"))["matches"]:
            entry_ids = {match["sideA"]["registrationId"], match["sideB"]["registrationId"]}
            if match["status"] == "scheduled" and entry_ids == expected_ids:
                return dict(match)
        raise ReplayError("the draw has no ready match between these teams")

    async def score_rallies(self, match: dict[str, Any], sets: list[SetScore]) -> dict[str, Any]:
        random = Random(match["number"])
        for side in (side for score in sets for side in generate_rallies(score, random)):
            body = {"version": match["version"], "writeId": uuid4().hex, "taps": [side]}
            match = await self.organizer.send_request("POST", f"/api/matches/{match['id']}/points", body)
            await asyncio.sleep(LIVE_RALLY_SECONDS)
        return match

    async def play_match(self, recorded: RecordedMatch) -> None:
        match = await self.find_ready_match(recorded)
        is_winner_a = match["sideA"]["registrationId"] == self.registration_ids[recorded.winner]
        winner_side = Side.A if is_winner_a else Side.B
        sets = [SetScore(*points) if is_winner_a else SetScore(*reversed(points)) for points in recorded.sets]
        if self.is_live:
            match = await self.score_rallies(match, sets)
        body = {
            "version": match["version"],
            "outcome": recorded.outcome,
            "winnerSide": winner_side,
            "sets": [score._asdict() for score in sets],
        }
        result = await self.organizer.send_request("PUT", f"/api/matches/{match['id']}/result", body)
        if result["winnerSide"] != winner_side:
            raise ReplayError("the sets give the match to the loser")

    async def read_final_standings(self) -> list[dict[str, object]]:
        entries = (await self.organizer.send_request("GET", f"{self.event_path}/draw"))["entries"]
        standings: list[dict[str, object]] = []
        for entry in sorted(entries, key=lambda entry: entry["finalRank"]):
            player = await self.organizer.send_request("GET", f"/api/players/{entry['playerIds'][0]}/ratings")
            ratings = (item["rating"] for item in player["ratings"] if item["division"] == DIVISION)
            team = self.results.teams[entry["seed"] - 1]
            standings.append(
                {"team": team, "rank": entry["finalRank"], "rating": next(ratings, INITIAL_RATING)}
            )
        return standings

    async def run_tournament(self) -> list[dict[str, object]]:
        """Return `{team, rank, rating}` per team, by rank and then seed."""
        self.organizer = UserClient(self.http_client)
        await self.organizer.start_session("/dev/logins/omar")
        event_id = await self.create_event()
        self.event_path = f"/api/events/{event_id}"
        if self.is_live:
            print(f"Open “{self.results.name}” in Discover (events/{event_id}).", file=sys.stderr)
        for name in self.results.teams:
            self.registration_ids[name] = await register_team(self.http_client, event_id, name)
        seeding = {"registrationIds": list(self.registration_ids.values())}
        await self.organizer.send_request("PUT", f"{self.event_path}/draw", seeding)
        await self.wait_for_start()

        for number, recorded in enumerate(self.results.matches, start=1):
            try:
                await self.play_match(recorded)
            except ReplayError as error:
                raise ReplayError(
                    f"match {number} ({recorded.winner} vs {recorded.loser}): {error}"
                ) from error
        await self.organizer.send_request("POST", f"{self.event_path}/complete")
        return await self.read_final_standings()
