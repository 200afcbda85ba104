"""Fee rules, charges, refunds and the saved payment method."""
