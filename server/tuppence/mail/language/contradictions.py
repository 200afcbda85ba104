"""Finds anything elsewhere in a reply that puts a stated outcome in doubt."""

from tuppence.core.phrases import compile_phrases
from tuppence.mail.language.amounts import NON_REFUNDABLE_POSTAGE
from tuppence.mail.language.outcomes import OUTCOME_PHRASES
from tuppence.mail.language.sentences import Clause, Document
from tuppence.mail.parsed_reply import ReplyKind

RETRACTION = compile_phrases(
    r"(?:ignore|disregard) (?:that|this|the|my|our)|spoke too soon|correction|scratch that",
    r"(?:sent|issued|made|processed|cancelled|closed|applied|refunded|was)(?: \w+){0,3}"
    r"(?<!taken)(?<!charged) (?:in error|by mistake|by accident)",
    r"wrong (?:card|account|customer|address|person|order)"
    r"|(?:meant|intended) for (?:another|a diff\w+)",
    r"(?<!duplicate )(?:it|this|that|refund|payment|transaction|transfer|change|cancellation"
    r"|request)"
    r" (?:has |was |has been |then |since |got |later )*"
    r"(?:failed|bounced|rejected|declined|blocked|recalled|voided|unsuccessful|undone)",
    r"(?:rejected|declined|blocked|refused|reversed|recalled|withdrawn|undone)"
    r" (?:it|this|that)(?! \w*[£c])",
    r"(?:did|has) not (?:go|gone) through",
    r"(?:it|money|funds|refund|payment)(?: \w+){0,2} (?:came|come|returned|bounced) (?:back )?to"
    r" us",
    r"reinstated|reactivated|reopened|restarted|restored",
)
PREREQUISITE = compile_phrases(
    r"on hold|awaiting|(?<!as )pending|under review|subject to|provisional(?:ly)?|conditional"
    r"|not yet"
    r"|yet to|to be (?:agreed|confirmed|decided)",
    r"(?:needs?|requires?|waiting (?:for|on)|has to|must)(?: [\w']+){0,4}"
    r" (?:approv|authoris|sign(?:ed)?.off|sign|verif|confirm|inspect|accept)\w*",
    r"to (?:complete|finalise|finish|confirm|activate|release|claim|receive|validate|secure)"
    r" (?:it|this|the|your)\b[^,.]{0,40},? (?:please|you|click|call|log|reply|sign|we need|just)",
    r"(?:click|call|log in|sign|reply|ring)\b.{0,50} to"
    r" (?:complete|finalise|confirm|activate|release)",
    r"(?:once|when|until|after|as soon as) (?:you(?! receive| get)|we) (?:have )?"
    r"(?:sign|confirm|accept|agree|return|receive|get|pay|paid|call|verif|inspect|approv"
    r"|sen[dt])\w*",
    r"only (?:a quote|once|when|after|if)|nothing (?:has |will )?(?:been )?change[sd]?",
    r"(?:cannot|not) (?:promise|guarantee)|draft|template|what happens|here is how",
)
OPEN_CASE = compile_phrases(
    r"investigating|being (?:investigated|reviewed|checked|considered)",
    r"looking into|look into|escalated?",
    r"chase|chasing|(?:get|come) back to you|update you|try(?:ing)? again|double.check",
    r"not sure|unsure|unclear|actually|hopefully|in theory|bear with|will (?:check|find out)",
    r"if (?:\w+ ){1,3}(?:were|had)(?! to)|no longer (?:make|stock|sell|available|exists?|valid)",
)
# These two count only after the outcome: before it, they describe the customer's problem.
FAILURE = compile_phrases(
    r"failed|declined|rejected|refused|bounced|blocked|unsuccessful|stuck|timed out",
    r"(?:has|have|bank) (?:just )?(?:sent|thrown|kicked|returned) it|error (?:message|code)",
    r"hang on|hold on|i meant?|another (?:go|try|attempt)|retry",
)
DEFERRAL = compile_phrases(
    r"(?:(?:be|is|are) (?:only )?(?:released|paid|issued|applied|activated|finalised)|takes? effect"
    r"|(?:get|receive|have|see|release) (?:the|your) (?:money|funds|refund|discount))"
    r"\b.{0,25} (?:only|once|when|as soon as|provided|if|after(?! \d)|(?:up)?on"
    r" (?:receipt|payment))",
    r"(?:when|once|after) (?:\w+ ){1,3}(?:is|are|has been) (?:finished|approved|signed|settled)",
)
CONTRAST = compile_phrases(
    r"but|however|unfortunately|sadly|although|though|except|that said|afraid(?= )"
)
# A contrast that concerns only when the outcome shows, or what is left to pay or use.
HARMLESS_CONTRAST = compile_phrases(
    r"(?:take|allow|show|appear|see|arrive)\b.{0,40}(?:days?|weeks?|while|statement|bill)",
    r"banks? (?:are|can|vary)|depend\w+|no need|not need|not happen|access"
    r"|(?:keep|carry on|continue|still) (?:us|watch|enjoy)\w+"
    r"|welcome",
    r"(?:final|last|next|first) (?:bill|payment)|sorry to see|hope|rejoin|come back",
    r"not be (?:charged|billed)|no (?:further|more) (?:payments|charges)|nothing"
    r" (?:more|further) to pay",
)
# A negative that denies nothing: "my colleague told you that we could not refund this".
HARMLESS_NEGATIVE = compile_phrases(
    r"told you|were told|said|advised you|you (?:could not|were (?:unable|not able))",
    rf"not (?:normally|usually|need to)|^(?:[\w£]+ ){{0,4}}{NON_REFUNDABLE_POSTAGE}",
)


def is_contradicted(document: Document, kind: ReplyKind, clauses: list[Clause]) -> bool:
    """`clauses` are those that state the outcome `kind`."""
    later_clauses = document.clauses[document.clauses.index(clauses[-1]) + 1 :]
    later_text = " ".join(clause.text for clause in later_clauses)
    return bool(
        RETRACTION.search(f"{document.body}\n{document.footer}")
        or PREREQUISITE.search(document.body)
        or any(pattern.search(later_text) for pattern in (OPEN_CASE, FAILURE, DEFERRAL))
        or any(_is_reservation(clause, kind) for clause in later_clauses)
        or any(_is_denial(clause, kind) for clause in document.clauses)
    )


def _is_denial(clause: Clause, kind: ReplyKind) -> bool:
    is_exempt = HARMLESS_NEGATIVE.search(clause.text)
    return bool(OUTCOME_PHRASES[kind].denial.search(clause.text)) and not is_exempt


def _is_reservation(clause: Clause, kind: ReplyKind) -> bool:
    """Any "but" after an outcome may undo it, so only the known harmless ones pass."""
    if kind is not ReplyKind.REFUND_CONFIRMED and _is_denial(clause, ReplyKind.REFUND_CONFIRMED):
        return False
    remainder = clause.sentence.removeprefix(clause.prefix)
    return bool(CONTRAST.search(clause.text) and not HARMLESS_CONTRAST.search(remainder))
