import pytest

from tuppence.notifications.models import NotificationKind
from tuppence.notifications.service import notify_user


@pytest.fixture
def send_notification(runtime, user):
    def send_notification(kind="task_update", title="Brightline replied", body="Take a look."):
        with runtime.open_transaction() as session:
            notify_user(
                session, user.id, NotificationKind(kind), title=title, body=body, path="tasks/1"
            )

    return send_notification
