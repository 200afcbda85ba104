from typing import Literal

from tuppence.core.schemas import ApiModel


class Health(ApiModel):
    status: Literal["ok", "degraded"]


class Capabilities(ApiModel):
    phone_sign_in: bool
    fee_payments: bool
    bank_connections: bool
