"""Entry of the demo third-party sites: `uvicorn dev.sites:app`."""

from fastapi import FastAPI

from dev.bank.router import router as bank_router
from dev.fee_gateway.router import router as fee_gateway_router
from dev.retailers.router import router as retailers_router

app = FastAPI(openapi_url=None)
app.include_router(fee_gateway_router, prefix="/fee-gateway")
app.include_router(bank_router, prefix="/bank")
# Last, because its paths start with any retailer's slug.
app.include_router(retailers_router)
