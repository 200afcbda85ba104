from io import BytesIO
from pathlib import Path

import numpy as np
from PIL import Image, ImageOps

from tuppence.uploads.pdfs import open_pdf, render_pdf_page

SAMPLE_BILL_PATH = Path(__file__).parents[3] / "dev" / "samples" / "january-bill.pdf"
BACKGROUND_COLOR = (86, 74, 64)


def build_photo(pdf_content, *, size=(1500, 2000), angle=0.0, shadow_strength=0.0):
    """Return a JPEG of the first page on a dark surface, with a shadow and sensor noise."""
    with open_pdf(pdf_content) as document:
        page = render_pdf_page(document[0], size[0] * size[1])
    page = ImageOps.expand(page, page.width // 12, BACKGROUND_COLOR)
    page = page.rotate(angle, Image.Resampling.BILINEAR, expand=True, fillcolor=BACKGROUND_COLOR)
    pixels = np.asarray(ImageOps.pad(page, size, color=BACKGROUND_COLOR), dtype=np.float32)
    lighting = np.linspace(0.96, 0.96 - shadow_strength, size[0], dtype=np.float32)[:, None]
    noise = 3 * np.random.default_rng(0).standard_normal((size[1], size[0], 1), dtype=np.float32)
    output = BytesIO()
    Image.fromarray((pixels * lighting + noise).clip(0, 255).astype(np.uint8)).save(output, "JPEG")
    return output.getvalue()
