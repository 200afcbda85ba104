from fastapi import APIRouter, Depends

from tuppence.console.action_router import router as action_router
from tuppence.console.provider_router import router as provider_router
from tuppence.console.task_router import router as task_router
from tuppence.users.dependencies import get_current_operator

router = APIRouter(prefix="/operator", dependencies=[Depends(get_current_operator)])
router.include_router(task_router)
router.include_router(action_router)
router.include_router(provider_router)
