"""Encrypts a refresh token under its refresh handle, which only the phone keeps."""

import hashlib
import secrets

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

HANDLE_BYTES = 32
KEY_BYTES = 32
NONCE_BYTES = 12
KEY_CONTEXT = b"sweepcade refresh token v1"


def generate_handle() -> str:
    return secrets.token_urlsafe(HANDLE_BYTES)


def hash_handle(handle: str) -> bytes:
    return hashlib.sha256(handle.encode()).digest()


def encrypt_token(refresh_token: str, handle: str) -> bytes:
    """Return the nonce followed by the ciphertext."""
    nonce = secrets.token_bytes(NONCE_BYTES)
    return nonce + derive_cipher(handle).encrypt(nonce, refresh_token.encode(), None)


def decrypt_token(encrypted_token: bytes, handle: str) -> str:
    nonce, ciphertext = encrypted_token[:NONCE_BYTES], encrypted_token[NONCE_BYTES:]
    return derive_cipher(handle).decrypt(nonce, ciphertext, None).decode()


def derive_cipher(handle: str) -> AESGCM:
    key_derivation = HKDF(SHA256(), length=KEY_BYTES, salt=None, info=KEY_CONTEXT)
    return AESGCM(key_derivation.derive(handle.encode()))
