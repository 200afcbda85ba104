"""The WebSocket that tells clients which data changed."""
