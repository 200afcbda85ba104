"""Rewrites numbers as digits, and sums of money in the one form "£12.5"."""

import re
from decimal import Decimal

from tuppence.assistant.parsing.patterns import compile_alternatives

NUMBER = r"\d+(?:\.\d+)?"
# Asserts that the next digit does not continue a word, a number or a price such as "£20-30".
NOT_IN_AMOUNT = r"(?<![£\d.a-z])(?<!£\d-)(?<!£\d\d-)"

_ONES = (
    "one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|thirteen|fourteen|fifteen"
    "|sixteen|seventeen|eighteen|nineteen"
)
_TENS = "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety"
_VALUES_BY_WORD = {word: value for value, word in enumerate(_ONES.split("|"), start=1)} | {
    word: 10 * value for value, word in enumerate(_TENS.split("|"), start=2)
}
_BELOW_100 = rf"(?:(?:{_TENS})(?:[ -](?:{_ONES})\b)?|(?:{_ONES}))\b"
# In "between a hundred and two hundred", the "and" separates two numbers.
_BELOW_1000 = (
    rf"(?:(?:(?:a|{_BELOW_100}) )?hundred\b(?: (?:and )?{_BELOW_100}(?! hundred))?|{_BELOW_100})"
)
_NUMBER_WORDS_PATTERN = re.compile(
    rf"\b(?:(?:(?:a|{_BELOW_100}) )?thousand\b(?: (?:and )?{_BELOW_1000}(?! thousand))?"
    rf"|{_BELOW_1000})"
)
_CURRENCY = r"(?:quid|squid|pounds?|gbp|sterling|nicker|smackers|bucks)\b"
_WEIGHED_PRODUCT = r" (?:dumbbell|kettlebell|weight|loaf|hammer|bowling|bag of|line)"

# Applied before number words become digits.
_IDIOMS = [
    # "1,200" is 1200.
    (r"(?<=\d),(?=\d{3}\b)", ""),
    (r"\bfourty\b", "forty"),
    # Both ends of "two to three hundred" and "£1-2k" take the multiplier.
    (rf"\b({_ONES}|\d)( to | or |-)((?:{_ONES}|\d)( hundred| thousand| grand|k))\b", r"\1\4\2\3"),
    (r"\b(?:a )?couple (?:of )?(?=hundred|thousand|grand\b|quid|pounds|tenners)", "two "),
    # "One fifty" is 150.
    (rf"\b(one|two|three|four) ({_TENS})\b", r"\1 hundred \2"),
    (r"\bhalf a grand\b", "£500"),
    (r"\b(?:a grand and a half|one and a half grand)\b", "£1500"),
    (r"\b(?:a|one) grand\b(?! (?:piano|total|child|son|daughter))", "£1000"),
    (r"\b(?:a |one )?fiver\b", "£5"),
    (r"\b(?:a |one )?tenner\b", "£10"),
    (r"\b(?:a|one) (?:quid|pound)\b(?! of)", "£1"),
    (r"\b(under|than|to|max|about|spend) a ton\b(?! of)", r"\1 £100"),
    (r"\b(under|than|to|max|spend) a score\b", r"\1 £20"),
    (r"\b(\d+) hundred\b", r"\g<1>00"),
    (r"\b(\d+) thousand\b", r"\g<1>000"),
    # Elsewhere "a" and "one" are not numbers.
    (r"\b(than|under|over) a(?= (?:metre|litre|kilo)\b)", r"\1 1"),
    (r"\bone(?=[ -](?:seater|year|litre|person|man|cup|metre)\b)", "1"),
]
# Applied after number words become digits.
_CURRENCY_FORMS = [
    (r"\b(\d+) tenners\b", r"£\g<1>0"),
    # "25£", "£ 25" and "gbp25" are £25.
    (rf"(?<![£\d.])({NUMBER}) ?£(?! ?\d)", r"£\1"),
    (r"(?:£|\bgbp) ?(?=\d)", "£"),
    # "12 pounds 50" is £12.50.
    (rf"£?\b(\d+) {_CURRENCY} (\d\d)\b(?= ?(?:$|[,.!?]|max|tops|or ))", r"£\1.\2"),
    # "40-odd quid" is £40odd, and a "10 pound dumbbell" has no price.
    (rf"£?\b({NUMBER})(?:[ -]?(ish|odd))?[ -]?{_CURRENCY}(?!{_WEIGHED_PRODUCT})", r"£\1\2"),
]
# Each alternative captures the number in its only group. "4k" needs a cue, as it can be a screen.
_THOUSANDS_PATTERN = compile_alternatives(
    rf"£({NUMBER}) ?k\b",
    rf"£?\b({NUMBER}) grand\b",
    r"(?:(?<=k-)|(?<=k to )|(?<=under )|(?<=up to )|(?<=than )|(?<=budget )|(?<=max ))"
    rf"({NUMBER})k\b",
    rf"\b({NUMBER})k(?= (?:max|tops|budget))",
)
_PENCE_PATTERN = re.compile(r"(?<![£\d.])(\d{1,2}) ?(?:p|pence)\b")


def normalize_amounts(text: str) -> str:
    """Return "under £25 for 2" for "under twenty five quid for two"."""
    text = _apply_substitutions(text, _IDIOMS)
    text = _NUMBER_WORDS_PATTERN.sub(_convert_number_words, text)
    text = _THOUSANDS_PATTERN.sub(_convert_thousands, text)
    text = _PENCE_PATTERN.sub(lambda match: f"£{Decimal(match[1]) / 100}", text)
    return _apply_substitutions(text, _CURRENCY_FORMS)


def _apply_substitutions(text: str, substitutions: list[tuple[str, str]]) -> str:
    for pattern, replacement in substitutions:
        text = re.sub(pattern, replacement, text)
    return text


def _convert_thousands(match: re.Match[str]) -> str:
    return f"£{Decimal(''.join(match.groups(''))) * 1000:.0f}"


def _convert_number_words(match: re.Match[str]) -> str:
    # On its own, "one" is nearly always a pronoun.
    if match[0] == "one":
        return match[0]
    thousands = remainder = 0
    for word in re.split("[ -]", match[0]):
        if word == "thousand":
            thousands, remainder = remainder or 1, 0
        elif word == "hundred":
            remainder = (remainder or 1) * 100
        else:
            remainder += _VALUES_BY_WORD.get(word, 0)
    return str(thousands * 1000 + remainder)
