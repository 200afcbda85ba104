"""Builds response bodies from records."""
