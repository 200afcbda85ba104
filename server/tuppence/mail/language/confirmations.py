"""Finds the clauses that assert, as the sender's own recent act, that an outcome is finished."""

import re
from datetime import date, timedelta

from tuppence.mail.language.completions import COMPLETIONS, IMPLIED_COMPLETIONS
from tuppence.mail.language.context import is_plain_statement
from tuppence.mail.language.dates import DATE, MONTH, find_date
from tuppence.mail.language.sentences import Clause, Document
from tuppence.mail.parsed_reply import ReplyKind
from tuppence.mail.patterns import compile_phrases

MAX_CLAUSE_LENGTH = 300
MAX_OUTCOME_AGE = timedelta(days=10)
# A date without a year, after a past-tense verb, lies within this period before the reply.
PAST_DATE_RANGE = timedelta(days=330)

CONDITION = compile_phrases(
    r"if|unless|whether|provided|providing|assuming|subject to|(?:as|so) long as|on condition",
    r"should you|in the event|in principle|provisional(?:ly)?|temporar(?:y|ily)|pending",
)
TEMPORAL_CONDITION = compile_phrases(
    r"once(?! again)|when(?:ever)?|where|until|as soon as|before|by the time|in cases?",
    r"after(?! (?:review|look|check|speak|investigat|consider)\w*| (?:a|our|careful) )",
)
REPORTED_SPEECH = compile_phrases(
    r"(?<!as )(?:you|they) (?:say|state|claim|suggest|mention|confirm|report|ask)\w*|says|said"
    r"|saying",
    r"state[sd]|stating|claims that|suggests?|told|(?<!to )tells?|mentioned|wrote"
    r"|(?<!please be )advise[sd]|according to",
    r"believes?|thinks?|thought|assum\w+|underst(?:and|ood)(?!.*\bso\b)|(?<!rest )assure[sd]"
    r"|informed",
    r"(?:please|you|to|cannot|not) (?:check|ensure|verify)|(?:please|you|us to) confirm",
    r"(?:cannot|not|unable to)(?: \w+){0,3} (?:confirm|say|see|guarantee|mean|true|case|sure)",
    r"no (?:record|evidence|sign|trace)|(?:appears|seems|looks like|apparently|hope|wish)",
    r"(?:incorrect|wrong|untrue) (?:that|to)|shows? as|for example|e\.g",
)
NEGATION = compile_phrases(r"no|not|never|neither|nor|none|nothing|cannot|unable|without")
HISTORY = compile_phrases(
    rf"already|previous(?:ly)?(?! (?:price|monthly|£))|last (?:time|year|month|{MONTH})",
    rf"(?:back )?in (?:{MONTH}|20\d\d)|(?:weeks?|months?|years?) ago|in the past|originally",
    r"earlier (?:this year|order|claim)|twice",
)
OTHER_CASE = compile_phrases(
    r"(?:another|different|other|separate|unrelated|old|second|duplicate|test|someone else's)"
    r" (?:order|account|customer|claim|case|subscription|membership|plan|contract|package)s?",
    r"to us|to our (?:bank|account)|(?:by|from) (?:the|your) bank",
)


def find_confirmations(document: Document, sent_date: date) -> dict[ReplyKind, list[Clause]]:
    confirmations = {}
    for kind in COMPLETIONS:
        patterns = _list_patterns(kind, document)
        clauses = [
            clause
            for clause in document.clauses
            if len(clause.text) <= MAX_CLAUSE_LENGTH
            for pattern in patterns
            if any(
                _is_asserted(clause, match, sent_date) for match in pattern.finditer(clause.text)
            )
        ]
        if clauses:
            confirmations[kind] = clauses
    return confirmations


def _list_patterns(kind: ReplyKind, document: Document) -> list[re.Pattern[str]]:
    patterns = [COMPLETIONS[kind]]
    if kind in IMPLIED_COMPLETIONS:
        pattern, evidence = IMPLIED_COMPLETIONS[kind]
        if evidence.search(document.body):
            patterns.append(pattern)
    return patterns


def _is_asserted(clause: Clause, match: re.Match[str], sent_date: date) -> bool:
    text_before, text_after = clause.text[: match.start()], clause.text[match.end() :]
    sentence_prefix = clause.prefix + text_before
    return is_plain_statement(text_before, text_after) and not (
        "?" in clause.sentence
        or _is_inside_quotation(sentence_prefix)
        or CONDITION.search(clause.sentence)
        or TEMPORAL_CONDITION.search(clause.prefix + clause.text)
        or REPORTED_SPEECH.search(sentence_prefix)
        or NEGATION.search(re.split("[,:]", text_before)[-1] + match[0].replace("no longer", ""))
        or OTHER_CASE.search(clause.text)
        or HISTORY.search(clause.prefix + clause.text)
        or _has_old_date(clause, sent_date)
    )


def _is_inside_quotation(prefix: str) -> bool:
    return prefix.count('"') % 2 == 1 or bool(re.search(r"(?<!\w)'[^']*$", prefix))


def _has_old_date(clause: Clause, sent_date: date) -> bool:
    opens_with_date = clause.sentence.startswith("on ")
    text = clause.sentence if opens_with_date else clause.text
    match = re.search(rf"(?:^|(?:ed|paid|sent|£\d+|card|you) )on (?:\w+ )?{DATE.pattern}", text)
    outcome_date = find_date(match[0], sent_date - PAST_DATE_RANGE) if match else None
    return outcome_date is not None and sent_date - outcome_date > MAX_OUTCOME_AGE
