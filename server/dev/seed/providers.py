from sqlalchemy.orm import Session


def seed_providers(session: Session) -> None:
    """Create the demo providers."""
