from sqlalchemy.orm import Session


def seed_operator(session: Session) -> None:
    """Create the demo operator."""
