"""A user's consents at banks, from authorization to revocation."""
