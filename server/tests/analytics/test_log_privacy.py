from structlog.testing import capture_logs


async def test_request_log_holds_no_coordinates_tokens_codes_or_addresses(player, integrations):
    with capture_logs() as log_entries:
        await player.get_json("/api/events", lat=35.78, lng=-78.64)
        await player.post_json("/api/auth/emails", {"email": "ada@example.com"})
        [email] = integrations.mailer.emails
        code, link_token = email.subject.split()[0], email.action_url.rsplit("/", 1)[1]
        await player.get(f"/sign-in/{link_token}")
        await player.post_json("/api/auth/code", {"email": "ada@example.com", "code": code})

    secrets = ["35.78", "78.64", "ada@", "127.0.0.1", code, link_token, player.token]
    assert len(log_entries) == 4
    assert [secret for secret in secrets if secret in str(log_entries)] == []
