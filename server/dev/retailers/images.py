"""Serves the product images, which all demo retailers share."""

from io import BytesIO
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Response
from fastapi.responses import FileResponse
from PIL import Image, ImageOps

from dev.retailers.definitions import DATA_DIRECTORY

IMAGE_DIRECTORY = DATA_DIRECTORY / "images"
IMAGE_PATHS = {path.name: path for path in IMAGE_DIRECTORY.glob("*.webp")}
CLOSE_UP_BORDER_PIXELS = 150
CACHE_HEADERS = {"Cache-Control": "public, max-age=86400"}

router = APIRouter(prefix="/images")


def get_image_path(file_name: str) -> Path:
    if file_name not in IMAGE_PATHS:
        raise HTTPException(404, f"no image has file_name {file_name!r}")
    return IMAGE_PATHS[file_name]


ImagePath = Annotated[Path, Depends(get_image_path)]


@router.get("/{file_name}")
def get_image(path: ImagePath) -> Response:
    return FileResponse(path, media_type="image/webp", headers=CACHE_HEADERS)


@router.get("/close-up/{file_name}")
def get_close_up_image(path: ImagePath) -> Response:
    output = BytesIO()
    with Image.open(path) as image:
        ImageOps.crop(image, CLOSE_UP_BORDER_PIXELS).save(output, "WEBP", quality=90)
    return Response(output.getvalue(), media_type="image/webp", headers=CACHE_HEADERS)
