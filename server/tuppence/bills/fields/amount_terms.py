"""The wording that tells one kind of amount from another.

Each rule is matched against a description such as "Monthly plan ¤" or "you pay ¤ a month", in
which PLACEHOLDER stands for the amount. The first rule that matches applies.
"""

import re

from tuppence.bills.fields.amount_kinds import AmountKind
from tuppence.bills.fields.dates import DATE, PARTIAL_DATE, RANGE_SEPARATOR
from tuppence.core.phrases import DAY, MONTH, compile_phrases

PLACEHOLDER = "¤"


_PER = r"(?:(?:a|per|each|every) (?:calendar )?|/ ?)"
_PER_MONTH = rf"(?:{_PER}(?:month|mth|mo)|pcm|p/?m)"
_MONTHLY = rf"(?:{_PER_MONTH}|(?<!six.)monthly|recurring|regular|ongoing)"
_ANNUAL = r"annual(?:ly)?(?! (?:price )?(?:change|increase|rise|review))"
_YEARLY = rf"(?:{_PER}(?:year|yr|annum)|{_ANNUAL}|yearly|(?:for the|this) year)"
_PRICE = r"(?:price|cost|charges?|payments?|amount|fee|bill|rate|premium|direct debit)"
_PRODUCT = r"(?:plan|pack|package|subscription|membership|tariff|bundle)s?"
_CHANGE = (
    r"(?:go(?:es|ing)?(?: up| down|(?= from))|tak(?:es|ing) it"
    r"|(?:ris|increas|chang|reduc|mov)(?:e|es|ing))"
)
_DISCOUNT = r"(?:discounts?|savings?)"

# "(inc VAT)", "after your discount": these describe an amount without changing its kind.
ASIDE_PATTERN = re.compile(
    r"\((?:inc|after|was|with|excluding (?!vat))[^)]*\)"
    rf"|\b(?:inc\w*\.?|after|with)(?: of| your)? (?:vat|tax|{_DISCOUNT})\b(?! end| of| stop)",
    re.IGNORECASE,
)
CLAUSE_BREAK_PATTERN = re.compile(r"[£,;(]|\b(?:and|but|which|plus|if|until|with|inc\w+|so)\b")
# What stands between the amounts in "from £8 a month to £9".
RANGE_END_PATTERN = re.compile(rf" ?(?:{_PER_MONTH} )?to")
LEADING_PERIOD_PATTERN = re.compile(rf"^ ?(?:{_PER_MONTH}|{_YEARLY})")
# A period or a credit mark in a cell of its own.
UNIT_PATTERN = re.compile(rf"(?:{_PER_MONTH}|{_PER}year)\b|(?i:{_PER_MONTH}|monthly|CR)$")

# "Duo costs £15 a month" advertises a product, unless the sentence also refers to the customer.
OFFER_PATTERN = compile_phrases(r"(?:is|costs?|for|from|at) £[\d.]+")
CUSTOMER_PATTERN = compile_phrases(
    r"your?|we|monthly|total|payments?|instalments?|collections?|direct debit|renews|stays"
)

# These apply to a negative amount whose wording does not otherwise explain its sign.
CREDIT_RULES = [
    (compile_phrases("paid|payments?"), AmountKind.PAYMENT),
    (compile_phrases(r"offer|promo\w*|deal|loyalty|student|concession"), AmountKind.DISCOUNT),
]

# Headings that classify the charges listed beneath them.
SECTION_RULES = [
    (
        compile_phrases(r"^(?:your )?(?:one.off|other|extra|additional|usage)s?(?: \w+)?:?$|once$"),
        AmountKind.ONE_OFF,
    ),
    (
        compile_phrases(
            rf"^(?:your )?(?:{_MONTHLY}|subscriptions)(?: charges| services| premiums| costs)?:?$",
            r"^your (?:package|bundle|services):?$",
        ),
        AmountKind.SERVICE,
    ),
]


def _require_all(*alternatives: str) -> re.Pattern[str]:
    """Match a description that holds a term from each of `alternatives`, in any order."""
    lookaheads = "".join(rf"(?=.*(?<!\w)(?:{terms})(?!\w))" for terms in alternatives)
    return re.compile(f"^{lookaheads}", re.IGNORECASE)


HYPOTHETICAL_TERMS = compile_phrases(
    # A limit, an estimate or a penalty.
    r"cap|limit|excess|insured|cover (?:up to|of)|rateable|up to a|worth|could|might|would",
    r"recommend\w*|suggest\w*|average|afterwards|renew (?:now|today|for)|re.?contract",
    r"(?:exit|termination|cancellation|leaving|freeze) (?:fee|charge)s?|new customers?",
    # An advertisement.
    r"(?:upgrade|switch|refer(?!.*(?:reward|credit))|add(?![ -]ons?)|get|try|why not|save)\b.*¤",
    r"(?:just|(?<!sim.)only|an extra|by|starts? (?:at|from)) ¤",
    # A former price.
    r"(?:(?<!bill )was|previously|were paying|used to pay) ¤",
    r"(?:old|previous|standard|full|out.of.contract) (?:monthly )?(?:price|rate)",
    r"(?:old|previous) (?:monthly|direct debit)|last year(?:'s)?",
    # The price after the contract, or without the discount.
    r"do nothing|after (?:that|this|which)|(?:plans|packages|memberships) (?:are|cost)",
    rf"(?:after|when|once|outside)\b.*\b(?:ends?|term|contract)|before {_DISCOUNT}",
    # A difference or a unit rate.
    rf"¤ (?:{_PER_MONTH} )?(?:more|less|extra|per (?:fuel|day|min\w*))",
    r"(?:increase|rise|difference|change)(?: of)?\W+¤|remaining|left to pay",
    r"(?:compared (?:with|to)|rather than|instead of)\b.*¤",
)
PAYMENT_TERMS = compile_phrases(
    r"received|thank you\W+¤|you(?:'ve)? paid(?! ¤)|(?:last|previous) payment"
)
BALANCE_TERMS = compile_phrases(
    r"balance(?! due)|arrears|overdue|outstanding|unpaid|missed(?! appointment)|owed?|debt",
    r"(?:brought|carried) (?:forward|over)|in (?:credit|debit)",
    r"(?:last|previous) (?:bill|month|statement|invoice)",
)
RECURRING_CREDIT_TERMS = compile_phrases(
    r"(?:loyalty|promotional|bundle) (?:reward|credit|bonus|offer)"
)
ONE_OFF_TERMS = compile_phrases(
    # Fees and credits.
    r"one.(?:off|time)|set.?up|install(?:ation)?|activation|connection (?:fee|charge)",
    r"joining|admin\w*|late|returned|engineer|delivery|postage|deposit|upfront",
    r"(?<!monthly )credit(?! card| agreement)",
    r"replacement|refund|reward|goodwill|compensation|adjustment|pro.?rata|part.month",
    # Usage outside the plan.
    r"outside|out.of.(?:plan|bundle|allowance)|extras|roaming|^(?:calls|usage)\W+¤",
    r"(?:extra|additional|other|usage|call|international|chargeable) (?:charges?|usage|data|calls)"
    r"(?! (?:add.on|pack|plan|bundle))",
    r"calls? (?:to|made|abroad)|unused|^rental:|purchases?",
    r"(?:picture|text|multimedia) messages|mms|premium.(?:rate|texts?)",
    r"directory enquiries|donations?",
    # Single purchases.
    r"(?:film|movie) rentals?|box office|pay.per.view|(?:guest|day) pass(?:es)?",
    r"gift card|voucher|session|charity|top.up|bought|rented|no.show|appointment|call.out",
    r"(?:first|initial|final) (?:monthly )?(?:payment|instalment|month)",
)
DISCOUNT_TERMS = compile_phrases(rf"{_DISCOUNT}|¤ (?:{_PER_MONTH} )?off")
SUBTOTAL_TERMS = compile_phrases(r"sub.?total|(?:ex\w*\.?|before) vat|net (?:total|amount)|^net")
TAX_TERMS = compile_phrases(r"vat|ipt|(?<!council )tax")
# "Your plan is going up from ¤"
_CHANGE_FROM = rf"{_CHANGE}\b.*\bfrom ¤"
NEW_PRICE_TERMS = _require_all(
    rf"{_MONTHLY}|direct debit|new price",
    rf"new (?:\w+ )?{_PRICE}|{_CHANGE}\b.*\bto ¤|become|(?:from|after) {PARTIAL_DATE}",
)
MONTHLY_TOTAL_TERMS = _require_all(
    _MONTHLY,
    r"total|current(?:ly)?|now|usual|normal|you(?:'re| are)? pay(?:ing)?"
    r"|your monthly (?:price|payment|direct debit|premium)"
    rf"|your {_PRODUCT} costs",
)
MONTHLY_TERMS = compile_phrases(
    _MONTHLY,
    r"(?:[7-9]|1[0-2]|ten|eleven|twelve) (?:\w+ )?(?:(?:payments|instalments) of|x) ¤",
    rf"(?:current|usual|normal) {_PRICE}(?<!charges)(?<!bill)|(?:usually|currently) pay",
)
TOTAL_TERMS = compile_phrases(
    r"total|(?:amount|payment|balance|now) (?:due|paid|payable|charged)|to pay|^amount",
    r"(?:new|current) charges|this (?:month|bill|period)|bill (?:\w+ ){0,2}(?:is|amount)",
    r"we(?:'ll| will|'ve| have)? (?:take|taken|collect|charged?)",
    r"next (?:payment|bill)|^due|please pay|^(?:charged to|paid by|paid today)",
)
# "Payment 3, 1 June ¤"
SCHEDULE_ROW = compile_phrases(rf"^(?:(?:payment )?\d+ )?(?:{PARTIAL_DATE}\W+){{1,4}}¤$")
SERVICE_TERMS = compile_phrases(
    rf"{_PRODUCT}|rental|add.ons?|airtime",
    r"broadband|fibre|sim|insurance|boost(?:er)?",
    r"gas|electricity|energy|standing charge|(?:waste)?water|sewerage|drainage",
    rf"(?:{PARTIAL_DATE}|{DAY}){RANGE_SEPARATOR}{PARTIAL_DATE}",
)
# With a single date beside them, these name one purchase, such as a match.
UNDATED_SERVICE_TERMS = compile_phrases(
    r"tv|sports?|movies|cinema|kids|entertainment|u?hd|wi.?fi|static ip|locker",
    rf"handset|device|\w+, {MONTH} ¤",
    r"unlimited|(?:anytime|evening|weekend) calls",
)

RULES = [
    # Amounts that are not the price, even where they are called monthly.
    (HYPOTHETICAL_TERMS, AmountKind.HYPOTHETICAL),
    (PAYMENT_TERMS, AmountKind.PAYMENT),
    (BALANCE_TERMS, AmountKind.BALANCE),
    (RECURRING_CREDIT_TERMS, AmountKind.DISCOUNT),
    (ONE_OFF_TERMS, AmountKind.ONE_OFF),
    (DISCOUNT_TERMS, AmountKind.DISCOUNT),
    (SUBTOTAL_TERMS, AmountKind.SUBTOTAL),
    (TAX_TERMS, AmountKind.TAX),
    # "¤ a year" is a price only if it is called one. Otherwise it is a limit or a saving.
    (_require_all(rf"¤ {_YEARLY}", rf"{_PRICE}|{_PRODUCT}|total|pay"), AmountKind.YEARLY),
    (compile_phrases(rf"¤ {_YEARLY}"), AmountKind.HYPOTHETICAL),
    # A change of price.
    (_require_all(_YEARLY, _CHANGE_FROM), AmountKind.YEARLY),
    (_require_all(rf"{_MONTHLY}|{_PRICE}|{_PRODUCT}", _CHANGE_FROM), AmountKind.MONTHLY_TOTAL),
    (NEW_PRICE_TERMS, AmountKind.FUTURE_MONTHLY),
    # A price with its period.
    (MONTHLY_TOTAL_TERMS, AmountKind.MONTHLY_TOTAL),
    (compile_phrases(r"currently ¤|you pay now|each instalment"), AmountKind.MONTHLY),
    (compile_phrases(rf"quarterly|{_PER}(?:quarter|(?:3|three) months)"), AmountKind.QUARTERLY),
    (compile_phrases(rf"weekly|fortnightly|half.yearly|{_PER}week"), AmountKind.OTHER),
    (MONTHLY_TERMS, AmountKind.MONTHLY),
    (compile_phrases(_YEARLY, r"(?:total|renewal) premium"), AmountKind.YEARLY),
    # Amounts with no period.
    (TOTAL_TERMS, AmountKind.TOTAL),
    (compile_phrases(r"direct debit|instalments?|standing order"), AmountKind.DIRECT_DEBIT),
    (SCHEDULE_ROW, AmountKind.DATED),
    (SERVICE_TERMS, AmountKind.SERVICE),
    (compile_phrases(DATE, rf"{DAY} {MONTH}"), AmountKind.DATED_EVENT),
    (UNDATED_SERVICE_TERMS, AmountKind.SERVICE),
]
