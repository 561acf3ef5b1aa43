"""Jinja templates of pages and emails. HTML templates escape every value."""

from typing import Any

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

environment = Environment(
    loader=PackageLoader("cutshot"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, **values: Any) -> str:
    return environment.get_template(template_name).render(values)
