from tuppence.catalog.models import Product
from tuppence.catalog.search_index import refresh_search_index
from tuppence.catalog.traits import derive_traits


def build_product(title, product_type="", total_pence=2000, fields=None):
    fields = {"brand": "", "category": "", "description": "", "attributes": {}} | (fields or {})
    traits = vars(derive_traits(title, fields["description"]))
    return Product(
        title=title, product_type=product_type, best_total_pence=total_pence, **traits | fields
    )


def stock_products(session, *rows):
    """Make products searchable. Each row holds the arguments of `build_product`."""
    session.add_all(build_product(*row) for row in rows)
    refresh_search_index(session)
    session.commit()
