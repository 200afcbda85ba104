"""Encrypts bank tokens with a key derived from SECRET_KEY."""

import json
from base64 import urlsafe_b64encode
from dataclasses import asdict

from cryptography.fernet import Fernet, InvalidToken
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from tuppence.banking.provider import BankTokens
from tuppence.settings import Settings


def encrypt_tokens(settings: Settings, tokens: BankTokens) -> bytes:
    return _create_cipher(settings).encrypt(json.dumps(asdict(tokens)).encode())


def decrypt_tokens(settings: Settings, ciphertext: bytes | None) -> BankTokens | None:
    """Return None if there is no `ciphertext`, or if SECRET_KEY has changed."""
    try:
        return BankTokens(**json.loads(_create_cipher(settings).decrypt(ciphertext or b"")))
    except InvalidToken:
        return None


def _create_cipher(settings: Settings) -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"tuppence bank tokens")
    key = derivation.derive(settings.secret_key.get_secret_value().encode())
    return Fernet(urlsafe_b64encode(key))
