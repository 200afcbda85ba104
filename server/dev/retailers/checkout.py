"""The checkout page that every route leads to, and its confirmation."""

from secrets import choice
from typing import Annotated

from fastapi import APIRouter, Form, Response
from fastapi.responses import RedirectResponse

from dev.retailers.cart import Cart, Customer, build_checkout_url, decode_cart, price_cart
from dev.retailers.definitions import DemoRetailer
from dev.retailers.dependencies import CurrentRetailer
from dev.retailers.templating import render_page

ORDER_NUMBERS = range(10_000, 100_000)

router = APIRouter(prefix="/{slug}/checkouts")


@router.post("")
def start_checkout(
    retailer: CurrentRetailer,
    checkout_id: Annotated[str, Form()],
    quantity: Annotated[int, Form(gt=0)],
) -> Response:
    cart = Cart(quantities={checkout_id: quantity})
    return RedirectResponse(build_checkout_url(retailer, cart), 303)


@router.get("/{token}")
def show_checkout(retailer: CurrentRetailer, token: str) -> Response:
    return _render_cart_page("checkout.html", retailer, decode_cart(token))


@router.post("/{token}")
def place_order(
    retailer: CurrentRetailer, token: str, customer: Annotated[Customer, Form()]
) -> Response:
    cart = Cart(quantities=decode_cart(token).quantities, customer=customer)
    order_url = f"{build_checkout_url(retailer, cart)}/orders/{choice(ORDER_NUMBERS)}"
    return RedirectResponse(order_url, 303)


@router.get("/{token}/orders/{order_number}")
def show_confirmation(retailer: CurrentRetailer, token: str, order_number: int) -> Response:
    return _render_cart_page(
        "confirmation.html", retailer, decode_cart(token), order_number=order_number
    )


def _render_cart_page(
    template_name: str, retailer: DemoRetailer, cart: Cart, **context: object
) -> Response:
    priced_cart = price_cart(retailer, cart)
    return render_page(
        template_name if priced_cart.lines else "empty_cart.html",
        retailer=retailer,
        cart=priced_cart,
        customer=cart.customer,
        **context,
    )
