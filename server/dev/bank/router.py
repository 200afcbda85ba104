from fastapi import APIRouter

from dev.bank import accounts_api, pages, tokens

router = APIRouter()
router.include_router(pages.router)
router.include_router(tokens.router)
router.include_router(accounts_api.router)
