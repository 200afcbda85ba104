from fastapi import APIRouter

from dev.retailers import checkout, images, shopify, storefront, woocommerce
from dev.retailers.ucp.router import router as ucp_router

router = APIRouter()
# First, because the other routes would take "images" for a retailer's slug.
router.include_router(images.router)
router.include_router(storefront.router)
router.include_router(checkout.router)
router.include_router(shopify.router)
router.include_router(woocommerce.router)
router.include_router(ucp_router)
