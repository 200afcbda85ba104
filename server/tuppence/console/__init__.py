"""The operator console's API."""
