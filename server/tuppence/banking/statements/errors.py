from enum import StrEnum


class StatementErrorCode(StrEnum):
    NOT_CSV = "statement_not_csv"
    EMPTY = "statement_empty"
    TOO_LONG = "statement_too_long"
    NOT_GBP = "statement_not_gbp"
    MALFORMED_ROW = "statement_malformed_row"
    INVALID_DATE = "statement_invalid_date"
    INVALID_AMOUNT = "statement_invalid_amount"
    AMBIGUOUS_COLUMNS = "statement_ambiguous_columns"
    AMBIGUOUS_DATES = "statement_ambiguous_dates"
    AMBIGUOUS_SIGNS = "statement_ambiguous_signs"


class StatementError(ValueError):
    def __init__(
        self, code: StatementErrorCode, detail: str, line_number: int | None = None
    ) -> None:
        super().__init__(f"line {line_number}: {detail}" if line_number else detail)
        self.code = code
        self.line_number = line_number
