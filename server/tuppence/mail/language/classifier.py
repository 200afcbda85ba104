"""Decides what a reply says. A mixed or doubtful one is `unknown`, which a person then reads."""

from dataclasses import replace
from datetime import date

from tuppence.core.phrases import compile_phrases
from tuppence.mail.language.acknowledgements import ACKNOWLEDGEMENT, AUTOMATIC_NOTICE
from tuppence.mail.language.amounts import AmountRole
from tuppence.mail.language.confirmations import find_confirmations
from tuppence.mail.language.contradictions import is_contradicted
from tuppence.mail.language.offers import (
    ACCEPTANCE_REQUEST,
    REPLACEMENT,
    find_offer_clauses,
    find_voucher_clauses,
)
from tuppence.mail.language.outcomes import OUTCOME_PHRASES
from tuppence.mail.language.refusals import DEADLOCK, REFUSAL, is_refusal
from tuppence.mail.language.requests import (
    ACCOUNT_HOLDER_ONLY,
    INDIRECT_REQUEST,
    PHONE_CALL_REQUEST,
    is_information_request,
)
from tuppence.mail.language.selection import (
    AmbiguousAmountError,
    select_offer_amount,
    select_price_pence,
    select_refund_pence,
)
from tuppence.mail.language.sentences import Clause, Document, split_document
from tuppence.mail.language.terms import add_cancellation_terms, add_offer_terms, find_cost_pence
from tuppence.mail.parsed_reply import ParsedReply, ReplyKind

ADDITION = compile_phrases(r"also|as well|too|in addition|on top|plus")


def classify_text(text: str, subject: str, sent_date: date) -> ParsedReply:
    document = split_document(text)
    reply = ParsedReply(
        ReplyKind.UNKNOWN,
        None,
        text,
        is_account_holder_only=bool(ACCOUNT_HOLDER_ONLY.search(document.body)),
        requires_phone_call=bool(PHONE_CALL_REQUEST.search(document.body)),
        is_deadlock=bool(DEADLOCK.search(document.body)),
    )
    confirmations = find_confirmations(document, sent_date)
    if AUTOMATIC_NOTICE.search(f"{document.body}\n{document.footer}"):
        return reply if confirmations else replace(reply, kind=ReplyKind.AUTO_REPLY)
    if _is_paid_as_voucher(document):
        confirmations.pop(ReplyKind.REFUND_CONFIRMED, None)
    if not confirmations:
        return _read_open_reply(reply, document, sent_date)

    kind = _select_outcome(list(confirmations), document, subject)
    if kind is None or is_contradicted(document, kind, confirmations) or _awaits_customer(document):
        return reply
    try:
        return _read_outcome(replace(reply, kind=kind), document, confirmations[kind], sent_date)
    except AmbiguousAmountError:
        return reply


def _is_paid_as_voucher(document: Document) -> bool:
    """A voucher replaces the refund, unless the reply gives it in addition."""
    clauses = find_voucher_clauses(document)
    return not all("£" in clause.text and ADDITION.search(clause.sentence) for clause in clauses)


def _select_outcome(kinds: list[ReplyKind], document: Document, subject: str) -> ReplyKind | None:
    """Prefer the requested outcome. Another one counts only alone, and without a refusal."""
    requested_kinds = [
        kind for kind, phrases in OUTCOME_PHRASES.items() if phrases.topic.search(subject)
    ]
    matching_kinds = [kind for kind in kinds if kind in requested_kinds]
    if requested_kinds and not matching_kinds and REFUSAL.search(document.body):
        return None
    candidates = matching_kinds or kinds
    return candidates[0] if len(candidates) == 1 else None


def _awaits_customer(document: Document) -> bool:
    return bool(
        ACCOUNT_HOLDER_ONLY.search(document.body)
        or ACCEPTANCE_REQUEST.search(document.body)
        or is_information_request(document)
    )


def _read_outcome(
    reply: ParsedReply, document: Document, clauses: list[Clause], sent_date: date
) -> ParsedReply:
    match reply.kind:
        case ReplyKind.REFUND_CONFIRMED:
            return replace(reply, amount_pence=select_refund_pence(document, clauses))
        case ReplyKind.PRICE_CONFIRMED:
            price_pence = select_price_pence(document, clauses)
            reply = replace(reply, amount_pence=price_pence, is_monthly=True)
            return add_offer_terms(reply, document, sent_date)
        case ReplyKind.CANCELLATION_CONFIRMED:
            return add_cancellation_terms(reply, document, sent_date)
        case _:
            return reply


def _read_open_reply(reply: ParsedReply, document: Document, sent_date: date) -> ParsedReply:
    if reply.is_account_holder_only:
        return replace(reply, kind=ReplyKind.REFUSAL)
    if clauses := find_offer_clauses(document):
        return _read_offer(replace(reply, kind=ReplyKind.OFFER), document, clauses, sent_date)
    if find_cost_pence(document, AmountRole.EXIT_FEE) and not is_refusal(document):
        return add_cancellation_terms(replace(reply, kind=ReplyKind.OFFER), document, sent_date)
    return replace(reply, kind=_classify_without_offer(document))


def _read_offer(
    reply: ParsedReply, document: Document, clauses: list[Clause], sent_date: date
) -> ParsedReply:
    amount = select_offer_amount(document, clauses)
    if amount is None and find_cost_pence(document, AmountRole.EXIT_FEE):
        return add_cancellation_terms(reply, document, sent_date)
    is_monthly = amount is not None and amount.is_monthly
    reply = replace(
        reply,
        amount_pence=amount.pence if amount else None,
        is_monthly=is_monthly,
        is_voucher=not is_monthly and bool(find_voucher_clauses(document)),
        is_replacement=any(REPLACEMENT.search(clause.text) for clause in clauses),
    )
    return add_offer_terms(reply, document, sent_date)


def _classify_without_offer(document: Document) -> ReplyKind:
    if DEADLOCK.search(document.body):
        return ReplyKind.REFUSAL
    if ACKNOWLEDGEMENT.search(document.body) and not REFUSAL.search(document.body):
        return ReplyKind.AUTO_REPLY
    if is_information_request(document):
        return ReplyKind.INFORMATION_REQUEST
    if is_refusal(document):
        return ReplyKind.REFUSAL
    if INDIRECT_REQUEST.search(document.body):
        return ReplyKind.INFORMATION_REQUEST
    return ReplyKind.UNKNOWN
