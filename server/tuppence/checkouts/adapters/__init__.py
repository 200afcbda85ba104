"""One `CheckoutAdapter` for each checkout route."""
