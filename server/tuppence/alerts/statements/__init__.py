"""The routes that import statements, which refresh alerts in the same transaction."""
