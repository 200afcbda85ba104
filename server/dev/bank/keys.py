"""Signing keys, generated on first use into an ignored directory that every process shares."""

from contextlib import suppress
from functools import cache
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Literal

from joserfc.jwk import RSAKey

KEY_DIRECTORY = Path(__file__).parent / ".keys"


@cache
def load_signing_key(owner: Literal["bank", "client"]) -> RSAKey:
    path = KEY_DIRECTORY / f"{owner}.pem"
    if not path.exists():
        KEY_DIRECTORY.mkdir(exist_ok=True)
        # Linking is atomic, so processes that start together agree on one complete key.
        with NamedTemporaryFile(dir=KEY_DIRECTORY, buffering=0) as file, suppress(FileExistsError):
            file.write(RSAKey.generate_key(2048).as_pem(private=True))
            path.hardlink_to(file.name)
    return RSAKey.import_key(path.read_bytes(), {"kid": owner})
