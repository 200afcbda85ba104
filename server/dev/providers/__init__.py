"""Invented providers that answer letters within seconds."""
