"""The wording of a replacement."""

from tuppence.core.phrases import compile_phrases
from tuppence.mail.language.grammar import (
    ADVERBS,
    COMPLEMENT,
    DETERMINER,
    HAS_BEEN,
    IS,
    MODIFIERS,
    NOT,
    NOT_COMPOUND,
    ON_DAY,
    PAPERWORK,
    PHRASE_WORD,
    WE_HAVE,
    WENT,
)
from tuppence.mail.language.outcomes.phrases import OutcomePhrases

# "A new teapot" is a replacement; "a new invoice" and "another driver" are not.
ITEM = (
    rf"(?!(?:\w+ )?(?:{PAPERWORK}|bill|statement|contract|agreement|message|reference|card\b"
    r"|number|driver|courier|engineer|technician|date|price|refund|payment|collection|call\b"
    r"|attempt|appointment|slot|visit|stock\b|batch|range\b|shipment|catalogue|account|login"
    r"|pin\b))"
    rf"{PHRASE_WORD}(?: (?!(?:for|to|on|in|from|with|by|instead|rather)\b){PHRASE_WORD}){{0,2}}"
)
REPLACEMENT = rf"(?:replacements?|exchange|swap)\b{NOT_COMPOUND}(?: (?!(?:from|for|to) ){ITEM})?"
NEW_ITEM = (
    rf"(?:{REPLACEMENT}"
    r"|(?:new|another|fresh|correct|right|missing(?! parcel| package| order)|identical|substitute)"
    rf" (?!order(?!.* (?:no cost|no charge|free))){ITEM})"
)
DISPATCHED = r"(?:dispatched|shipped|posted|sent(?: out)?|re-?sent|re-?shipped|re-?ordered)"
# These verbs also suit "a new trace", so their object must be goods beyond doubt.
GOODS = (
    rf"(?:{REPLACEMENT}|(?:new|another) (?:one|pair|set|unit|item|copy)"
    rf"|{NEW_ITEM}(?=.* (?:delivered|sent|free of charge|no (?:\w+ )?(?:cost|charge))))"
)
ARRANGED = (
    r"(?:arranged|booked|created|raised|ordered|placed|organised|issued|processed"
    r"|scheduled|sorted(?: out)?|set up|put through)"
)
IN_TRANSIT = (
    rf"(?:{IS}(?:on (?:its|the|their) way|in the post|out for delivery|with (?:the|our) courier"
    rf"|en route|in transit|heading|on the van)|(?:has |have )?{ADVERBS}left (?:us|(?:our|the) \w+)"
    rf"|{WENT} (?:out|in the post)|(?:has )?shipped"
    rf"|{HAS_BEEN}(?:handed to|collected by|picked up by))"
)
TODAY = r"(?=.* (?:today|now|tonight|this afternoon))"

PHRASES = OutcomePhrases(
    topic=compile_phrases(r"replacement|claim"),
    completion=compile_phrases(
        # "I have sent a replacement"
        rf"{WE_HAVE}{DISPATCHED} (?:you )?{MODIFIERS}{NEW_ITEM}(?: and \w+s\b)?",
        rf"{WE_HAVE}{ARRANGED} (?:you |for |delivery of |an? (?:[\w-]+ )?order for )?"
        rf"{MODIFIERS}{GOODS}",
        rf"{WE_HAVE}(?:put|popped) {MODIFIERS}{NEW_ITEM} (?:in (?:the|today's) post|through)",
        rf"{WE_HAVE}(?:swapped|exchanged|replaced) {MODIFIERS}(?:for|with) {MODIFIERS}{NEW_ITEM}",
        rf"{WE_HAVE}re-?(?:sent|shipped|dispatched|placed) {MODIFIERS}(?:order|items?|parcel)",
        rf"{WE_HAVE}{DISPATCHED} {DETERMINER} (?:order|items?|parcel) (?:out )?again",
        # "We are sending a replacement today"
        rf"(?:i am|we are) (?:sending|posting|dispatching) (?:you |out )?{MODIFIERS}{GOODS}{TODAY}",
        rf"{GOODS} {IS}(?:being {DISPATCHED}|going out){TODAY}",
        # "A new one is on its way"
        rf"{NEW_ITEM}{COMPLEMENT} (?:{HAS_BEEN}{DISPATCHED}|{IN_TRANSIT})",
        rf"another {HAS_BEEN}{DISPATCHED}|{WE_HAVE}{DISPATCHED} (?:you )?another(?= out|\W*$)",
        rf"{GOODS}{COMPLEMENT} {HAS_BEEN}{ARRANGED}",
        rf"{REPLACEMENT} {IS}(?:booked|confirmed|arranged)",
        rf"^(?:replacement|exchange) (?:{DISPATCHED}|booked|confirmed|arranged)",
        rf"(?:{REPLACEMENT}|new {ITEM})"
        rf" (?:will (?:arrive|be delivered|be with you)|arrives|is due) {ON_DAY}",
    ),
    implied_completion=compile_phrases(rf"(?:it|one) (?:{HAS_BEEN}{DISPATCHED}|{IN_TRANSIT})"),
    evidence=compile_phrases(rf"(?:approved|authorised|packed|sending you) {MODIFIERS}{NEW_ITEM}"),
    denial=compile_phrases(
        rf"{NOT} (?:replace|exchange|dispatch|ship)\w*|no replacement",
        r"out of stock|back in stock|back.?order|discontinued|cancelled",
        r"(?:will|would) (?:be charged|charge|cost)|has been charged|need to pay",
        # "The right size was sent" defends the original order.
        rf"(?:(?:correct|right) {ITEM} (?:was|were)|we {DISPATCHED} (?:you )?the (?:correct|right))"
        r"(?!.* (?:today|this morning|this afternoon|yesterday))",
    ),
    routine=compile_phrases(
        r"needs? (?:to be (?:at home|in)|to sign|a signature)|refuse the delivery",
        r"(?:once|when) it (?:ships|is (?:on its way|out for)|has (?:been scanned|shipped|left))",
        r"no (?:extra )?(?:cost|charge)|not be charged|normally £\d+(?: plus £\d+)?",
    ),
)
