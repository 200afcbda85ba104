"""Decides whether a clause that follows a stated outcome puts it in doubt.

The ways to withdraw a statement cannot be listed, so this looks at the form of a clause: whether it
qualifies the outcome, sets the customer a task, adds a sum or corrects the writer. The phrases that
routinely follow a confirmation ("it may take 5 days") are set aside first.
"""

import re

from tuppence.core.phrases import compile_phrases
from tuppence.mail.language.grammar import ON_DAY, PERIOD
from tuppence.mail.language.markers import CONDITION, NEGATION, OPEN_CASE, TEMPORAL_CONDITION
from tuppence.mail.language.sentences import Clause

MAX_EXCLAMATION_WORD_COUNT = 3

OUTCOME_REFERENCE = compile_phrases(
    # A pronoun, but not the determiner in "this week" or the conjunction in "note that we".
    r"it|(?:^|(?<=, ))(?:and |so )?(?:this|that|which)(?! (?:week|month|morning|afternoon|one))",
    r"(?<!after )(?:this|that)\W*$|the above",
    r"refunds?|money|funds|payment|cheque|replacement|cancellation|discount|price|offer",
)
# These count only in a clause that refers to the outcome.
QUALIFIER = compile_phrases(
    NEGATION.pattern,
    CONDITION.pattern,
    TEMPORAL_CONDITION.pattern,
    r"only|alone|except|exclud\w+|apart from|instead|yet|still|while|should the|depend\w+",
    r"must|needs?|ha(?:ve|s) to|requires?|(?:up)?on (?:receipt|payment|return|delivery)",
    r"manager|supervisor|director|head office|approval",
    r"wrong(?! \w)|(?:different|separate) (?:matter|order|claim)|was for",
    r"taken back|made out to|held|lost|stop|error|back to us",
)
# These count in any clause.
RESERVATION = compile_phrases(
    OPEN_CASE.pattern,
    # The writer takes something back.
    r"oops|typo|my mistake|i meant?|should (?:read|have said)|jok(?:e|ing)|kidding|if only",
    r"realised|second thoughts|hang on|hold on|someone else's|as withdrawn",
    r"(?:would|will) have(?! (?:access|an?|the|your|to))|taken its place",
    # The attempt failed.
    r"failed|declined|rejected|refused?|bounced|blocked|unsuccessful|stuck|timed out|overruled",
    r"(?:has|have|bank) (?:just )?(?:sent|thrown|kicked|returned) it|error (?:message|code)",
    r"another (?:go|attempt)|retry|expired|stolen|(?:is|are) down|unfortunately|sadly|afraid",
    r"cannot|can no longer|do(?:es)? not have|(?:might|may) (?:not|never)",
    # The customer must still do or pay something.
    r"you (?:will |still |also )*(?:must|have to|need to|agree to|are liable|have .{1,25} to pay)",
    r"will (?:charge|invoice|bill|keep (?:collecting|taking))|£\d+|half|i had to",
)
CONTRAST = compile_phrases(r"but|however|although|though|that said")

ROUTINE_PHRASE = compile_phrases(
    # Courtesies.
    r"sorry (?:that )?(?:[\w']+ ){1,3}(?:did|was|were|had|could)(?: not| to)?",
    r"(?:sorry|apolog\w+)(?: again)?(?: (?:for|about|to see)|\W*$)|thank(?:s| you)|cheers|regards",
    r"all the best|best wishes|take care|good luck|see you|enjoy|happy \w+ing",
    r"not (?:happen again|make up for|(?:\w+ )?the (?:standard|experience|service))",
    r"should (?:not|never) have happened",
    # Nothing is left to do.
    r"no need (?:for you )?to|not (?:need|have) to|not worry|no (?:further )?action",
    r"nothing (?:\w+ )?(?:that )?(?:you need|you have|for you|is needed|is owed)(?: to)?",
    r"nothing (?:\w+ )?to (?:do|pay)|(?:all|that is) (?:now )?(?:done|sorted|set)",
    r"without (?:any )?admission|not (?:be )?affect(?:ed)?|any (?:questions|problems)",
    # A reference, or a row of a receipt.
    r"(?:reference|ref|tracking|order|case)(?: number)?(?: is|:)? #?[a-z-]*\d\w*",
    r"^(?:[\w-]+ ){0,3}[\w-]+: (?:-?£?[a-z#-]{0,5}\d\w*|visa|mastercard|paypal|card|original)",
    r"^status: (?:paid|complete\w*|processed|refunded|successful|cancelled|dispatched|active)",
    # When the outcome shows.
    rf"(?:allow|takes?|give it)\b.{{0,25}} (?:{PERIOD}|(?:a )?(?:little |bit )?(?:while|longer))",
    r"(?:will|should|may|might) (?:not )?(?:see it|show|appear|arrive)",
    rf"(?:expect|due|arriv\w+)\b.{{0,30}} (?:{ON_DAY}|{PERIOD})",
    r"depend\w+ on your (?:bank|card \w+|provider)|banks? (?:are|can|vary)|hope (?:you|it helps)",
)


def is_reservation(clause: Clause, routine_phrase: re.Pattern[str]) -> bool:
    """`routine_phrase` matches what is routine only after the outcome in question."""
    remainder = ROUTINE_PHRASE.sub("", routine_phrase.sub("", clause.text))
    if RESERVATION.search(remainder):
        return True
    if OUTCOME_REFERENCE.search(clause.text) and QUALIFIER.search(remainder):
        return True
    is_routine = remainder != clause.text
    is_exclamation = 0 < len(re.findall(r"\w+", clause.sentence)) <= MAX_EXCLAMATION_WORD_COUNT
    return not is_routine and (is_exclamation or bool(CONTRAST.search(clause.text)))
