from typing import Annotated

from pydantic import Field

from tuppence.deals.plans import UNLIMITED_DATA_GB

SpeedMbps = Annotated[int, Field(ge=1, le=10_000)]
DataGb = Annotated[int, Field(ge=1, le=UNLIMITED_DATA_GB)]
