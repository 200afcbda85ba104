"""Recognizes, by its text, an automatic reply that has no header to mark it."""

from tuppence.core.phrases import compile_phrases

AUTOMATIC_NOTICE = compile_phrases(
    r"auto(?:mated|matic|-generated)?[ -]?(?:reply|response|acknowledge?ment)",
    r"(?:reply|response) (?:was|is|has been) (?:sent|generated) automatically",
    r"(?m:^)out of (?:the )?office|(?:virtual|digital|automated) assistant|chat ?bot|i am a"
    r" (?:ro)?bot",
    r"(?:i am|i will be|currently)(?: \w+)?"
    r" (?:out of (?:the )?office|away|on (?:\w+ )?(?:leave|holiday))",
)
# A person may write these too, so they count only in a reply that says nothing else.
ACKNOWLEDGEMENT = compile_phrases(
    r"automat(?:ed|ic) (?:message|email|notification)|(?:auto|automatically|system)[ -]generated",
    r"(?:sent|generated) automatically|(?:not |un|no longer )monitored|do not reply",
    r"(?:busier|more \w+) than (?:usual|normal)",
    r"high(?:er)? .{0,15}(?:volumes?|demand)|(?:response|reply|wait) times?",
    r"(?:aim|endeavour|try) to (?:reply|respond|answer|get back)|(?:usually|normally) reply",
    r"(?:you are|(?:message|email) (?:is|has))\b.{0,35} queue",
    r"your (?:ticket|case) (?:number|reference|id) is(?s:.{0,120}) within",
    r"(?:(?:one|member) of (?:our|the) \w+|someone|an? (?:agent|advis[eo]r)) will"
    r" (?:reply|respond|be in touch) within",
    r"(?:ticket|case|request)\b.{0,20} has been"
    r" (?:created|opened|logged|received)(?! with the| and is \w*waiting)",
    r"(?:offices?|we|desk|team) (?:is|are) (?:now |currently )?(?:closed|offline|away)",
    r"no longer works? (?:at|for|here)|longer than (?:usual|normal) to (?:reply|respond|answer)",
    r"has (?:now )?left the (?:company|business)|in the order"
    r" (?:in which |that )?(?:they|we|received)",
    r"(?:inbox|mailbox|address) is (?:no longer|not) (?:in use|used|read|checked|active)",
    r"(?:reply|respond|answer)(?: to)? (?:most|all|every)"
    r"|in the meantime.{0,60}(?:faqs?|help cent\w+)",
    r"(?:these|following|suggested) (?:help )?articles|on my return|(?:office|opening) hours are",
    # Thanks and a promise to answer, with no individual's "I" and no sum between them.
    r"(?:thanks|thank you) for (?:your (?:message|email|enquiry)|contacting|emailing|getting in"
    r" touch|reaching out|writing)(?s:(?!\bi\b|£|passed|forwarded).){0,160}"
    r" (?:be in touch|get back to you|reply|respond|answer\w*) (?:as soon as|within|shortly"
    r"|in due course)",
    r"(?:received|got|logged) your (?:message|email|enquiry|query)(?s:.{0,200}) (?:within|shortly)",
)
