import pytest
import time_machine
from sqlalchemy import select

from tests.support.uploads import create_upload
from tests.support.users import create_user
from tuppence.core.clock import get_now
from tuppence.core.errors import NotFoundError
from tuppence.uploads.models import Upload
from tuppence.uploads.service import RETENTION_PERIOD, attach_uploads, delete_expired_uploads


def test_attach_uploads_keeps_order_and_drops_duplicates(session, user):
    first, second = create_upload(session, user), create_upload(session, user)

    assert attach_uploads(session, user.id, [second.id, first.id, second.id]) == [second, first]


def test_attach_uploads_refuses_upload_of_another_user(session, user):
    upload = create_upload(session, create_user(session))

    with pytest.raises(NotFoundError):
        attach_uploads(session, user.id, [upload.id])


def test_delete_expired_uploads_keeps_attached_and_recent_uploads(session, user):
    create_upload(session, user)
    attached = create_upload(session, user)
    attach_uploads(session, user.id, [attached.id])

    with time_machine.travel(get_now() + RETENTION_PERIOD):
        recent = create_upload(session, user)
        delete_expired_uploads(session)

    assert set(session.scalars(select(Upload))) == {attached, recent}
