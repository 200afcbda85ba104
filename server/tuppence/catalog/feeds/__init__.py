"""Reads Google Merchant and Awin product feeds. Nothing here uses the database."""

from tuppence.catalog.feeds.parser import parse_feed
from tuppence.catalog.feeds.rows import FeedError, FeedRow, FeedRowError

__all__ = ["FeedError", "FeedRow", "FeedRowError", "parse_feed"]
