"""Rewrites text into the one spelling that the rules match."""

import re

from tuppence.core.prices import parse_price_pence

NUMBER = r"\d(?:[\d,.]{0,14}\d)?"
MONEY = re.compile(
    rf"(?:£|\bgbp) ?({NUMBER})(?: ?gbp\b)?|(?<![\w.,])({NUMBER}) ?(?:gbp|pounds?|quid)\b"
)
SUBSTITUTIONS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        # Punctuation and emphasis.
        (r"[’‘`]", "'"),
        (r"[“”]", '"'),
        (r" ?— ?| – | -- ", " - "),
        (r"[*_]", ""),
        # Contractions. "'s" is expanded only where it cannot be a possessive.
        (r"\b(?:can'?t|can not)\b", "cannot"),
        (r"\b(?:won'?t|shan't)\b", "will not"),
        (r"\b(is|are|was|were|ha[sd]|have|do|does|did|[cw]ould|should)n'?t\b", r"\1 not"),
        (r"\b(i|we|you|they)'?ve\b", r"\1 have"),
        (r"'ll\b", " will"),
        (r"'re\b", " are"),
        (r"'d\b", " would"),
        (r"\bi'?m\b", "i am"),
        (r"'s(?= (?:now |just |all |already )?(?:been|gone)\b)", " has"),
        (r"\b(it|that|there|what|here|everything)'s\b|\b(that)s\b", r"\1\2 is"),
        (r"'s(?= (?:now|all|on its|on the way|in the post|back|done|cancelled|closed)\b)", " is"),
        # Spelling.
        (r"\bcanceled\b", "cancelled"),
        (r"\bdespatch", "dispatch"),
        (r"\be-mail", "email"),
        (r"\b(?:pls|plz|kindly)\b", "please"),
        # A full stop in an abbreviation would end the sentence.
        (r"\b(mrs?|ms|dr|ref|approx|inc|incl|e\.g|i\.e)\.", r"\1"),
        (r"\bno\.(?= ?[a-z]{0,3}\d)", "number"),
        # Periods.
        (
            r"(£\d+) ?(?:(?:/ ?|per |each |every |a )(?:calendar )?(?:month|mth|mo|m)|p/?c?m"
            r"|monthly)\b",
            r"\1 a month",
        ),
        (r"(£\d+) ?(?:(?:/ ?|per )(?:year|yr|annum)|annually)\b", r"\1 a year"),
    )
]


def normalize_text(text: str) -> str:
    """Lower the case, expand contractions, and write each sum in pence: "£12.50" as "£1250"."""
    text = MONEY.sub(_format_money, " ".join(text.lower().split()))
    for pattern, replacement in SUBSTITUTIONS:
        text = pattern.sub(replacement, text)
    return text


def _format_money(match: re.Match[str]) -> str:
    try:
        return f"£{parse_price_pence(match[1] or match[2], 'GBP')}"
    except ValueError:
        return "an amount"
