from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from app.schemas.credits import ProductId


@dataclass(frozen=True)
class StorePurchase:
    """What the store knows about a purchase token. Instants are in UTC."""

    product_id: ProductId
    # The start of the uninterrupted subscription: renewals keep it, a lapse resets it.
    purchased_at: datetime
    # The end of the paid time, without any grace period.
    expires_at: datetime
    is_in_grace: bool = False
    is_revoked: bool = False


class VerifierUnavailableError(Exception):
    """The store gave no answer, so the token is neither valid nor invalid."""


class PurchaseVerifier(Protocol):
    async def verify_purchase(self, purchase_token: str) -> StorePurchase | None:
        """Return None for a token that the store rejects.

        The caller holds a row lock, so an implementation must time out within seconds, and raise
        VerifierUnavailableError when it does.
        """


class RejectingVerifier:
    """The verifier of a deployment that is connected to no store."""

    async def verify_purchase(self, purchase_token: str) -> StorePurchase | None:
        return None
