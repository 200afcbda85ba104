"""The allowlist of what may surround a completion phrase inside its clause.

There are too many ways to weaken a statement ("we doubt that ...", "... as a pre-authorisation")
to list them, so a clause counts only if everything around the phrase is known to be harmless.
"""

import re

from tuppence.core.phrases import MONTH, compile_phrases
from tuppence.mail.language.grammar import DETERMINER, MODIFIERS, NOUN_PHRASE, RELATIVE_CLAUSE

# What may come before the phrase.
INTRODUCTIONS = (
    # Connectives and interjections.
    r"and|as(?= $)|so|but|however|therefore|accordingly|instead|yes|ok|okay|right|anyway|also",
    r"(?:the )?(?:good|great) news(?: is)?|(?:that is )?(?:all )?(?:done|sorted|set)|rest assured",
    r"no (?:problem|worries)|sorry|apologies|thanks|thank you|hi(?:ya)?|hello|hey|yep",
    r"now|today|this morning|our (?:\w+ )?(?:team|department) (?:confirms|ha(?:s|ve) confirmed)",
    # "I can confirm that ..."
    r"(?:i|we) (?:can |hereby |write to |(?:am|are) writing to |would like to )?(?:now )?confirm",
    r"(?:this (?:email |letter )?is|just(?: a (?:quick )?note)?|(?:i|we) (?:just )?(?:wanted|write)"
    r"|(?:(?:i am|we are) )?(?:pleased|happy|glad|delighted|writing))"
    r" to(?: confirm| say| advise| (?:tell|inform) you| let you know)?",
    r"this (?:email |letter )?(?:is(?: confirmation)?|confirms)?"
    r"|please (?:note|be advised|accept this \w+ as)",
    # "As requested", "following our review"
    r"as (?:requested|agreed|promised|discussed|a result|an apology|you asked)",
    r"(?:as|since|because) (?:you|the|it|this)(?: [\w']+){1,7}(?= $)",
    r"(?:just )?(?:letting you know|confirming)|(?:i am|we are) confirming",
    r"as a (?:goodwill gesture|gesture of goodwill)|on this occasion|(?:i|we)(?: can)?",
    r"(?:following|having|further to|after|in light of|given|from|starting|with effect|instead of"
    r"|rather than|in view of|in response to|in line with|as per|as of|due to|because of|at your)"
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
    # The object: "you the deposit", "that you paid", "for the blue lamp", "on your Visa card".
    rf"^(?: you)? {NOUN_PHRASE}(?=\W*$| (?:in|to|for|at|\())",
    rf"^{RELATIVE_CLAUSE}\b",
    rf"\b(?:for|of|covering|including) (?:both \w+|{NOUN_PHRASE})(?: {PLAIN_WORD}){{0,4}}"
    rf"(?: and (?:the|your) {PLAIN_WORD}(?=\W*$))?",
    rf"(?:\b(?:on|at|via|under|using|in (?:the|an?))|, with)(?: {PLAIN_WORD}){{1,5}}",
    # "... and it will show on Friday"
    r"\b(?:and|it) (?:will|should|is (?:due|expected)(?: to)?|normally|usually)(?: \w+ly)?"
    r" (?:appear|show|arrive|reach|land|clear|take|start|stop|end|cease|apply|run|last|not renew"
    r"|be (?:with|back|in|delivered|reflected|visible|disconnected|dispatched|switched off)).*",
    # A second action, a reason or an aside.
    r"\band (?:deleted|updated your|(?:sent (?:you )?)?a (?:confirmation|receipt)|ended)\b.*",
    r"\b(?:rather than|instead of|with no change|as a (?:thank you|loyal|valued)|to say sorry)\b.*",
    r", (?:this time|starts|starting|effective|representing|bin|keep|enjoy|good luck|cheers)\b.*",
    r", (?:sorry|apologies|thanks|tracking|no|arriving|packed|saving|should|due|meaning)\b.*",
    r", (?:nothing (?:more|further|else)|being the)\b.*|\bfrom our (?:\w+ )?(?:depot|warehouse)",
    r"\band (?:refunded|is being|closed|removed|waived|written off|emailed|stopped) .*|: £.*"
    r"|\((?=[^)]*\d)[^)]*\)",
)
OPEN_ENDED_PART = re.compile("|".join(OPEN_ENDED_PARTS))
# Every other word after the phrase must be one of these.
HARMLESS_WORD = compile_phrases(
    # Function words.
    r"an?|the|your|our|this|that|it|we|you|us|one|all|any|both|each|same|and|no|not|there|here",
    r"is|be|was|were|has|have|will|should|as|at|by|for|from|in|into|of|off|on|onto|out|to|via|with",
    r"within|without|per|plus|over|under|back|against|instead|rather|than|only|anyway|regardless",
    # When.
    rf"{MONTH}|\w+day|today's|now|just|then|again|until|ago|earlier|next|last|first|date|working",
    r"morning|lunchtime|afternoon|evening|night|midnight|tonight|tomorrow|moments?|minutes?|hour",
    r"few|three|six|twelve|days?|week|months?|years?|immediate(?:ly)?|effect(?:ive)?|straight",
    r"between|am|pm|beginning|commencing|next-day|shortly|soon|future|remainder|rest|duration",
    r"right|away|end|starting|onwards?|going|forward|current|billing|period|cycle|permanently|good",
    # Why and how.
    r"requested|request|agreed|promised|asked|discussed|instructed|quoted|offered|accepted|notice",
    r"instructions?|wishes|accordance|following|respect|above|claim|goodwill|gesture|apolog\w+",
    r"successfully|accordingly|myself|directly|settlement|team|manufacturer|side|system",
    r"mate|too|also|well|sorry|thanks|please|course|safely|electronically|early|later|earliest",
    # The money and where it went.
    r"full|total|altogether|lot|including|amount|difference|price|cost|fee|vat|free|extra|worth",
    r"paid|took|taken|(?:over)?charged?|billed|original|payments?|method|form|card|credit|debit",
    r"visa|mastercard|amex|paypal|bank|account|ending|used|came|file|bacs|faster|transfer|direct",
    # The plan.
    r"plan|deal|tariff|contract|subscription|membership|package|line|broadband|bill|monthly|new",
    r"minimum|fixed|term|set-up|discount|normally|down|making|bringing|taking|rising|renew",
    r"stopped|cancelled|penalty|recurring|renewal|loyalty|rate|lower|reduced|saving",
    # The delivery.
    r"order|number|ref|reference|postage|delivery|delivered|sent|due|home|address|way|courier|post",
    r"royal|mail|dpd|evri|dhl|ups|yodel|parcelforce|class|tracked|express",
)
WORD = re.compile(r"(?<![\w'-])[a-z][a-z'-]*(?![\w'-])")


def is_plain_statement(text_before: str, text_after: str) -> bool:
    words_after = WORD.findall(OPEN_ENDED_PART.sub("", text_after))
    return bool(LEAD_IN.fullmatch(text_before)) and all(map(HARMLESS_WORD.fullmatch, words_after))
