"""Rewrites a list of transfers from a source to a target, as Wise exports, as a statement."""

from tuppence.banking.statements.columns import Columns, normalize_headings

COLUMNS = Columns(date=0, descriptions=[1], amount=2, fee=3, currency=4, status=5)
COLUMN_COUNT = 6
MARKERS_BY_DIRECTION = {"OUT": "DR", "IN": "CR"}
REQUIRED_NAMES = {
    *("createdon", "status", "direction"),
    *("sourcename", "sourceamount", "sourcecurrency"),
    *("targetname", "targetamount", "targetcurrency"),
}


def is_transfer_header(headings: list[str]) -> bool:
    return REQUIRED_NAMES.issubset(normalize_headings(headings))


def convert_transfer(transfer: dict[str, str]) -> list[str]:
    """Return cells in the order of COLUMNS. The keys of `transfer` are normalized headings."""
    direction, status = transfer["direction"].upper(), transfer["status"]
    is_conversion = direction == "NEUTRAL"
    if is_conversion:
        direction = "OUT" if transfer["sourcecurrency"].upper() == "GBP" else "IN"
    # No other row shows the money of a refunded transfer coming back.
    if direction == "OUT" and status.upper() == "REFUNDED":
        status = "REVERTED"

    side, other_side = ("source", "target") if direction == "OUT" else ("target", "source")
    name = "Currency conversion" if is_conversion else transfer[f"{other_side}name"]
    amount = transfer[f"{side}amount"]
    return [
        transfer["createdon"],
        name or transfer.get("id", ""),
        # An unknown direction makes the amount unreadable, which is reported with its line.
        amount and f"{amount} {MARKERS_BY_DIRECTION.get(direction, '?')}",
        # The source paid its amount plus the fee. The target's amount is what it received.
        transfer.get("sourcefeeamount", "") if direction == "OUT" else "",
        transfer[f"{side}currency"],
        status,
    ]
