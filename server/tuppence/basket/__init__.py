"""One basket across retailers, and its quote."""
