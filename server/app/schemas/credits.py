from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from app.schemas.base import ApiModel


class ProductId(StrEnum):
    PRO_MONTHLY = "pro_monthly"
    PRO_YEARLY = "pro_yearly"


class Plan(StrEnum):
    FREE = "free"
    PRO_MONTHLY = "pro_monthly"
    PRO_YEARLY = "pro_yearly"


class EntitlementState(StrEnum):
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"
    REVOKED = "revoked"


class LedgerReason(StrEnum):
    GRANT_FREE = "grant_free"
    GRANT_MONTHLY = "grant_monthly"
    CHARGE = "charge"
    REFUND = "refund"


class DeviceRequest(ApiModel):
    device_id: UUID


class DeviceToken(ApiModel):
    token: str
    """The bearer token of every other call. It is returned once and cannot be recovered."""


class PurchaseRequest(ApiModel):
    purchase_token: str = Field(min_length=1, max_length=2048, pattern=r"^[!-~]+$")
    product_id: ProductId
    """What the app believes it bought. The store's answer decides the plan."""


class CreditState(ApiModel):
    device_id: UUID
    plan: Plan
    free_remaining: int
    """The balance under the free plan. 0 under Pro; the unspent part returns after a lapse."""
    monthly_remaining: int
    """The balance under Pro. 0 under the free plan."""
    period_reset_at: datetime | None
    """The next refill. Null under the free plan and in grace."""
    expires_at: datetime | None
    """The end of the paid time, which is the renewal date. Null without a purchase."""
    entitlement_state: EntitlementState | None
    """Null without a purchase."""
    max_file_bytes: int
    max_ops_per_request: int


class LedgerItem(ApiModel):
    id: int
    delta: int
    reason: LedgerReason
    job_id: UUID | None
    """Null for grants, and for the jobs of another device that shares the subscription."""
    at: datetime


class LedgerPage(ApiModel):
    entries: list[LedgerItem]
    """Newest first."""
    next_cursor: int | None
    """The `cursor` of the next page, or null on the last page."""
