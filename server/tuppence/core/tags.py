"""Cache tags, shared by the OpenAPI file and the WebSocket.

In the generated clients a GET route provides its tags and any other route invalidates them.
"""

from enum import StrEnum


class Tag(StrEnum):
    ACCOUNT = "Account"
    ADDRESSES = "Addresses"
    ALERTS = "Alerts"
    BANK_CONNECTIONS = "BankConnections"
    BASKET = "Basket"
    BILLS = "Bills"
    CHECKOUTS = "Checkouts"
    CONVERSATIONS = "Conversations"
    DEALS = "Deals"
    FEES = "Fees"
    NOTIFICATIONS = "Notifications"
    NOTIFICATION_PREFERENCES = "NotificationPreferences"
    OPERATOR_TASKS = "OperatorTasks"
    ORDERS = "Orders"
    PAYMENT_METHOD = "PaymentMethod"
    PRICE_WATCHES = "PriceWatches"
    PRODUCTS = "Products"
    PROVIDERS = "Providers"
    REMINDERS = "Reminders"
    STATEMENTS = "Statements"
    STORE_PICKS = "StorePicks"
    TASKS = "Tasks"
    TASTE = "Taste"
