"""Reads the provider, cost and contract from a bill."""
