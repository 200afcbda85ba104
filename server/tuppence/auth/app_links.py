"""Universal Links and App Links, and the page shown when one opens in a browser instead."""

from typing import Any
from urllib.parse import quote

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from tuppence.core.templating import render_template
from tuppence.dependencies import AppRuntime

ANDROID_PACKAGE_NAME = "uk.co.tuppence.app"

router = APIRouter(include_in_schema=False)


@router.get("/app/{path:path}")
async def get_app_link_page(path: str, request: Request, runtime: AppRuntime) -> HTMLResponse:
    """Hand the link to the app. This consumes no token, because mail scanners open links."""
    base_url = runtime.settings.app_launch_url
    launch_url = base_url and f"{base_url}/{quote(path)}?{request.url.query}"
    return HTMLResponse(
        render_template("auth/templates/app_link.html", launch_url=launch_url),
        headers={"Cache-Control": "no-store", "Referrer-Policy": "no-referrer"},
    )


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
