"""Compares the offers of one product."""

from collections.abc import Sequence
from datetime import date

from tuppence.catalog.models import Condition, Offer
from tuppence.catalog.pricing import calculate_price_breakdown
from tuppence.catalog.schemas import RetailerView
from tuppence.core.working_days import add_working_days
from tuppence.products.schemas import OfferView


def compare_offers(offers: Sequence[Offer], condition: Condition, today: date) -> list[OfferView]:
    """Sort by total price, in-stock offers first, and mark the cheapest and the fastest."""
    views = sorted(
        (_build_offer_view(offer, today) for offer in offers),
        key=lambda view: (not view.in_stock, view.total_pence, view.arrival_date, view.id),
    )
    in_stock_views = [view for view in views if view.in_stock]
    if len(in_stock_views) < 2:
        return views

    if condition is Condition.NEW:
        for view in in_stock_views:
            view.is_best_price = view.total_pence == in_stock_views[0].total_pence
    fastest, second_fastest, *_ = sorted(in_stock_views, key=lambda view: view.arrival_date)
    fastest.is_fastest = fastest.arrival_date < second_fastest.arrival_date
    return views


def _build_offer_view(offer: Offer, today: date) -> OfferView:
    breakdown = calculate_price_breakdown(
        offer.price_pence, offer.delivery_pence, offer.retailer.free_delivery_threshold_pence
    )
    return OfferView(
        id=offer.id,
        retailer=RetailerView.model_validate(offer.retailer),
        price_pence=breakdown.price_pence,
        delivery_pence=breakdown.delivery_pence,
        fee_pence=breakdown.fee_pence,
        total_pence=breakdown.total_pence,
        in_stock=offer.in_stock,
        is_best_price=False,
        is_fastest=False,
        arrival_date=add_working_days(today, offer.retailer.delivery_working_days),
        fetched_at=offer.fetched_at,
    )
