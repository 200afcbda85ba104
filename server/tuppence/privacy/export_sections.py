"""The queries behind a data export. Each takes the bound parameter `user_id`."""

from typing import Any

from sqlalchemy import Label, Select, Uuid, bindparam, select
from sqlalchemy.sql.elements import KeyedColumnElement

from tuppence.alerts.models import Alert, IgnoredMerchant
from tuppence.assistant.models import Conversation, Message
from tuppence.auth.models import EmailLink, PhoneCode
from tuppence.banking.connections.models import BankConnection
from tuppence.banking.models import BankAccount, StatementImport, Transaction
from tuppence.basket.models import BasketItem, OfferFailure
from tuppence.bills.models import Bill
from tuppence.catalog.models import Offer, Product, Retailer
from tuppence.checkouts.models import Checkout, CheckoutApproval
from tuppence.core.database import Base
from tuppence.deals.models import ContractReminder
from tuppence.fees.models import CardSetup, FeeCharge, PaymentMethod
from tuppence.notifications.models import Notification, NotificationPreference
from tuppence.orders.models import Order
from tuppence.price_watches.models import PriceWatch
from tuppence.providers.models import Provider
from tuppence.store_picks.models import StorePick
from tuppence.tasks.models import Task, TaskEmail, TaskEvent, TaskOffer, TaskOutcome
from tuppence.taste.models import ProductFeedback, TasteProfile
from tuppence.uploads.models import Upload
from tuppence.users.models import Address, User, UserSession

Statement = Select[*tuple[Any, ...]]

USER_ID = bindparam("user_id", type_=Uuid)

# Credentials, internal keys and the operators' working state.
EXCLUDED_COLUMNS: dict[type[Base], set[str]] = {
    BankAccount: {"external_key"},
    BankConnection: {"consent_id", "encrypted_tokens", "nonce", "state_digest"},
    Bill: {"upload_ids"},
    Checkout: {"retailer_link"},
    CheckoutApproval: {"idempotency_key"},
    EmailLink: {"secret_hash"},
    Message: {"product_ids"},
    Notification: {"is_claimable", "path"},
    PaymentMethod: {"token"},
    PhoneCode: {"code_hash"},
    Task: {"queue_reason", "queued_at", "reply_token", "snooze_ends_at"},
    Upload: {"content"},
    User: {"auth_uid"},
    UserSession: {"token_digest"},
}
# A related record is exported as this column, instead of its id.
LABELS_BY_MODEL: dict[type[Base], Label[Any]] = {
    BankAccount: BankAccount.name.label("account"),
    Conversation: Conversation.title.label("chat"),
    Offer: Offer.price_pence.label("price_pence"),
    Product: Product.title.label("product"),
    Provider: Provider.name.label("company"),
    Retailer: Retailer.name.label("shop"),
    Task: Task.reference.label("task"),
    TaskEvent: TaskEvent.at.label("at"),
}


def _list_columns(model: type[Base]) -> list[KeyedColumnElement[Any]]:
    excluded_names = EXCLUDED_COLUMNS.get(model, set())
    return [
        column
        for column in model.__table__.columns
        if column.key not in excluded_names and not isinstance(column.type, Uuid)
    ]


def _select_rows(model: type[Base], *related_models: type[Base]) -> Statement:
    labels = [LABELS_BY_MODEL[related_model] for related_model in related_models]
    statement: Statement = select(*labels, *_list_columns(model)).select_from(model)
    for related_model in related_models:
        statement = statement.outerjoin(related_model)
    return statement


def _select_owned(model: type[Base], *related_models: type[Base]) -> Statement:
    return _select_rows(model, *related_models).where(model.__table__.c.user_id == USER_ID)


def _select_timeline(model: type[Base], *related_models: type[Base]) -> Statement:
    return (
        _select_rows(model, *related_models, Task)
        .where(Task.user_id == USER_ID, ~TaskEvent.is_internal)
        .order_by(Task.created_at, TaskEvent.sequence_number)
    )


STATEMENTS_BY_SECTION: dict[str, Statement] = {
    "account": _select_rows(User).where(User.id == USER_ID),
    "addresses": _select_owned(Address),
    "sign_ins": _select_owned(UserSession),
    "sign_in_links": _select_rows(EmailLink).where(
        EmailLink.email == User.email, User.id == USER_ID
    ),
    "sign_in_codes": _select_rows(PhoneCode).where(
        PhoneCode.phone == User.phone, User.id == USER_ID
    ),
    "taste": _select_owned(TasteProfile),
    "likes_and_dislikes": _select_owned(ProductFeedback, Product),
    "friday_picks": _select_owned(StorePick, Product).order_by(
        StorePick.week_start, StorePick.position
    ),
    "price_alerts": _select_owned(PriceWatch, Product),
    "chats": _select_owned(Conversation).order_by(Conversation.created_at),
    "chat_messages": _select_rows(Message, Conversation)
    .where(Conversation.user_id == USER_ID)
    .order_by(Conversation.created_at, Message.sent_at),
    "basket": _select_owned(BasketItem, Offer, Product, Retailer),
    "items_you_could_not_buy": _select_owned(OfferFailure, Offer, Product, Retailer),
    "basket_approvals": _select_owned(CheckoutApproval).order_by(CheckoutApproval.created_at),
    "checkouts": _select_owned(Checkout, Retailer).order_by(Checkout.created_at),
    "orders": _select_owned(Order, Retailer).order_by(Order.placed_at),
    "tasks": _select_owned(Task, Provider).order_by(Task.created_at),
    "task_history": _select_timeline(TaskEvent),
    "task_emails": _select_timeline(TaskEmail, TaskEvent),
    "task_offers": _select_timeline(TaskOffer, TaskEvent),
    "task_results": _select_rows(TaskOutcome, Task).where(Task.user_id == USER_ID),
    "task_evidence": select(Task.reference.label("task"), Upload.file_name)
    .join(Task.attachments)
    .where(Task.user_id == USER_ID),
    "files": _select_owned(Upload).order_by(Upload.created_at, Upload.id),
    "bills": _select_owned(Bill, Provider),
    "contract_reminders": _select_owned(ContractReminder, Provider),
    "companies_you_added": select(Provider.name, Provider.sector).where(
        Provider.suggested_by_id == USER_ID
    ),
    "bank_connections": _select_owned(BankConnection),
    "bank_accounts": _select_owned(BankAccount),
    "statements": _select_owned(StatementImport, BankAccount),
    "transactions": _select_rows(Transaction, BankAccount)
    .where(BankAccount.user_id == USER_ID)
    .order_by(Transaction.date),
    "alerts": _select_owned(Alert, BankAccount).order_by(Alert.occurred_at),
    "ignored_merchants": _select_owned(IgnoredMerchant),
    "payment_method": _select_owned(PaymentMethod),
    "card_setups": _select_owned(CardSetup),
    "fees": _select_owned(FeeCharge).order_by(FeeCharge.created_at),
    "notifications": _select_owned(Notification).order_by(Notification.created_at),
    "notification_choices": _select_owned(NotificationPreference),
}
