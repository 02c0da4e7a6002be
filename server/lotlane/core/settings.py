"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import EmailStr, Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings

Secret = Annotated[SecretStr, Field(min_length=32)]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    database_url: str = Field(pattern=r"^postgresql://", repr=False)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    jwt_secret: Secret
    operator_api_key: Secret
    smtp_url: str = Field(pattern=r"^smtps?://", repr=False)
    mail_from: str = Field(min_length=3)
    feedback_email: EmailStr
    public_url: HttpUrl
    upload_directory: Path
    # A job holds its lock on one connection and works on another.
    database_pool_size: int = Field(default=10, ge=2)
    log_level: Literal["debug", "info", "warning", "error"] = "info"
    postcode_data_path: Path | None = None


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the settings, or exit with a message that names each invalid variable without its value."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
