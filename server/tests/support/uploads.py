from io import BytesIO

from PIL import Image

from tuppence.uploads.files import sanitize_file
from tuppence.uploads.service import store_upload


def build_image(image_format="JPEG", *, size=(40, 20), mode="RGB", color=0, **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def build_blank_pdf(page_count=1):
    other_pages = [Image.new("L", (40, 20), 255) for _ in range(page_count - 1)]
    return build_image("PDF", mode="L", color=255, save_all=True, append_images=other_pages)


def build_locked_pdf():
    """The password hashes match no password, including the empty one."""
    password_hash = b"<" + b"00" * 32 + b">"
    encryption = b"/Encrypt <</Filter /Standard /V 1 /R 2 /P -1 /O %b /U %b>> /Root"
    return build_blank_pdf().replace(b"/Root", encryption % (password_hash, password_hash))


def create_upload(session, user, content=None, file_name="photo.jpg"):
    upload = store_upload(session, user.id, sanitize_file(file_name, content or build_image()))
    session.commit()
    return upload
