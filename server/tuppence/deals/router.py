from fastapi import APIRouter

from tuppence.deals import models  # noqa: F401

router = APIRouter()
