"""Five invented retailers: their catalogue, feeds and web sites."""
