"""Reads the schema.org offers in a product page's JSON-LD."""

import json
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from typing import Any

from lxml import etree

from tuppence.catalog.feeds.values import normalize_term, parse_availability
from tuppence.catalog.identity import normalize_gtin
from tuppence.core.prices import parse_price_pence

Node = dict[str, Any]

SKU_KEYS = ["sku", "productID"]
GTIN_KEYS = ["gtin", "gtin14", "gtin13", "gtin12", "gtin8", "isbn"]
# A price for members, or per unit of measure, is not what a shopper pays for the item.
CONDITIONAL_PRICE_KEYS = {"validForMemberTier", "referenceQuantity"}


@dataclass(frozen=True)
class PageOffer:
    skus: list[str]
    gtins: list[str]
    url: str
    # An empty string if the page states none.
    item_condition: str
    price_pence: int
    in_stock: bool


def parse_page_offers(page: str) -> list[PageOffer]:
    """Return the page's GBP offers, including those of related and open-box items."""
    nodes = list(read_nodes(page))
    # A reference repeats its target's @id, so the node with the most properties is the target.
    nodes_by_id = {get_text(node, "@id"): node for node in sorted(nodes, key=len)}

    def resolve_nodes(parent: Node, key: str) -> list[Node]:
        return [
            nodes_by_id[get_text(node, "@id")] if is_reference(node) else node
            for node in get_nodes(parent, key)
        ]

    page_offers = []
    for node in nodes:
        for offer in resolve_nodes(node, "offers"):
            # An AggregateOffer nests the individual offers.
            for nested_offer in resolve_nodes(offer, "offers") or [offer]:
                items = resolve_nodes(nested_offer, "itemOffered")
                page_offers.append(build_page_offer([nested_offer, *items, offer, node]))
        if items := resolve_nodes(node, "itemOffered"):
            page_offers.append(build_page_offer([node, *items]))
    return list(filter(None, page_offers))


def read_nodes(page: str) -> Iterator[Node]:
    """Yield every object, at any depth, of each well-formed JSON-LD script."""
    root = etree.HTML(page.encode(), etree.HTMLParser(encoding="utf-8"))
    values: list[object] = []
    for script in [] if root is None else root.iter("script"):
        if "ld+json" in script.get("type", "").lower():
            # Numbers stay text, so that a price never passes through a float.
            with suppress(ValueError, RecursionError):
                values.append(
                    json.loads(script.text or "", strict=False, parse_float=str, parse_int=str)
                )
    while values:
        value = values.pop()
        if isinstance(value, dict):
            yield value
            values.extend(value.values())
        elif isinstance(value, list):
            values.extend(value)


def build_page_offer(nodes: list[Node]) -> PageOffer | None:
    """`nodes` is an offer followed by the nodes whose properties it inherits, nearest first."""
    price_pence = find_price_pence(nodes[0], get_inherited_text(nodes, "priceCurrency"))
    if not price_pence:
        return None
    # An offer with a SKU of its own is another variant than the one that the product's GTIN names.
    skus = get_nearest_texts(nodes, SKU_KEYS)
    item_nodes = [node for node in nodes if get_text(node, "sku") in ("", *skus)]
    availability = get_inherited_text(nodes, "availability")
    return PageOffer(
        skus=skus,
        gtins=list(filter(None, map(normalize_gtin, get_nearest_texts(item_nodes, GTIN_KEYS)))),
        url=get_text(nodes[0], "url"),
        item_condition=get_inherited_text(nodes, "itemCondition"),
        price_pence=price_pence,
        in_stock=parse_availability(availability) is not False,
    )


def find_price_pence(offer: Node, currency: str) -> int | None:
    specifications = filter(is_selling_price, get_nodes(offer, "priceSpecification"))
    for node in [offer, *specifications]:
        price = get_text(node, "price")
        if not price and get_text(node, "lowPrice") == get_text(node, "highPrice"):
            price = get_text(node, "lowPrice")
        with suppress(ValueError):
            return parse_price_pence(price, get_text(node, "priceCurrency") or currency)
    return None


def is_selling_price(specification: Node) -> bool:
    price_type = normalize_term(get_text(specification, "priceType"))
    return price_type in ("", "saleprice") and not CONDITIONAL_PRICE_KEYS & specification.keys()


def get_nodes(parent: Node, key: str) -> list[Node]:
    value = parent.get(key)
    return [
        node for node in (value if isinstance(value, list) else [value]) if isinstance(node, dict)
    ]


def get_text(node: Node, key: str) -> str:
    """Return a property's text, which JSON-LD can wrap in a list or an object."""
    value = node.get(key)
    if isinstance(value, list) and value:
        value = value[0]
    if isinstance(value, dict):
        value = value.get("@value", value.get("@id"))
    return value.strip() if isinstance(value, str) else ""


def get_nearest_texts(nodes: list[Node], keys: list[str]) -> list[str]:
    """Return the values of `keys` in the first of `nodes` that has any."""
    for node in nodes:
        if texts := [text for key in keys if (text := get_text(node, key))]:
            return texts
    return []


def get_inherited_text(nodes: list[Node], key: str) -> str:
    return next(iter(get_nearest_texts(nodes, [key])), "")


def is_reference(node: Node) -> bool:
    return node.keys() - {"@type"} == {"@id"}
