from datetime import timedelta

import pytest
import time_machine

from tests.support.records import record_queries
from tests.support.uploads import build_blank_pdf, build_image, build_locked_pdf, create_upload
from tests.support.users import create_user, sign_in
from tuppence.core.clock import get_now
from tuppence.uploads.service import attach_uploads
from tuppence.users.models import Role

MEGABYTE = 1024 * 1024


def post_file(client, content, file_name="bill.jpg"):
    return client.post("/uploads", files={"file": (file_name, content, "image/jpeg")})


def get_page_urls(client, upload):
    return [page["url"] for page in client.get(f"/uploads/{upload.id}/pages").json()]


def test_create_upload_judges_type_by_content(client):
    upload = post_file(client, build_blank_pdf(page_count=2), "bill.jpg").json()

    assert (upload["fileName"], upload["contentType"]) == ("bill.pdf", "application/pdf")
    assert upload["pageCount"] == 2


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: b"", "file_empty"),
        (lambda: b"<html>renamed</html>", "file_type_unsupported"),
        (lambda: build_image("GIF"), "file_type_unsupported"),
        (lambda: build_image().ljust(11 * MEGABYTE), "file_too_large"),
        (lambda: build_image().ljust(10 * MEGABYTE + 1), "file_too_large"),
        (lambda: build_image(size=(800, 800))[:2000], "file_corrupt"),
        (lambda: build_image("PNG")[:40], "file_corrupt"),
        (lambda: b"%PDF-1.7 truncated", "file_corrupt"),
        (build_locked_pdf, "file_locked"),
        (lambda: build_blank_pdf(page_count=31), "too_many_pages"),
        (lambda: build_image("PNG", size=(8001, 8000), mode="1"), "image_too_large"),
        (lambda: build_image("PNG", size=(14000, 14000), mode="1"), "image_too_large"),
    ],
)
def test_create_upload_names_cause_of_refusal(client, build_content, expected_code):
    assert post_file(client, build_content()).json()["code"] == expected_code


def test_create_upload_accepts_file_of_exactly_10_megabytes(client):
    assert post_file(client, build_image().ljust(10 * MEGABYTE)).status_code == 201


def test_create_upload_requires_session(anonymous_client):
    assert post_file(anonymous_client, build_image()).status_code == 401


def test_get_upload_content_forbids_sniffing_and_caching(client, session, user):
    upload = create_upload(session, user)

    response = client.get(f"/uploads/{upload.id}/content")

    assert response.content == upload.content
    assert response.headers["X-Content-Type-Options"] == "nosniff"
    assert response.headers["Cache-Control"] == "private, no-store"


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", "/pages"), ("GET", "/content"), ("DELETE", "")]
)
def test_upload_routes_return_404_to_another_user(other_client, session, user, method, suffix):
    upload = create_upload(session, user)

    assert other_client.request(method, f"/uploads/{upload.id}{suffix}").status_code == 404


@pytest.mark.parametrize(("is_attached", "expected_status"), [(True, 200), (False, 404)])
def test_get_upload_content_allows_operator_only_once_attached(
    app, session, user, is_attached, expected_status
):
    upload = create_upload(session, user)
    upload.is_attached = is_attached
    operator_client = sign_in(app, session, create_user(session, role=Role.OPERATOR))

    assert operator_client.get(f"/uploads/{upload.id}/content").status_code == expected_status


@pytest.mark.parametrize("build_content", [build_image, build_blank_pdf])
def test_list_upload_pages_gives_aspect_ratio(client, session, user, build_content):
    upload = create_upload(session, user, build_content())

    [page] = client.get(f"/uploads/{upload.id}/pages").json()

    assert page["aspectRatio"] == 2


def test_list_upload_pages_takes_three_queries(client, session, user, runtime):
    url = f"/uploads/{create_upload(session, user, build_blank_pdf(page_count=30)).id}/pages"

    with record_queries(runtime) as statements:
        pages = client.get(url).json()

    assert (len(pages), len(statements)) == (30, 3)


def test_page_url_takes_two_queries(client, session, user, runtime):
    [url] = get_page_urls(client, create_upload(session, user))

    with record_queries(runtime) as statements:
        client.get(url).raise_for_status()

    assert len(statements) == 2


def test_page_url_renders_pdf_page_without_session(client, anonymous_client, session, user):
    upload = create_upload(session, user, build_blank_pdf(page_count=2))

    response = anonymous_client.get(get_page_urls(client, upload)[1])

    assert response.headers["Content-Type"] == "image/jpeg"


def test_page_url_expires_after_10_minutes(client, session, user):
    [url] = get_page_urls(client, create_upload(session, user))

    with time_machine.travel(get_now() + timedelta(minutes=10)):
        assert client.get(url).status_code == 404


def test_page_url_signature_is_invalid_for_another_upload(client, session, user):
    upload, other_upload = create_upload(session, user), create_upload(session, user)
    [url] = get_page_urls(client, upload)

    assert client.get(url.replace(str(upload.id), str(other_upload.id))).status_code == 404


def test_page_url_returns_404_past_last_page(client, session, user):
    [url] = get_page_urls(client, create_upload(session, user, build_blank_pdf()))

    assert client.get(url.replace("/pages/0", "/pages/1")).status_code == 404


def test_delete_upload_removes_file(client, session, user):
    url = f"/uploads/{create_upload(session, user).id}"

    client.delete(url)

    assert client.get(f"{url}/content").status_code == 404


def test_delete_upload_refuses_attached_file(client, session, user):
    upload = create_upload(session, user)
    attach_uploads(session, user.id, [upload.id])
    session.commit()

    assert client.delete(f"/uploads/{upload.id}").json()["code"] == "upload_attached"
