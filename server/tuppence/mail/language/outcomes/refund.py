"""The wording of a refund."""

from tuppence.core.phrases import compile_phrases
from tuppence.mail.language.amounts import NON_REFUNDABLE_POSTAGE
from tuppence.mail.language.grammar import (
    ADVERBS,
    COMPLEMENT,
    DETERMINER,
    HAS_BEEN,
    IS,
    MODIFIERS,
    NO_FURTHER_PAYMENT,
    NOT,
    NOT_COMPOUND,
    WE_HAVE,
    WENT,
)
from tuppence.mail.language.outcomes.phrases import OutcomePhrases

REFUND = rf"(?:refund|(?<=two )refunds|reimbursement|repayment)\b{NOT_COMPOUND}"
MONEY = (
    r"(?:£\d+|money|monies|funds|amount|sum|(?:over)?payments?|(?:over)?charges?|cost|price"
    r"|balance|difference|fee|total|transfer|deposit|postage|credit(?= of))"
)
PURCHASE = rf"(?:{MONEY}|order|purchase|items?)"
REFUNDED = r"(?:refunded|reimbursed|repaid|paid back|credited back|re-?credited)"
ISSUED = (
    r"(?:issued|processed|paid(?: out)?|sent|made|completed|actioned|released|remitted"
    r"|(?:put|pushed) through)"
)
PAYMENT_METHOD = (
    rf"{DETERMINER} {MODIFIERS}(?:card(?: provider| issuer)?|visa|mastercard|amex|paypal|bank"
    r"|payment method"
    r"|(?:method|form) of payment|(?:nominated|current) account"
    r"|account (?:ending|you paid|it came|from which|you used))"
)
TO_CUSTOMER = (
    rf"(?:(?:back )?to you|(?:back )?(?:to|into) {PAYMENT_METHOD}"
    r"|back (?:with you|the way you paid)"
    rf"|back (?:on|onto|on to|in) {PAYMENT_METHOD}|(?:via|by) (?:paypal|bacs|bank transfer))"
)
TRANSFERRED = (
    r"(?:returned|credited|sent|paid|put|popped|transferred|made|issued|remitted|released)"
)

PHRASES = OutcomePhrases(
    topic=compile_phrases(r"refund|claim"),
    completion=compile_phrases(
        # "I have refunded £30"
        rf"{WE_HAVE}{REFUNDED}(?: you)?(?: {MODIFIERS}{PURCHASE}(?: [\w-]+ (?:fee|charge))?)?",
        rf"(?:{PURCHASE}|card|it|that|this|you){COMPLEMENT} {HAS_BEEN}{REFUNDED}",
        rf"{PURCHASE} (?:is|are) now {ADVERBS}refunded|that is {ADVERBS}refunded",
        rf"(?:^(?:\w+, )?|that is {ADVERBS}{MODIFIERS})£\d+ (?:{REFUNDED}|sent back)",
        rf"(?<=ed and )(?:£\d+ {REFUNDED}|a refund of £\d+ {ISSUED})",
        # "Your refund has been issued"
        rf"{WE_HAVE}(?:{ISSUED}|given|sorted|done) (?:you )?{MODIFIERS}{REFUND}",
        rf"{WE_HAVE}(?:put|pushed|popped) {MODIFIERS}{REFUND}{COMPLEMENT} through",
        rf"{REFUND}{COMPLEMENT} {HAS_BEEN}(?:{ISSUED}|(?:{TRANSFERRED}|applied) {TO_CUSTOMER})",
        rf"{REFUND}{COMPLEMENT} (?:{WENT} (?:through|out|back)|(?:has )?left our (?:bank|account))",
        rf"{REFUND}{COMPLEMENT} {IS}(?:completed?|done|sorted|confirmed|on (?:its|the) way)",
        # "£30 has gone back to your card"
        rf"{WE_HAVE}{TRANSFERRED} (?:{MODIFIERS}{MONEY}{COMPLEMENT}|it|that|this)"
        rf"(?: straight)? {TO_CUSTOMER}",
        rf"{WE_HAVE}(?:given|sent|paid) (?:you )?{MODIFIERS}{MONEY} back",
        rf"{WE_HAVE}credited {PAYMENT_METHOD}|{PAYMENT_METHOD} {HAS_BEEN}credited",
        rf"{MONEY}{COMPLEMENT} {HAS_BEEN}(?:{TRANSFERRED} {TO_CUSTOMER}|reversed)",
        rf"credit of £\d+ {HAS_BEEN}applied {TO_CUSTOMER}",
        rf"{WE_HAVE}(?:reversed|returned|sent back) {MODIFIERS}{MONEY}",
        rf"(?:{MONEY}|{REFUND})"
        rf" (?:{WENT} |{IS}(?:heading |(?:winging|making) its way )?)(?=back){TO_CUSTOMER}",
        rf"{MONEY} {IS}on (?:its|the|their) way (?:back|{TO_CUSTOMER})",
        # A row of a receipt.
        rf"^(?:(?:(?:total|amount) )?refunded(?: today)?|refund {ISSUED}):? £\d+",
        rf"^refund(?: status:| of £\d+)? (?:{ISSUED}|done|complete|confirmed)",
    ),
    implied_completion=compile_phrases(
        rf"{WE_HAVE}(?:(?:issued|processed|paid) (?:it|this|that)|put (?:it|this|that) through)",
        rf"(?:it|this|that|which) (?:{HAS_BEEN}(?:issued|processed|paid)|{WENT} through)",
        rf"(?:it|this|that|which) (?:{HAS_BEEN}{TRANSFERRED}|{WENT}) {TO_CUSTOMER}",
        rf"^status: (?:{ISSUED}|complete|refunded|successful)",
    ),
    evidence=compile_phrases(
        rf"(?<!for a )(?<!requested a )(?:refund (?:of|for) £\d+|£\d+ {REFUND})",
        r"refund (?:amount: £\d+|confirmation)",
    ),
    denial=compile_phrases(
        rf"{NOT} (?:refund|reimburs)\w*|no (?:\w+ )?refund|non-refundable",
        r"refund\b.{0,30} (?:not|cannot) (?:be|been|due|possible)",
        r"the (?:rest|remainder|remaining|other half)\b.{0,30} (?:will|follows?)|instalments?",
        r"refund\b.{0,30} (?:cancelled|reversed|withdrawn|stopped|held)",
        # The money may have gone from the customer to the provider.
        rf"(?:sent|made|issued|put) {MODIFIERS}(?:charge|fee) (?:to|on)",
        rf"(?:your|the) {MODIFIERS}payment{COMPLEMENT} was made|made to your credit card",
    ),
    routine=compile_phrases(
        NON_REFUNDABLE_POSTAGE,
        NO_FURTHER_PAYMENT,
        # Any sum but a new charge, since `selection` checks that the sums agree.
        r"(?<!charged a )(?<!charge of )(?<!charged )(?<!fee of )£\d+"
        r"(?! (?!delivery )(?:\w+ )?(?:fee|charge))",
    ),
)
