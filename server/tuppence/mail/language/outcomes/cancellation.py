"""The wording of a cancellation."""

from tuppence.core.phrases import compile_phrases
from tuppence.mail.language.amounts import EXIT_FEE, FINAL_PAYMENT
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

SERVICE = (
    r"(?:subscription|membership|account|contract|plan|agreement|services?|policy|package|line"
    rf"|broadband|sub|cover|pass|renewal|recurring order)\b{NOT_COMPOUND}"
)
CANCELLED = r"(?:cancelled|closed(?: down)?|terminated|ended|ceased|brought to an end)"
# These also describe a fault or an unpaid bill.
STOPPED = r"(?:stopped|disconnected|deactivated|discontinued|switched off)"
CANCELLATION = rf"(?:cancellation|termination|closure)\b{NOT_COMPOUND}"
FINALIZED = r"(?:processed|completed?|confirmed|actioned|finalised|put through|done|successful)"
AUTO_RENEWAL = r"(?:auto(?:matic)?[ -]?renew(?:al)?|renewal)"

PHRASES = OutcomePhrases(
    topic=compile_phrases(r"cancel\w*"),
    completion=compile_phrases(
        # "I have cancelled your plan"
        rf"{WE_HAVE}{CANCELLED} {MODIFIERS}{SERVICE}",
        rf"{SERVICE}{COMPLEMENT} (?:{HAS_BEEN}|{IS}){CANCELLED}",
        rf"{SERVICE} has now (?:ended|closed|come to an end)",
        rf"(?:^|that is {MODIFIERS}){SERVICE} {ADVERBS}(?:cancelled|closed)",
        # "Your cancellation is confirmed"
        rf"{CANCELLATION}{COMPLEMENT} (?:(?:{HAS_BEEN}|{IS}){FINALIZED}|{WENT} through)",
        rf"{WE_HAVE}(?:{FINALIZED} {DETERMINER} {CANCELLATION}|put \w+ {CANCELLATION} through)",
        rf"{WE_HAVE}(?:actioned|completed) your (?:request to cancel|cancellation request)",
        rf"request to (?:cancel|close)(?: your {SERVICE})? {HAS_BEEN}(?:actioned|completed)",
        rf"you have (?:successfully|now) cancelled {MODIFIERS}{SERVICE}",
        r"(?:confirms?|confirmation of)"
        rf" (?:the |your )?{CANCELLATION}(?: of {MODIFIERS}{SERVICE})?",
        r"^(?:cancellation (?:confirmed|complete)|(?:subscription|membership) status: cancelled)",
        # "Auto-renewal is now off"
        rf"{WE_HAVE}(?:turned|switched) off {MODIFIERS}{AUTO_RENEWAL}",
        rf"{AUTO_RENEWAL} (?:{HAS_BEEN}|is now )(?:turned |switched )?off",
    ),
    implied_completion=compile_phrases(
        rf"{SERVICE} (?:will (?:now )?|(?:{IS}|{HAS_BEEN})(?:set|scheduled) to )"
        r"(?:end|close|terminate|cease|stop|finish|expire|be disconnected)",
        rf"{SERVICE} (?:is no longer active|will not renew|(?:has )?ended|ends|stops|finishes"
        rf"|{HAS_BEEN}{STOPPED})",
        rf"(?:it|that|this|everything|you) (?:{HAS_BEEN}|{IS})cancelled",
        r"^(?:all |status: )?cancelled",
        rf"{WE_HAVE}(?:cancelled (?:it|this|that|everything)|{STOPPED} {MODIFIERS}{SERVICE})",
        rf"you {HAS_BEEN}unsubscribed(?: from \w+)?|you are no longer (?:a member|subscribed)",
    ),
    evidence=compile_phrases(
        NO_FURTHER_PAYMENT,
        r"as (?:you (?:have )?)?(?:requested|asked)",
        rf"(?:notice|request) (?:{HAS_BEEN}|received and )?(?:accepted|processed|actioned)",
        r"cancelled (?:it |this |that )?for you|(?:stopped|cancelled) (?:the|your) direct debit",
        r"(?:accepted|processed) your (?:\w+ ){0,2}(?:notice|request to cancel)",
        r"received your notice|accept(?:ed)? your cancellation|(?:final|last) (?:payment|day)",
        r"will not (?:receive|get) any (?:more|further)",
    ),
    denial=compile_phrases(
        rf"{NOT} (?:cancel(?!lation (?:fee|charge))|clos|terminat(?!ion (?:fee|charge)))\w*",
        r"(?:still|remains?|stays?) (?:active|live|open|in place|running)(?! (?:until|up to|till))",
        r"(?:continues?|carr(?:y|ies) on|renews?) (?:as|at|to be|automatically)(?!.{0,20} until)",
        r"paused|frozen|suspended|unpaid|arrears|(?:moved|switched|put|upgraded|downgraded) you",
        r"new (?:[\w-]+ ){0,3}(?:plan|contract|subscription|membership|term)",
        r"rolling|out of contract|(?:wish|want|like|need) to cancel|^to cancel",
        # The end of a minimum term is not a cancellation.
        r"(?:contract|agreement|term) (?:runs|expires)|you (?:are|remain) (?:still )?"
        r"(?:committed|tied|locked|bound|liable|(?:with)?in (?:contract|\w+ minimum))",
        r"early \w+ is not|(?:leave|end it|exit) early",
        # Something other than the service was cancelled.
        r"(?:newsletter|marketing|email|mailing) subscription|(?:online|web|forum) account"
        rf" (?:{HAS_BEEN}|{IS}){CANCELLED}|(?:payment|instalment) plan|is separate|unaffected",
    ),
    routine=compile_phrases(
        # The remaining period.
        r"(?:still )?(?:\w+ )?(?:access|use|using|keep|enjoy|watch\w*|active|runs?|welcome"
        r"|covered|working|available)\b.{0,40} (?:until|till|up to)",
        r"re-?join|come back|welcome|if you want to keep",
        # Payments.
        NO_FURTHER_PAYMENT,
        rf"(?:£\d+\b.{{0,40}})?(?:{FINAL_PAYMENT}|(?:no (?:\w+ )?)?{EXIT_FEE})(?:.{{0,25}} £\d+)?",
        r"you (?:will )?owe £\d+|not cancel (?:your|the) direct debit.*",
        r"(?:(?:unfortunately|afraid).{0,20})?(?:cannot|unable to|not) (?:\w+ )?refund.*",
        # Equipment.
        r"(?:you (?:will )?)?(?:needs? to|must) (?:be (?:back|returned)|return (?:the|your))",
    ),
)
