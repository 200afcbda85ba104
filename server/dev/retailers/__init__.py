"""Five invented retailers: their catalog, feeds and web sites."""
