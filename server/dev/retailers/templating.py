"""Renders the demo retailers' pages and feeds. Every value is escaped."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from tuppence.core.money import format_pence

_environment = Environment(
    loader=PackageLoader("dev.retailers"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def format_decimal_pounds(amount_pence: int) -> str:
    """Format 123456 as "1234.56"."""
    return f"{amount_pence // 100}.{amount_pence % 100:02d}"


_environment.filters.update(pounds=format_pence, decimal_pounds=format_decimal_pounds)


def render_template(template_name: str, **context: object) -> str:
    return _environment.get_template(template_name).render(context)


def render_page(template_name: str, *, status_code: int = 200, **context: object) -> HTMLResponse:
    return HTMLResponse(render_template(template_name, **context), status_code)
