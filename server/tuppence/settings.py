"""Settings, read from environment variables of the same names in upper case."""

from typing import Annotated

from pydantic import AfterValidator, Field, FilePath, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

BaseUrl = Annotated[str, Field(pattern=r"^[a-z]+://"), AfterValidator(lambda url: url.rstrip("/"))]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl
    smtp_url: str = Field(pattern=r"^smtps?://")
    mail_from: str
    # Providers reply to plus addresses of `reply_address`, whose mailbox `imap_url` reads.
    reply_address: str = Field(pattern=r"^[^@+\s]+@[^@\s]+$")
    imap_url: str = Field(pattern=r"^imaps?://")
    # The name that the receiving mail server gives itself in Authentication-Results.
    mail_authserv_id: str

    cors_origins: list[str] = Field(default_factory=list)
    app_launch_url: BaseUrl | None = None
    console_url: BaseUrl | None = None
    ios_app_id: str | None = None
    android_certificate_fingerprints: list[str] = Field(default_factory=list)

    sms_gateway_url: BaseUrl | None = None
    sms_gateway_key: SecretStr = SecretStr("")
    fee_gateway_url: BaseUrl | None = None
    fee_gateway_key: SecretStr = SecretStr("")
    open_banking_config_path: FilePath | None = None
    fca_authorised: bool = False

    @property
    def redis_namespace(self) -> str:
        """Prefix of Redis keys, so that installations with different databases can share Redis."""
        return make_url(self.database_url).database or "tuppence"

    def build_app_link(self, path: str) -> str:
        """Return the Universal Link and App Link that opens `path` in the app."""
        return f"{self.public_url}/app/{path}"


def load_settings() -> Settings:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        lines = [f"  {str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
