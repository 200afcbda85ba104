"""Finds products by text and scores their relevance."""
