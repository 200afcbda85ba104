from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tuppence.catalog.models import PriceChange, Product
from tuppence.price_watches.models import PriceWatch
from tuppence.users.models import User

WATCHED_TITLES = ["Linden oak table lamp", "Grove terracotta planter", "Bunker turntable"]


def seed_price_watches(session: Session, user: User) -> None:
    """Start each watch from the product's highest past price, so that it shows a drop."""
    for title in WATCHED_TITLES:
        statement = select(Product).where(Product.title.startswith(title))
        product = session.scalars(statement.order_by(Product.best_total_pence).limit(1)).one()
        highest_pence = session.scalar(
            select(func.max(PriceChange.total_pence)).filter_by(product_id=product.id)
        )
        session.add(
            PriceWatch(
                user_id=user.id,
                product=product,
                start_total_pence=None if product.best_total_pence is None else highest_pence,
                lowest_total_pence=product.best_total_pence,
                notified_total_pence=product.best_total_pence,
            )
        )
