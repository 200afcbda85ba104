"""Finds the number by which the provider knows the customer."""

import re
from collections.abc import Sequence

from tuppence.bills.fields.dates import DATE_PATTERN
from tuppence.bills.fields.mentions import Finding, Mention, find_mentions, has_low_confidence
from tuppence.bills.reading.layout import Cell
from tuppence.core.phrases import compile_phrases

CERTAIN_SCORE = 3
IDENTIFIER_LENGTHS = range(4, 31)
SORT_CODE_CELL_DISTANCE = 3

# Capitals and digits with at least one digit, such as "BL-2048".
_GROUP = r"(?=[A-Z/-]{0,12}\d)[A-Z\d]+(?:[/-][A-Z\d]+)*(?!\w|[.,]\d)"
# One or more groups, after an optional prefix: "QN 4410 2298".
IDENTIFIER_PATTERN = re.compile(
    rf"(?<![\w£*•/-])(?:(?!NO|ID|REF|IS|ACC)[A-Z]{{1,3}} )?{_GROUP}(?: {_GROUP})*"
)
# OCR confuses these letters with digits, even at high confidence.
CONFUSABLE_PATTERN = re.compile(r"[OISBZ]\d|\d[A-Z]|[A-Z][01]")

_NUMBER = r"(?:number|num|no|ref|reference|id|code)"
_TAIL = r"(?: is)?[\s.:#,(-]*$"
_ACCOUNT = r"(?:account|acct?\.?|a/c)"
_CUSTOMER = r"(?:customer|client|member(?:ship)?|policy|subscri(?:ber|ption)|licence)"
_OTHER_OWNER = r"(?:bank|our|bill|invoice|order|meter)"
# Each label's score. The first rule that matches applies, and 0 rules a number out.
RULES = [
    (compile_phrases(rf"{_OTHER_OWNER} (?:{_ACCOUNT} )?{_NUMBER}{_TAIL}"), 0),
    (compile_phrases(rf"{_ACCOUNT}(?: ?{_NUMBER})+{_TAIL}"), 5),
    (compile_phrases(rf"{_CUSTOMER}(?: ?{_NUMBER})+{_TAIL}"), 4),
    (compile_phrases(rf"(?<!bank )(?:{_ACCOUNT}|{_CUSTOMER}){_TAIL}"), 3),
    (compile_phrases(rf"(?:your|payment|billing) ref\w*(?: {_NUMBER})?{_TAIL}"), 2),
    (compile_phrases(rf"(?:agreement|billing|contract|plan|user) {_NUMBER}{_TAIL}"), 2),
    (compile_phrases(rf"(?:ref|reference|quote|quoting)(?: {_NUMBER})?{_TAIL}"), 1),
]


def find_account_number(cells: Sequence[Cell]) -> Finding[str] | None:
    candidates = [
        (score, mention)
        for mention in find_mentions(cells, IDENTIFIER_PATTERN)
        if len(mention.text) in IDENTIFIER_LENGTHS
        and not DATE_PATTERN.fullmatch(mention.text)
        and (score := mention.classify_prefix(RULES))
        and not _is_bank_account(mention, cells)
    ]
    if not candidates:
        return None
    score, best = max(candidates, key=lambda candidate: candidate[0])
    is_confusable = best.cell.confidence < 100 and bool(CONFUSABLE_PATTERN.search(best.text))
    is_doubtful = score < CERTAIN_SCORE or is_confusable or has_low_confidence(best.cell)
    return Finding(best.text, is_doubtful)


def _is_bank_account(mention: Mention, cells: Sequence[Cell]) -> bool:
    is_reference = re.search(rf"(?i)(?:ref\w*|{_CUSTOMER} \w+){_TAIL}", mention.prefixes[0])
    if is_reference or not re.fullmatch(r"\d{8}", mention.text):
        return False
    index = cells.index(mention.cell)
    nearby = cells[max(index - SORT_CODE_CELL_DISTANCE, 0) : index + SORT_CODE_CELL_DISTANCE + 1]
    return any("sort code" in cell.text.lower() for cell in nearby)
