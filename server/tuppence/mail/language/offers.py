"""Recognizes a proposal that awaits the customer's decision."""

from tuppence.core.phrases import compile_phrases
from tuppence.mail.language.amounts import find_amounts
from tuppence.mail.language.markers import NEGATION, OPEN_CASE
from tuppence.mail.language.refusals import REFUSAL
from tuppence.mail.language.requests import INFORMATION_REQUEST
from tuppence.mail.language.sentences import Clause, Document

VOUCHER = compile_phrases(
    r"(?:e-?)?vouchers?|(?:e-?)?gift ?(?:card|certificate)s?|coupons?|credit note|wallet|points",
    r"(?:my|your \w+|your) rewards",
    r"(?:store|shop|account|bill|goodwill|service|site|in|as|a|of|£\d+) credit"
    r"(?! card| or debit|.{0,40} your (?:card|visa|mastercard|bank))",
    r"(?:discount|promo) code|(?:account|store) balance|to spend",
    r"credited (?:£\d+ )?(?:back )?(?:to )?your (?!bank|paypal|card)(?:\w+ )?(?:account|bill)",
    r"(?:off|against|towards) (?:your|the|a) (?:next|future) (?:bill|order|purchase|invoice)",
)
REPLACEMENT = compile_phrases(r"replace(?:ment)?|exchange|swap|(?:new|another) one")
BENEFIT = compile_phrases(
    r"£\d+|\d+ ?%|half[ -]price|months? (?:free|on us)|free months?|discount|pause|freeze|upgrade",
    VOUCHER.pattern,
    REPLACEMENT.pattern,
)
EXCLUSION = compile_phrases(r"(?:rather than|instead of) (?:\w+ ){0,2}$")
# "Before we can refund £30, ..." and "we can then refund £30" propose nothing.
PURPOSE = compile_phrases(r"(?:before|so|so that|whether|see if|see what) (?:we|i) $|once|until")
CAN = (
    r"(?:can|could|(?:able|happy|like|love|willing|prepared|pleased|glad|ready(?! to go)"
    r"|in a position|authorised) to|(?:can|could|may) i)"
)
CONCEDE = (
    r"(?:offer|do|give|reduce|lower|drop|bring|take|knock|move|switch|put|pay|refund|match|go|pop"
    r"|apply|cut|send|replace|stretch|meet|get|keep|issue|add|credit|settle|extend|come|arrange"
    r"|contribute|manage|tempt|cover|make|let you have|reimburse|return|discount|hold|fix|freeze"
    r"|pause|waive|halve|lock|set|provide|award|compensate|swap|exchange|throw in|renew)"
)
PROPOSAL = compile_phrases(
    # "I could perhaps drop it to £20"
    rf"{CAN}(?:,? (?!then )\w+,?)? {CONCEDE}",
    # "Our best offer is £20"
    r"(?:i|we) (?:are offering|am offering|offer|propose|suggest)|to offer|on offer|\d+% off",
    r"an idea|(?:one|an|another) (?:option|alternative) (?:is|would)|what (?:i|we) do have",
    r"(?:our|my|best|final|revised|an|this) (?:\w+ )?(?:offer|proposal)",
    r"(?:best|lowest) (?:\w+ )?(?:price|deal)|what if|should you wish|stay (?:and|for|with us)",
    # "How about £20?"
    r"(?:how|what) about|why not|how does",
    r"would you (?:accept|like|consider|be|take|prefer|stay|settle)",
    # "You qualify for £20 if you renew"
    r"(?:eligible|qualify) for|available (?:to you|at|for|as)",
    r"you (?:could|can) (?:have|stay|either)",
    r"if you (?:stay|agree|accept|renew|re-?contract|sign|commit|keep|take|switch|move)",
    r"(?:that|which|it|this|price|bill) would|would (?:take|bring) (?:you|it)|^would",
    r"in (?:full and final )?settlement",
)
# Asks for a decision, so nothing in the reply is final.
ACCEPTANCE_REQUEST = compile_phrases(
    r"(?:shall|should) (?:i|we)|(?:like|want) (?:me|us) to|which (?:suits|works)",
    r"say (?:the word|yes)",
    r"reply (?:with )?\W?(?:yes|accept)|reply (?:\w+ )?to (?:claim|move|switch|take|get)",
    r"(?<!following )(?<!you for )your (?:acceptance|go-ahead|ok|say-so)",
    r"(?<!have )to (?:accept|go ahead|proceed|take (?:it|this) up)|do you accept|acceptable\?",
    r"(?:are you|you are|would you be) interested|interested\?|of interest\?",
    r"what do you (?:think|say)",
    r"(?:if|does|would) (?:that|this) (?:works?|suits?|helps?|sounds?|be ok\w*|is ok\w*)",
    r"if you (?:accept|agree|are happy|would like (?:to take )?(?:it|this|that)|want it)",
    r"which (?:\w+ )?(?:you would|would you|do you|you) (?:prefer|rather|like|choose)",
    r"need (?:is )?(?:a|your) (?:yes|nod|agreement|approval)",
    r"(?:unless|until) you (?:confirm|accept|agree)(?! your| the)",
)
# Weaker than a proposal, so it counts only beside a sum.
CONCESSION = compile_phrases(
    r"(?:ok|okay|happy|alright|content) with|acceptable|agreeable|suit you|work for you|any good",
    r"sounds? (?:good|fair|ok\w*|reasonable)|fair\?|deal\?|tempted|your (?:agreement|decision)",
    r"(?:the|our|my) (?:most|maximum|limit)|as (?:far|low|high) as|halfway|compromise|goodwill",
    r"ex.gratia|without prejudice|up to you|your (?:call|choice)|take it|prepared|willing|gesture",
    r"(?:thought about|considered|prefer|rather have|like to take|want to take|want it)",
    r"if you (?:would like|wish|want|choose|decide)|in (?:return|exchange) for|to keep (?:it|you)",
)
# Weaker still, so it counts only beside a monthly price.
INVITATION = compile_phrases(
    r"deal|offer|option|loyalty|stay(?:ing)?|fancy|approved for|reserved|yours|renew|downgrade",
    r"could|can|would|if|cheaper|instead|let (?:me|us) know",
)


def find_offer_clauses(document: Document) -> list[Clause]:
    """Return the clauses that propose a sum, a voucher, a discount or a replacement."""
    clauses = [clause for clause in document.clauses if _names_benefit(clause)]
    if proposals := [clause for clause in clauses if _is_proposal(clause)]:
        return proposals
    if ACCEPTANCE_REQUEST.search(document.body):
        return clauses
    if implied_offers := _find_implied_offers(document, clauses):
        return implied_offers
    # A voucher that nobody asked for is an offer, even if it is already issued.
    return [clause for clause in find_voucher_clauses(document) if "£" in clause.text]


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


def _find_implied_offers(document: Document, clauses: list[Clause]) -> list[Clause]:
    if any(intent.search(document.body) for intent in (REFUSAL, INFORMATION_REQUEST, OPEN_CASE)):
        return []
    if CONCESSION.search(document.body):
        return [clause for clause in clauses if find_amounts([clause])]
    return list(filter(_has_monthly_price, clauses)) if INVITATION.search(document.body) else []


def _has_monthly_price(clause: Clause) -> bool:
    return any(amount.is_monthly for amount in find_amounts([clause]))


def _is_negated(clause: Clause, index: int) -> bool:
    prefix = clause.text[:index]
    return bool(NEGATION.search(prefix) or EXCLUSION.search(prefix))
