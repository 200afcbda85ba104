"""Chat: understands a request and answers it from the catalog."""
