"""Sign-in by email link or phone code."""
