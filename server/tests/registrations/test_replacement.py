from tests.factories.registrations import register_client


async def test_guest_added_after_the_draw_takes_over_a_seed(make_event, organizer, player, second_player):
    event = await make_event()
    await register_client(player, event)
    no_show = await register_client(second_player, event)
    event_path = f"/api/events/{event.id}"
    await organizer.put_json(f"{event_path}/draw", {})
    await organizer.post_json(f"{event_path}/guest-registrations", {"names": "Ana Kowal"})
    [candidate] = (await organizer.get_json(f"{event_path}/registrations?status=replacement"))["items"]

    await organizer.post_json(
        f"/api/registrations/{no_show['id']}/replacement", {"registrationId": candidate["id"]}
    )

    [match] = (await organizer.get_json(f"{event_path}/draw"))["matches"]
    assert match["sideB"]["name"] == "Ana Kowal"
