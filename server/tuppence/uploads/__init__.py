"""Users' private files."""
