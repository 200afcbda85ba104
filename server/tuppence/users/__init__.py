"""Accounts, their sessions and their addresses."""
