"""Finds anything elsewhere in a reply that puts a stated outcome in doubt.

Text before the outcome describes the customer's problem in any words, so it is checked only
against the lists here. Text after the outcome is also checked by `reservations`.
"""

from tuppence.core.phrases import compile_phrases
from tuppence.mail.language.amounts import NON_REFUNDABLE_POSTAGE
from tuppence.mail.language.markers import CONDITION, TEMPORAL_CONDITION
from tuppence.mail.language.outcomes import OUTCOME_PHRASES
from tuppence.mail.language.reservations import is_reservation
from tuppence.mail.language.sentences import Clause, Document
from tuppence.mail.parsed_reply import ReplyKind

RETRACTION = compile_phrases(
    # "Ignore that"
    r"(?:ignore|disregard) (?:that|this|the|my|our)|spoke too soon|correction|scratch that",
    # "It was sent in error", but not "you were charged in error"
    r"(?:sent|issued|made|processed|cancelled|closed|applied|refunded|was)(?: \w+){0,3}"
    r"(?<!taken)(?<!charged) (?:in error|by mistake|by accident)",
    r"wrong (?:card|account|customer|address|person|order)",
    r"(?:meant|intended) for (?:another|a diff\w+)",
    # "The payment has failed"
    r"(?<!duplicate )(?:it|this|that|refund|payment|transaction|transfer|change|cancellation"
    r"|request) (?:has |was |has been |then |since |got |later )*"
    r"(?:failed|bounced|rejected|declined|blocked|recalled|voided|unsuccessful|undone)",
    r"(?:did|has) not (?:go|gone) through",
    # "The bank rejected it", but not "we reversed that charge"
    r"(?:rejected|declined|blocked|refused|reversed|recalled|withdrawn|undone)"
    r" (?:it|this|that)(?! \w*[£c])",
    # "The money came back to us"
    r"(?:it|money|funds|refund|payment)(?: \w+){0,2}"
    r" (?:came|come|returned|bounced) (?:back )?to us",
    r"reinstated|reactivated|reopened|restarted|restored",
)
PREREQUISITE = compile_phrases(
    r"on hold|awaiting|(?<!as )pending|under review|subject to|provisional(?:ly)?|conditional",
    r"not yet|yet to|to be (?:agreed|confirmed|decided)",
    # "It needs my manager's approval"
    r"(?:needs?|requires?|waiting (?:for|on)|has to|must)(?: [\w']+){0,4}"
    r" (?:approv|authoris|sign(?:ed)?.off|sign|verif|confirm|inspect|accept)\w*",
    # "To complete this, please call", "click the link to confirm"
    r"to (?:complete|finalise|finish|confirm|activate|release|claim|receive|validate|secure)"
    r" (?:it|this|the|your)\b[^,.]{0,40},? (?:please|you|click|call|log|reply|sign|we need|just)",
    r"(?:click|call|log in|sign|reply|ring)\b.{0,50}"
    r" to (?:complete|finalise|confirm|activate|release)",
    # "Once we receive the parcel"
    r"(?:once|when|until|after|as soon as) (?:you(?! receive| get)|we) (?:have )?"
    r"(?:sign|confirm|accept|agree|return|receive|get|pay|paid|call|verif|inspect|approv"
    r"|sen[dt])\w*",
    r"only (?:a quote|once|when|after|if)|nothing (?:has |will )?(?:been )?change[sd]?",
    r"(?:cannot|not) (?:promise|guarantee)",
    # The outcome is sample wording.
    r"draft|template|what happens|here is how|(?:told|says?|reads?) (?:the following|as follows)",
)
FUTURE = compile_phrases(r"will|would|shall|going to")
# A negative that denies nothing: "my colleague told you that we could not refund this".
HARMLESS_NEGATIVE = compile_phrases(
    r"told you|were told|said|advised you|you (?:could not|were (?:unable|not able))",
    r"not (?:normally|usually|need to)|not cancel (?:your|the) direct debit",
    rf"^(?:[\w£]+ ){{0,4}}{NON_REFUNDABLE_POSTAGE}",
)


def is_contradicted(
    document: Document, kind: ReplyKind, confirmations: dict[ReplyKind, list[Clause]]
) -> bool:
    """`confirmations` holds the clauses that state each outcome, including `kind`."""
    phrases = OUTCOME_PHRASES[kind]
    first_index = document.clauses.index(confirmations[kind][0])
    confirming_clauses = {clause for clauses in confirmations.values() for clause in clauses}
    earlier_sentences = {clause.sentence for clause in document.clauses[:first_index]}
    later_clauses = [
        clause
        for clause in document.clauses[first_index:]
        if clause not in confirming_clauses and clause.sentence not in document.signatures
    ]
    return bool(
        RETRACTION.search(f"{document.body}\n{document.footer}")
        or PREREQUISITE.search(document.body)
        or any(_is_denial(clause, kind) for clause in document.clauses)
        or any(map(_is_conditional_promise, earlier_sentences))
        or any(is_reservation(clause, phrases.routine) for clause in later_clauses)
    )


def _is_denial(clause: Clause, kind: ReplyKind) -> bool:
    is_exempt = HARMLESS_NEGATIVE.search(clause.text)
    return bool(OUTCOME_PHRASES[kind].denial.search(clause.text)) and not is_exempt


def _is_conditional_promise(sentence: str) -> bool:
    """After "this is what you will see once it is approved", the outcome is only an example."""
    is_conditional = CONDITION.search(sentence) or TEMPORAL_CONDITION.search(sentence)
    return bool(is_conditional and FUTURE.search(sentence))
