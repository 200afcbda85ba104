"""The Tuppence API and its workers."""
