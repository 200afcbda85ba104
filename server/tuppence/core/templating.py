"""Renders the Jinja templates that ship in each feature's `templates` directory."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from tuppence.core.money import format_pence

_environment = Environment(
    loader=PackageLoader("tuppence", package_path="."),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.filters["pounds"] = format_pence


def render_template(template_path: str, **context: object) -> str:
    """Render `template_path`, which is relative to the package. HTML templates escape values."""
    return _environment.get_template(template_path).render(context)
