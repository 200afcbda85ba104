"""Purchases that the user has paid for."""
