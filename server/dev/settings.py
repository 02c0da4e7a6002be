"""Local values for every required setting. The environment and the project's `.env` override them."""

from pathlib import Path

from pydantic import HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from lotlane.core.settings import Settings, load_settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[1]
PROJECT_DIRECTORY = SERVER_DIRECTORY.parent


class DevelopmentSettings(Settings):
    model_config = SettingsConfigDict(env_file=PROJECT_DIRECTORY / ".env", extra="ignore")

    # Without a host, libpq uses the local socket and the operating system's user name.
    database_url: str = "postgresql:///lotlane"
    redis_url: str = "redis://127.0.0.1:6379/0"
    jwt_secret: SecretStr = SecretStr("development-jwt-secret-0123456789abcdef")
    operator_api_key: SecretStr = SecretStr("development-operator-key-0123456789abcdef")
    smtp_url: str = "smtp://127.0.0.1:1025"
    mail_from: str = "Lotlane <no-reply@example.com>"
    feedback_email: str = "feedback@example.com"
    public_url: HttpUrl = HttpUrl("http://127.0.0.1:8000")
    upload_directory: Path = SERVER_DIRECTORY / ".uploads"


def load_development_settings() -> Settings:
    return load_settings(DevelopmentSettings)
