from uuid import UUID

from tuppence.core.schemas import ApiModel


class UploadView(ApiModel):
    id: UUID
    file_name: str
    content_type: str
    size_bytes: int
    page_count: int


class UploadPreview(ApiModel):
    upload: UploadView
    # Signed, short-lived and relative to the API's address.
    page_urls: list[str]
