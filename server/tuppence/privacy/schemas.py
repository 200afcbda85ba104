from tuppence.core.schemas import ApiModel


class DeletionPreview(ApiModel):
    """What deleting the account would cancel or settle."""

    active_task_count: int
    bank_connection_count: int
    # At most one of these two is above zero.
    fee_due_pence: int
    refund_due_pence: int
