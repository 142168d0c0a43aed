from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.models.columns import define_enum, define_timestamp
from app.schemas.credits import EntitlementState, ProductId


class Subscription(SQLModel, table=True):
    """One monthly allowance, paid for by consecutive entitlements and shared by devices."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Period k starts k months after this instant.
    anchor_at: datetime = define_timestamp()
    # The start of the latest period that has a grant.
    granted_period_start: datetime | None = define_timestamp(nullable=True)

    # Copied from the entitlement in force at the last verification.
    product_id: ProductId = define_enum(ProductId)
    state: EntitlementState = define_enum(EntitlementState)
    expires_at: datetime = define_timestamp()

    next_verification_at: datetime = define_timestamp()
    outage_started_at: datetime | None = define_timestamp(nullable=True)


class Entitlement(SQLModel, table=True):
    """One store purchase and the part of its subscription that it pays for."""

    purchase_token: str = Field(primary_key=True)
    subscription_id: UUID = Field(foreign_key="subscription.id", index=True)
    # The device that presented the token first.
    device_id: UUID = Field(foreign_key="device.id")
    product_id: ProductId = define_enum(ProductId)
    state: EntitlementState = define_enum(EntitlementState)
    purchased_at: datetime = define_timestamp()
    # Period boundaries. After a plan change, starts_at is the end of the previous paid time.
    starts_at: datetime = define_timestamp()
    paid_until: datetime = define_timestamp()
    # The store's expiry, which may differ from paid_until by hours or days.
    expires_at: datetime = define_timestamp()
