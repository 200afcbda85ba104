"""Regular-expression fragments for the parts of an English clause."""

ADVERBS = (
    r"(?:(?:now|just|today|also|all|already|therefore|successfully|fully|duly|officially|personally"
    r"|permanently|immediately|indeed|accordingly|this morning|this afternoon|of course"
    r"|this day|both|finally|manually|promptly|formally|instead|gone ahead and|went ahead and) )*"
)
SENDER = (
    r"(?:i|we|(?:our|the(?= warehouse)) (?:\w+ )?(?:team|department|warehouse)"
    r"|the company|my (?:colleague|manager))"
)
# The sender as the subject of a past-tense verb.
WE_HAVE = (
    # "I have refunded"
    rf"(?:{SENDER} {ADVERBS}(?:have |has )?"
    # "Refunded", "Done, refunded"
    r"|^|(?<=^hi, )|(?<=^sorted, )|(?<=^done, )"
    # "... and have refunded", "I have checked and refunded"
    rf"|(?:^|(?<=and )|(?<=so ))have |(?:i|we) have [^,]{{3,60}}? and ){ADVERBS}"
)
# "has now been", "was approved and"
HAS_BEEN = rf"(?:(?:has|have) {ADVERBS}been|was|were) {ADVERBS}(?:\w+ed and )?"
IS = rf"(?:is|are) {ADVERBS}"
DETERMINER = r"(?:an?|the|your|that|this|their|his|her)"
# Nouns for what surrounds an outcome: a "refund request" is not a refund.
PAPERWORK = (
    r"(?:request|claim|form\b|case|quer|enquir|ticket|polic|application|team|department|link|note\b"
    r"|detail|instruction|label|option|review|process\b|procedure|question|decision|approval|fee\b"
    r"|information|offer|quot|code|email|letter|reminder|add-on|upgrade|change\b|access|eligib"
    r"|password|invoice|receipt|return|notification|alert|check|investigation|complaint|estimate"
    r"|status|voucher|queue|list\b)"
)
# After a noun, this rules out "refund request".
NOT_COMPOUND = rf"(?!'s|[ -]{PAPERWORK})"
# A word of a noun phrase, so neither a verb nor the start of another clause.
PHRASE_WORD = (
    r"(?!(?:is|are|was|were|has|have|had|be|been|will|would|can|could|should|may|might|must|ought"
    r"|i|we|they|and|or|not|no|which)\b)[\w£%#'+/-]+"
)
# Up to four words before a noun.
MODIFIERS = (
    rf"(?:(?!(?:for|to|of|on|in|from|with|about|regarding) |{PAPERWORK}){PHRASE_WORD} ){{0,4}}?"
)
# Identifies a noun and casts no doubt on it, unlike "that you say".
RELATIVE_CLAUSE = (
    r" (?:(?:that |which )?(?:you|we|i)(?: were| had)?|(?:that|which) (?:was|were))"
    r" (?:paid|spent|asked for|requested|ordered|claimed|(?:over)?charged|billed|took|taken"
    r"|promised|agreed|discussed|accepted|owed?)(?: twice| on (?:the )?\w+(?: \w+)??)??"
)
# What can follow a noun: "of £30", "for order 123", "(£30)", "you paid" or a reference.
COMPLEMENT = (
    r"(?: (?:(?:in the (?:sum|amount) )?of|for|to|with|ending|number|ref(?:erence)?"
    r"|totalling)"
    rf"(?: (?!{PAPERWORK}\w* ha){PHRASE_WORD}){{1,9}}?"
    r"(?: \(.{1,30}?\))?"
    rf"|{RELATIVE_CLAUSE}"
    r"| \(.{1,30}?\)| [a-z#-]{0,9}\d[\w-]{0,20})?"
)
NOUN_PHRASE = rf"{DETERMINER} {MODIFIERS}(?!{PAPERWORK}){PHRASE_WORD}"
WENT = rf"(?:(?:has|have) {ADVERBS}gone|went)"
# A negation, and the few words between it and its verb.
NOT = r"(?:not|cannot|unable to|never|no longer)(?: (?!need |hesitate )[\w']+){0,4}?"
# "3-5 working days", "a couple of weeks"
PERIOD = r"(?:[\w-]+ ){1,5}(?:hours|days?|weeks?)"
# "on Friday", "by 19 January"
ON_DAY = r"(?:tomorrow|(?:on|by|this) (?:\w+day|\d\w*))"
NO_FURTHER_PAYMENT = (
    r"(?:will not (?:renew|be renewed)"
    r"|will not (?:(?:be|get) (?:charged|billed)|\w+ you|pay|take) (?:again|any\w*)"
    r"|(?:no|not \w+ any) (?:further|more)(?: \w+ or)? (?:payments?|charges?|bills?|money)"
    r"|nothing (?:more|further|else) (?:to pay|will|is))"
)
