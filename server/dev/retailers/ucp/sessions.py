"""Builds the response to Create Checkout."""

from collections import Counter
from uuid import uuid4

from dev.retailers.cart import Cart, CartLine, Customer, PricedCart, build_checkout_url, price_cart
from dev.retailers.definitions import DemoRetailer
from dev.retailers.offers import find_offer
from dev.retailers.ucp.profile import (
    CHECKOUT_CAPABILITY,
    FULFILLMENT_CAPABILITY,
    UCP_VERSION,
    JsonObject,
)
from dev.retailers.ucp.schemas import CheckoutRequest, ShippingDestination

SESSION_ENVELOPE = {
    "version": UCP_VERSION,
    "status": "success",
    "capabilities": {
        CHECKOUT_CAPABILITY: [{"version": UCP_VERSION}],
        FULFILLMENT_CAPABILITY: [{"version": UCP_VERSION}],
    },
    "payment_handlers": {},
}
# With no payment handler, a session that lacks nothing else escalates to `continue_url`.
PAYMENT_ESCALATION = {
    "type": "error",
    "code": "payment_required",
    "content": "Pay on our website to place this order.",
    "severity": "requires_buyer_input",
}


def build_session_response(
    retailer: DemoRetailer, request: CheckoutRequest
) -> tuple[int, JsonObject]:
    """Return the HTTP status and body. An unavailable item is a business outcome: HTTP 200."""
    cart = _build_cart(request)
    priced_cart = price_cart(retailer, cart)
    item_errors = _find_item_errors(retailer, request)
    if not priced_cart.lines:
        return 200, {
            "ucp": {"version": UCP_VERSION, "status": "error"},
            "messages": [{**error, "severity": "unrecoverable"} for error in item_errors],
            "continue_url": retailer.website_url,
        }

    errors = item_errors + _find_missing_fields(request)
    session = {
        "ucp": SESSION_ENVELOPE,
        "id": f"chk_{uuid4().hex}",
        "status": "incomplete" if errors else "requires_escalation",
        "messages": errors or [PAYMENT_ESCALATION],
        "currency": "GBP",
        "buyer": request.buyer.model_dump(exclude_defaults=True),
        "line_items": [_build_line_item(line) for line in priced_cart.lines],
        "totals": _build_totals(subtotal=priced_cart.subtotal_pence),
        "links": [
            {"type": "terms_of_service", "url": f"{retailer.website_url}/policies/terms"},
            {"type": "privacy_policy", "url": f"{retailer.website_url}/policies/privacy"},
        ],
        "continue_url": build_checkout_url(retailer, cart),
    }
    if request.destination:
        session["fulfillment"] = _build_fulfillment(request.destination, priced_cart)
        session["totals"] = _build_totals(
            subtotal=priced_cart.subtotal_pence, fulfillment=priced_cart.delivery_pence
        )
    return (200 if item_errors else 201), session


def _build_cart(request: CheckoutRequest) -> Cart:
    quantities: Counter[str] = Counter()
    for line_item in request.line_items:
        quantities[line_item.item.id] += line_item.quantity
    buyer = request.buyer
    destination = request.destination or ShippingDestination()
    customer = Customer(
        email=buyer.email,
        first_name=destination.first_name or buyer.first_name,
        last_name=destination.last_name if destination.first_name else buyer.last_name,
        address1=destination.street_address,
        address2=destination.extended_address,
        city=destination.address_locality,
        postcode=destination.postal_code,
        phone=destination.phone_number or buyer.phone_number,
    )
    return Cart(quantities=quantities, customer=customer)


def _find_item_errors(retailer: DemoRetailer, request: CheckoutRequest) -> list[JsonObject]:
    errors = []
    for line_item in request.line_items:
        offer = find_offer(retailer, line_item.item.id)
        if offer is None:
            errors.append(_build_error("item_unavailable", f"We don’t sell {line_item.item.id}."))
        elif not offer.in_stock_at_checkout:
            errors.append(_build_error("out_of_stock", f"{offer.product.full_title} has sold out."))
    return errors


def _find_missing_fields(request: CheckoutRequest) -> list[JsonObject]:
    errors = []
    if not request.buyer.email:
        errors.append(_build_error("missing", "Enter an email address.", path="$.buyer.email"))
    if request.destination is None:
        errors.append(_build_error("missing", "Enter a delivery address.", path="$.fulfillment"))
    return errors


def _build_error(code: str, content: str, **fields: str) -> JsonObject:
    return {"type": "error", "code": code, "content": content, "severity": "recoverable", **fields}


def _build_totals(**amounts_pence: int) -> list[JsonObject]:
    """Return one entry per keyword, which names a UCP total type, and then their sum."""
    entries = {**amounts_pence, "total": sum(amounts_pence.values())}
    return [{"type": total_type, "amount": amount} for total_type, amount in entries.items()]


def _get_line_item_id(line: CartLine) -> str:
    return f"li_{line.offer.product.item_reference}"


def _build_line_item(line: CartLine) -> JsonObject:
    offer = line.offer
    return {
        "id": _get_line_item_id(line),
        "item": {
            "id": offer.sku,
            "title": offer.product.full_title,
            "price": offer.checkout_price_pence,
        },
        "quantity": line.quantity,
        "totals": _build_totals(subtotal=line.total_pence),
    }


def _build_fulfillment(destination: ShippingDestination, cart: PricedCart) -> JsonObject:
    line_item_ids = [_get_line_item_id(line) for line in cart.lines]
    option = {
        "id": "standard",
        "title": "Standard delivery",
        "totals": [{"type": "total", "amount": cart.delivery_pence}],
    }
    group = {
        "id": "package_1",
        "line_item_ids": line_item_ids,
        "options": [option],
        "selected_option_id": option["id"],
    }
    method = {
        "id": "shipping_1",
        "type": "shipping",
        "line_item_ids": line_item_ids,
        "destinations": [destination.model_dump()],
        "selected_destination_id": destination.id,
        "groups": [group],
    }
    return {"methods": [method]}
