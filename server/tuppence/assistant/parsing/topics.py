"""Recognizes messages that are not a search: small talk, other parts of the app, and taste."""

import re
from enum import Enum, auto
from typing import NamedTuple

from tuppence.assistant.parsing.lists import DISLIKE_VERBS, extract_lists


class Topic(Enum):
    CANCELLATION = auto()
    BILL = auto()
    ORDER = auto()
    REFUND = auto()
    BASKET = auto()
    TASTE = auto()
    ACCOUNT = auto()
    SUPPORT = auto()
    RETAILERS = auto()
    RANKING = auto()
    STOCK = auto()
    FEES = auto()
    DELIVERY = auto()
    RETURNS = auto()
    DISCOUNTS = auto()
    GREETING = auto()
    THANKS = auto()
    AGREEMENT = auto()
    REFUSAL = auto()
    COMPLAINT = auto()
    RESTART = auto()
    UNDO = auto()


_SERVICE = r"(?:bills?|broadband|tariff|insurance|contract|subscriptions?|membership|direct debit)"
_PURCHASE = r"(?:orders?|parcel|package|delivery)"
_TOPIC_PATTERNS = {
    Topic.RESTART: (
        r"^(?:start (?:again|over|afresh)|never ?mind|(?:cancel"
        r"|forget) (?:it|that)|reset)$"
    ),
    Topic.UNDO: r"^(?:(?:go )?back|undo(?: that)?)(?:,? please)?$",
    Topic.ACCOUNT: (
        r"\b(?:change|update|edit|delete|close|remove|export) my (?:delivery |payment |saved )?"
        r"(?:account|address|card|data|details|email|method|name)\b|^(?:log|sign) (?:me )?out$"
    ),
    Topic.ORDER: (
        rf"\b(?:my|track(?: an?)?|missing) {_PURCHASE}\b(?! of)|\b(?:arrived|came) (?:broken"
        r"|damaged|faulty)"
        r"|\b(?:hasn'?t|never|not|didn'?t) (?:arrived?|turn(?:ed)? up)|\b(?:return"
        r"|send back) (?:my|an?|the|it)\b"
    ),
    Topic.CANCELLATION: (
        r"(?<!noise[ -])\b(?:cancel|unsubscribe)\b|\b(?:stop|end"
        rf"|quit)\b.* {_SERVICE}"
    ),
    Topic.REFUND: (
        r"\b(?:refund\w*|money back|overcharged|charged (?:me )?twice"
        r"|dispute|chargeback)\b"
    ),
    Topic.BILL: (
        rf"\b(?:lower|reduce|cut|cheaper|negotiate|haggle|save|switch|too much)\b.* {_SERVICE}\b"
        rf"|\b{_SERVICE}\b.* (?:too (?:high|much|expensive)|gone up|went up|going up|rip[ -]?off)"
    ),
    Topic.BASKET: (
        r"^(?:(?:what'?s in|what is in|show(?: me)?|open|view|see|empty|go to) (?:my|the)|my)"
        r" (?:basket|cart)$|^(?:(?:how do i|can i|i want to|let'?s|go to) )?(?:check ?out|pay)$"
    ),
    Topic.TASTE: (
        r"\b(?:what'?s|what is|change|update|edit|reset) my (?:style|taste|preferences)\b"
        r"|\btaste test\b"
    ),
    Topic.SUPPORT: (
        r"\b(?:talk|speak|chat) (?:to|with) (?:an? )?(?:real )?(?:human|person|agent|someone)\b"
        r"|^customer (?:services?|support)$"
    ),
    Topic.RETAILERS: r"^(?:which|what) (?:shops|stores|retailers) (?:do you|are)\b",
    Topic.RANKING: (
        r"^(?:why|how) (?:did|do) you (?:pick|choose|rank|recommend|suggest)\b"
        r"|^why (?:these|those|th(?:at|is)(?: one)?)$"
    ),
    Topic.STOCK: (
        r"^(?:is|are) (?:it|that|this|these|those|they)(?: one| all)? (?:in stock|available)$"
    ),
    Topic.FEES: (
        r"\b(?:your|the|any|a) fees?\b|\bdo you charge\b|\bis delivery included\b"
        r"|\bdo(?:es)? (?:\w+ ){1,2}include delivery\b"
    ),
    Topic.DELIVERY: (
        r"^(?:(?:when|will|can|how (?:long|soon|much|fast))\b.* (?:deliver\w*|arrive|shipping)"
        r"|deliver(?:y|ed))(?: (?:take|by|before|in|on|for|to)(?: \w+){0,3}| tomorrow)?$"
        r"|^i (?:need|want) (?:it|them|this) (?:(?:by|before)(?: \w+){1,3}|today|tomorrow)$"
    ),
    Topic.RETURNS: r"\breturns? policy\b",
    Topic.DISCOUNTS: (
        r"^(?:(?:is|are|any|anything|what'?s|these|it) )*on (?:sale|offer)$"
        r"|\bdiscount codes?\b"
    ),
    Topic.GREETING: (
        r"^(?:(?:hi|hiya|hello|hey|good (?:morning|afternoon|evening))(?: there| tuppence)?|help"
        r"|what (?:can|do) you (?:do|sell|have|stock)|(?:who|what|how) are you|are you (?:an? )?\w+"
        r"|how does (?:this|it) work)$"
    ),
    Topic.THANKS: (
        r"^(?:(?:ok|thanks|thank you|ta|cheers|great|perfect|lovely|brilliant|bye|goodbye|that'?s"
        r"|so much|very much|a lot|i love (?:it|them|these))[ ,!]*)+(?<!^ok)$"
    ),
    Topic.AGREEMENT: r"^(?:yes|yeah|yep|ok|okay|sure|go on(?: then)?|please do)(?:,? please)?$",
    Topic.COMPLAINT: (
        r"^(?:you'?re|you are|this is|that'?s|these are) (?:\w+ )?(?:useless|rubbish|wrong|awful)$"
        r"|\bnot what i (?:asked for|meant|wanted)$"
    ),
    Topic.REFUSAL: r"^(?:no|nope|nah)(?:,? (?:thanks|thank you|ta))?$",
}

_SPEAKER = r"\bi(?:'?m| am)? (?:(?:really|absolutely|just|also|do|quite) )*"
_DISLIKE_PATTERN = re.compile(rf"{_SPEAKER}(?:{DISLIKE_VERBS})\b|\bnever show me\b")
_LIKE_PATTERN = re.compile(
    rf"{_SPEAKER}(?:love|like|adore|into|keen on|a (?:big )?fan of)\b(?! to )"
)


class TasteStatement(NamedTuple):
    likes: list[str]
    dislikes: list[str]


def find_topic(text: str) -> Topic | None:
    text = text.strip(" .!?")
    matches = (topic for topic, pattern in _TOPIC_PATTERNS.items() if re.search(pattern, text))
    return next(matches, None)


def extract_taste_statement(text: str) -> tuple[TasteStatement, str]:
    """In the returned text "I love" has become "likes", which the parser reads as an interest."""
    likes, _ = extract_lists(text, _LIKE_PATTERN)
    dislikes, _ = extract_lists(text, _DISLIKE_PATTERN)
    return TasteStatement(likes, dislikes), _LIKE_PATTERN.sub("likes", text)
