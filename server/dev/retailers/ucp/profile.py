"""The business profile that `/.well-known/ucp` serves."""

from typing import Any

from dev.retailers.definitions import DemoRetailer

UCP_VERSION = "2026-08-25"
CHECKOUT_CAPABILITY = "dev.ucp.shopping.checkout"
FULFILLMENT_CAPABILITY = "dev.ucp.shopping.fulfillment"

JsonObject = dict[str, Any]


def build_profile(retailer: DemoRetailer) -> JsonObject:
    service = _build_entry("overview", "services/shopping/rest.openapi.json")
    checkout = _build_entry("shopping/checkout", "schemas/shopping/checkout.json")
    fulfillment = _build_entry(
        "shopping/extensions/fulfillment", "schemas/shopping/fulfillment.json"
    )
    endpoint = f"{retailer.website_url}/ucp/v1"
    return {
        "ucp": {
            "version": UCP_VERSION,
            "services": {
                "dev.ucp.shopping": [{**service, "transport": "rest", "endpoint": endpoint}]
            },
            "capabilities": {
                CHECKOUT_CAPABILITY: [checkout],
                FULFILLMENT_CAPABILITY: [{**fulfillment, "extends": CHECKOUT_CAPABILITY}],
            },
            "payment_handlers": {},
        }
    }


def _build_entry(specification_path: str, schema_path: str) -> JsonObject:
    return {
        "version": UCP_VERSION,
        "spec": f"https://ucp.dev/{UCP_VERSION}/specification/{specification_path}",
        "schema": f"https://ucp.dev/{UCP_VERSION}/{schema_path}",
    }
