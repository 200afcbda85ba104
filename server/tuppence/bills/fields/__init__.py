"""Finds each field of a bill in its cells."""
