"""Reads the terms around an offer or a cancellation: minimum term, extra costs and dates."""

from dataclasses import replace
from datetime import date, timedelta

from tuppence.core.phrases import compile_phrases
from tuppence.mail.language.amounts import AmountRole, find_amounts
from tuppence.mail.language.dates import DATE, find_date
from tuppence.mail.language.sentences import Document
from tuppence.mail.parsed_reply import ParsedReply

# A cancellation can be backdated, so an end date without a year may lie this far in the past.
MAX_BACKDATING = timedelta(days=60)
NUMBER_WORDS = {
    "one": 1,
    "two": 2,
    "three": 3,
    "four": 4,
    "five": 5,
    "six": 6,
    "seven": 7,
    "nine": 9,
    "ten": 10,
    "twelve": 12,
    "fourteen": 14,
    "eighteen": 18,
    "twenty-four": 24,
    "thirty": 30,
}
COUNT = rf"([1-9]\d?|{'|'.join(NUMBER_WORDS)})"
ON_DATE = rf"(?:\w+day,? )?(?:the )?{DATE.pattern}"
TERM = compile_phrases(
    rf"(?:for|over|term(?: of| is|:)?|contract(?: of| length:|:))"
    rf" (?:the next |the first |another |a further )?{COUNT} (month|year)s?",
    rf"{COUNT}[ -](month|year) (?:\w+ )?(?:term|contract|plan|deal|commitment|agreement|renewal)",
)
VALIDITY = (
    r"(?:valid|open|available|stands|holds?|good|expires?|accept|let (?:me|us) know)\b.{0,20}?"
)
EXPIRY_DATE = compile_phrases(rf"{VALIDITY} (?:until|by|on|before) {ON_DATE}")
EXPIRY_PERIOD = compile_phrases(rf"{VALIDITY} (?:for|in|within) (?:the next )?{COUNT} (day|week)s?")
END_DATE = compile_phrases(
    r"(?:until|till|(?:ends?|ended|closes?|stops?|ceases?|cancelled|effect) on|effect from"
    rf"|effective(?: from)?|as of|end date(?: is|:)?|last day\b.{{0,25}}(?:is|be)) {ON_DATE}"
)
WAIVER = compile_phrases(r"waived?|waiving|written off|removed|not (?:be )?(?:charged?|apply)")


def add_offer_terms(reply: ParsedReply, document: Document, sent_date: date) -> ParsedReply:
    return replace(
        reply,
        term_months=_find_term_months(document) if reply.is_monthly else None,
        setup_pence=find_cost_pence(document, AmountRole.SETUP_COST),
        annual_rise_pence=find_cost_pence(document, AmountRole.RISE),
        expires_date=_find_expiry_date(document, sent_date),
    )


def add_cancellation_terms(reply: ParsedReply, document: Document, sent_date: date) -> ParsedReply:
    match = END_DATE.search(document.body)
    return replace(
        reply,
        exit_fee_pence=find_cost_pence(document, AmountRole.EXIT_FEE),
        final_payment_pence=find_cost_pence(document, AmountRole.FINAL_PAYMENT),
        end_date=find_date(match[0], sent_date - MAX_BACKDATING) if match else None,
    )


def find_cost_pence(document: Document, role: AmountRole) -> int | None:
    clauses = (clause for clause in document.clauses if not WAIVER.search(clause.text))
    return max((amount.pence for amount in find_amounts(clauses, role)), default=None)


def _find_term_months(document: Document) -> int | None:
    # "You have been with us for 3 years" is no term, so sentences with a price come first.
    sentences = sorted(document.sentences, key=lambda sentence: "£" not in sentence)
    match = TERM.search("\n".join(text for text in sentences if "have been" not in text))
    if match is None:
        return None
    count, unit = filter(None, match.groups())
    return _parse_count(count) * (12 if unit == "year" else 1)


def _find_expiry_date(document: Document, sent_date: date) -> date | None:
    if match := EXPIRY_DATE.search(document.body):
        return find_date(match[0], sent_date - MAX_BACKDATING)
    if match := EXPIRY_PERIOD.search(document.body):
        return sent_date + timedelta(days=_parse_count(match[1]) * (7 if match[2] == "week" else 1))
    return None


def _parse_count(text: str) -> int:
    return NUMBER_WORDS.get(text) or int(text)
