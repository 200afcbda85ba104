"""Product detail and category browsing."""
