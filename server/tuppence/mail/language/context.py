"""The allowlist of what may surround a completion phrase inside its clause.

There are too many ways to weaken a statement ("we doubt that ...", "... as a pre-authorisation")
to list them, so a clause counts only if everything around the phrase is known to be harmless.
"""

import re

from tuppence.mail.language.dates import MONTH
from tuppence.mail.language.grammar import DETERMINER, MODIFIERS, NOUN_PHRASE

INTRODUCTIONS = (
    r"and|as(?= $)|so|but|however|therefore|accordingly|instead|yes|ok|okay|right|anyway|today"
    r"|now|also",
    r"(?:the )?(?:good|great) news(?: is)?|(?:that is )?(?:all )?(?:done|sorted|set)|rest assured",
    r"no (?:problem|worries)|sorry|apologies|thanks|thank you|hi|hello|this morning",
    r"(?:i|we) (?:can |hereby |write to |(?:am|are) writing to |would like to )?(?:now )?confirm",
    r"(?:this (?:email |letter )?is|just(?: a (?:quick )?note)?|(?:i|we) (?:just )?(?:wanted|write)"
    r"|(?:(?:i am|we are) )?(?:pleased|happy|glad|delighted|writing))"
    r" to(?: confirm| say| advise| (?:tell|inform) you| let you know)?",
    r"this (?:email |letter )?(?:is(?: confirmation)?|confirms)?"
    r"|please (?:note|be advised|accept this \w+ as)",
    r"as (?:requested|agreed|promised|discussed|a result|an apology|you asked)",
    r"(?:as|since|because) (?:you|the|it|this)(?: [\w']+){1,7}(?= $)",
    r"(?:just )?(?:letting you know|confirming)|(?:i am|we are) confirming",
    r"as a (?:goodwill gesture|gesture of goodwill)|on this occasion|(?:i|we)(?: can)?",
    r"(?:following|having|further to|after|in light of|given|from|starting|with effect)"
    r"(?: [\w']+){1,7}?",
)
# An independent clause that ends in "and", a comma or a colon may come first.
LEAD_IN = re.compile(
    rf"(?:.*(?: and|[,:]) )?\W{{0,3}}(?:(?:{'|'.join(INTRODUCTIONS)})(?: that)?\W{{0,3}}){{0,3}}"
    rf"(?:{DETERMINER} {MODIFIERS}(?:(?:sum|amount|total) of )?)?"
)
# Any word but one that could name another recipient, agent or form.
PLAIN_WORD = r"(?!(?:to|into|by|from|as|for|and|with|of|paper|error|theory)\b)[\w£'-]+"
# Parts after the phrase that may hold other words, such as the name of a product.
OPEN_ENDED_PARTS = (
    rf"^(?: you)? {NOUN_PHRASE}(?=\W*$| (?:in|to|for|at|\())",
    rf"\b(?:for|of|covering|including) (?:both \w+|{NOUN_PHRASE})(?: {PLAIN_WORD}){{0,4}}",
    rf"(?:\b(?:on|at|via|under|using|in (?:the|an?))|, with)(?: {PLAIN_WORD}){{1,5}}",
    r"\b(?:and|it) (?:will|should|is due|normally|usually)(?: \w+ly)? (?:appear|show|arrive|reach"
    r"|land|clear|take|start|stop|end|cease|apply|be (?:with|back|in|delivered|reflected|visible)"
    r"|not renew).*",
    r", (?:sorry|apologies|thanks|tracking|no|arriving|packed|saving|should|due|meaning)\b.*",
    r"\band (?:refunded|is being|closed|removed|waived|written off|emailed) .*|: £.*|\(.*\)",
)
OPEN_ENDED_PART = re.compile("|".join(OPEN_ENDED_PARTS))
HARMLESS_WORDS = re.compile(
    "|".join(
        (
            r"an?|the|your|our|this|that|it|we|took|taken|should|you|us|is|be|will|all|and|any"
            r"|both|same|no|not",
            r"as|at|by|for|from|in|into|of|off|on|onto|out|to|via|with|within|per|plus|over|back",
            rf"{MONTH}|\w+day|now|just|morning|afternoon|evening|night|tonight|tomorrow|earlier",
            r"ago|moments?|minutes?|hour|few|days?|week|months?|years?|next|last|first|date"
            r"|working",
            r"immediate(?:ly)?|effect(?:ive)?|straight|right|away|end|starting|onwards?|forward",
            r"going|current|billing|period|cycle|term|minimum|fixed|rest|today's|twelve|six|three",
            r"requested|request|agreed|promised|asked|discussed|instructed|instead|rather|than",
            r"full|total|altogether|only|including|successfully|accordingly|myself|permanently",
            r"goodwill|gesture|apology|apologies|respect|above|claim|following|notice|again|good",
            r"original|payments?|method|form|card|credit|debit|visa|mastercard|amex|paypal|bank",
            r"account|ending|used|paid|came|bacs|transfer|direct|stopped|cancelled|file|price|vat",
            r"order|number|ref|reference|postage|delivery|charged?|billed|cost|fee|free|extra"
            r"|worth",
            r"difference|amount|overcharged|were|was|normally|down|making|bringing|bill|monthly"
            r"|new",
            r"rising|each|set-up|plan|deal|tariff|contract|subscription|membership|package|line"
            r"|discount",
            r"courier|royal|mail|dpd|evri|dhl|ups|yodel|parcelforce|post|class|tracked|express",
            r"instructions?|wishes|accordance",
            r"have|has|midnight|then|quoted|offered|accepted|there|here",
            r"anyway|regardless|under|separate|cover|until|lunchtime|ahead|end|close|business|lot",
            r"next-day|home|address|way|delivered|sent|due|penalty|without|broadband|one|renew",
        )
    )
)
WORD = re.compile(r"(?<![\w'-])[a-z][a-z'-]*(?![\w'-])")


def is_plain_statement(text_before: str, text_after: str) -> bool:
    words_after = WORD.findall(OPEN_ENDED_PART.sub("", text_after))
    return bool(LEAD_IN.fullmatch(text_before)) and all(map(HARMLESS_WORDS.fullmatch, words_after))
