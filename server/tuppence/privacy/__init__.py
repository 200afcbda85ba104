"""Exports and deletes everything about a user."""
