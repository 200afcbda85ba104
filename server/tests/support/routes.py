"""The route table, and the record that each id in a request names."""

from dataclasses import dataclass

from fastapi.routing import iter_route_contexts

from tuppence.app import ROUTERS

PUBLIC_ROUTES = {
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /.well-known/ucp",
    "GET /app/bank-callback",
    "GET /app/{path}",
    "GET /capabilities",
    "GET /card-setups/return",
    "GET /fees/rates",
    "GET /health",
    "GET /health/jobs",
    "GET /health/ready",
    "GET /institutions",
    # A signature in its query authorizes it.
    "GET /uploads/{upload_id}/pages/{page_index}",
    "POST /auth/console-email",
    "POST /auth/email",
    "POST /auth/phone",
    "POST /auth/verify",
}
OWNED_TABLES_BY_ID_NAME = {
    "address_id": "addresses",
    "alert_id": "alerts",
    "bill_id": "bills",
    "checkout_id": "checkouts",
    "connection_id": "bank_connections",
    "conversation_id": "conversations",
    "import_id": "statement_imports",
    "item_id": "basket_items",
    "order_id": "orders",
    "reminder_id": "contract_reminders",
    "setup_id": "card_setups",
    "task_id": "tasks",
    "upload_id": "uploads",
}
OTHER_TABLES_BY_ID_NAME = {
    "assignee_id": "users",
    "deal_id": "deals",
    "event_id": "task_events",
    "offer_id": "offers",
    "product_id": "products",
    "provider_id": "providers",
}


@dataclass(frozen=True)
class Route:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"


def list_route_contexts():
    """Return every HTTP route, including those that the OpenAPI file omits."""
    contexts = (context for router in ROUTERS for context in iter_route_contexts(router.routes))
    return [context for context in contexts if context.methods]


ROUTES = [
    Route(method, context.path_format)
    for context in list_route_contexts()
    for method in sorted(context.methods)
]
