from enum import StrEnum


class TaskType(StrEnum):
    BILL = "bill"
    CANCELLATION = "cancellation"
    DISPUTE = "dispute"


class TaskStatus(StrEnum):
    DRAFT = "draft"
    AWAITING_APPROVAL = "awaiting_approval"
    IN_PROGRESS = "in_progress"
    NEEDS_DECISION = "needs_decision"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    CANCELLED = "cancelled"


UNAPPROVED_STATUSES = (TaskStatus.DRAFT, TaskStatus.AWAITING_APPROVAL)
ACTIVE_STATUSES = (TaskStatus.IN_PROGRESS, TaskStatus.NEEDS_DECISION)
CLOSED_STATUSES = (TaskStatus.SUCCEEDED, TaskStatus.FAILED, TaskStatus.CANCELLED)


class DisputeReason(StrEnum):
    MISSING_DELIVERY = "missing_delivery"
    DAMAGED_ITEM = "damaged_item"
    FAULTY_ITEM = "faulty_item"
    NOT_AS_DESCRIBED = "not_as_described"
    WRONG_CHARGE = "wrong_charge"
    DUPLICATE_CHARGE = "duplicate_charge"
    CHARGED_AFTER_CANCELLATION = "charged_after_cancellation"
    ENERGY_BACK_BILLING = "energy_back_billing"
    MID_CONTRACT_RISE = "mid_contract_rise"


GOODS_REASONS = (
    DisputeReason.MISSING_DELIVERY,
    DisputeReason.DAMAGED_ITEM,
    DisputeReason.FAULTY_ITEM,
    DisputeReason.NOT_AS_DESCRIBED,
)


class Remedy(StrEnum):
    REFUND = "refund"
    REPLACEMENT = "replacement"


class CostPeriod(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class EventKind(StrEnum):
    MESSAGE_SENT = "message_sent"
    REPLY = "reply"
    OFFER = "offer"
    DECISION_REQUEST = "decision_request"
    NOTE = "note"
    OUTCOME = "outcome"
    CALL = "call"
    # The user approved the task, or responded to a request.
    USER_ACTION = "user_action"


class Decision(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    SUPERSEDED = "superseded"
    EXPIRED = "expired"


class DecisionKind(StrEnum):
    OFFER = "offer"
    ESCALATION = "escalation"
    OPERATOR_REQUEST = "operator_request"
    OPERATOR_QUESTION = "operator_question"
    PROVIDER_QUESTION = "provider_question"
    # The provider deals only with the account holder, so the user sends the letter.
    ACCOUNT_HOLDER = "account_holder"


QUESTION_KINDS = (DecisionKind.OPERATOR_QUESTION, DecisionKind.PROVIDER_QUESTION)


class OfferKind(StrEnum):
    LOWER_PRICE = "lower_price"
    REFUND = "refund"
    VOUCHER = "voucher"
    REPLACEMENT = "replacement"
    EXIT_FEE = "exit_fee"


class OutcomeKind(StrEnum):
    LOWER_PRICE = "lower_price"
    REFUND = "refund"
    VOUCHER = "voucher"
    REPLACEMENT = "replacement"
    CANCELLATION = "cancellation"


class LetterKind(StrEnum):
    CLAIM = "claim"
    CANCELLATION = "cancellation"
    NEGOTIATION = "negotiation"
    FOLLOW_UP = "follow_up"
    ACCEPTANCE = "acceptance"
    COUNTER_REQUEST = "counter_request"
    ANSWER = "answer"
    ESCALATION = "escalation"
    WITHDRAWAL = "withdrawal"
    OPERATOR = "operator"


class EmailStatus(StrEnum):
    # The provider has no contact address yet.
    HELD = "held"
    QUEUED = "queued"
    # At least one attempt has started, so the provider may have the letter.
    SENDING = "sending"
    SENT = "sent"
    DISCARDED = "discarded"
    RECEIVED = "received"


class QueueReason(StrEnum):
    NO_CONTACT_ADDRESS = "no_contact_address"
    UNCHECKED_PROVIDER = "unchecked_provider"
    SEND_FAILED = "send_failed"
    BOUNCED = "bounced"
    UNVERIFIED_SENDER = "unverified_sender"
    UNCLEAR_REPLY = "unclear_reply"
    OUTCOME_MISMATCH = "outcome_mismatch"
    REFUSED = "refused"
    PHONE_CALL_NEEDED = "phone_call_needed"
    NO_REPLY = "no_reply"
    OFFER_REJECTED = "offer_rejected"
    OFFER_EXPIRED = "offer_expired"
    CUSTOMER_RESPONDED = "customer_responded"
    REQUEST_WITHDRAWN = "request_withdrawn"
    ESCALATION_APPROVED = "escalation_approved"
    OUTCOME_CONTESTED = "outcome_contested"
