"""Finds the date on which the contract, minimum term or fixed tariff ends."""

from collections.abc import Sequence
from datetime import date

from tuppence.bills.fields.dates import DATE, DATE_PATTERN, RANGE_SEPARATOR, parse_date
from tuppence.bills.fields.mentions import Finding, find_mentions, has_low_confidence
from tuppence.bills.reading.layout import Cell
from tuppence.core.phrases import compile_phrases

CERTAIN_SCORE = 2

_CONTRACT = (
    r"(?:contract|term|commitment|agreement|(?:minimum|initial) (?:[\w-]+ ){0,2}period|\w+-in)"
)
_PRODUCT = (
    r"(?:tariff|plan|deal|fix|fixed|guaranteed|package|cover|policy|insurance"
    r"|membership|licence)"
)
_END = r"(?:end(?:s|ed|ing)?|expir\w+|finish\w*|until|till|through|runs? (?:to|out)|is up)"
# A time and a few words, such as "at 23:59 on Friday", can come between a label and its date.
_TAIL = r"(?:\W+(?:[a-z]+|\d\d?[:.]\d\d\w*|\d\d?[ap]m)){0,4}\W*$"
_RANGE_START = rf"\b.*{DATE}{RANGE_SEPARATOR}$"
_OTHER_SUBJECT = r"(?:discount|offer|promotion|trial|card|quote|(?:bill\w*|statement) period)"

# Each label's score. The first rule that matches applies, and 0 rules a date out.
RULES = [
    (compile_phrases(rf"{_OTHER_SUBJECT}(?: (?!{_CONTRACT})\w+){{0,2}} {_END}{_TAIL}"), 0),
    (
        compile_phrases(
            # "Your minimum term ends on"
            rf"{_CONTRACT}\b.*\b{_END}{_TAIL}",
            rf"(?:end|last day|expiry)(?: date)? of (?:\S+ ){{0,3}}{_CONTRACT}{_TAIL}",
            rf"(?:tied|locked|committed|contracted|signed up)\b.*\b{_END}{_TAIL}",
            rf"out of contract{_TAIL}",
            _CONTRACT + _RANGE_START,
        ),
        3,
    ),
    # "Your tariff runs until", but not the billed period in "Plan, 3 Feb until".
    (compile_phrases(rf"{_PRODUCT}\b.*(?<!\d )\b{_END}{_TAIL}"), 2),
    (
        compile_phrases(
            # Indirect wording.
            rf"{_PRODUCT}\b.*\b(?:ends|expires){_TAIL}",
            rf"(?:cover|policy|insurance){_RANGE_START}",
            rf"^(?:end date|ends|expiry|expires){_TAIL}",
            rf"earliest\b.*\b(?:cancel\w*|leav\w+|exit|end){_TAIL}",
            rf"(?:exit|termination|cancellation) (?:fee|charge)s?\b.*\b(?:before|until){_TAIL}",
            rf"free to (?:leave|cancel|switch){_TAIL}",
            rf"(?:leave|cancel)\b.*\b(?:free|fee|charge|penalty)\b.*\b(?:from|after){_TAIL}",
            rf"(?:policy|cover|insurance|contract)\b.*\brenew\w*{_TAIL}",
        ),
        1,
    ),
]
# An insurance policy ends at its renewal date. A subscription only takes a payment then.
INSURANCE_RULES = [*RULES, (compile_phrases(rf"renewal{_TAIL}"), 1)]
INSURANCE_PATTERN = compile_phrases(r"policy (?:number|no|ref\w*)|insurance|cover")


def find_contract_end_date(cells: Sequence[Cell]) -> Finding[date] | None:
    is_insurance = any(INSURANCE_PATTERN.search(cell.text) for cell in cells)
    rules = INSURANCE_RULES if is_insurance else RULES
    candidates = [
        (score, end_date, mention.cell)
        for mention in find_mentions(cells, DATE_PATTERN)
        if (score := mention.classify_prefix(rules)) and (end_date := parse_date(mention.text))
    ]
    if not candidates:
        return None
    best_score, best_date, cell = max(candidates, key=lambda candidate: candidate[0])
    is_ambiguous = any(score == best_score and other != best_date for score, other, _ in candidates)
    is_doubtful = is_ambiguous or best_score < CERTAIN_SCORE or has_low_confidence(cell)
    return Finding(best_date, is_doubtful)
