from sqlalchemy.orm import Session

from tuppence.console.operators import grant_operator_role


def seed_operator(session: Session) -> None:
    """Create the demo operator, and a colleague to assign tasks to."""
    grant_operator_role(session, "operator@example.com", "Olivia Grant")
    grant_operator_role(session, "daniel.moss@example.com", "Daniel Moss")
