"""Other customers' tasks, each of which needs an operator for a different reason."""

from datetime import timedelta
from io import BytesIO

from PIL import Image
from sqlalchemy.orm import Session

from dev.retailers.definitions import HARBOUR_HOME
from dev.retailers.images import IMAGE_DIRECTORY
from dev.seed.accounts import create_account
from dev.seed.orders import create_past_order, deliver_order
from dev.seed.payment_method import seed_payment_method
from dev.seed.task_steps import add_follow_up, add_queued_reply, backdate_task, start_task
from dev.seed.tasks import BACK_BILLING_FIELDS
from tuppence.providers.models import Provider, Sector
from tuppence.tasks.enums import DisputeReason, QueueReason, TaskType
from tuppence.tasks.follow_ups import MAX_FOLLOW_UP_COUNT
from tuppence.tasks.models import Task
from tuppence.uploads.files import sanitize_file
from tuppence.uploads.models import Upload
from tuppence.uploads.service import store_upload
from tuppence.users.addresses import get_default_address
from tuppence.users.models import User


def seed_operator_queue(session: Session) -> None:
    for name, seed_task, task_age, queue_age in (
        ("Priya Nair", seed_unverified_reply, timedelta(days=1), timedelta(hours=2)),
        ("Tom Okafor", seed_phone_call_request, timedelta(days=2), timedelta(hours=5)),
        ("Imogen Clarke", seed_held_letter, timedelta(hours=9), timedelta(hours=9)),
        ("Megan Hughes", seed_unclear_reply, timedelta(days=4), timedelta(hours=26)),
        ("Callum Reid", seed_bounce, timedelta(hours=30), timedelta(hours=30)),
        ("Aisha Rahman", seed_unanswered_claim, timedelta(days=24), timedelta(days=3)),
    ):
        user = create_account(session, f"{name.lower().replace(' ', '.')}@example.com")
        user.name = get_default_address(session, user.id).recipient_name = name
        seed_payment_method(session, user)
        backdate_task(session, seed_task(session, user), task_age, queue_age)


def build_damaged_item_fields(session: Session, user: User) -> dict[str, object]:
    """Create a delivered order and a photo, and return the fields of a £30 claim about them."""
    order = create_past_order(session, user, HARBOUR_HOME, ["Kiln stoneware vase"], age_days=5)
    deliver_order(session, order)
    return {
        "order_id": order.id,
        "dispute_reason": DisputeReason.DAMAGED_ITEM,
        "claimed_pence": 3000,
        "description": "The vase arrived with a chip in the rim.",
        "upload_ids": [_create_photo(session, user).id],
    }


def seed_dispute_in_progress(session: Session, user: User) -> Task:
    return start_task(session, user, TaskType.DISPUTE, **build_damaged_item_fields(session, user))


def seed_unverified_reply(session: Session, user: User) -> Task:
    task = seed_dispute_in_progress(session, user)
    text = "We’re sorry the vase arrived chipped. We have refunded £30.00 to the original card."
    add_queued_reply(session, task, text, QueueReason.UNVERIFIED_SENDER)
    task.emails[-1].amount_pence = task.claimed_pence
    return task


def seed_phone_call_request(session: Session, user: User) -> Task:
    task = start_task(session, user, TaskType.CANCELLATION, "pulse-fitness")
    text = "We can’t cancel a membership by email. Please call the club between 9am and 5pm."
    add_queued_reply(session, task, text, QueueReason.PHONE_CALL_NEEDED)
    return task


def seed_unclear_reply(session: Session, user: User) -> Task:
    task = start_task(session, user, TaskType.BILL, "kestrel-mobile")
    text = "There may be some movement on this at the next review, depending on usage."
    add_queued_reply(session, task, text, QueueReason.UNCLEAR_REPLY)
    return task


def seed_bounce(session: Session, user: User) -> Task:
    fields = {"dispute_reason": DisputeReason.DUPLICATE_CHARGE, "claimed_pence": 999}
    task = start_task(session, user, TaskType.DISPUTE, "reelhouse", **fields)
    text = "Your message could not be delivered. 552 5.2.2 Mailbox full."
    add_queued_reply(session, task, text, QueueReason.BOUNCED)
    return task


def seed_unanswered_claim(session: Session, user: User) -> Task:
    task = start_task(session, user, TaskType.DISPUTE, "westmere-energy", **BACK_BILLING_FIELDS)
    for _ in range(MAX_FOLLOW_UP_COUNT + 1):
        add_follow_up(session, task)
    return task


def seed_held_letter(session: Session, user: User) -> Task:
    provider = Provider(name="Clifton Climbing Centre", sector=Sector.GYM, suggested_by_id=user.id)
    session.add(provider)
    session.flush()
    fields = {"provider_id": provider.id, "account_number": "CC-1187", "cost_pence": 3800}
    return start_task(session, user, TaskType.CANCELLATION, **fields)


def _create_photo(session: Session, user: User) -> Upload:
    buffer = BytesIO()
    with Image.open(IMAGE_DIRECTORY / "vase-rustic.webp") as image:
        image.convert("RGB").save(buffer, "JPEG")
    return store_upload(session, user.id, sanitize_file("chipped-vase.jpg", buffer.getvalue()))
