"""Imported product reviews and their summaries."""
