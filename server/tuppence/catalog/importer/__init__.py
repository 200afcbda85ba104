"""Loads a feed into temporary tables, then applies it with a fixed number of statements."""

from tuppence.catalog.importer.service import import_feed

__all__ = ["import_feed"]
