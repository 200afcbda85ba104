from sqlalchemy.orm import Session


def sync_provider_directory(session: Session) -> None:
    """Load the shipped directory into the providers table."""
