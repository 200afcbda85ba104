"""Recognizes replies that finish nothing: offers, questions, refusals and acknowledgements."""

from tuppence.mail.language.amounts import find_amounts
from tuppence.mail.language.confirmations import NEGATION
from tuppence.mail.language.sentences import Clause, Document
from tuppence.mail.patterns import compile_phrases

VOUCHER = compile_phrases(
    r"(?:e-?)?vouchers?|(?:e-?)?gift ?(?:card|certificate)s?|coupons?|credit note|wallet|points",
    r"(?:store|shop|account|bill|goodwill|service|site|in|as|a|of|£\d+) credit"
    r"(?! card| or debit|.{0,40} your (?:card|visa|mastercard|bank))",
    r"(?:discount|promo) code|(?:account|store) balance",
    r"credited (?:£\d+ )?(?:back )?(?:to )?your (?!bank|paypal|card)(?:\w+ )?(?:account|bill)",
    r"(?:off|against|towards) (?:your|the|a) (?:next|future) (?:bill|order|purchase|invoice)",
)
REPLACEMENT = compile_phrases(r"replace(?:ment)?|exchange|swap|(?:new|another) one")
BENEFIT = compile_phrases(
    r"£\d+|\d+ ?%|half[ -]price|months? free|free months?|discount|pause|freeze",
    VOUCHER.pattern,
    REPLACEMENT.pattern,
)
EXCLUSION = compile_phrases(r"(?:rather than|instead of) (?:\w+ ){0,2}$")
# "Before we can refund £30, ..." proposes nothing.
PURPOSE = compile_phrases(r"(?:before|so|so that|whether|see if|see what) (?:we|i) $|once|until")
PROPOSAL = compile_phrases(
    r"(?:can|could|able to|happy to|like to|love to|willing to|prepared to|pleased to|glad to"
    r"|authorised to|can i|could i|may i)(?:,? \w+,?)?"
    r" (?:offer|do|give|reduce|lower|drop|bring|take|knock|move|switch|put|pay|refund|match|go"
    r"|apply|cut|send|replace|stretch|meet|get|keep|issue|add|credit|settle|extend|come|arrange)",
    r"(?:i|we) (?:are offering|am offering|offer|propose|suggest)",
    r"(?:our|my|best|final|revised|an|this) (?:\w+ )?(?:offer|proposal)"
    r"|(?:best|lowest) (?:\w+ )?(?:price|deal)",
    r"what if|should you wish|stay (?:and|for|with us)"
    r"|(?:reserved|secured|authorised|found) (?:you )?an?",
    r"(?:how|what) about|how does|would you (?:accept|like|consider|be|take|prefer|stay|settle)",
    r"(?:eligible|qualify) for|available (?:to you|at|for)"
    r"|you (?:could|can) (?:have|stay|downgrade)",
    r"if you (?:stay|agree|accept|renew|re-?contract|sign|commit|keep|take|switch|move)",
    r"(?:if that|that|which|it|this|price|bill) would|in (?:full and final )?settlement",
)
ACCEPTANCE_REQUEST = compile_phrases(
    r"(?:shall|should) (?:i|we)|(?:like|want) (?:me|us) to|say the word"
    r"|reply (?:with )?\W?(?:yes|accept)",
    r"to (?:accept|go ahead|proceed|take (?:it|this) up)|your (?:acceptance|agreement|go-ahead)",
    r"interested|acceptable|(?:that|this) (?:works?|suits?|help|sounds?|be ok\w*)"
    r"|what do you (?:think|say)",
    r"if you (?:accept|agree|are happy|would like (?:it|this|that)|want it)|which you would prefer",
)
# Weaker than a proposal, so it counts only beside a monthly price.
INVITATION = compile_phrases(
    r"deal|offer|loyalty|stay(?:ing)?|fancy|approved for|it is yours|tempt\w*"
)
INFORMATION_REQUEST = compile_phrases(
    r"(?:please|(?:could|can|would|will) you|need you to|ask (?:you to|that you)"
    r"|if you (?:could|can)"
    r"|you will need to|are you able to)(?: please| also| just| first| \w+ly){0,2}"
    r" (?:send|provid|confirm|suppl|shar|attach|tell|forward|verify|upload|clarify|giv|reply with"
    r"|advise|complete|fill|describe|email|check(?! your (?:statement|bank|inbox|spam))"
    r"|let (?:us|me) (?:have|know (?:the|wh|your|how)))\w*",
    r"(?:we|i) (?:\w+ ){0,2}(?:need|require)"
    r" (?:the|your|an?|some|more|further|proof|to (?:see|know|verify))",
    r"(?:need|require|send (?:us|me|over))\b.{0,30}"
    r" (?:photo|picture|proof|evidence|detail|cop[yi])\w*",
    r"(?:as soon as|once|if) you (?:confirm|provide|supply|tell us|send (?:us|me|over))"
    r" (?:your|the|a)",
    r"would (?:help|be helpful|be useful) to (?:see|have|know)"
    r"|let (?:me|us) (?:know|have) (?:the|your)",
    r"(?m:^)(?:just )?(?:send|attach|upload|tell us|reply with)"
    r"|without (?:an?|the|your|proof|seeing)"
    r"(?: \w+)? (?:copy|receipt|photo|number|of|details|reference|authority)",
    r"(?:is|are) (?:required|needed) (?:before|to)",
)
QUESTION = compile_phrases(
    r"(?:what|which|when|where|who|how|did|do|does|was|were|is|are|have|has|any|got|can"
    r"|could)\b.*\?"
)
REFUSAL = compile_phrases(
    r"(?:cannot|unable to|not (?:be )?able to|will not|not (?:in a position|prepared|going) to)"
    r"(?! (?:yet |currently |be )?(?:promise|guarantee|find|locate|see|tell|say|confirm|wait|long"
    r"|need|charged|billed|renew|access|open|check|know|hear|have|show|appear|sure|apologise))",
    r"do not (?:offer|accept|allow|agree|give|issue|provide|refund|negotiate|match|price|cover)",
    r"do not have any (?:\w+ )?(?:offers|deals|discounts)|consider (?:the|this) \w+ closed",
    r"(?:position|decision|answer) (?:has not changed|remains|is unchanged)|minimum term runs",
    r"(?:not|no longer) (?:\w+ )?"
    r"(?:eligible|entitled|covered|refundable|upheld|qualify|liable|due|possible)",
    r"declined?|rejected|refused?|denied|turned down|unsuccessful|ineligible"
    r"|non-(?:refundable|negotiable)",
    r"no (?:\w+ ){0,2}(?:refunds?|discounts?|reductions?|deals?|offers?|grounds|basis|fault"
    r"|replacement)",
    r"neither|nothing (?:\w+ )?(?:we|i) can|answer is (?:still )?no|afraid not",
    r"outside (?:of )?(?:our|the)\b.{0,25} (?:window|period|policy|warranty|guarantee)",
    r"(?:charges?|bill|amount|price|decision|fee)"
    r" (?:\w+ )?(?:stands?|(?:is|are|was|were) (?:correct|valid|final))",
    r"already (?:on )?(?:our|the) (?:best|lowest|cheapest)",
)
DEADLOCK = compile_phrases(
    r"deadlock|(?:this is|as) our final (?:response|decision|position)|decision is final"
)
ACCOUNT_HOLDER = r"(?:(?:named )?account ?holder|member|customer|policy ?holder|bill ?payer)"
ACCOUNT_HOLDER_ONLY = compile_phrases(
    rf"only\b.{{0,60}} (?:with|to|from|by) (?:the|our) {ACCOUNT_HOLDER}s?",
    rf"only the {ACCOUNT_HOLDER}|(?:other than|except|but) the {ACCOUNT_HOLDER}",
    rf"{ACCOUNT_HOLDER}(?: \w+){{0,3}} (?:must|needs? to|has to|have to|to)"
    r" (?:contact|call|write|email|get in touch)",
    rf"(?:hear|come) (?:directly )?from the {ACCOUNT_HOLDER}"
    rf"|{ACCOUNT_HOLDER} (?:directly|themselves)",
    r"(?:not|cannot|unable)\b.{0,60} (?:from|with) (?:a |any )?third.part(?:y|ies)",
)
PHONE_CALL_REQUEST = compile_phrases(
    r"(?:please|must|need to|have to|needs to) (?:call|phone|ring|telephone)"
    r"|give us a (?:call|ring)",
    r"(?:only|must)\b.{0,40} (?:by|over the|on the) (?:tele)?phone",
)
AUTOMATIC_NOTICE = compile_phrases(
    r"auto(?:mated|matic|-generated)?[ -]?(?:reply|response|acknowledge?ment)",
    r"(?:reply|response) (?:was|is|has been) (?:sent|generated) automatically",
    r"(?:i am|currently)(?: \w+)? (?:out of (?:the )?office|away|on (?:\w+ )?(?:leave|holiday))",
)
ACKNOWLEDGEMENT = compile_phrases(
    r"automat(?:ed|ic) (?:message|email|notification)|auto(?:matically |-)generated",
    r"busier than usual|no longer works? (?:at|for|here)|(?:response|reply|wait) times?",
    r"(?:sent|generated) automatically|(?:not |un)monitored|do not reply",
    r"(?:aim|endeavour|try) to (?:reply|respond|answer|get back)|(?:in|joined) (?:the|our|a) queue",
    r"(?:ticket|case|request)\b.{0,20} has been (?:created|opened|logged|received)",
    r"(?:offices?|we|desk) (?:is|are) (?:now |currently )?closed|high(?:er)? .{0,15}volumes?",
    r"(?:received|got) your (?:message|email|enquiry)(?s:.{0,200}) within",
)


def find_offer_clauses(document: Document) -> list[Clause]:
    """Return the clauses that propose a sum, a voucher, a discount or a replacement."""
    clauses = [clause for clause in document.clauses if _names_benefit(clause)]
    if proposals := [clause for clause in clauses if _is_proposal(clause)]:
        return proposals
    if ACCEPTANCE_REQUEST.search(document.body):
        return clauses
    is_invitation = INVITATION.search(document.body) or any(map(_is_proposal, document.clauses))
    if is_invitation and not REFUSAL.search(document.body):
        return [
            item for item in clauses if any(amount.is_monthly for amount in find_amounts([item]))
        ]
    return []


def is_information_request(document: Document) -> bool:
    return bool(INFORMATION_REQUEST.search(document.body) or QUESTION.search(document.body))


def find_voucher_clauses(document: Document) -> list[Clause]:
    return [
        clause
        for clause in document.clauses
        if (match := VOUCHER.search(clause.text)) and not _is_negated(clause, match.start())
    ]


def _names_benefit(clause: Clause) -> bool:
    match = BENEFIT.search(clause.text)
    return match is not None and not _is_negated(clause, match.start())


def _is_proposal(clause: Clause) -> bool:
    match = PROPOSAL.search(clause.text)
    return match is not None and not PURPOSE.search(clause.prefix + clause.text[: match.start()])


def _is_negated(clause: Clause, index: int) -> bool:
    prefix = clause.text[:index]
    return bool(NEGATION.search(prefix) or EXCLUSION.search(prefix))
