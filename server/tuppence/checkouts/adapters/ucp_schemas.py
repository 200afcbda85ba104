"""The fields that we read from a retailer's UCP documents."""

from pydantic import BaseModel, Field


class Service(BaseModel):
    transport: str
    endpoint: str | None = None


class ProfileMetadata(BaseModel):
    version: str
    services: dict[str, list[Service]] = Field(default_factory=dict)
    # An older protocol version, to the address of the profile for that version.
    supported_versions: dict[str, str] = Field(default_factory=dict)


class BusinessProfile(BaseModel):
    ucp: ProfileMetadata


class Item(BaseModel):
    id: str
    price: int = 0


class LineItem(BaseModel):
    item: Item
    quantity: int


class Total(BaseModel):
    type: str
    amount: int


class Link(BaseModel):
    type: str
    url: str
    title: str | None = None


class Message(BaseModel):
    type: str
    code: str | None = None
    severity: str | None = None
    # A JSONPath, such as "$.line_items[0]".
    path: str | None = None


class CheckoutSession(BaseModel):
    """Every field is optional, because a refusal has only `messages`."""

    currency: str | None = None
    line_items: list[LineItem] = Field(default_factory=list)
    totals: list[Total] = Field(default_factory=list)
    links: list[Link] = Field(default_factory=list)
    messages: list[Message] = Field(default_factory=list)
    continue_url: str = ""
