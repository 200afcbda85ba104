"""Response bodies. Only the fields in use are declared, since banks deviate from the schema."""

from datetime import datetime
from decimal import Decimal
from typing import Generic, Literal, TypeVar

from pydantic import AliasChoices, AliasPath, BaseModel, ConfigDict, Field, ValidationError
from pydantic.alias_generators import to_pascal

from tuppence.banking.provider import BankError

ModelT = TypeVar("ModelT", bound=BaseModel)


class TokenBody(BaseModel):
    access_token: str = Field(pattern=r"^[!-~]+$")
    refresh_token: str | None = None
    id_token: str | None = None


class PascalCaseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_pascal, str_strip_whitespace=True, coerce_numbers_to_str=True
    )


class ErrorItem(PascalCaseModel):
    error_code: str


class ErrorBody(PascalCaseModel):
    errors: list[ErrorItem] = Field(default_factory=list)
    oauth_error: str | None = Field(None, validation_alias="error")


class ConsentBody(BaseModel):
    id: str = Field(validation_alias=AliasPath("Data", "ConsentId"))
    status: str = Field(validation_alias=AliasPath("Data", "Status"))


class AccountItem(PascalCaseModel):
    account_id: str
    status: str | None = None
    currency: str | None = None
    nickname: str | None = None
    description: str | None = None
    number: str | None = Field(None, validation_alias=AliasPath("Account", 0, "Identification"))
    roll_number: str | None = Field(
        None, validation_alias=AliasPath("Account", 0, "SecondaryIdentification")
    )


class TransactionItem(PascalCaseModel):
    model_config = ConfigDict(frozen=True)

    transaction_id: str | None = None
    status: str
    booking_date_time: datetime
    credit_debit_indicator: Literal["Credit", "Debit"]
    amount: Decimal = Field(validation_alias=AliasPath("Amount", "Amount"), ge=0, lt=10**13)
    currency: str = Field(validation_alias=AliasPath("Amount", "Currency"))
    transaction_information: str | None = None
    merchant_name: str | None = Field(
        None, validation_alias=AliasPath("MerchantDetails", "MerchantName")
    )
    creditor_name: str | None = Field(None, validation_alias=AliasPath("CreditorAccount", "Name"))


class PageBody(BaseModel, Generic[ModelT]):
    # Required, so that another kind of body is not read as an empty page.
    data: dict[str, object] = Field(validation_alias="Data")
    items: list[ModelT] | None = Field(
        None,
        validation_alias=AliasChoices(
            AliasPath("Data", "Account"), AliasPath("Data", "Transaction")
        ),
    )
    next_url: str | None = Field(None, validation_alias=AliasPath("Links", "Next"))


def parse_body(model: type[ModelT], content: bytes) -> ModelT:
    try:
        return model.model_validate_json(content)
    except ValidationError as error:
        issue = error.errors()[0]
        raise BankError(f"invalid {model.__name__} at {issue['loc']}: {issue['type']}") from None


def parse_error_codes(content: bytes) -> set[str]:
    """Return the Open Banking and OAuth codes in an error response, which can have no body."""
    try:
        body = ErrorBody.model_validate_json(content)
    except ValidationError:
        return set()
    return {body.oauth_error} if body.oauth_error else {item.error_code for item in body.errors}
