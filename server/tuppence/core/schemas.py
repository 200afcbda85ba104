"""The base class and shared field types of request and response bodies."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from tuppence.core.money import MAX_AMOUNT_PENCE

Pence = Annotated[int, Field(ge=0, le=MAX_AMOUNT_PENCE)]
# One line without control characters, so it is safe in a mail header.
ShortText = Annotated[
    str, Field(min_length=1, max_length=100, pattern=r"^[^\x00-\x1f\x7f-\x9f\u2028\u2029]*$")
]
LongText = Annotated[str, Field(min_length=1, max_length=2000)]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
    )


class ErrorBody(ApiModel):
    code: str
    detail: str
