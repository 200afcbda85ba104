"""Builds response bodies from records."""

from collections.abc import Sequence
from datetime import date

from tuppence.basket.checkout_routes import PREFILL_BY_ROUTE
from tuppence.basket.models import MAX_QUANTITY, BasketItem
from tuppence.basket.quote import Quote, RetailerQuote, calculate_quote
from tuppence.basket.schemas import (
    AlternativeView,
    BasketGroupView,
    BasketItemView,
    BasketMoveView,
    BasketView,
    FreeDeliveryView,
    MoveOfferView,
    SavingView,
)
from tuppence.basket.suggestions import Basket, Suggestion, find_alternative, find_saving
from tuppence.basket.terms import APPROVAL_TERMS
from tuppence.catalog.models import Offer, Retailer
from tuppence.catalog.schemas import RetailerView
from tuppence.core.clock import get_today
from tuppence.core.working_days import add_working_days
from tuppence.fees.rules import SHOPPING_FEE_PERCENT


def build_basket_view(basket: Basket) -> BasketView:
    quote = calculate_quote(basket.items)
    return BasketView(
        groups=[_build_group_view(basket, group) for group in quote.groups],
        item_count=sum(item.quantity for item in basket.items),
        max_quantity=MAX_QUANTITY,
        saving=_build_saving_view(basket, quote),
        terms=APPROVAL_TERMS,
        **_get_totals(quote),
    )


def build_alternative_view(basket: Basket, items: Sequence[BasketItem]) -> AlternativeView | None:
    suggestion = find_alternative(basket, items)
    if suggestion is None:
        return None
    moves = _build_move_views(suggestion)
    return AlternativeView(
        total_pence=suggestion.quote.total_pence,
        retailer_names=[group.retailer.name for group in suggestion.quote.groups],
        arrival_date=max(move.to_offer.arrival_date for move in moves),
        is_partial=len(moves) < len(items),
        moves=moves,
    )


def _get_totals(quote: Quote) -> dict[str, int]:
    return {
        "items_pence": quote.items_pence,
        "delivery_pence": quote.delivery_pence,
        "fee_percent": SHOPPING_FEE_PERCENT,
        "fee_pence": quote.fee_pence,
        "total_pence": quote.total_pence,
    }


def _build_group_view(basket: Basket, group: RetailerQuote) -> BasketGroupView:
    return BasketGroupView(
        retailer=RetailerView.model_validate(group.retailer),
        items=[_build_item_view(basket, group, item) for item in group.items],
        is_available=bool(group.available_items),
        items_pence=group.items_pence,
        delivery_pence=group.delivery_pence,
        subtotal_pence=group.subtotal_pence,
        free_delivery=_build_free_delivery_view(group),
        arrival_date=_estimate_arrival_date(group.retailer),
        prefill=PREFILL_BY_ROUTE[group.route],
    )


def _build_item_view(basket: Basket, group: RetailerQuote, item: BasketItem) -> BasketItemView:
    offer, product = item.offer, item.product
    has_failed_checkout = offer.id in basket.failed_offer_ids
    needs_alternative = has_failed_checkout or not item.is_available
    is_sole_item = group.available_items == [item]
    return BasketItemView(
        id=item.id,
        offer_id=offer.id,
        product_id=product.id,
        title=product.title,
        brand=product.brand,
        variant_label=product.variant_label,
        image_url=product.image_url,
        quantity=item.quantity,
        price_pence=offer.price_pence,
        line_total_pence=item.line_total_pence,
        full_price_pence=calculate_quote([item]).total_pence if is_sole_item else None,
        is_available=item.is_available,
        in_stock=item.in_stock,
        has_failed_checkout=has_failed_checkout,
        alternative=build_alternative_view(basket, [item]) if needs_alternative else None,
    )


def _build_free_delivery_view(group: RetailerQuote) -> FreeDeliveryView | None:
    threshold_pence = group.retailer.free_delivery_threshold_pence
    if threshold_pence is None or group.delivery_pence == 0:
        return None
    return FreeDeliveryView(
        threshold_pence=threshold_pence, remaining_pence=threshold_pence - group.items_pence
    )


def _build_saving_view(basket: Basket, quote: Quote) -> SavingView | None:
    suggestion = find_saving(basket)
    if suggestion is None:
        return None
    return SavingView(
        saving_pence=quote.total_pence - suggestion.quote.total_pence,
        parcel_count=len(suggestion.quote.groups),
        moves=_build_move_views(suggestion),
        **_get_totals(suggestion.quote),
    )


def _build_move_views(suggestion: Suggestion) -> list[BasketMoveView]:
    return [_build_move_view(item, offer) for item, offer in suggestion.new_offer_by_item.items()]


def _build_move_view(item: BasketItem, new_offer: Offer) -> BasketMoveView:
    from_offer = _build_move_offer_view(item.offer, item.quantity)
    to_offer = _build_move_offer_view(new_offer, item.quantity)
    return BasketMoveView(
        from_offer_id=item.offer.id,
        to_offer_id=new_offer.id,
        quantity=item.quantity,
        title=item.product.title,
        image_url=item.product.image_url,
        from_offer=from_offer,
        to_offer=to_offer,
        arrives_later=to_offer.arrival_date > from_offer.arrival_date,
    )


def _build_move_offer_view(offer: Offer, quantity: int) -> MoveOfferView:
    return MoveOfferView(
        retailer_name=offer.retailer.name,
        line_total_pence=offer.price_pence * quantity,
        arrival_date=_estimate_arrival_date(offer.retailer),
    )


def _estimate_arrival_date(retailer: Retailer) -> date:
    return add_working_days(get_today(), retailer.delivery_working_days)
