"""Alerts and subscriptions, derived from flagged transactions."""
