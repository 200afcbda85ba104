"""What Tuppence tells a user, on their phone and by email."""
