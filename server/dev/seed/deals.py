from sqlalchemy.orm import Session


def seed_deals(session: Session) -> None:
    """Create the demo deals."""
