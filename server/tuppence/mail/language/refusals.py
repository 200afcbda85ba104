"""Recognizes a refusal, and a final one that opens the way to an ombudsman."""

from tuppence.core.phrases import compile_phrases
from tuppence.mail.language.markers import OPEN_CASE
from tuppence.mail.language.sentences import Document

REFUSAL = compile_phrases(
    # "We cannot refund this", but not "we cannot find your order".
    r"(?:cannot|unable to|not (?:be )?able to|will not|not (?:in a position|prepared|going) to)"
    r"(?! (?:yet |currently |be |get )?(?:promise|guarantee|find|locate|see|tell|say|confirm|wait"
    r"|long|need|charged|billed|renew|access|open|check|know|hear|have|show|appear|sure"
    r"|apologise))",
    r"do(?:es)? not (?:offer|accept|allow|agree|give|issue|provide|refund|negotiate|match|price"
    r"|cover|do|meet|apply|permit|consider|believe|owe)",
    # "You are not eligible"
    r"(?:not|no longer) (?:\w+ )?(?:eligible|entitled|covered|refundable|upheld|upholding|qualify"
    r"|liable|due|available|possible|permitted|allowed|responsible|something we|an option"
    r"|payable|justified)",
    r"declined?|reject(?:ed|ing)?|declining|refused?|denied|turn(?:ed)? down|unsuccessful",
    r"ineligible|exclude[sd]?",
    # "There are no offers"
    r"(?:no|not (?:have )?any) (?:\w+ ){0,2}(?:refunds?|discounts?|reductions?|deals?|offers?"
    r"|grounds|basis|fault|replacement|scope|room)",
    r"neither|nothing (?:\w+ )?(?:we|i) can|(?:answer is|it is a|say) (?:still )?no|afraid not",
    r"(?:outside|beyond|past) (?:of )?(?:our|the)\b.{0,25}"
    r" (?:window|period|policy|warranty|guarantee)",
    # "The charge stands"
    r"(?:charges?|bill|amount|price|decision|fee|position|answer) (?:\w+ ){0,2}?"
    r"(?:stands?|stays?|remains?|not changed"
    r"|(?:is|are|was|were) (?:correct|valid|final|unchanged))",
    r"(?:applied|charged|billed|calculated) correctly|(?:will|must) stand",
    # "That price is for new customers only"
    r"new customers only",
    r"only (?:available|open|for|appl(?:y|ies))(?: to| for)? new (?:customers|members)",
    r"already (?:on )?(?:our|the) (?:best|lowest|cheapest)|non-(?:refundable|negotiable)",
    # "Unfortunately not", but not "unfortunately we have no news yet".
    r"(?:unfortunately|afraid|regret(?:tably)?)\b.{0,60}"
    r" (?:not|no)(?! .*\byet| (?:find|update|news))",
    r"consider (?:the|this) \w+ closed|minimum term runs|too late",
    r"deci(?:ded|sion) (?:not|against)|sales are final",
)
# These also explain a delay or close a confirmation, so they count only if nothing is pending.
INDIRECT_REFUSAL = compile_phrases(
    r"(?:not |un)(?:willing|obliged|minded)|no (?:further action|obligation|exceptions?|right to)",
    r"nothing (?:\w+ )?(?:that )?(?:we|i) (?:are|am)|(?:expired|lapsed|ran out)|out of warranty",
    r"no (?:way|evidence|plans|reason|proof|intention|flexibility|provision)|can no longer",
    r"(?:closing|closed) (?:your|the|this) (?:claim|complaint)",
    r"(?:claim|complaint) is (?:now )?closed",
    r"(?:no|not(?: \w+)? any(?:thing)?|nothing) (?:cheaper|better|lower)",
    r"stand by|(?:your|customer's) (?:own )?(?:responsibility|risk)|wear and tear|misuse",
    r"(?:are|remains?|is) (?:still )?(?:liable|payable|committed|bound|tied|locked|due in full)",
    r"(?:against|under) (?:our|company|store) policy|not (?:our|company) policy|as described",
    r"(?:we|i) (?:do|are|am) not (?!know|have|sure|see|able to (?:see|find))\w+|disagree",
    r"not (?:been )?(?:successful|approved|accepted|granted|agreed|faulty|at fault|offered)",
    r"(?:lowest|best|cheapest) (?:\w+ ){0,2}(?:we (?:have|offer|do)|available)",
)
PENDING_ACTION = compile_phrases(
    r"yet|soon|once|waiting|in touch|passed|forwarded|asked|(?:will|to) (?:check|review|let you)"
)
DEADLOCK = compile_phrases(
    r"deadlock|(?:this is|as) our final (?:response|decision|position)|decision is final"
)


def is_refusal(document: Document) -> bool:
    body = document.body
    is_implied = INDIRECT_REFUSAL.search(body) and not PENDING_ACTION.search(body)
    return bool(REFUSAL.search(body) or is_implied) and not OPEN_CASE.search(body)
