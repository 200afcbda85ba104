"""Cache tags, shared by the OpenAPI file and the WebSocket.

In the generated clients a GET route provides its tags and any other route invalidates them.
"""

from enum import StrEnum


class Tag(StrEnum):
    ACCOUNT = "Account"
    ADDRESSES = "Addresses"
    BASKET = "Basket"
    CHECKOUTS = "Checkouts"
    CONVERSATIONS = "Conversations"
    FEES = "Fees"
    ORDERS = "Orders"
    PAYMENT_METHOD = "PaymentMethod"
    PRICE_WATCHES = "PriceWatches"
    PRODUCTS = "Products"
    STORE_PICKS = "StorePicks"
    TASTE = "Taste"
