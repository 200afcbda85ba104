"""The phrases that state each outcome as finished. `confirmations` checks their context."""

from tuppence.mail.language.grammar import (
    ADVERBS,
    COMPLEMENT,
    DETERMINER,
    HAS_BEEN,
    IS,
    MODIFIERS,
    NOT_COMPOUND,
    PAPERWORK,
    PHRASE_WORD,
    WE_HAVE,
)
from tuppence.mail.parsed_reply import ReplyKind
from tuppence.mail.patterns import compile_phrases

WENT = rf"(?:(?:has|have) {ADVERBS}gone|went)"

REFUND = rf"(?:refund|reimbursement|repayment)\b{NOT_COMPOUND}"
MONEY = (
    r"(?:£\d+|money|funds|amount|sum|(?:over)?payments?|(?:over)?charges?|cost|price|balance"
    r"|difference|fee|total|credit(?= of))"
)
REFUNDED = r"(?:refunded|reimbursed|repaid|paid back|credited back|re-?credited)"
ISSUED = r"(?:issued|processed|paid(?: out)?|sent|made|completed|actioned|released|put through)"
PAYMENT_METHOD = (
    rf"{DETERMINER} {MODIFIERS}(?:card|visa|mastercard|amex|paypal|bank|payment method"
    r"|(?:method|form) of payment|account (?:ending|you paid|it came))"
)
TO_CUSTOMER = rf"(?:(?:back )?to you|(?:back )?(?:to|on|onto|on to|into|in) {PAYMENT_METHOD})"
TRANSFERRED = r"(?:returned|credited|sent|paid|put|popped|transferred|made)"

REFUND_COMPLETION = compile_phrases(
    rf"{WE_HAVE}{REFUNDED}(?: you)?(?: {MODIFIERS}(?:{MONEY}|order|purchase|item|lot))?",
    rf"(?:{MONEY}|order|purchase|item|card|it|that|this|you){COMPLEMENT} {HAS_BEEN}{REFUNDED}",
    rf"(?:{MONEY}|order) (?:is|are) now {ADVERBS}refunded|that is {ADVERBS}(?:£\d+ )?refunded",
    rf"{WE_HAVE}(?:{ISSUED}|given|sorted|done) (?:you )?{MODIFIERS}{REFUND}",
    rf"{WE_HAVE}(?:put|pushed) {MODIFIERS}{REFUND}{COMPLEMENT} through",
    rf"{REFUND}{COMPLEMENT} {HAS_BEEN}(?:{ISSUED}|(?:{TRANSFERRED}|applied) {TO_CUSTOMER})",
    rf"{REFUND}{COMPLEMENT} (?:{WENT} (?:through|out|back)|(?:has )?left our (?:bank|account))",
    rf"{REFUND}{COMPLEMENT} {IS}(?:completed?|done|on (?:its|the) way)",
    rf"{WE_HAVE}{TRANSFERRED} (?:{MODIFIERS}{MONEY}{COMPLEMENT}|it|that|this)"
    rf"(?: straight)? {TO_CUSTOMER}",
    rf"{WE_HAVE}(?:given|sent|paid) (?:you )?(?:{MODIFIERS}{MONEY} back|back {MODIFIERS}{MONEY})",
    rf"{WE_HAVE}credited {PAYMENT_METHOD}|{PAYMENT_METHOD} {HAS_BEEN}credited",
    rf"{MONEY}{COMPLEMENT} {HAS_BEEN}(?:{TRANSFERRED} {TO_CUSTOMER}|reversed)",
    rf"{WE_HAVE}(?:reversed|returned) {MODIFIERS}{MONEY}",
    rf"{MONEY} (?:{WENT} |{IS}(?:heading |winging its way )?)(?=back){TO_CUSTOMER}",
    rf"{MONEY} {IS}on (?:its|the|their) way back",
    rf"^(?:(?:total|amount) refunded|refund {ISSUED}|refunded):? £\d+",
    rf"^£\d+ refunded|^refund(?: status:| of £\d+)? (?:{ISSUED}|done|complete|confirmed)",
)

# "A new teapot" is a replacement; "a new invoice" and "another driver" are not.
ITEM = (
    rf"(?!(?:\w+ )?(?:{PAPERWORK}|bill|statement|contract|agreement|message|reference|card\b|number"
    r"|driver|courier|engineer|technician|date|price|refund|payment|copy))"
    rf"{PHRASE_WORD}(?: (?!(?:for|to|on|in|from|with|by)\b){PHRASE_WORD}){{0,2}}"
)
REPLACEMENT = rf"(?:replacements?|exchange|swap|reorder)\b{NOT_COMPOUND}(?: (?!from|for|to){ITEM})?"
NEW_ITEM = rf"(?:{REPLACEMENT}|(?:new|another|fresh|correct|right|missing) {ITEM})"
DISPATCHED = r"(?:dispatched|shipped|posted|sent(?: out)?|re-?sent|re-?shipped|re-?ordered)"
ARRANGED = (
    rf"(?:{DISPATCHED}|arranged|booked|created|raised|ordered|placed|organised|issued|processed"
    r"|sorted(?: out)?|set up|put through)"
)
IN_TRANSIT = (
    rf"(?:{IS}(?:on (?:its|the|their) way|in the post|out for delivery|with (?:the|our) courier"
    rf"|en route|in transit|heading)|(?:has |have )?{ADVERBS}left (?:us|(?:our|the) \w+)"
    rf"|{WENT} (?:out|in the post)|(?:has )?shipped|{HAS_BEEN}handed to)"
)

REPLACEMENT_COMPLETION = compile_phrases(
    rf"{WE_HAVE}{ARRANGED} (?:you |for )?{MODIFIERS}{NEW_ITEM}",
    rf"{WE_HAVE}(?:put|popped) {MODIFIERS}{NEW_ITEM} in the post",
    rf"{WE_HAVE}(?:swapped|exchanged|replaced) {MODIFIERS}(?:for|with) {MODIFIERS}{NEW_ITEM}",
    rf"{WE_HAVE}re-?(?:sent|shipped|dispatched) {DETERMINER} (?:order|items?|parcel)",
    rf"{NEW_ITEM}{COMPLEMENT} (?:{HAS_BEEN}{ARRANGED}|{IN_TRANSIT})",
    rf"{REPLACEMENT} {IS}(?:booked|confirmed|arranged)|^replacement {DISPATCHED}",
)

SERVICE = (
    r"(?:subscription|membership|account|contract|plan|agreement|services?|policy|package|line"
    rf"|broadband|sub|cover|pass)\b{NOT_COMPOUND}"
)
CANCELLED = r"(?:cancelled|closed(?: down)?|terminated|ended|stopped|ceased|brought to an end)"
CANCELLATION = rf"(?:cancellation|termination|closure)\b{NOT_COMPOUND}"
FINALIZED = r"(?:processed|completed?|confirmed|actioned|finalised|put through|done)"

CANCELLATION_COMPLETION = compile_phrases(
    rf"{WE_HAVE}{CANCELLED} {MODIFIERS}{SERVICE}",
    rf"{SERVICE}{COMPLEMENT} (?:{HAS_BEEN}|{IS}){CANCELLED}",
    rf"{SERVICE} has now (?:ended|closed|come to an end)",
    rf"{CANCELLATION}{COMPLEMENT} (?:(?:{HAS_BEEN}|{IS}){FINALIZED}|{WENT} through)",
    rf"{WE_HAVE}{FINALIZED} {DETERMINER} {CANCELLATION}",
    rf"{WE_HAVE}put {DETERMINER} {CANCELLATION} through",
    rf"{WE_HAVE}(?:actioned|completed) your (?:request to cancel|cancellation request)",
    rf"(?:confirms?|confirmation of) (?:the |your )?{CANCELLATION}(?: of {MODIFIERS}{SERVICE})?",
    rf"{WE_HAVE}(?:turned|switched) off {MODIFIERS}auto[ -]?renew(?:al)?",
    rf"auto[ -]?renew(?:al)? (?:{HAS_BEEN}|is now )(?:turned |switched )?off",
    rf"^(?:{SERVICE} cancelled|cancellation confirmed"
    r"|(?:subscription|membership) status: cancelled)",
)
# These could describe an order or a minimum term, so they also need `NOTICE_ACCEPTED`.
IMPLIED_CANCELLATION = compile_phrases(
    rf"{SERVICE} (?:will (?:now )?|is (?:now )?set to )(?:end|close|terminate|cease|stop)",
    rf"{SERVICE} (?:is no longer active|(?:has )?ended|ends)",
    rf"(?:it|that|this|everything) (?:{HAS_BEEN}|{IS})cancelled",
    rf"{WE_HAVE}cancelled (?:it|this|that)|^(?:all )?cancelled"
    rf"|you {HAS_BEEN}unsubscribed(?: from \w+)?",
)
NOTICE_ACCEPTED = compile_phrases(
    r"will not (?:renew|be renewed|(?:be (?:charged|billed)|charge you|bill you) (?:again|any))",
    r"no (?:further|more) (?:payments?|charges?|bills?)"
    r"|nothing (?:more|further|else) (?:to pay|will)",
    rf"notice (?:{HAS_BEEN}|received and )?(?:accepted|processed)"
    r"|(?:accepted|processed) your notice",
)

PRICE = (
    r"(?:price|rate|tariff|bill|cost|monthly (?:charge|payment|fee|amount)s?|direct debit|premium"
    rf"|subscription|plan|package|deal|line rental|membership|contract|bundle)\b{NOT_COMPOUND}"
)
REDUCTION = (
    rf"(?:(?:discount|reduction)\b{NOT_COMPOUND}|(?:price|plan|package|tariff) change"
    rf"|(?:new|lower|reduced|agreed|discounted|loyalty|cheaper|revised) {MODIFIERS}{PRICE})"
)
REDUCED = (
    r"(?:reduced|lowered|dropped|cut|brought down"
    r"|(?:changed|updated|amended|adjusted|revised|set|fixed|renewed)"
    r"(?=[^£]{0,40}\b(?:to|from|at) £))"
)
APPLIED = r"(?:applied|activated|added|set up|put through|locked in|processed|actioned)"
TO_PLAN = rf"(?:over |across )?(?:on to|onto|on|to) (?:{MODIFIERS}{PRICE}|{MODIFIERS}(?:at )?£\d+)"

PRICE_COMPLETION = compile_phrases(
    rf"{WE_HAVE}(?:{REDUCED} (?:{MODIFIERS}{PRICE}|it|you)|brought (?:{MODIFIERS}{PRICE}|it) down)",
    rf"{WE_HAVE}{APPLIED} {MODIFIERS}{MODIFIERS}(?:{REDUCTION}|change|offer|£\d+ a month)",
    rf"{WE_HAVE}put {MODIFIERS}{REDUCTION} (?:through|on|in place)",
    rf"{WE_HAVE}(?:moved|switched|put) (?:you|{DETERMINER} {MODIFIERS}{SERVICE}) {TO_PLAN}",
    rf"(?:(?:you|{SERVICE}) {HAS_BEEN}(?:moved|switched)|you are now) {TO_PLAN}",
    rf"{PRICE} (?:{HAS_BEEN}{REDUCED}|has {ADVERBS}(?:dropped|(?:gone|come) down))",
    rf"{WE_HAVE}(?:(?:knocked|taken) £\d+(?: a month)? off|matched {MODIFIERS}price(?: you \w+)?)",
    rf"{REDUCTION}{COMPLEMENT} {HAS_BEEN}(?:{APPLIED}|confirmed)",
    rf"{REDUCTION}{COMPLEMENT} {IS}"
    rf"(?:{APPLIED}|live|active|in place|in effect|complete|confirmed"
    r"|(?:showing )?on your account)",
    rf"{REDUCTION}{COMPLEMENT} (?:has {ADVERBS}taken effect|took effect|{WENT} (?:through|live))",
)
# These could describe a quote or today's price, so they also need `CHANGE_MADE`.
IMPLIED_PRICE_CHANGE = compile_phrases(
    rf"new {MODIFIERS}{PRICE}{COMPLEMENT}(?: is|:| will be| starts| applies| takes effect)",
    rf"{PRICE} (?:is now|now costs|will (?:now )?be|drops)|now in place|you are on £\d+",
    r"you (?:will (?:now )?(?:pay|be paying|be billed|be charged)|are now paying|now pay)",
)
CHANGE_MADE = compile_phrases(
    r"(?:all|that is|it is) (?:now )?(?:done|sorted|set|in place)|(?m:^)(?:done|sorted)",
    r"(?:change|renewal|switch|that|it)"
    rf" (?:{HAS_BEEN}(?:made|applied)|{IS}(?:complete|live)|{WENT} through)",
    rf"{WE_HAVE}(?:made (?:the|that) change|(?:updated|amended|renewed) your {SERVICE})",
    rf"(?:{PRICE}|account) {HAS_BEEN}(?:updated|changed|amended|renewed)(?=[.,]| and)",
    r"as agreed|confirm (?:that )?your new",
)

COMPLETIONS = {
    ReplyKind.REFUND_CONFIRMED: REFUND_COMPLETION,
    ReplyKind.REPLACEMENT_CONFIRMED: REPLACEMENT_COMPLETION,
    ReplyKind.CANCELLATION_CONFIRMED: CANCELLATION_COMPLETION,
    ReplyKind.PRICE_CONFIRMED: PRICE_COMPLETION,
}
# The phrase, and the evidence that must appear elsewhere in the reply.
IMPLIED_COMPLETIONS = {
    ReplyKind.CANCELLATION_CONFIRMED: (IMPLIED_CANCELLATION, NOTICE_ACCEPTED),
    ReplyKind.PRICE_CONFIRMED: (IMPLIED_PRICE_CHANGE, CHANGE_MADE),
}
