from sqlalchemy.orm import Session


def seed_catalog(session: Session) -> None:
    """Create the demo retailers and import their feeds."""
