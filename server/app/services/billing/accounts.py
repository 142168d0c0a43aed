"""A device's plan and balance."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models import Device, Subscription
from app.schemas.credits import CreditState, EntitlementState, Plan
from app.services.billing.ledger import Allowance, get_free_balance, get_monthly_balance
from app.services.billing.periods import get_current_period
from app.services.billing.plans import FREE_LIMITS, PRO_LIMITS, PlanLimits
from app.services.billing.subscriptions import PRO_STATES, lock_subscription

_LOCK_DEVICE = (
    select(Device)
    .where(col(Device.id) == bindparam("device_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
_SELECT_SUBSCRIPTION = select(Subscription).where(col(Subscription.id) == bindparam("id"))


@dataclass(frozen=True)
class Account:
    device_id: UUID
    # Also set after a lapse, unlike pro_subscription.
    subscription: Subscription | None

    @property
    def pro_subscription(self) -> Subscription | None:
        is_pro = self.subscription is not None and self.subscription.state in PRO_STATES
        return self.subscription if is_pro else None

    @property
    def limits(self) -> PlanLimits:
        return PRO_LIMITS if self.pro_subscription else FREE_LIMITS

    def get_allowance(self, now: datetime) -> Allowance:
        """Return the allowance that a charge at `now` is booked on."""
        subscription = self.pro_subscription
        if subscription is None:
            return Allowance(self.device_id)
        current_start, _ = get_current_period(subscription.anchor_at, now)
        # A replica whose clock is ahead may have granted the next period already.
        period_start = max(current_start, subscription.granted_period_start or current_start)
        return Allowance(self.device_id, subscription.id, period_start)


async def read_account(
    session: AsyncSession, device_id: UUID, subscription_id: UUID | None
) -> Account:
    if subscription_id is None:
        return Account(device_id, None)
    result = await session.exec(_SELECT_SUBSCRIPTION, params={"id": subscription_id})
    return Account(device_id, result.one())


async def lock_device(session: AsyncSession, device_id: UUID) -> Device:
    return (await session.exec(_LOCK_DEVICE, params={"device_id": device_id})).one()


async def lock_account(session: AsyncSession, device_id: UUID) -> Account:
    """Serialize the charges to the device's balance.

    Locks are always taken in this order: device, subscription, job, counter.
    """
    device = await lock_device(session, device_id)
    if device.subscription_id is None:
        return Account(device_id, None)
    return Account(device_id, await lock_subscription(session, device.subscription_id))


async def get_balance(session: AsyncSession, account: Account) -> int:
    if account.pro_subscription:
        return await get_monthly_balance(session, account.pro_subscription)
    return await get_free_balance(session, account.device_id)


async def get_credit_state(session: AsyncSession, account: Account, now: datetime) -> CreditState:
    balance = await get_balance(session, account)
    subscription, pro_subscription = account.subscription, account.pro_subscription
    period_reset_at = None
    if subscription and subscription.state == EntitlementState.ACTIVE:
        _, period_reset_at = get_current_period(subscription.anchor_at, now)
    return CreditState(
        device_id=account.device_id,
        plan=Plan(pro_subscription.product_id) if pro_subscription else Plan.FREE,
        free_remaining=0 if pro_subscription else balance,
        monthly_remaining=balance if pro_subscription else 0,
        period_reset_at=period_reset_at,
        expires_at=subscription.expires_at if subscription else None,
        entitlement_state=subscription.state if subscription else None,
        max_file_bytes=account.limits.max_file_bytes,
        max_ops_per_request=account.limits.max_ops_per_request,
    )
