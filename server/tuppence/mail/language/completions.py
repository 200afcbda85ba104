"""The phrases that state each outcome as finished. `confirmations` checks their context."""

from tuppence.mail.parsed_reply import ReplyKind
from tuppence.mail.patterns import compile_phrases

ADVERBS = (
    r"(?:(?:now|just|today|also|all|already|therefore|successfully|fully|duly|officially|personally"
    r"|permanently|immediately|indeed|accordingly|this morning|this afternoon|of course"
    r"|gone ahead and|went ahead and) )*"
)
# "I have", "we", "... and have", or a note that starts with its verb.
WE_HAVE = (
    rf"(?:(?:i|we|our (?:\w+ )?(?:team|department|warehouse)) {ADVERBS}(?:have |has )?"
    rf"|(?:^|and |so )have |(?:i|we) have [^,]{{3,60}}? and ){ADVERBS}"
)
HAS_BEEN = rf"(?:(?:has|have) {ADVERBS}been|was|were) {ADVERBS}(?:\w+ed and )?"
IS = rf"(?:is|are) {ADVERBS}"
DETERMINER = r"(?:an?|the|your|that|this|their|his|her)"
# Up to four modifiers before a noun, none of which starts another phrase.
MODIFIERS = r"(?:(?!(?:for|to|of|on|in|from|with|about|and|that|not|no) )[\w£%'+-]+ ){0,4}?"
# What can follow a subject: "of £30", "for order 123", "(£30)".
COMPLEMENT = r"(?: (?:of|for|to|with|ending|number|totalling) [^,]{1,50}?| \(.{1,30}?\)| \S*\d\S*)?"
# A noun before one of these is only a modifier: a "refund request" is not a refund.
NOT_COMPOUND = (
    r"(?!'s|[ -](?:request|claim|form|case|quer|enquir|ticket|polic|application|team|department|link"
    r"|detail|instruction|label|option|review|process\b|procedure|question|decision|approval|fee"
    r"|information|offer|quot|code|email|letter|reminder|add-on|upgrade|change|access|eligib"
    r"|password|invoice|receipt|return|notification|alert|check|investigation|complaint|estimate))"
)

REFUND = rf"(?:refund|reimbursement|repayment)\b{NOT_COMPOUND}"
MONEY = r"(?:£\d+|money|funds|amount|sum|payment|charge|cost|price|balance|difference|fee)"
REFUNDED = r"(?:refunded|reimbursed|repaid|paid back|credited back)"
ISSUED = r"(?:issued|processed|paid(?: out)?|sent|made|completed|actioned|released|put through)"
PAYMENT_METHOD = (
    rf"{DETERMINER} {MODIFIERS}"
    r"(?:card|visa|mastercard|amex|paypal|bank|payment method|method of payment)"
)
TO_CUSTOMER = rf"(?:back to you|(?:back )?(?:to|on|onto|on to|into|in) {PAYMENT_METHOD})"
TRANSFERRED = r"(?:returned|credited|sent|paid|put|popped|transferred)"

REFUND_COMPLETION = compile_phrases(
    rf"{WE_HAVE}{REFUNDED}",
    rf"{HAS_BEEN}{REFUNDED}|(?:is|are) now {ADVERBS}refunded|that is {ADVERBS}refunded",
    rf"{WE_HAVE}(?:{ISSUED}|given) (?:you )?{MODIFIERS}{REFUND}",
    rf"{WE_HAVE}(?:put|pushed) {MODIFIERS}{REFUND}{COMPLEMENT} through",
    rf"{REFUND}{COMPLEMENT} {HAS_BEEN}(?:{ISSUED}|(?:credited|applied) {TO_CUSTOMER})",
    rf"{REFUND}{COMPLEMENT} (?:has {ADVERBS}gone|went) (?:through|out|back)",
    rf"{REFUND}{COMPLEMENT} {IS}(?:completed?|done|on (?:its|the) way)",
    rf"{WE_HAVE}{TRANSFERRED} {MODIFIERS}{MONEY}{COMPLEMENT} {TO_CUSTOMER}",
    rf"{MONEY}{COMPLEMENT} {HAS_BEEN}(?:{TRANSFERRED} {TO_CUSTOMER}|reversed)",
    rf"{WE_HAVE}reversed {MODIFIERS}{MONEY}",
    rf"{MONEY} (?:has {ADVERBS}gone |went |{IS}(?:heading )?)(?=back){TO_CUSTOMER}",
    rf"{MONEY} {IS}on (?:its|the|their) way back",
    rf"^(?:(?:total|amount) refunded|refund {ISSUED}|refunded):? £\d+",
    rf"^£\d+ refunded|^refund of £\d+ {ISSUED}",
)

REPLACEMENT = (
    rf"(?:(?:replacements?|exchange)\b{NOT_COMPOUND}"
    r"|(?:new|another|fresh) (?:one|unit|item|pair|set))"
)
DISPATCHED = r"(?:dispatched|shipped|posted|sent(?: out)?)"
ARRANGED = rf"(?:{DISPATCHED}|arranged|booked|raised|ordered|placed|organised|issued|processed)"
IN_TRANSIT = (
    rf"(?:{IS}(?:on (?:its|the|their) way|in the post|out for delivery|with (?:the|our) courier)"
    rf"|(?:has |have )?{ADVERBS}left (?:our|the) (?:warehouse|depot)|(?:went|has gone) out)"
)
# "A new teapot" is a replacement; "a new invoice" is not.
NEW_ITEM = (
    r"a (?:brand[ -])?new (?!(?:\w+ )?(?:label|link|code|password|invoice|bill|statement|form|email"
    r"|letter|quote|offer|contract|agreement|request|message|receipt|reference|card|number)\b)"
    r"[\w-]+(?: [\w-]+){0,2}?"
)

REPLACEMENT_COMPLETION = compile_phrases(
    rf"{WE_HAVE}{ARRANGED} (?:you |for )?{MODIFIERS}{REPLACEMENT}",
    rf"{WE_HAVE}(?:dispatched|shipped|posted|sent out) (?:you )?{NEW_ITEM}",
    rf"{WE_HAVE}(?:put|popped) (?:{MODIFIERS}{REPLACEMENT}(?: \w+)?|{NEW_ITEM}) in the post",
    rf"{REPLACEMENT}{COMPLEMENT} {MODIFIERS}(?:{HAS_BEEN}{ARRANGED}|{IN_TRANSIT}|has shipped)",
    rf"{REPLACEMENT}(?: order)? {IS}(?:booked|confirmed|arranged)",
    rf"{NEW_ITEM} (?:{HAS_BEEN}{DISPATCHED}|{IN_TRANSIT})",
    rf"^replacement {DISPATCHED}",
)

SERVICE = (
    r"(?:subscription|membership|account|contract|plan|agreement|services?|policy|package|line"
    rf"|broadband|sub)\b{NOT_COMPOUND}"
)
CANCELLED = r"(?:cancelled|closed|terminated|ended)"
CANCELLATION = rf"(?:cancellation|termination|closure)\b{NOT_COMPOUND}"
FINALIZED = r"(?:processed|completed?|confirmed|actioned|finalised|put through)"
NO_MORE_PAYMENTS = (
    r"(?:will not (?:renew|be (?:charged|billed) again)|no (?:further|more) (?:payments|charges))"
)

CANCELLATION_COMPLETION = compile_phrases(
    rf"{WE_HAVE}{CANCELLED} {MODIFIERS}{SERVICE}",
    rf"{SERVICE}{COMPLEMENT} (?:{HAS_BEEN}|{IS}){CANCELLED}",
    rf"{SERVICE} has now (?:ended|closed|come to an end)",
    rf"{CANCELLATION}{COMPLEMENT} (?:(?:{HAS_BEEN}|{IS}){FINALIZED}|has {ADVERBS}gone through)",
    rf"{WE_HAVE}{FINALIZED} {DETERMINER} {CANCELLATION}",
    rf"(?:confirms?|confirmation of) (?:the |your )?{CANCELLATION} of {MODIFIERS}{SERVICE}",
    rf"{WE_HAVE}(?:turned|switched) off {MODIFIERS}auto[ -]?renew(?:al)?",
    rf"auto[ -]?renew(?:al)? (?:{HAS_BEEN}|is now )(?:turned |switched )?off",
    rf"^(?:{SERVICE} cancelled|cancellation confirmed)",
)
# These could describe an order or a minimum term, so they also need `PAYMENTS_STOPPED`.
IMPLIED_CANCELLATION = compile_phrases(
    rf"{SERVICE} (?:will (?:now )?(?:end|close|terminate|cease)|is (?:now )?set to (?:end|close))",
    rf"(?:it|that|this|everything) (?:{HAS_BEEN}|{IS})cancelled|{WE_HAVE}cancelled (?:it|this|that)",
    r"^(?:all )?cancelled",
)
PAYMENTS_STOPPED = compile_phrases(
    NO_MORE_PAYMENTS, r"nothing (?:more|further|else) (?:to pay|will)"
)

PRICE = (
    r"(?:price|rate|tariff|bill|cost|monthly (?:charge|payment|fee)s?|direct debit|subscription"
    rf"|plan|package|deal|line rental|membership)\b{NOT_COMPOUND}"
)
REDUCTION = (
    rf"(?:(?:discount|reduction)\b{NOT_COMPOUND}|(?:price|plan|package|tariff) change"
    rf"|(?:new|lower|reduced|agreed|discounted|loyalty) {MODIFIERS}{PRICE})"
)
REDUCED = r"(?:reduced|lowered|dropped|cut|changed|updated|amended|adjusted)"
APPLIED = r"(?:applied|activated|added|set up|put through|locked in|processed|actioned)"

PRICE_COMPLETION = compile_phrases(
    rf"{WE_HAVE}(?:{REDUCED} {MODIFIERS}{PRICE}|brought {MODIFIERS}{PRICE} down)",
    rf"{WE_HAVE}{APPLIED} {MODIFIERS}(?:\w+ )?(?:{REDUCTION}|change|offer|£\d+ a month)",
    rf"{WE_HAVE}(?:moved|switched|put) (?:you|{DETERMINER} {MODIFIERS}{SERVICE}) (?:over |across )?(?:on|to|onto)",
    rf"(?:you|{SERVICE}) {HAS_BEEN}(?:moved|switched) (?:over )?(?:on|to|onto)|you are now on",
    rf"{PRICE} (?:{HAS_BEEN}{REDUCED}|has {ADVERBS}(?:dropped|(?:gone|come) down))",
    rf"{REDUCTION}{COMPLEMENT} {HAS_BEEN}(?:{APPLIED}|confirmed)",
    rf"{REDUCTION}{COMPLEMENT} {IS}(?:live|active|in place|in effect|complete|confirmed|applied|set up)",
    rf"{REDUCTION}{COMPLEMENT} (?:has {ADVERBS}(?:taken effect|gone through)|took effect)",
)
# These could describe a quote or today's price, so they also need `CHANGE_MADE`.
IMPLIED_PRICE_CHANGE = compile_phrases(
    rf"new {MODIFIERS}{PRICE}(?: is|:| will be)|{PRICE} (?:is now|will (?:now )?be|drops to)",
    r"you (?:will (?:now )?(?:pay|be paying|be billed|be charged)|are now paying|now pay)",
)
CHANGE_MADE = compile_phrases(
    r"(?:all|that is|it is) (?:now )?(?:done|sorted|set|in place)|(?m:^)(?:done|sorted)",
    rf"change (?:{HAS_BEEN}(?:made|applied)|{IS}(?:complete|live)|has {ADVERBS}gone through)",
    rf"{WE_HAVE}made (?:the|that) change|as agreed",
)

COMPLETIONS = {
    ReplyKind.REFUND_CONFIRMED: REFUND_COMPLETION,
    ReplyKind.REPLACEMENT_CONFIRMED: REPLACEMENT_COMPLETION,
    ReplyKind.CANCELLATION_CONFIRMED: CANCELLATION_COMPLETION,
    ReplyKind.PRICE_CONFIRMED: PRICE_COMPLETION,
}
# The phrase, and the evidence that must appear elsewhere in the reply.
IMPLIED_COMPLETIONS = {
    ReplyKind.CANCELLATION_CONFIRMED: (IMPLIED_CANCELLATION, PAYMENTS_STOPPED),
    ReplyKind.PRICE_CONFIRMED: (IMPLIED_PRICE_CHANGE, CHANGE_MADE),
}
