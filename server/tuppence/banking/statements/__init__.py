"""Reads CSV statements as UK banks and card issuers export them."""

from tuppence.banking.statements.parser import parse_statement

__all__ = ["parse_statement"]
