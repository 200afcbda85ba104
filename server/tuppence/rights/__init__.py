"""A buyer's statutory rights over an order, and their deadlines."""
