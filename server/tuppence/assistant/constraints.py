"""Presents a request as chips, each of which can be removed by its key."""

from typing import NamedTuple

from tuppence.assistant.request import ShoppingRequest
from tuppence.core.money import format_pence
from tuppence.search.query import SortOrder

SORT_LABELS = {
    SortOrder.BEST_MATCH: "Best match",
    SortOrder.LOWEST_PRICE: "Lowest price",
    SortOrder.HIGHEST_PRICE: "Top of the range",
    SortOrder.BEST_RATED: "Top rated",
}

_BUDGET_FIELDS = ("budget_min_pence", "budget_max_pence", "is_budget_pinned")
_GIFT_FIELDS = (
    "is_gift",
    "is_gift_pinned",
    "recipient",
    "recipient_age",
    "recipient_notes",
    "occasion",
    "interests",
)
# The fields that removing a key resets. Any other key is "<list field>:<item>".
_FIELDS_BY_KEY = {
    "subject": ("subject", "reference", "hints"),
    "reference": ("reference", "excluded_group_ids"),
    "budget": _BUDGET_FIELDS,
    "sort": ("sort_order",),
    "gift": _GIFT_FIELDS,
    "filters": (*_BUDGET_FIELDS, "requirements", "exclusions", "excluded_brands", "reference"),
}
_LABEL_PREFIXES = {
    "requirements": "",
    "exclusions": "not ",
    "excluded_brands": "not ",
    "interests": "likes ",
}
_UNNAMED_RECIPIENTS = ("bloke", "guy", "man", "woman", "lady", "boy", "girl", "couple")
_FAMILY_NAMES = ("mum", "dad", "nan", "gran", "granny", "grandma", "grandad", "grandpa")
TASTE_KEY = "taste"


class Constraint(NamedTuple):
    key: str
    label: str


def list_constraints(request: ShoppingRequest) -> list[Constraint]:
    is_purpose = not request.is_gift and request.topics == request.interests
    prefixes = _LABEL_PREFIXES | ({"interests": ""} if is_purpose else {})
    labels_by_key = {
        "subject": request.subject,
        "reference": request.reference and f"like {request.reference.title}",
        "budget": describe_budget(request),
        **{
            f"{field}:{item}": prefix + item
            for field, prefix in prefixes.items()
            for item in getattr(request, field)
        },
        "sort": request.sort_order is not SortOrder.BEST_MATCH and SORT_LABELS[request.sort_order],
        "gift": describe_gift(request),
    }
    return [
        Constraint(key, capitalize_first_letter(label))
        for key, label in labels_by_key.items()
        if isinstance(label, str) and label
    ]


def remove_constraint(request: ShoppingRequest, key: str) -> ShoppingRequest:
    """A key that `request` does not have changes nothing."""
    if key == TASTE_KEY:
        return request.replace_fields(ignores_taste=True)
    field, _, item = key.partition(":")
    if field in _LABEL_PREFIXES:
        items = [other for other in getattr(request, field) if other != item]
        return request.replace_fields(**{field: items})
    defaults = ShoppingRequest().model_dump(include=set(_FIELDS_BY_KEY.get(key, ())))
    return request.replace_fields(**defaults)


def describe_budget(request: ShoppingRequest) -> str | None:
    min_pence, max_pence = request.budget_min_pence, request.budget_max_pence
    if max_pence is None:
        return f"over {format_pounds(min_pence)}" if min_pence else None
    if min_pence:
        return f"{format_pounds(min_pence)}–{format_pounds(max_pence)}"
    return f"under {format_pounds(max_pence)}"


def describe_gift(request: ShoppingRequest) -> str | None:
    if not request.is_gift:
        return None
    if request.recipient is None or request.recipient in _UNNAMED_RECIPIENTS:
        return "Gift"
    is_name = request.recipient in _FAMILY_NAMES
    return f"Gift for {request.recipient.title() if is_name else request.recipient}"


def format_pounds(amount_pence: int) -> str:
    return format_pence(amount_pence).removesuffix(".00")


def capitalize_first_letter(text: str) -> str:
    return text[:1].upper() + text[1:]
