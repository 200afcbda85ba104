from uuid import UUID

from tuppence.core.schemas import ApiModel


class UploadView(ApiModel):
    id: UUID
    file_name: str
    content_type: str
    size_bytes: int
    page_count: int


class UploadPageView(ApiModel):
    # A JPEG's address: signed, short-lived and relative to the API's.
    url: str
    aspect_ratio: float
