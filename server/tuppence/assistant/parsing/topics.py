"""Recognizes messages that are not a search: small talk, and other parts of the app."""

from enum import Enum, auto

from tuppence.assistant.parsing.patterns import compile_alternatives, compile_phrases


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
_DEADLINE = r"(?: (?:take|by|before|in|on|for|to)(?: \w+){0,3}| tomorrow)"
# The first topic that matches applies.
_TOPIC_PATTERNS = {
    Topic.RESTART: compile_alternatives(
        r"^(?:start (?:again|over|afresh)|never ?mind|(?:cancel|forget) (?:it|that)|reset)$"
    ),
    Topic.UNDO: compile_alternatives(r"^(?:(?:go )?back|undo(?: that)?)(?:,? please)?$"),
    Topic.ACCOUNT: compile_phrases(
        r"(?:change|update|edit|delete|close|remove|export) my (?:delivery |payment |saved )?"
        r"(?:account|address|card|data|details|email|method|name)",
        r"^(?:log|sign) (?:me )?out$",
    ),
    Topic.ORDER: compile_phrases(
        rf"(?:my|track(?: an?)?|missing) {_PURCHASE}(?! of)",
        r"(?:arrived|came) (?:broken|damaged|faulty)",
        r"(?:hasn'?t|never|not|didn'?t) (?:arrived?|turn(?:ed)? up)",
        r"(?:return|send back) (?:my|an?|the|it)",
    ),
    Topic.CANCELLATION: compile_phrases(
        r"(?<!noise[ -])(?:cancel|unsubscribe)",
        rf"(?:stop|end|quit)\b.* {_SERVICE}",
    ),
    Topic.REFUND: compile_phrases(
        r"refund\w*|money back|overcharged|charged (?:me )?twice|dispute|chargeback"
    ),
    Topic.BILL: compile_phrases(
        rf"(?:lower|reduce|cut|cheaper|negotiate|haggle|save|switch|too much)\b.* {_SERVICE}",
        rf"{_SERVICE}\b.* (?:too (?:high|much|expensive)|gone up|went up|going up|rip[ -]?off)",
    ),
    Topic.BASKET: compile_alternatives(
        r"^(?:what'?s in|what is in|show(?: me)?|open|view|see|empty|go to) (?:my|the)"
        r" (?:basket|cart)$",
        r"^my (?:basket|cart)$",
        r"^(?:(?:how do i|can i|i want to|let'?s|go to) )?(?:check ?out|pay)$",
    ),
    Topic.TASTE: compile_phrases(
        r"(?:what'?s|what is|change|update|edit|reset) my (?:style|taste|preferences)",
        r"taste test",
    ),
    Topic.SUPPORT: compile_phrases(
        r"(?:talk|speak|chat) (?:to|with) (?:an? )?(?:real )?(?:human|person|agent|someone)",
        r"^customer (?:services?|support)$",
    ),
    Topic.RETAILERS: compile_phrases(r"^(?:which|what) (?:shops|stores|retailers) (?:do you|are)"),
    Topic.RANKING: compile_phrases(
        r"^(?:why|how) (?:did|do) you (?:pick|choose|rank|recommend|suggest)",
        r"^why (?:these|those|(?:that|this)(?: one)?)$",
    ),
    Topic.STOCK: compile_alternatives(
        r"^(?:is|are) (?:it|that|this|these|those|they)(?: one| all)? (?:in stock|available)$"
    ),
    Topic.FEES: compile_phrases(
        r"(?:your|the|any|a) fees?|do you charge",
        r"is delivery included|do(?:es)? (?:\w+ ){1,2}include delivery",
    ),
    Topic.DELIVERY: compile_alternatives(
        r"^(?:when|will|can|how (?:long|soon|much|fast))\b.* (?:deliver\w*|arrive|shipping)"
        rf"{_DEADLINE}?$",
        rf"^deliver(?:y|ed){_DEADLINE}?$",
        r"^i (?:need|want) (?:it|them|this) (?:(?:by|before)(?: \w+){1,3}|today|tomorrow)$",
    ),
    Topic.RETURNS: compile_phrases(r"returns? policy"),
    Topic.DISCOUNTS: compile_phrases(
        r"^(?:(?:is|are|any|anything|what'?s|these|it) )*on (?:sale|offer)$",
        r"discount codes?",
    ),
    Topic.GREETING: compile_alternatives(
        r"^(?:hi|hiya|hello|hey|good (?:morning|afternoon|evening))(?: there| tuppence)?$",
        r"^(?:help|what (?:can|do) you (?:do|sell|have|stock)|how does (?:this|it) work)$",
        r"^(?:(?:who|what|how) are you|are you (?:an? )?\w+)$",
    ),
    Topic.AGREEMENT: compile_alternatives(
        r"^(?:yes|yeah|yep|ok|okay|sure|go on(?: then)?|please do)(?:,? please)?$"
    ),
    Topic.THANKS: compile_alternatives(
        r"^(?:(?:ok|thanks|thank you|ta|cheers|great|perfect|lovely|brilliant|bye|goodbye|that'?s"
        r"|so much|very much|a lot|i love (?:it|them|these))[ ,!]*)+$"
    ),
    Topic.COMPLAINT: compile_phrases(
        r"^(?:you'?re|you are|this is|that'?s|these are) (?:\w+ )?(?:useless|rubbish|wrong|awful)$",
        r"not what i (?:asked for|meant|wanted)$",
    ),
    Topic.REFUSAL: compile_alternatives(r"^(?:no|nope|nah)(?:,? (?:thanks|thank you|ta))?$"),
}


def find_topic(text: str) -> Topic | None:
    text = text.strip(" .!?")
    return next((topic for topic, pattern in _TOPIC_PATTERNS.items() if pattern.search(text)), None)
