import hmac
import os
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

KEY_BYTE_COUNT = 32
NONCE_BYTE_COUNT = 12


class JobKeys:
    """Keys derived from the bearer token, of which the database holds only a hash."""

    def __init__(self, token: str, job_id: UUID) -> None:
        derivation = HKDF(SHA256(), 2 * KEY_BYTE_COUNT, salt=job_id.bytes, info=b"twinleaf job")
        key_material = derivation.derive(token.encode())
        self._cipher = AESGCM(key_material[:KEY_BYTE_COUNT])
        self._hmac_key = key_material[KEY_BYTE_COUNT:]

    def sign_content(self, content: bytes) -> bytes:
        return hmac.digest(self._hmac_key, content, "sha256")

    def encrypt_result(self, payload: bytes) -> bytes:
        nonce = os.urandom(NONCE_BYTE_COUNT)
        return nonce + self._cipher.encrypt(nonce, payload, None)

    def decrypt_result(self, ciphertext: bytes) -> bytes:
        nonce = ciphertext[:NONCE_BYTE_COUNT]
        return self._cipher.decrypt(nonce, ciphertext[NONCE_BYTE_COUNT:], None)
