"""Turns a file or pasted text into labeled cells."""
