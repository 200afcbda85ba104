"""Our platform profile, from which a retailer learns what we support."""

from typing import Any

UCP_VERSION = "2026-08-25"
PROFILE_PATH = "/.well-known/ucp"
SHOPPING_SERVICE = "dev.ucp.shopping"
CHECKOUT_CAPABILITY = "dev.ucp.shopping.checkout"
FULFILLMENT_CAPABILITY = "dev.ucp.shopping.fulfillment"


def build_platform_profile() -> dict[str, Any]:
    service = _build_entry("overview", "services/shopping/rest.openapi.json")
    checkout = _build_entry("shopping/checkout", "schemas/shopping/checkout.json")
    fulfillment = _build_entry(
        "shopping/extensions/fulfillment", "schemas/shopping/fulfillment.json"
    )
    return {
        "ucp": {
            "version": UCP_VERSION,
            "services": {SHOPPING_SERVICE: [service | {"transport": "rest"}]},
            "capabilities": {
                CHECKOUT_CAPABILITY: [checkout],
                FULFILLMENT_CAPABILITY: [fulfillment | {"extends": CHECKOUT_CAPABILITY}],
            },
            # The user pays on the retailer's own page.
            "payment_handlers": {},
        }
    }


def _build_entry(specification_path: str, schema_path: str) -> dict[str, str]:
    return {
        "version": UCP_VERSION,
        "spec": f"https://ucp.dev/{UCP_VERSION}/specification/{specification_path}",
        "schema": f"https://ucp.dev/{UCP_VERSION}/{schema_path}",
    }
