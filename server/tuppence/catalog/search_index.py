"""The definition of the full-text index on products."""

from sqlalchemy import Index

SEARCH_VECTOR_SQL = (
    "setweight(to_tsvector('english', title), 'A')"
    " || setweight(to_tsvector('english', product_type), 'B')"
    " || setweight(to_tsvector('english', brand || ' ' || category), 'C')"
    " || setweight(to_tsvector('english', description), 'D')"
)

SEARCH_INDEXES = [Index("ix_products_search_vector", "search_vector", postgresql_using="gin")]
