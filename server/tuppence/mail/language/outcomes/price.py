"""The wording of a lower price."""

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
    WE_HAVE,
    WENT,
)
from tuppence.mail.language.outcomes.phrases import OutcomePhrases

PRICE = (
    r"(?:price|rate|tariff|bills?|cost|monthly (?:charge|payment|fee|amount|total)s?|direct debit"
    r"|(?:subscription|membership)(?: fee)?|plan|package|deal|line rental|contract"
    rf"|premium)\b{NOT_COMPOUND}"
)
ACCOUNT = rf"(?:{PRICE}|account|line|broadband|sim|number)"
REDUCTION = (
    rf"(?:(?:discount|reduction)\b{NOT_COMPOUND}|(?:price|plan|package|tariff) (?:change|match|cut)"
    rf"|(?:new|lower|reduced|agreed|discounted|loyalty|cheaper|revised|retention|special"
    rf"|promotional|better) {MODIFIERS}{PRICE})"
)
REDUCED = (
    r"(?:reduced|lowered|dropped|cut|brought down"
    r"|(?:changed|updated|amended|adjusted|revised|repriced|set|fixed|renewed|re-?contracted)"
    r"(?=[^£]{0,40}\b(?:to|from|at|(?:lower|reduced|agreed) \w+ of) £)"
    r"(?! to (?!the )[a-z]))"
)
APPLIED = r"(?:applied|activated|added|set up|put through|locked in|processed|actioned)"
CHANGED = r"(?:updated|changed|amended|adjusted|renewed|moved|switched)"
TO_PLAN = rf"(?:over |across )?(?:on to|onto|on|to) {MODIFIERS}(?:{PRICE}|(?:at )?£\d+)"
IN_EFFECT = rf"(?:{APPLIED}|live|active|in place|in effect|complete|confirmed|on your account)"

PHRASES = OutcomePhrases(
    topic=compile_phrases(r"price"),
    completion=compile_phrases(
        # "I have reduced your bill"
        rf"{WE_HAVE}{REDUCED} (?:{MODIFIERS}{PRICE}|it|you)",
        rf"{WE_HAVE}(?:brought|got) (?:{MODIFIERS}{PRICE}|it) down",
        rf"(?:{PRICE}|payments) {HAS_BEEN}{REDUCED}",
        rf"(?:{PRICE} has|payments have) {ADVERBS}(?:dropped|fallen|(?:gone|come) (?:back )?down)",
        rf"{PRICE} (?:is now|now costs) £\d+(?: a month)?,? (?:down from|instead of)",
        rf"{WE_HAVE}(?:knocked|taken) £\d+(?: a month)? off",
        rf"{WE_HAVE}matched {MODIFIERS}price(?: you \w+)?",
        # "I have moved you to a cheaper plan"
        rf"{WE_HAVE}(?:moved|switched|changed|put|downgraded)"
        rf" (?:you|{DETERMINER} {MODIFIERS}{ACCOUNT})"
        rf" {TO_PLAN}",
        rf"(?:you|{ACCOUNT}) {HAS_BEEN}(?:moved|switched|changed) {TO_PLAN}",
        rf"you are (?:now|all set|(?:now )?back) {TO_PLAN}",
        rf"(?:renewal|switch|change) {WENT} through at {DETERMINER} {REDUCTION}",
        # "The discount has been applied"
        rf"{WE_HAVE}{APPLIED} {MODIFIERS}{MODIFIERS}(?:{REDUCTION}|change|offer|£\d+ a month)",
        rf"{WE_HAVE}put {MODIFIERS}(?:{REDUCTION} (?:through|on|in place)"
        r"|(?:offer|deal|change) through)",
        rf"{REDUCTION}{COMPLEMENT} (?:{HAS_BEEN}(?:{APPLIED}|confirmed|completed)|{IS}{IN_EFFECT})",
        rf"(?:deal|offer){COMPLEMENT} {HAS_BEEN}(?:applied|activated|put through)",
        rf"{REDUCTION}{COMPLEMENT} (?:(?:has {ADVERBS}taken|took) effect|{WENT} (?:through|live))",
    ),
    implied_completion=compile_phrases(
        rf"new {MODIFIERS}{PRICE}{COMPLEMENT}(?: is|:| will be| starts| applies| takes effect)",
        rf"{PRICE} (?:(?:is|are) now|now costs|will (?:now )?(?:be|cost|drop|fall)|drops|falls"
        r"|goes down)",
        r"you (?:(?:will |now |only ){1,3}pay|(?:will (?:now )?be|are now)"
        r" (?:paying|billed|charged))",
        r"(?:you are on|(?:it|which|that) is(?: now)?|in place:) £\d+ a month",
        r"^£\d+ a month(?= from)|new charge is",
        rf"(?:which|that|this) (?:brings|takes|reduces) (?:{MODIFIERS}{PRICE}|it|you)",
    ),
    evidence=compile_phrases(
        r"(?:all|that is|it is) (?:now )?(?:done|sorted|set|in place)|(?m:^)(?:done|sorted)",
        rf"(?:(?:changes?|renewal|switch|downgrade){COMPLEMENT}|that|it|this)"
        rf" (?:{HAS_BEEN}(?:made|{APPLIED})|{IS}{IN_EFFECT}|{WENT} through)",
        rf"{WE_HAVE}(?:made (?:the|that) change|applied (?:it|this)|{CHANGED} your {ACCOUNT})",
        rf"{WE_HAVE}(?:put (?:it|that|this) through|(?:moved|switched) you (?:over|across))",
        rf"{WE_HAVE}applied a (?:recurring|monthly) credit",
        rf"{ACCOUNT} {HAS_BEEN}{CHANGED}(?=[.,]| and)|you {HAS_BEEN}(?:moved|switched)",
        r"as agreed|(?:i|we|to) (?:can )?confirms? (?:that )?your new|for accepting",
        r"you (?:have )?accepted|following your acceptance",
    ),
    denial=compile_phrases(
        rf"{NOT} (?:appl(?:y|ied)|reduce|lower|discount)\w*",
        rf"(?:{PRICE}|it)\b.{{0,20}} (?:unchanged|(?:stays?|remains?) the same)",
        r"(?:stays?|remains?) (?:at|£\d+)|has (?:now )?(?:expired|ended)",
        r"this month only|this time|this month's|as a one-off|annual price change|inflation",
        r"ran out|run out|as before|as usual|(?:now|back) on (?:our|the) (?:standard|full|normal)",
        r"increased|gone up|risen|up from|would (?:be|pay|cost|come)|quot(?:e|ation)",
    ),
    routine=compile_phrases(
        # The price, which `selection` checks, and its terms.
        r"(?:is|pay|paying|be|to|at|now|from|was|rate of|price of) (?:just |only )?(?:a one-off )?"
        r"£\d+(?: a month)?(?: instead of(?: £\d+)?)?",
        r"sav(?:e|es|ing)\b.{0,10} £\d+|(?:goes up|rises?|increases?) by £\d+",
        r"£\d+ (?:[\w-]+ )?(?:fee|cost)|(?:fee|cost|charge) of £\d+",
        r"(?:fixed|locked in|runs?|lasts?|applies|held|valid) (?:for|until)|after (?:that|which)",
        r"no (?:[\w-]+ ){1,2}(?:fees?|costs?|charges?|contract|term)|(?:first|next) bill",
    ),
)
