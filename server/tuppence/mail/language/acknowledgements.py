"""Recognizes, by its text, an automatic reply that has no header to mark it."""

from tuppence.core.phrases import compile_phrases

AUTOMATIC_NOTICE = compile_phrases(
    r"auto(?:mated|matic|-generated)?[ -]?(?:reply|response|acknowledge?ment)",
    r"(?:reply|response) (?:was|is|has been) (?:sent|generated) automatically",
    r"(?m:^)out of (?:the )?office",
    r"(?:virtual|digital|automated) assistant|chat ?bot|i am a (?:ro)?bot",
    r"(?:i am|i will be|currently)(?: \w+)?"
    r" (?:out of (?:the )?office|away|on (?:\w+ )?(?:leave|holiday))",
)
# A person may write these too, so they count only in a reply that says nothing else.
ACKNOWLEDGEMENT = compile_phrases(
    # The message is automatic.
    r"automat(?:ed|ic) (?:message|email|notification)|(?:auto|automatically|system)[ -]generated",
    r"(?:sent|generated) automatically|(?:not |un|no longer )monitored|do not reply",
    r"(?:inbox|mailbox|address) is (?:no longer|not) (?:in use|used|read|checked|active)",
    # Nobody is there.
    r"(?:offices?|we|desk|team) (?:is|are) (?:now |currently )?(?:closed|offline|away)",
    r"no longer works? (?:at|for|here)|has (?:now )?left the (?:company|business)",
    r"on my return|(?:office|opening) hours are",
    # The message is queued.
    r"(?:busier|more \w+) than (?:usual|normal)|high(?:er)? .{0,15}(?:volumes?|demand)",
    r"longer than (?:usual|normal) to (?:reply|respond|answer)|(?:response|reply|wait) times?",
    r"(?:you are|(?:message|email) (?:is|has))\b.{0,35} queue",
    r"in the order (?:in which |that )?(?:they|we|received)",
    r"your (?:ticket|case) (?:number|reference|id) is(?s:.{0,120}) within",
    r"(?:ticket|case|request)\b.{0,20} has been (?:created|opened|logged|received)"
    r"(?! with the| and is \w*waiting)",
    # An answer is promised.
    r"(?:aim|endeavour|try) to (?:reply|respond|answer|get back)|(?:usually|normally) reply",
    r"(?:reply|respond|answer)(?: to)? (?:most|all|every)",
    r"(?:(?:one|member) of (?:our|the) \w+|someone|an? (?:agent|advis[eo]r))"
    r" will (?:reply|respond|be in touch) within",
    r"(?:received|got|logged) your (?:message|email|enquiry|query)(?s:.{0,200}) (?:within|shortly)",
    # Thanks, then that promise, with no individual's "I" and no sum between them.
    r"(?:thanks|thank you) for"
    r" (?:your (?:message|email|enquiry)|contacting|emailing|getting in touch|reaching out|writing)"
    r"(?s:(?!\bi\b|£|passed|forwarded).){0,160}"
    r" (?:be in touch|get back to you|reply|respond|answer\w*)"
    r" (?:as soon as|within|shortly|in due course)",
    # Help pages are suggested.
    r"in the meantime.{0,60}(?:faqs?|help cent\w+)",
    r"(?:these|following|suggested) (?:help )?articles",
)
