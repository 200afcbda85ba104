"""Short-lived signed links to an upload's page images, for clients that cannot send a header."""

import hmac
from datetime import timedelta
from uuid import UUID

from tuppence.core.clock import get_now
from tuppence.core.errors import NotFoundError
from tuppence.settings import Settings
from tuppence.uploads.models import Upload

LINK_LIFETIME = timedelta(minutes=10)


def build_page_urls(settings: Settings, upload: Upload) -> list[str]:
    """Return one URL for each page, relative to the API's address."""
    expires = int((get_now() + LINK_LIFETIME).timestamp())
    query = f"expires={expires}&signature={_compute_signature(settings, upload.id, expires)}"
    return [f"/uploads/{upload.id}/pages/{index}?{query}" for index in range(upload.page_count)]


def verify_signature(settings: Settings, upload_id: UUID, expires: int, signature: str) -> None:
    expected = _compute_signature(settings, upload_id, expires)
    is_authentic = hmac.compare_digest(signature.encode(), expected.encode())
    if not is_authentic or expires <= get_now().timestamp():
        raise NotFoundError("Upload", upload_id)


def _compute_signature(settings: Settings, upload_id: UUID, expires: int) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"upload pages {upload_id} {expires}".encode(), "sha256").hex()
