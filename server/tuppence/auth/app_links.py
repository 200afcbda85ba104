"""Universal Links and App Links, and the page shown when one opens in a browser instead."""

from typing import Any
from urllib.parse import quote, urlsplit

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from tuppence.core.templating import render_template
from tuppence.dependencies import AppRuntime
from tuppence.settings import Settings

ANDROID_PACKAGE_NAME = "uk.co.tuppence.app"

router = APIRouter(include_in_schema=False)


def build_launch_url(path: str, request: Request, settings: Settings) -> str | None:
    """Return a URL that opens `path` in the app from a browser. An iPhone release has none."""
    path_and_query = quote(path) + (f"?{request.url.query}" if request.url.query else "")
    if settings.app_launch_url:
        return f"{settings.app_launch_url}/{path_and_query}"
    if "Android" in request.headers.get("User-Agent", ""):
        # Unlike a custom scheme, an intent that names the package can open no other app.
        host = urlsplit(settings.public_url).netloc
        intent = f"Intent;scheme=https;package={ANDROID_PACKAGE_NAME};end"
        return f"intent://{host}/app/{path_and_query}#{intent}"
    return None


def render_app_link_page(
    template_name: str, path: str, request: Request, settings: Settings
) -> HTMLResponse:
    return HTMLResponse(
        render_template(template_name, launch_url=build_launch_url(path, request, settings)),
        headers={"Cache-Control": "no-store", "Referrer-Policy": "no-referrer"},
    )


@router.get("/app/{path:path}")
async def get_app_link_page(path: str, request: Request, runtime: AppRuntime) -> HTMLResponse:
    """Hand the link to the app. This consumes no token, because mail scanners open links."""
    return render_app_link_page("auth/templates/app_link.html", path, request, runtime.settings)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(runtime: AppRuntime) -> dict[str, Any]:
    app_id = runtime.settings.ios_app_id
    details = [{"appIDs": [app_id], "components": [{"/": "/app/*"}]}] if app_id else []
    return {"applinks": {"details": details}}


@router.get("/.well-known/assetlinks.json")
async def get_android_association(runtime: AppRuntime) -> list[dict[str, Any]]:
    target = {
        "namespace": "android_app",
        "package_name": ANDROID_PACKAGE_NAME,
        "sha256_cert_fingerprints": runtime.settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
