"""Configuration, read from environment variables of the same names."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10


class Settings(DatabaseSettings):
    session_secret: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://[^/]+$")
    contact_email: str
    redis_url: str | None = None
    upload_directory: Path = Path("uploads")
    # Players at one venue share the public address of its Wi-Fi network.
    sign_in_emails_per_client: int = 60

    apple_bundle_id: str = "app.cutshot"
    # The Sign in with Apple key is needed only to revoke a token at account deletion.
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_private_key: SecretStr | None = None
    # Comma-separated. Without any, Google sign-in is unavailable.
    google_client_ids: str = ""

    mail_sender: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
