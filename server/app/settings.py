from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The part of the environment that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """Environment variables; docs/deployment.md describes each."""

    model_base_url: str
    model_name: str
    model_api_key: SecretStr
    vision_model_name: str | None = None
    model_concurrency: int = Field(default=64, ge=1)
    model_timeout_seconds: float = Field(default=120, gt=0)
    model_max_retries: int = Field(default=2, ge=0)
    model_max_output_tokens: int = Field(default=16_384, ge=1)

    lease_seconds: float = Field(default=15, gt=0)
    sweep_interval_seconds: float = Field(default=60, gt=0)
    shutdown_grace_seconds: float = Field(default=10, ge=0)

    libreoffice_path: str = "soffice"
    conversion_concurrency: int = Field(default=2, ge=1)
    conversion_timeout_seconds: float = Field(default=120, gt=0)

    registrations_per_hour: int = Field(default=10, ge=1)
    verifications_per_hour: int = Field(default=60, ge=1)
    submissions_per_minute: int = Field(default=30, ge=1)
    polls_per_minute: int = Field(default=600, ge=1)
    free_refunded_operations_per_day: int = Field(default=10, ge=1)
    pro_refunded_operations_per_day: int = Field(default=50, ge=1)
