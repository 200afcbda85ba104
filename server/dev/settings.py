"""Development defaults. An environment variable overrides each one."""

from pydantic import Field, SecretStr

from tuppence.settings import BaseUrl, Settings


class DevelopmentSettings(Settings):
    database_url: str = "postgresql:///tuppence_dev"
    redis_url: str = "redis://localhost:6379/0"
    secret_key: SecretStr = SecretStr("development-only-secret-key-00000")
    public_url: BaseUrl = "http://localhost:8000"
    smtp_url: str = "smtp://127.0.0.1:1025"
    mail_from: str = "Tuppence <hello@tuppence.example>"
    reply_address: str = "cases@tuppence.example"
    imap_url: str = "imap://127.0.0.1:1143"
    mail_authserv_id: str = "mx.tuppence.example"
    console_url: BaseUrl | None = "http://localhost:5174"
    fca_authorised: bool = True
    cors_origins: list[str] = Field(default_factory=lambda: ["*"])
    app_launch_url: BaseUrl | None = "http://localhost:5173"

    fee_gateway_url: BaseUrl | None = "http://localhost:8001/fee-gateway"
    fee_gateway_key: SecretStr = SecretStr("demo-gateway-key")

    demo_sites_url: BaseUrl = "http://localhost:8001"
