"""Decides which of an account's statement lines name the same merchant."""

import re
from bisect import bisect_right
from collections.abc import Iterable
from dataclasses import dataclass, field

from tuppence.banking.merchant_words import TRADE_WORDS
from tuppence.banking.merchants import build_merchant_key, extract_name_text

# Bacs cuts a name at 18 characters, and card networks at 22 or 25. The last can be a space.
FIELD_LENGTHS = {17, 18, 21, 22, 24, 25}
# What "PAYPAL *" leaves of 22 characters.
MIN_TRUNCATED_LENGTH = 14
# Bounds the comparisons per name, which keeps the running time linear.
MAX_COMPLETION_COUNT = 10

_TRUNCATED_SUFFIX_PATTERN = re.compile(
    r" (?:L|LT|LI|LIM|LIMI|LIMIT|LIMITE|P|PL)$|\.(?:C|G|GO|N|NE|O|OR)$"
)


@dataclass(slots=True, eq=False)
class Merchant:
    # The key of each spelling, as `normalize_merchant` returns it.
    keys: set[str] = field(default_factory=set)
    # The last of its distinct lines in which the name is not truncated.
    description: str = ""


def identify_merchants(descriptions: Iterable[str]) -> dict[str, Merchant]:
    """Return merchants by description. A line without a readable name has none."""
    names = {line: extract_name_text(line).strip() for line in dict.fromkeys(descriptions)}
    keys_by_name = {name: build_merchant_key(name) for name in set(names.values())}
    full_keys = _resolve_truncated_keys(keys_by_name)

    merchants_by_key = {full_key: Merchant() for full_key in full_keys.values()}
    merchants = {}
    for description, name in names.items():
        if key := keys_by_name[name]:
            merchant = merchants[description] = merchants_by_key[full_keys[key]]
            merchant.keys.add(key)
            if key == full_keys[key]:
                merchant.description = description
    return merchants


def _resolve_truncated_keys(keys_by_name: dict[str, str]) -> dict[str, str]:
    """Map each key to that of the full name. A name with two possible completions stays apart."""
    names = sorted(keys_by_name)
    parent_keys: dict[str, str] = {}

    def resolve_key(key: str) -> str:
        while key in parent_keys:
            key = parent_keys[key]
        return key

    # In reverse order, a name's completions are resolved before it is.
    for name in reversed(names):
        if len(name) >= MIN_TRUNCATED_LENGTH:
            full_names = _list_full_names(name, names)
            keys = {resolve_key(keys_by_name[full]) for full in full_names if full in keys_by_name}
            key = resolve_key(keys_by_name[name])
            if len(keys) == 1 and key not in keys:
                parent_keys[key] = keys.pop()
    return {key: resolve_key(key) for key in keys_by_name.values()}


def _list_full_names(name: str, sorted_names: list[str]) -> list[str]:
    start = bisect_right(sorted_names, name)
    later_names = sorted_names[start : start + MAX_COMPLETION_COUNT]
    full_names = [other for other in later_names if _is_truncation(name, other)]
    # A whole "LTD" or ".COM" is never part of a name text, so the full name is the shorter one.
    if suffix := _TRUNCATED_SUFFIX_PATTERN.search(name):
        full_names.append(name[: suffix.start()])
    return full_names


def _is_truncation(name: str, full_name: str) -> bool:
    """A whole word can end another name, as "Mill Lane Bar" does beside "Mill Lane Barbers"."""
    if not full_name.startswith(name) or name[-1].isdecimal():
        return False
    if full_name[len(name)].isalpha():
        return name.split()[-1] not in TRADE_WORDS
    return len(name) in FIELD_LENGTHS
