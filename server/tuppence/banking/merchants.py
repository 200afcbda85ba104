"""Finds the merchant in a statement line such as "4417 14NOV26 C SQ *CRUMB LTD LONDON GB"."""

import re
import unicodedata
from collections.abc import Iterable
from itertools import groupby

from tuppence.banking import merchant_words
from tuppence.core.accents import remove_accents


def _join_alternatives(phrases: Iterable[str]) -> str:
    """Return a pattern for the longest of `phrases`. Grouping them by initial makes it fast."""
    groups = groupby(sorted(phrases, reverse=True), key=lambda phrase: phrase[0])
    return "|".join(
        f"{initial}(?:{'|'.join(re.escape(phrase[1:]) for phrase in group)})"
        for initial, group in groups
    )


_METHOD = _join_alternatives(merchant_words.PAYMENT_METHODS)
_PROCESSOR = _join_alternatives(merchant_words.PAYMENT_PROCESSORS)
_LABEL = _join_alternatives(merchant_words.REFERENCE_LABELS)
_MONTH = (
    "(?:JAN(?:UARY)?|FEB(?:RUARY)?|MAR(?:CH)?|APR(?:IL)?|MAY|JUNE?|JULY?|AUG(?:UST)?"
    "|SEP(?:T|TEMBER)?|OCT(?:OBER)?|NOV(?:EMBER)?|DEC(?:EMBER)?)"
)
_DATE_OR_TIME = (
    rf"\d\d?(?:ST|ND|RD|TH)?[ -]?{_MONTH}(?:[ -]?\d{{2,4}})?\b|\d{{1,4}}(?:[./:-]\d{{1,4}})+\b"
)
# Three digits, or two with letters between them. "O2", "BEER52" and "PARCEL2GO" are names.
_REFERENCE = r"(?:[A-Z]*\d){3}|[A-Z]*\d[A-Z]+\d"

# Three digits can start a name, as in "365 GAMES". More are a card or a reference.
_PREFIX_PATTERN = re.compile(
    rf"""(?:
        [^\w]+
        | (?=\d)(?:(?:{_DATE_OR_TIME})(?:\ (?:C|CD|D)(?=\ [^&]))? | (?:0\d\d|\d{{4,}})\b)
        | \d{{3}}(?=\ (?:\d|(?:{_METHOD})\b|(?:{_PROCESSOR})[ _]*\*))
        | (?=[\w.]+\ ?\*)(?:{_PROCESSOR})[ _]*\*
        | (?:{_METHOD}|PAYMENT(?=\ TO\ )|SO(?=\ (?!ENERGY)))
          (?:\ (?:PAYMENT|TO|AT|FROM|ON|VIA|REF)\b)*(?![\w'])
        | (?:I?ZETTLE|SUMUP|PAYPAL|GOCARDLESS|SP|SQ)[ _]+(?!PAYMENT|LTD|EUROPE)(?=[A-Z]{{3}})
        | {_MONTH}\ ?\d\d?\b
        | (?:CARD|CD|ON|REF):?\ (?=\d) | [A-Z]{{1,3}}\d{{5,}}\ | WWW[. ] | GOV\.UK/ | WP-
    )*""",
    re.VERBOSE,
)
_SUFFIX_PATTERN = re.compile(
    rf"""
    [^\w'&](?:
        {_REFERENCE} | (?=\d)(?:{_DATE_OR_TIME}) | {_MONTH}\ ?\d\d\b
        | (?:REF|REFERENCE|MANDATE|LTD|LIMITED|PLC|{_METHOD})\b | (?:{_LABEL})[ .:-]*\d
        | (?<=\*)\ ?(?=[A-Z]*\d|[^\WAEIOUY]+\b)\w{{5}} | (?<=\#)
        | (?<=\.)(?:COM?|NET|ORG|GOV|IO|UK|EXAMPLE)\b(?!\ ?\*\ ?[A-Z]+\b)
    )
    | , | (?<=[A-Z]{{4}})\d{{4}}
    """,
    re.VERBOSE,
)
_MONTH_PATTERN = re.compile(_MONTH)
_WORD_PATTERN = re.compile(r"[^\W_]+(?:['&.-][^\W_]+)*\+?|&")
# Card networks pad the name to 23 characters and the town to 14, and then give the country.
_CARD_COLUMNS_PATTERN = re.compile(r"(.{22}) \S.{12} [A-Z]{3}")


def normalize_merchant(description: str) -> str:
    """Return a key that is equal for lines of one merchant. It is empty if the line is masked."""
    return build_merchant_key(extract_name_text(description))


def format_merchant_name(description: str) -> str:
    """Return the name for a user to read: "DD WENDLE WATER LTD 0042" gives "Wendle Water"."""
    words = _split_name(extract_name_text(description))
    name = " ".join(map(_format_word, words))
    return name[:1].upper() + name[1:]


def extract_name_text(description: str) -> str:
    """Cut the payment method, processor, dates and references from both ends."""
    if "  " in description and (columns := _CARD_COLUMNS_PATTERN.fullmatch(description)):
        description = columns[1]
    text = " ".join(unicodedata.normalize("NFKC", description).upper().replace("’", "'").split())
    name_text = _PREFIX_PATTERN.sub("", text, count=1)
    if not name_text:
        # An account number identifies the payee of a transfer, unless it is masked.
        return text if re.search(r"\d{6}", text) and "*" not in text else ""
    suffix = _SUFFIX_PATTERN.search(name_text)
    return name_text[: suffix.start()] if suffix else name_text


def build_merchant_key(name_text: str) -> str:
    words = _split_name(remove_accents(name_text))
    name = " ".join(words).removeprefix("THE ").replace("&", "AND").replace("+", "PLUS")
    return "".join(filter(str.isalnum, name)).lower()


def _split_name(name_text: str) -> list[str]:
    words = _remove_location(_WORD_PATTERN.findall(name_text))
    # The merchant's web address repeats its name, as in "UBER TRIP HELP.UBER.COM".
    if len(words) > 1 and words[0] in words[-1].split("."):
        words.pop()
    while len(words) > 1 and _is_trailing_noise(words[-1]):
        words.pop()
    return words


def _is_trailing_noise(word: str) -> bool:
    return (
        word in merchant_words.COMPANY_SUFFIXES
        or word in merchant_words.REFERENCE_LABELS
        or _MONTH_PATTERN.fullmatch(word) is not None
    )


def _remove_location(words: list[str]) -> list[str]:
    has_country = len(words) > 1 and words[-1] in merchant_words.COUNTRY_CODES
    if has_country:
        words = words[:-1]

    for town_word_count in (2, 1):
        name_words, town = words[:-town_word_count], " ".join(words[-town_word_count:])
        if name_words and town in merchant_words.TOWNS:
            return words if name_words[-1] in merchant_words.CONNECTIVES else name_words

    if has_country and _ends_with_unlisted_town(words):
        return words[:-1]
    return words


def _ends_with_unlisted_town(words: list[str]) -> bool:
    """Require two other words, since one alone is often shared: "Kingsmere Tiles", "... Toys"."""
    *name_words, last_word = words
    significant_words = [word for word in name_words if word not in merchant_words.CONNECTIVES]
    return (
        len(significant_words) > 1
        and name_words[-1] not in merchant_words.CONNECTIVES
        and last_word not in merchant_words.TRADE_WORDS
    )


def _format_word(word: str) -> str:
    if word in merchant_words.CONNECTIVES:
        return word.lower()
    if word in merchant_words.ACRONYMS or (word.isascii() and not re.search("[AEIOUY]", word)):
        return word
    return word.title().replace("'S", "'s")
