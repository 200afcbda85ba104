"""Combines a parsed message with the conversation's request so far."""

import re
from collections.abc import Iterable

from tuppence.assistant.constraints import remove_constraint
from tuppence.assistant.engine import Prompt
from tuppence.assistant.parsing.budget import Budget, merge_budgets
from tuppence.assistant.query_parser import ShoppingQuery, parse_shopping_query
from tuppence.assistant.request import ShoppingRequest
from tuppence.catalog.trait_vocabulary import COLORS, MATERIALS, STYLES
from tuppence.search.lexicon import is_product_noun, list_interest_products
from tuppence.search.terms import ALTERNATIVE_SEPARATOR, list_traits
from tuppence.search.words import singularize_word

# These bound the work that one message can cause. Exclusions are never dropped.
MAX_TERM_COUNT = 10
MAX_SUBJECT_WORD_COUNT = 12

_SWAP_PATTERN = re.compile(r"\b(?:instead|same budget)\b")
_PROPOSAL_PATTERN = re.compile(r"\b(?:(?:what|how) about|maybe|perhaps|s?he|her|him)\b|^or\b")
_NEW_REQUEST_PATTERN = re.compile(
    r"(?<!s a )(?<!not a )\b(?:gifts?|presents?)\b|\b(?:something|ideas?|anything)(?: \w+)? for\b"
)
_SIZE_WORD_PATTERN = re.compile(r"small|medium|large|big|single|double|king|queen")
_MAGNITUDE_PATTERN = re.compile(r"\b(?:under|over|up to|at least|to)\b|[\d. ]")
_INSPIRATION_PATTERN = re.compile(
    r"\b(?:inspire|inspiration|surprise me|just (?:looking|browsing))\b"
)


def extract_inspiration(text: str) -> tuple[bool, str]:
    remainder, match_count = _INSPIRATION_PATTERN.subn(" ", text)
    return match_count > 0, remainder


def start_browsing(previous: ShoppingRequest, subject: str) -> ShoppingRequest:
    """As the answer to a question, browsing keeps the budget and gift. Otherwise it is new."""
    request = _reset_request(previous) if previous.is_specific else previous
    return request.replace_fields(subject=subject, is_open_ended=True)


def select_base_request(
    previous: ShoppingRequest, query: ShoppingQuery, text: str
) -> ShoppingRequest:
    """Return what the message keeps of `previous`."""
    has_new_recipient = query.recipient not in (None, "him", "her", previous.recipient)
    if query.is_gift and previous.recipient and has_new_recipient:
        return _reset_request(remove_constraint(previous, "gift"))
    if not query.subject:
        has_purpose = query.is_gift or any(map(list_interest_products, query.hints))
        is_new = has_purpose and previous.is_specific and _NEW_REQUEST_PATTERN.search(text)
        return _reset_request(previous) if is_new else previous
    if not previous.subject and (previous.is_gift or not previous.is_specific):
        return previous
    is_alternative = (
        _get_head_word(query.subject) == _get_head_word(previous.subject)
        or _SWAP_PATTERN.search(text)
        or (previous.is_gift and _PROPOSAL_PATTERN.search(text))
    )
    return _clear_product(previous) if is_alternative else _reset_request(previous)


def _reset_request(previous: ShoppingRequest) -> ShoppingRequest:
    """Keep only what the user set with the budget field and the gift toggle."""
    prompt = Prompt(
        text="",
        budget_max_pence=previous.budget_max_pence if previous.is_budget_pinned else None,
        is_gift=previous.is_gift_pinned,
        recipient_notes=previous.recipient_notes,
    )
    return apply_prompt_fields(ShoppingRequest(), prompt)


def _clear_product(request: ShoppingRequest) -> ShoppingRequest:
    return remove_constraint(request, "subject").replace_fields(requirements=[])


def merge_query(request: ShoppingRequest, query: ShoppingQuery) -> ShoppingRequest:
    if query.is_for_self:
        request = remove_constraint(request, "gift")
    budget = merge_budgets(
        Budget(request.budget_min_pence, request.budget_max_pence),
        Budget(query.budget_min_pence, query.budget_max_pence),
    )
    subject, interests, hints = _assign_roles(request, query)
    kept_requirements = [text for text in request.requirements if text not in query.excluded_terms]
    kept_exclusions = [
        term for term in request.exclusions if term not in (*query.requirements, query.subject)
    ]
    return request.replace_fields(
        subject=" ".join(subject.split()[-MAX_SUBJECT_WORD_COUNT:]),
        requirements=merge_requirements(kept_requirements, query.requirements),
        hints=_limit_terms([*request.hints, *hints]),
        interests=_limit_terms([*request.interests, *interests]),
        exclusions=list(dict.fromkeys([*kept_exclusions, *query.excluded_terms])),
        budget_min_pence=budget.min_pence,
        budget_max_pence=budget.max_pence,
        sort_order=query.sort_order or request.sort_order,
        is_gift=request.is_gift or query.is_gift,
        recipient=request.recipient or query.recipient,
        recipient_age=request.recipient_age if query.recipient_age is None else query.recipient_age,
        occasion=query.occasion or request.occasion,
    )


def set_budget_maximum(request: ShoppingRequest, max_pence: int) -> ShoppingRequest:
    earlier = Budget(request.budget_min_pence, request.budget_max_pence)
    budget = merge_budgets(earlier, Budget(max_pence=max_pence))
    return request.replace_fields(budget_min_pence=budget.min_pence, budget_max_pence=max_pence)


def apply_prompt_fields(request: ShoppingRequest, prompt: Prompt) -> ShoppingRequest:
    """Apply the gift toggle and the budget field."""
    if prompt.is_gift:
        request = _apply_recipient_notes(request, prompt.recipient_notes)
    elif prompt.is_gift is False:
        request = remove_constraint(_apply_recipient_notes(request, ""), "gift")
    if prompt.budget_max_pence is None:
        return request
    return set_budget_maximum(
        request.replace_fields(is_budget_pinned=True), prompt.budget_max_pence
    )


def _apply_recipient_notes(request: ShoppingRequest, text: str) -> ShoppingRequest:
    """Whatever the notes mention without ruling it out is something the recipient likes."""
    notes = parse_shopping_query(text)
    old_notes = parse_shopping_query(request.recipient_notes)
    interests = [term for term in request.interests if term not in _list_likes(old_notes)]
    exclusions = [term for term in request.exclusions if term not in old_notes.excluded_terms]
    if notes.budget_max_pence is not None:
        request = set_budget_maximum(request, notes.budget_max_pence)
    return request.replace_fields(
        is_gift=True,
        is_gift_pinned=True,
        recipient=notes.recipient or request.recipient,
        recipient_age=request.recipient_age if notes.recipient_age is None else notes.recipient_age,
        recipient_notes=text,
        occasion=notes.occasion or request.occasion,
        interests=_limit_terms([*interests, *_list_likes(notes)]),
        exclusions=list(dict.fromkeys([*exclusions, *notes.excluded_terms])),
    )


def _list_likes(notes: ShoppingQuery) -> list[str]:
    return [*notes.interests, *_split_list(notes.subject), *notes.requirements, *notes.hints]


def _assign_roles(
    request: ShoppingRequest, query: ShoppingQuery
) -> tuple[str, list[str], list[str]]:
    """Return the subject, interests and hints. "Cooking" names an interest, not a product."""
    items = _split_list(query.subject)
    is_listed = all(map(list_interest_products, items))
    is_about_recipient = query.interests or (request.is_gift and not request.subject)
    is_interest = not is_product_noun(query.subject) and (is_listed or is_about_recipient)
    subject = request.subject if is_interest else query.subject
    interests = query.interests or (items if is_interest else [])
    if subject:
        return subject, interests, query.hints
    # In "something for the garden", the context is all that there is to go on.
    is_only_clue = not (interests or query.is_gift or query.requirements)
    topics = [hint for hint in query.hints if is_only_clue or list_interest_products(hint)]
    return subject, interests + topics, []


def merge_requirements(previous: list[str], added: list[str]) -> list[str]:
    """A new color replaces the previous color, and likewise a material, style or size."""
    added_kinds = set(map(_classify_requirement, added))
    kept = [text for text in previous if _classify_requirement(text) not in added_kinds]
    return _limit_terms([*kept, *added])


def _classify_requirement(text: str) -> str:
    """The kind of a quantity is its unit, and that of a feature is the feature itself."""
    for kind, vocabulary in (("color", COLORS), ("material", MATERIALS), ("style", STYLES)):
        if list_traits([text], vocabulary):
            return kind
    return "size" if _SIZE_WORD_PATTERN.match(text) else _MAGNITUDE_PATTERN.sub("", text)


def _split_list(text: str) -> list[str]:
    return re.split(f" and |{ALTERNATIVE_SEPARATOR}", text) if text else []


def _get_head_word(subject: str) -> str:
    return singularize_word(subject.rpartition(" ")[2])


def _limit_terms(terms: Iterable[str]) -> list[str]:
    return list(dict.fromkeys(terms))[-MAX_TERM_COUNT:]
