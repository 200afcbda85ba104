"""The search algorithms behind `basket.optimizer`."""
