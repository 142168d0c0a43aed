import re
from datetime import datetime

import asyncpg

from app.clock import Clock
from app.schemas.credits import ProductId
from app.services.billing.periods import get_period_start
from app.services.billing.verifier import StorePurchase

TOKEN_PATTERN = re.compile(r"dev:(pro_monthly|pro_yearly):.+")
MONTH_COUNTS = {ProductId.PRO_MONTHLY: 1, ProductId.PRO_YEARLY: 12}


class DevVerifier:
    """Accepts FakeBilling's tokens: bought at their first verification, and never renewed."""

    def __init__(self, database_url: str, clock: Clock) -> None:
        self._database_url = database_url
        self._clock = clock
        self._purchase_times: dict[str, datetime] = {}

    async def verify_purchase(self, purchase_token: str) -> StorePurchase | None:
        match = TOKEN_PATTERN.fullmatch(purchase_token)
        if match is None:
            return None
        if purchase_token not in self._purchase_times:
            stored_time = await self._read_purchase_time(purchase_token)
            self._purchase_times.setdefault(purchase_token, stored_time or self._clock())
        product_id = ProductId(match[1])
        purchased_at = self._purchase_times[purchase_token]
        expires_at = get_period_start(purchased_at, MONTH_COUNTS[product_id])
        return StorePurchase(product_id, purchased_at, expires_at)

    async def _read_purchase_time(self, purchase_token: str) -> datetime | None:
        """Recall a purchase that was made before a restart, or through another replica."""
        connection = await asyncpg.connect(self._database_url)
        try:
            purchased_at: datetime | None = await connection.fetchval(
                "SELECT purchased_at FROM entitlement WHERE purchase_token = $1", purchase_token
            )
        finally:
            await connection.close()
        return purchased_at
