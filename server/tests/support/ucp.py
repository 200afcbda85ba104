"""A mock retailer's Universal Commerce Protocol responses, for two £20 mugs and £4 delivery."""

import httpx2

from tests.support.catalog import create_retailer
from tuppence.catalog.models import CheckoutRoute

PROFILE_URL = "https://shop.example/.well-known/ucp"
SESSIONS_URL = "https://api.shop.example/ucp/checkout-sessions"
CONTINUE_URL = "https://shop.example/checkout/1"


def build_profile(**fields):
    services = [
        {"transport": "mcp", "endpoint": "https://api.shop.example/mcp"},
        {"transport": "rest", "endpoint": "https://api.shop.example/ucp"},
    ]
    metadata = {"version": "2026-08-25", "services": {"dev.ucp.shopping": services}}
    return httpx2.Response(200, json={"ucp": metadata | fields})


def build_totals(**amount_by_type):
    return [{"type": name, "amount": amount} for name, amount in amount_by_type.items()]


def build_session(**fields):
    defaults = {
        "currency": "GBP",
        "line_items": [{"item": {"id": "mug"}, "quantity": 2}],
        "totals": build_totals(subtotal=4000, fulfillment=400, total=4400),
        "continue_url": CONTINUE_URL,
    }
    return httpx2.Response(201, json=defaults | fields)


def build_refusal(code, **fields):
    message = {"type": "error", "code": code, "severity": "unrecoverable", **fields}
    return httpx2.Response(200, json={"messages": [message], "continue_url": CONTINUE_URL})


def create_ucp_retailer(session):
    return create_retailer(
        session,
        checkout_route=CheckoutRoute.UCP,
        website_url="https://shop.example",
        delivery_pence=400,
    )
