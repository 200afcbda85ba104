from tuppence.catalog.schemas import ProductCard
from tuppence.core.schemas import ApiModel


class PriceWatchView(ApiModel):
    product: ProductCard
    # How far the total is below the one that the watch started from, or 0.
    drop_pence: int
    is_back_in_stock: bool
