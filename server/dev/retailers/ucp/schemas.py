"""The Create Checkout request, with the fulfillment extension."""

from typing import Literal

from pydantic import BaseModel, Field, PositiveInt


class Item(BaseModel):
    id: str


class LineItem(BaseModel):
    item: Item
    quantity: PositiveInt


class Contact(BaseModel):
    first_name: str = ""
    last_name: str = ""
    phone_number: str = ""


class Buyer(Contact):
    email: str = ""


class ShippingDestination(Contact):
    id: str = "destination_1"
    type: Literal["shipping_address"] = "shipping_address"
    street_address: str = ""
    extended_address: str = ""
    address_locality: str = ""
    postal_code: str = ""
    address_country: str = ""


class FulfillmentMethod(BaseModel):
    type: Literal["shipping"]
    # The profile advertises no support for several destinations.
    destinations: list[ShippingDestination] = Field(default=[], max_length=1)


class Fulfillment(BaseModel):
    methods: list[FulfillmentMethod] = Field(default=[], max_length=1)


class CheckoutRequest(BaseModel):
    line_items: list[LineItem] = Field(min_length=1)
    buyer: Buyer = Buyer()
    fulfillment: Fulfillment = Fulfillment()

    @property
    def destination(self) -> ShippingDestination | None:
        methods = self.fulfillment.methods
        return methods[0].destinations[0] if methods and methods[0].destinations else None
