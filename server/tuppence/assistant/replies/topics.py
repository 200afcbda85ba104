"""Replies that involve no search."""

from tuppence.assistant.engine import Destination, DialogState, Reply, Suggestion
from tuppence.assistant.parsing.taste_statements import TasteStatement
from tuppence.assistant.parsing.topics import Topic

_STARTERS = [Suggestion(text="Inspire me"), Suggestion(text="Find a gift")]
_DESTINATION_REPLIES = {
    Topic.CANCELLATION: (
        Destination.SAVINGS,
        "We can cancel that for you. Start it in Savings: you approve first, and there’s only a "
        "fee if it works.",
    ),
    Topic.BILL: (
        Destination.SAVINGS,
        "We can take that up with your provider. Start it in Savings: you see any offer before "
        "deciding, and there’s only a fee if the bill comes down.",
    ),
    Topic.REFUND: (
        Destination.SAVINGS,
        "We can chase that money for you. Start a claim in Savings: there’s only a fee if we get "
        "it back.",
    ),
    Topic.ORDER: (
        Destination.ORDERS,
        "Your purchases are in Orders. Open one to see where it stands or to report a problem.",
    ),
    Topic.BASKET: (
        Destination.BASKET,
        "Everything you’ve added is in your basket. From there we prepare each shop’s checkout.",
    ),
    Topic.TASTE: (
        Destination.TASTE,
        "Your style, likes and budget are in Your taste, where you can change any of them.",
    ),
    Topic.ACCOUNT: (
        Destination.SETTINGS,
        "Your details, addresses, card and account are all in Settings.",
    ),
    Topic.SUPPORT: (
        Destination.ORDERS,
        "I’m automated, and can’t hand this chat to a person. If an order has gone wrong, open it "
        "and report a problem, and we’ll take it up with the shop.",
    ),
}
_PLAIN_REPLIES = {
    Topic.RETAILERS: "Open any product to see which of our shops sell it, cheapest first.",
    Topic.RANKING: (
        "I weigh how well each one fits what you asked for, your taste, its reviews and its price. "
        "The line under each name gives one of my reasons."
    ),
    Topic.STOCK: (
        "I only show what the shops list as in stock. Open one to see when we last checked."
    ),
    Topic.UNDO: "Earlier results are still above. Or tell me what to change, like “any colour”.",
    Topic.FEES: "Every price I show includes delivery and our 5% fee. There’s no subscription.",
    Topic.DELIVERY: "Open a product to see what each shop charges and when it usually arrives.",
    Topic.RETURNS: "Each shop has its own policy, and each order here shows your legal rights.",
    Topic.DISCOUNTS: (
        "I don’t list sales or codes, but each card shows the lowest full price across our shops. "
        "Open one to see its price history, or to hear if it drops."
    ),
    Topic.GREETING: (
        "Hello! I’m Tuppence’s automated assistant. Tell me what you’re after, and I’ll find the "
        "best of it across our shops, to your taste and budget."
    ),
    Topic.THANKS: "You’re welcome. Just say if there’s anything else.",
    Topic.AGREEMENT: "Lovely. Tell me what you’d like to see.",
    Topic.REFUSAL: "No problem. Tell me what you’d like instead.",
    Topic.COMPLAINT: "Sorry, I missed the mark. Try naming it, like “blue mug under £20”.",
    Topic.RESTART: "Clean slate. What are you looking for?",
}


def answer_topic(topic: Topic, state: DialogState) -> Reply:
    if topic in _DESTINATION_REPLIES:
        destination, text = _DESTINATION_REPLIES[topic]
        return Reply(text=text, destination=destination, state=state, shows_constraints=False)
    return build_plain_reply(
        _PLAIN_REPLIES[topic], DialogState() if topic is Topic.RESTART else state
    )


def build_plain_reply(text: str, state: DialogState) -> Reply:
    answers = _STARTERS if state.request.is_vague else []
    return Reply(text=text, answers=answers, state=state, shows_constraints=False)


def acknowledge_corrections(corrections: dict[str, str]) -> list[str]:
    return [
        f"I took “{typo}” to mean “{word}”."
        for typo, word in corrections.items()
        if typo.replace(" ", "") != word.replace(" ", "")
    ]


def acknowledge_taste(statement: TasteStatement) -> str:
    clauses = [
        f"{prefix} {' and '.join(terms)}"
        for prefix, terms in (("look out for", statement.likes), ("leave out", statement.dislikes))
        if terms
    ]
    return f"I’ve updated your taste profile, and I’ll {' and '.join(clauses)} from now on."
