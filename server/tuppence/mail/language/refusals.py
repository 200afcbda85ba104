"""Recognizes a refusal, and a final one that opens the way to an ombudsman."""

from tuppence.mail.language.contradictions import OPEN_CASE
from tuppence.mail.language.sentences import Document
from tuppence.mail.patterns import compile_phrases

REFUSAL = compile_phrases(
    r"(?:cannot|unable to|not (?:be )?able to|will not|not (?:in a position|prepared|going) to)"
    r"(?! (?:yet |currently |be |get )?"
    r"(?:promise|guarantee|find|locate|see|tell|say|confirm|wait|long"
    r"|need|charged|billed|renew|access|open|check|know|hear|have|show|appear|sure|apologise))",
    r"do(?:es)? not (?:offer|accept|allow|agree|give|issue|provide|refund|negotiate|match|price"
    r"|cover|do|meet|apply|permit|consider|believe|owe)",
    r"(?:not|no longer) (?:\w+ )?(?:eligible|entitled|covered|refundable|upheld|qualify|liable|due"
    r"|available|possible|permitted|allowed|responsible|something we|an option|payable|justified)",
    r"declined?|reject(?:ed|ing)?|declining|refused?|denied|turn(?:ed)? down|unsuccessful"
    r"|ineligible"
    r"|exclude[sd]?",
    r"(?:no|not (?:have )?any) (?:\w+ ){0,2}"
    r"(?:refunds?|discounts?|reductions?|deals?|offers?|grounds|basis|fault|replacement|scope"
    r"|room)",
    r"neither|nothing (?:\w+ )?(?:we|i) can|(?:answer is|it is a|say) (?:still )?no|afraid not",
    r"(?:outside|beyond|past) (?:of )?(?:our|the)\b.{0,25}"
    r" (?:window|period|policy|warranty|guarantee)",
    r"(?:charges?|bill|amount|price|decision|fee|position|answer) (?:\w+ ){0,2}?"
    r"(?:stands?|stays?|remains?|not changed"
    r"|(?:is|are|was|were) (?:correct|valid|final|unchanged))",
    r"already (?:on )?(?:our|the) (?:best|lowest|cheapest)|non-(?:refundable|negotiable)",
    r"(?:unfortunately|afraid|regret(?:tably)?)\b.{0,60}"
    r" (?:not|no)(?! .*\byet| (?:find|update|news))",
    r"consider (?:the|this) \w+ closed|minimum term runs|too late|decided not|sales are final",
)
DEADLOCK = compile_phrases(
    r"deadlock|(?:this is|as) our final (?:response|decision|position)|decision is final"
)


def is_refusal(document: Document) -> bool:
    return bool(REFUSAL.search(document.body)) and not OPEN_CASE.search(document.body)
