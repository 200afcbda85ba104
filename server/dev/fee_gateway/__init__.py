"""A demo fee gateway that follows the contract in docs/gateways.md."""
