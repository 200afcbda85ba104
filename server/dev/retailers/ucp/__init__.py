"""The business side of the Universal Commerce Protocol: discovery and Create Checkout."""
