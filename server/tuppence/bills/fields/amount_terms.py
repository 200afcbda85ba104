"""The wording that tells one kind of amount from another.

Each rule is matched against a description such as "Monthly plan ¤" or "you pay ¤ a month", in
which PLACEHOLDER stands for the amount. The first rule that matches applies.
"""

import re
from enum import Enum, auto

from tuppence.bills.fields.dates import DATE, PARTIAL_DATE, RANGE_SEPARATOR
from tuppence.core.phrases import DAY, MONTH, compile_phrases

PLACEHOLDER = "¤"


class AmountKind(Enum):
    MONTHLY_TOTAL = auto()
    MONTHLY = auto()
    FUTURE_MONTHLY = auto()
    QUARTERLY = auto()
    YEARLY = auto()
    DIRECT_DEBIT = auto()
    # A charge for a service, with no period stated.
    SERVICE = auto()
    # Labeled by a date alone, as in a schedule of instalments.
    DATED = auto()
    # Described, and dated to one day, so probably not recurring.
    DATED_EVENT = auto()
    TOTAL = auto()
    SUBTOTAL = auto()
    TAX = auto()
    DISCOUNT = auto()
    ONE_OFF = auto()
    BALANCE = auto()
    PAYMENT = auto()
    # Not charged: an offer, a limit, a penalty or a former price.
    HYPOTHETICAL = auto()
    OTHER = auto()


_PER = r"(?:(?:a|per|each|every) (?:calendar )?|/ ?)"
_PER_MONTH = rf"(?:{_PER}(?:month|mth|mo)|pcm|p/?m)"
_MONTHLY = rf"(?:{_PER_MONTH}|(?<!six.)monthly|recurring|regular|ongoing)"
_ANNUAL = r"annual(?:ly)?(?! (?:price )?(?:change|increase|rise|review))"
_YEARLY = rf"(?:{_PER}(?:year|yr|annum)|{_ANNUAL}|yearly|(?:for the|this) year)"
_PRICE = r"(?:price|cost|charges?|payments?|amount|fee|bill|rate|premium|direct debit)"
_PRODUCT = r"(?:plan|pack|package|subscription|membership|tariff|bundle)s?"
_CHANGE = (
    r"(?:go(?:es|ing)? (?:up|down)|tak(?:es|ing) it|(?:ris|increas|chang|reduc|mov)(?:e|es|ing))"
)
_DISCOUNT = r"(?:discounts?|savings?)"

ASIDE_PATTERN = re.compile(
    r"\((?:inc|after|was|with|excluding (?!vat))[^)]*\)"
    rf"|\b(?:inc\w*\.?|after|with)(?: of| your)? (?:vat|tax|{_DISCOUNT})\b(?! end| of| stop)",
    re.IGNORECASE,
)
CLAUSE_BREAK_PATTERN = re.compile(r"[£,;(]|\b(?:and|but|which|plus|if|until|with|inc\w+|so)\b")
RANGE_END_PATTERN = re.compile(rf" ?(?:{_PER_MONTH} )?to")
LEADING_PERIOD_PATTERN = re.compile(rf"^ ?(?:{_PER_MONTH}|{_YEARLY})")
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
            rf"^(?:your )?(?:{_MONTHLY}|subscriptions)(?: charges| services| premiums| costs)?:?$"
        ),
        AmountKind.SERVICE,
    ),
]


def _require_all(*alternatives: str) -> re.Pattern[str]:
    lookaheads = "".join(rf"(?=.*(?<!\w)(?:{terms})(?!\w))" for terms in alternatives)
    return re.compile(f"^{lookaheads}", re.IGNORECASE)


RULES = [
    (
        compile_phrases(
            r"cap|limit|excess|insured|cover (?:up to|of)|rateable|up to a|worth|could|might|would",
            r"recommend\w*|suggest\w*|average|afterwards|renew (?:now|today|for)|re.?contract",
            r"(?:exit|termination|cancellation|leaving|freeze) (?:fee|charge)s?|new customers?",
            r"(?:upgrade|switch|refer(?!.*(?:reward|credit))|add(?![ -]ons?)|get|try|why not"
            r"|save)\b.*¤",
            r"(?:just|(?<!sim.)only|an extra|by|starts? (?:at|from)) ¤",
            r"(?:(?<!bill )was|previously|were paying|used to pay) ¤",
            r"(?:old|previous|standard|full|out.of.contract) (?:monthly )?(?:price|rate)",
            r"(?:old|previous) (?:monthly|direct debit)|last year(?:'s)?",
            r"do nothing|after (?:that|this|which)|(?:plans|packages|memberships) (?:are|cost)",
            rf"(?:after|when|once|outside)\b.*\b(?:ends?|term|contract)|before {_DISCOUNT}",
            rf"¤ (?:{_PER_MONTH} )?(?:more|less|extra|per (?:fuel|day|min\w*))",
            r"(?:increase|rise|difference|change)(?: of)?\W+¤|remaining|left to pay",
            r"(?:compared (?:with|to)|rather than|instead of)\b.*¤",
        ),
        AmountKind.HYPOTHETICAL,
    ),
    (
        compile_phrases(r"received|thank you\W+¤|you(?:'ve)? paid(?! ¤)|(?:last|previous) payment"),
        AmountKind.PAYMENT,
    ),
    (
        compile_phrases(
            r"balance(?! due)|arrears|overdue|outstanding|unpaid|missed(?! appointment)|owed?|debt",
            r"(?:brought|carried) (?:forward|over)|in (?:credit|debit)",
            r"(?:last|previous) (?:bill|month|statement|invoice)",
        ),
        AmountKind.BALANCE,
    ),
    (
        compile_phrases(r"(?:loyalty|promotional|bundle) (?:reward|credit|bonus|offer)"),
        AmountKind.DISCOUNT,
    ),
    (
        compile_phrases(
            r"one.(?:off|time)|set.?up|install(?:ation)?|activation|connection (?:fee|charge)",
            r"joining|admin\w*|late|returned|engineer|delivery|postage|deposit|upfront",
            r"(?<!monthly )credit(?! card| agreement)",
            r"replacement|refund|reward|goodwill|compensation|adjustment|pro.?rata|part.month",
            r"outside|out.of.(?:plan|bundle|allowance)|extras|roaming|^(?:calls|usage)\W+¤",
            r"(?:extra|additional|other|usage|call|international|chargeable)"
            r" (?:charges?|usage|data|calls)"
            r"(?! (?:add.on|pack|plan|bundle))",
            r"calls? (?:to|made|abroad)|unused|^rental:|purchases?",
            r"(?:picture|text|multimedia) messages|mms|premium.(?:rate|texts?)",
            r"directory enquiries|donations?",
            r"(?:film|movie) rentals?|box office|pay.per.view|(?:guest|day) pass(?:es)?",
            r"gift card|voucher|session|charity|top.up|bought|rented|no.show|appointment|call.out",
            r"(?:first|initial|final) (?:monthly )?(?:payment|instalment|month)",
        ),
        AmountKind.ONE_OFF,
    ),
    (compile_phrases(rf"{_DISCOUNT}|¤ (?:{_PER_MONTH} )?off"), AmountKind.DISCOUNT),
    (
        compile_phrases(r"sub.?total|(?:ex\w*\.?|before) vat|net (?:total|amount)|^net"),
        AmountKind.SUBTOTAL,
    ),
    (compile_phrases(r"vat|ipt|(?<!council )tax"), AmountKind.TAX),
    (_require_all(rf"¤ {_YEARLY}", rf"{_PRICE}|{_PRODUCT}|total|pay"), AmountKind.YEARLY),
    (compile_phrases(rf"¤ {_YEARLY}"), AmountKind.HYPOTHETICAL),
    (_require_all(_YEARLY, rf"{_CHANGE}\b.*\bfrom ¤"), AmountKind.YEARLY),
    (
        _require_all(rf"{_MONTHLY}|{_PRICE}|{_PRODUCT}", rf"{_CHANGE}\b.*\bfrom ¤"),
        AmountKind.MONTHLY_TOTAL,
    ),
    (
        _require_all(
            rf"{_MONTHLY}|direct debit|new price",
            rf"new (?:\w+ )?{_PRICE}|{_CHANGE}\b.*\bto ¤|become|(?:from|after) {PARTIAL_DATE}",
        ),
        AmountKind.FUTURE_MONTHLY,
    ),
    (
        _require_all(
            _MONTHLY,
            r"total|current(?:ly)?|now|usual|normal|you(?:'re| are)? pay(?:ing)?"
            r"|your monthly (?:price|payment|direct debit|premium)"
            rf"|your {_PRODUCT} costs",
        ),
        AmountKind.MONTHLY_TOTAL,
    ),
    (compile_phrases(r"currently ¤|you pay now|each instalment"), AmountKind.MONTHLY),
    (compile_phrases(rf"quarterly|{_PER}(?:quarter|(?:3|three) months)"), AmountKind.QUARTERLY),
    (compile_phrases(rf"weekly|fortnightly|half.yearly|{_PER}week"), AmountKind.OTHER),
    (
        compile_phrases(
            _MONTHLY,
            r"(?:[7-9]|1[0-2]|ten|eleven|twelve) (?:\w+ )?(?:(?:payments|instalments) of|x) ¤",
            rf"(?:current|usual|normal) {_PRICE}(?<!charges)(?<!bill)|(?:usually|currently) pay",
        ),
        AmountKind.MONTHLY,
    ),
    (compile_phrases(_YEARLY, r"(?:total|renewal) premium"), AmountKind.YEARLY),
    (
        compile_phrases(
            r"total|(?:amount|payment|balance|now) (?:due|paid|payable|charged)|to pay|^amount",
            r"(?:new|current) charges|this (?:month|bill|period)|bill (?:\w+ ){0,2}(?:is|amount)",
            r"we(?:'ll| will|'ve| have)? (?:take|taken|collect|charged?)",
            r"next (?:payment|bill)|^due|please pay|^(?:charged to|paid by)",
        ),
        AmountKind.TOTAL,
    ),
    (compile_phrases(r"direct debit|instalments?|standing order"), AmountKind.DIRECT_DEBIT),
    (compile_phrases(rf"^(?:(?:payment )?\d+ )?(?:{PARTIAL_DATE}\W+){{1,4}}¤$"), AmountKind.DATED),
    (
        compile_phrases(
            rf"{_PRODUCT}|rental|add.ons?|airtime",
            r"broadband|fibre|sim|insurance|boost(?:er)?",
            r"gas|electricity|standing charge|(?:waste)?water|sewerage|drainage",
            rf"(?:{PARTIAL_DATE}|{DAY}){RANGE_SEPARATOR}{PARTIAL_DATE}",
        ),
        AmountKind.SERVICE,
    ),
    (compile_phrases(DATE, rf"{DAY} {MONTH}"), AmountKind.DATED_EVENT),
    (
        compile_phrases(
            r"tv|sports?|movies|cinema|kids|entertainment|u?hd|wi.?fi|static ip|locker",
            rf"handset|device|\w+, {MONTH} ¤",
            r"unlimited|(?:anytime|evening|weekend) calls",
        ),
        AmountKind.SERVICE,
    ),
]
