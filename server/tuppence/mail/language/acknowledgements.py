"""Recognizes, by its text, an automatic reply that has no header to mark it."""

from tuppence.mail.patterns import compile_phrases

AUTOMATIC_NOTICE = compile_phrases(
    r"auto(?:mated|matic|-generated)?[ -]?(?:reply|response|acknowledge?ment)",
    r"(?:reply|response) (?:was|is|has been) (?:sent|generated) automatically",
    r"(?:i am|i will be|currently)(?: \w+)?"
    r" (?:out of (?:the )?office|away|on (?:\w+ )?(?:leave|holiday))",
)
# A person may write these too, so they count only in a reply that says nothing else.
ACKNOWLEDGEMENT = compile_phrases(
    r"automat(?:ed|ic) (?:message|email|notification)|(?:auto|automatically|system)[ -]generated",
    r"(?:sent|generated) automatically|(?:not |un|no longer )monitored|do not reply",
    r"busier than usual|high(?:er)? .{0,15}(?:volumes?|demand)|(?:response|reply|wait) times?",
    r"(?:aim|endeavour|try) to (?:reply|respond|answer|get back)|(?:usually|normally) reply",
    r"(?:you are|(?:message|email) (?:is|has))\b.{0,20} queue",
    r"your (?:ticket|case) (?:number|reference|id) is(?s:.{0,120}) within",
    r"(?:(?:one|member) of (?:our|the) \w+|someone|an? (?:agent|advis[eo]r)) will"
    r" (?:reply|respond|be in touch) within",
    r"(?:ticket|case|request)\b.{0,20} has been (?:created|opened|logged|received)",
    r"(?:offices?|we|desk) (?:is|are) (?:now |currently )?closed|no longer works? (?:at|for|here)",
    r"(?:received|got|logged) your (?:message|email|enquiry|query)(?s:.{0,200}) (?:within|shortly)",
)
