"""The full-text index on products, and the statistics that are derived from it."""

from sqlalchemy import Index, delete, text
from sqlalchemy.orm import Mapped, Session, mapped_column

from tuppence.core.database import Base

# An import that writes this share of the products rebuilds the statistics.
MIN_REBUILD_PERCENT = 10

# Truncated, because a B-tree entry holds the name's vector and is limited to about 2,700 bytes.
_NAME_SQL = "left(product_type || ' ' || category || ' ' || brand || ' ' || title, 500)"
# A generated column cannot call array_to_string, which is not immutable.
_TRAITS_SQL = "array_to_tsvector(styles || colors || materials)::text"
# PostgreSQL's parser keeps accents, and reads "black/white" as one file path.
_REPLACEMENTS = dict.fromkeys("éèÉÈ", "e") | dict.fromkeys("/-", " ")


def _build_vector_sql(configuration: str, text_sql: str) -> str:
    # On UTF-8 text, one translate() is slower than all of these calls.
    for character, replacement in _REPLACEMENTS.items():
        text_sql = f"replace({text_sql}, '{character}', '{replacement}')"
    return f"strip(to_tsvector('{configuration}', {text_sql}))"


NAME_VECTOR_SQL = _build_vector_sql("english", _NAME_SQL)
SEARCH_VECTOR_SQL = _build_vector_sql(
    "english",
    f"{_NAME_SQL} || ' ' || {_TRAITS_SQL} || ' ' || description || ' ' || attributes::text",
)

SEARCH_INDEXES = [
    Index("ix_products_search_vector", "search_vector", postgresql_using="gin"),
    Index("ix_products_name_vector", "name_vector", postgresql_using="gin"),
    # A search for a common term scans this index in order and stops at its limit.
    Index(
        "ix_products_search_order",
        "review_count",
        "id",
        postgresql_include=["name_vector", "best_total_pence", "variant_group_id"],
    ),
]


class LexemeFrequency(Base):
    """The share of products whose text contains a stem."""

    __tablename__ = "lexeme_frequencies"

    lexeme: Mapped[str] = mapped_column(primary_key=True)
    frequency: Mapped[float]


class SpellingWord(Base):
    """A word from product names, to which a typo can be corrected."""

    __tablename__ = "spelling_words"

    initial: Mapped[str] = mapped_column(primary_key=True)
    word: Mapped[str] = mapped_column(primary_key=True)
    product_count: Mapped[int]


class ProductTypeSummary(Base):
    """The in-stock products of one type."""

    __tablename__ = "product_type_summaries"

    category: Mapped[str] = mapped_column(primary_key=True)
    product_type: Mapped[str] = mapped_column(primary_key=True)
    product_count: Mapped[int]
    min_total_pence: Mapped[int]


def lock_search_statistics(session: Session) -> None:
    """Serialize writers, before they lock any offer or product. Readers are not blocked."""
    session.execute(text("LOCK TABLE lexeme_frequencies IN EXCLUSIVE MODE"))


def refresh_search_index(session: Session) -> None:
    """Rebuild the statistics from every product."""
    session.flush()
    lock_search_statistics(session)
    session.execute(delete(LexemeFrequency))
    session.execute(delete(SpellingWord))
    _merge_word_statistics(session, "products")
    _rebuild_type_summaries(session)
    # The planner chooses an index by how common a term is.
    session.execute(text("ANALYZE products"))


def update_search_index(session: Session, table_name: str) -> None:
    """Update the statistics for the new and edited products in `table_name`.`product_id`.

    Unless they are a large share of the catalog, only their text is read. Each of their words
    becomes searchable, but its count can be too low until the next `refresh_search_index`.
    """
    written_count = session.scalar(text(f"SELECT count(*) FROM {table_name}"))
    if written_count:
        product_count = session.scalar(text("SELECT count(*) FROM products"))
        if written_count * 100 >= product_count * MIN_REBUILD_PERCENT:
            refresh_search_index(session)
            return
        _merge_word_statistics(session, f"products JOIN {table_name} ON product_id = id")
    _rebuild_type_summaries(session)


def _merge_word_statistics(session: Session, products_sql: str) -> None:
    """Raise each word's count to its count in `products_sql`, which is a FROM clause."""
    session.execute(
        text(f"""
            INSERT INTO lexeme_frequencies AS stored (lexeme, frequency)
            SELECT word, ndoc / (SELECT count(*)::float FROM products)
            FROM ts_stat('SELECT search_vector FROM {products_sql}')
            ON CONFLICT (lexeme) DO UPDATE SET frequency = excluded.frequency
            WHERE excluded.frequency > stored.frequency
        """)
    )
    session.execute(
        text(f"""
            INSERT INTO spelling_words AS stored (initial, word, product_count)
            SELECT left(word, 1), word, ndoc
            FROM ts_stat($$SELECT {_build_vector_sql("simple", _NAME_SQL)} FROM {products_sql}$$)
            WHERE word ~ '^[a-z]{{3,}}$'
            ON CONFLICT (initial, word) DO UPDATE SET product_count = excluded.product_count
            WHERE excluded.product_count > stored.product_count
        """)
    )


def _rebuild_type_summaries(session: Session) -> None:
    session.execute(delete(ProductTypeSummary))
    session.execute(
        text("""
            INSERT INTO product_type_summaries
                (category, product_type, product_count, min_total_pence)
            SELECT left(category, 200), left(product_type, 200), count(*), min(best_total_pence)
            FROM products WHERE best_total_pence IS NOT NULL GROUP BY 1, 2
        """)
    )
