"""Finds anything elsewhere in a reply that puts a stated outcome in doubt."""

from tuppence.mail.language.sentences import Document
from tuppence.mail.parsed_reply import ReplyKind
from tuppence.mail.patterns import compile_phrases

RETRACTION = compile_phrases(
    r"(?:ignore|disregard) (?:that|this|the|my|our)|spoke too soon|correction|scratch that",
    r"(?:sent|issued|made|processed|cancelled|closed|applied|refunded|was)(?: \w+){0,3}"
    r"(?<!taken)(?<!charged) (?:in error|by mistake|by accident)",
    r"wrong (?:card|account|customer|address|person|order)|(?:meant|intended) for (?:another|a diff\w+)",
    r"(?:it|this|that|refund|payment|transaction|transfer|change|cancellation|request)"
    r" (?:has |was |has been |then |since |got |later )*"
    r"(?:failed|bounced|rejected|declined|blocked|recalled|voided|unsuccessful|undone)",
    r"(?:rejected|declined|blocked|refused|reversed|recalled|withdrawn|undone) (?:it|this|that)(?! \w*[£c])",
    r"(?:did|has) not (?:go|gone) through|(?:came|come|returned|bounced) (?:back )?to us",
    r"reinstated|reactivated|reopened|restarted|restored",
)
PREREQUISITE = compile_phrases(
    r"on hold|awaiting|pending|under review|subject to|provisional(?:ly)?|conditional|not yet|yet to",
    r"(?:needs?|requires?|waiting (?:for|on)|has to|must)(?: [\w']+){0,4}"
    r" (?:approv|authoris|sign(?:ed)?.off|sign|verif|confirm|inspect|accept)\w*",
    r"to (?:complete|finalise|finish|confirm|activate|release|claim|receive|validate|secure)"
    r" (?:it|this|the|your)\b[^,.]{0,40},? (?:please|you|click|call|log|reply|sign|we need|just)",
    r"(?:click|call|log in|sign|reply|ring)\b.{0,50} to (?:complete|finalise|confirm|activate|release)",
    r"(?:once|when|until|after|as soon as) (?:you|we) (?:have )?"
    r"(?:sign|confirm|accept|agree|return|receive|get|pay|paid|call|verif|inspect|approv|sen[dt])\w*",
    r"only (?:a quote|once|when|after|if)|nothing (?:has |will )?(?:been )?change[sd]?",
    r"(?:cannot|not) (?:promise|guarantee)|draft|template",
)
NOT = r"(?:not|cannot|unable to|never|no longer)(?: (?!need |hesitate )[\w']+){0,4}?"
DENIALS = {
    ReplyKind.REFUND_CONFIRMED: compile_phrases(
        rf"{NOT} (?:refund|reimburs)\w*|no (?:\w+ )?refund|non-refundable",
        r"refund\b.{0,30} (?:not|cannot) (?:be|been|due|possible)",
        r"(?:rest|remainder|remaining|balance|other half|instalments?)",
        r"refund\b.{0,30} (?:cancelled|reversed|withdrawn|stopped|held)",
    ),
    ReplyKind.REPLACEMENT_CONFIRMED: compile_phrases(
        rf"{NOT} (?:replace|exchange|dispatch|ship)\w*|no replacement",
        r"out of stock|back in stock|back.?order|discontinued|cancelled",
        r"(?:will|would) (?:be charged|charge|cost)|need to pay",
    ),
    ReplyKind.CANCELLATION_CONFIRMED: compile_phrases(
        rf"{NOT} (?:cancel|clos|terminat)\w*",
        r"(?:still|remains?|stays?) (?:active|live|open|in place|running)(?! (?:until|up to|till))",
        r"(?:continues?|carr(?:y|ies) on|renews?) (?:as|at|to be|automatically)(?!.{0,20} until)",
        r"paused|frozen|suspended|(?:moved|switched|put|upgraded|downgraded) you",
        r"new (?:[\w-]+ ){0,3}(?:plan|contract|subscription|membership|term)|rolling|out of contract",
        r"(?:wish|want|like|need) to cancel|(?m:^)to cancel",
    ),
    ReplyKind.PRICE_CONFIRMED: compile_phrases(
        rf"{NOT} (?:appl(?:y|ied)|reduce|lower|discount)\w*",
        r"unchanged|(?:stays?|remains?) (?:at|the same|£\d+)|has (?:now )?(?:expired|ended)",
        r"(?:increased|gone up|risen|up from)|would (?:be|pay|cost|come)|quot(?:e|ation)",
    ),
}
# "My colleague told you that we could not refund this" denies nothing.
PAST_STATEMENT = compile_phrases(r"told you|were told|said|advised you")


def is_contradicted(document: Document, kind: ReplyKind) -> bool:
    if RETRACTION.search(f"{document.body}\n{document.footer}") or PREREQUISITE.search(
        document.body
    ):
        return True
    return any(
        DENIALS[kind].search(clause.text) and not PAST_STATEMENT.search(clause.text)
        for clause in document.clauses
    )
