"""Finds the clauses that assert, as the sender's own recent act, that an outcome is finished."""

import re
from datetime import date, timedelta

from tuppence.core.phrases import MONTH, compile_phrases
from tuppence.mail.language.context import is_plain_statement
from tuppence.mail.language.dates import DATE, find_date
from tuppence.mail.language.markers import CONDITION, NEGATION, TEMPORAL_CONDITION
from tuppence.mail.language.outcomes import OUTCOME_PHRASES
from tuppence.mail.language.sentences import Clause, Document
from tuppence.mail.parsed_reply import ReplyKind

MAX_SENTENCE_LENGTH = 400
MAX_OUTCOME_AGE = timedelta(days=10)
# A date without a year, after a past-tense verb, lies within this period before the reply.
PAST_DATE_RANGE = timedelta(days=330)

REASON = re.compile(r"(?:as(?! soon| long)|since|because) [^,;]+, ")
# Before an outcome, these make it something other than the sender's own statement.
REPORTED_SPEECH = compile_phrases(
    # "The seller tells us that ..."
    r"(?<!as )(?:you|they) (?:say|state|claim|suggest|mention|confirm|report|ask)\w*",
    r"says|said|saying|state[sd]|stating|claims that|suggests?|told|(?<!to )tells?|mentioned|wrote",
    r"(?<!please be )advise[sd]|according to",
    # "We believe that ..."
    r"believes?|thinks?|thought|assum\w+|underst(?:and|ood)(?!.*\bso\b)",
    r"(?<!rest )assure[sd]|informed",
    # "Please check that ..."
    r"(?:please|you|to|cannot|not) (?:check|ensure|verify)|(?:please|you|us to) confirm",
    # "We cannot see that ..."
    r"(?:cannot|not|unable to)(?: \w+){0,3} (?:confirm|say|see|guarantee|mean|true|case|sure)",
    r"no (?:record|evidence|sign|trace)|(?:appears|seems|looks like|apparently|hope|wish)",
    r"(?:incorrect|wrong|untrue) (?:that|to)|shows? as|for example|e\.g",
)
HISTORY = compile_phrases(
    r"already(?! on (?:its|the) way)|previous(?:ly)?(?! (?:price|monthly|£))",
    rf"last (?:time|year|month|{MONTH})",
    rf"(?<!starting )(?<!starts )(?<!beginning )in (?:{MONTH}|20\d\d)",
    r"(?:weeks?|months?|years?) ago|in the past|originally",
    r"earlier (?:this year|order|claim|email|message)|twice",
)
# The outcome concerns another order, another person or another payer.
OTHER_CASE = compile_phrases(
    r"(?:another|different|other|separate|unrelated|old|second|duplicate|test|someone else's)"
    r" (?:order|account|customer|claim|case|subscription|membership|plan|contract|package)s?",
    r"(?:friend|partner|neighbour|husband|wife)'s",
    r"to us|to our (?:bank|account)|(?:by|from) (?:the|your) bank",
)
# "... was refunded on 14 October", or a sentence that opens "On 14 October".
OUTCOME_DATE = re.compile(rf"(?:^|(?:ed|paid|sent|£\d+|card|you) )on (?:\w+ )?{DATE.pattern}")


def find_confirmations(document: Document, sent_date: date) -> dict[ReplyKind, list[Clause]]:
    confirmations = {}
    for kind, phrases in OUTCOME_PHRASES.items():
        patterns = [phrases.completion]
        if phrases.evidence.search(document.body):
            patterns.append(phrases.implied_completion)
        clauses = [
            clause
            for clause in document.clauses
            if any(_has_plain_match(clause, pattern) for pattern in patterns)
            and _is_factual(clause)
            and _is_current(clause, sent_date)
        ]
        if clauses:
            confirmations[kind] = clauses
    return confirmations


def _has_plain_match(clause: Clause, pattern: re.Pattern[str]) -> bool:
    if len(clause.sentence) > MAX_SENTENCE_LENGTH:
        return False
    return any(_is_asserted(clause, match) for match in pattern.finditer(clause.text))


def _is_asserted(clause: Clause, match: re.Match[str]) -> bool:
    text_before, text_after = clause.text[: match.start()], clause.text[match.end() :]
    return is_plain_statement(text_before, text_after) and not (
        _is_inside_quotation(clause.prefix + text_before)
        or REPORTED_SPEECH.search(_get_governing_prefix(clause) + text_before)
        or NEGATION.search(re.split("[,:]", text_before)[-1])
    )


def _is_factual(clause: Clause) -> bool:
    text_so_far = clause.prefix + clause.text
    next_clauses = clause.sentence.removeprefix(text_so_far).lstrip(",;- ")
    return not (
        "?" in clause.sentence
        or CONDITION.search(text_so_far)
        or CONDITION.match(next_clauses)
        or TEMPORAL_CONDITION.search(_get_governing_prefix(clause) + clause.text)
    )


def _is_current(clause: Clause, sent_date: date) -> bool:
    return not (
        OTHER_CASE.search(clause.text)
        or HISTORY.search(_get_governing_prefix(clause) + clause.text)
        or _has_old_date(clause, sent_date)
    )


def _get_governing_prefix(clause: Clause) -> str:
    """In "you were told to wait, but I have refunded it", "told" stops at "but".

    Likewise "seems" stays within the reason in "as it seems to be lost, I have refunded it".
    """
    is_independent = clause.text.startswith(("but ", "so ")) or REASON.fullmatch(clause.prefix)
    return "" if is_independent else clause.prefix


def _is_inside_quotation(prefix: str) -> bool:
    return prefix.count('"') % 2 == 1 or bool(re.search(r"(?<!\w)'[^']*$", prefix))


def _has_old_date(clause: Clause, sent_date: date) -> bool:
    opens_with_date = clause.sentence.startswith("on ")
    text = clause.sentence if opens_with_date else clause.text
    match = OUTCOME_DATE.search(text)
    outcome_date = find_date(match[0], sent_date - PAST_DATE_RANGE) if match else None
    return outcome_date is not None and sent_date - outcome_date > MAX_OUTCOME_AGE
