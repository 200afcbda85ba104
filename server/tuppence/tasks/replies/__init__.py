"""Providers' replies, from the raw message to their effect on a task."""
