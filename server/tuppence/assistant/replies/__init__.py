"""Writes each kind of reply, in the words that the user reads."""
