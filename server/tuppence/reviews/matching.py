"""Finds the products that a batch of feed reviews refers to."""

import re
from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.catalog.models import Offer, Product, Retailer
from tuppence.reviews.feed import FeedReview, ProductReference

_HOST_PATTERN = re.compile(r"https?://(?:www\.)?([^/?#]+)")

# Maps a variant group's id to the id of one product in it.
ProductIdsByGroup = dict[UUID, UUID]


class ProductMatcher:
    """Matches by GTIN, or else by SKU.

    A SKU is unique only within a retailer, so it matches only where the retailer is the publisher
    or hosts the review's `product_url`.
    """

    def __init__(self, session: Session, publisher: str, reviews: Sequence[FeedReview]) -> None:
        self._publisher = publisher
        self._products_by_gtin: defaultdict[str | None, ProductIdsByGroup] = defaultdict(dict)
        self._products_by_own_sku: defaultdict[str, ProductIdsByGroup] = defaultdict(dict)
        self._products_by_host_sku: defaultdict[tuple[str, str], ProductIdsByGroup] = defaultdict(
            dict
        )
        references = [reference for review in reviews for reference in review.products]
        self._load_gtins(session, {gtin for reference in references for gtin in reference.gtins})
        unmatched = [reference for reference in references if not self._match_reference(reference)]
        if skus := {sku for reference in unmatched for sku in reference.skus}:
            self._load_skus(session, skus)

    def find_product_ids(self, review: FeedReview) -> list[UUID]:
        """Return one product for each variant group, so that a group counts the review once."""
        product_ids: ProductIdsByGroup = {}
        for reference in review.products:
            product_ids = self._match_reference(reference) | product_ids
        return list(product_ids.values())

    def _match_reference(self, reference: ProductReference) -> ProductIdsByGroup:
        host = _get_host(reference.url)
        for matches in (
            [self._products_by_gtin[gtin] for gtin in reference.gtins],
            [self._products_by_own_sku[sku] for sku in reference.skus],
            [self._products_by_host_sku[host, sku] for sku in reference.skus],
        ):
            if any(matches):
                return dict(item for match in matches for item in match.items())
        return {}

    def _load_gtins(self, session: Session, gtins: set[str]) -> None:
        statement = select(Product.gtin, Product.variant_group_id, Product.id)
        rows = session.execute(statement.where(Product.gtin.in_(gtins)).order_by(Product.id))
        for gtin, group_id, product_id in rows:
            self._products_by_gtin[gtin][group_id] = product_id

    def _load_skus(self, session: Session, skus: set[str]) -> None:
        retailer_ids = session.scalars(select(Retailer.id)).all()
        rows = session.execute(
            select(Offer.sku, Offer.url, Retailer.name, Product.variant_group_id, Product.id)
            .join_from(Offer, Retailer)
            .join_from(Offer, Product)
            # The index on SKUs starts with the retailer.
            .where(Offer.retailer_id.in_(retailer_ids), Offer.sku.in_(skus))
        )
        for sku, url, retailer_name, group_id, product_id in rows:
            self._products_by_host_sku[_get_host(url), sku][group_id] = product_id
            if retailer_name.casefold() == self._publisher.casefold():
                self._products_by_own_sku[sku][group_id] = product_id


def _get_host(url: str) -> str:
    match = _HOST_PATTERN.match(url.lower())
    return match[1] if match else ""
