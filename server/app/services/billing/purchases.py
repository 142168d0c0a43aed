"""Purchases and restores: attaching a store token to a device."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ApiError
from app.models import Device, Entitlement, Subscription
from app.schemas.credits import EntitlementState
from app.schemas.errors import ErrorCode
from app.services.billing.accounts import Account, lock_device
from app.services.billing.entitlements import STATE_RANKS, get_paid_until, get_purchase_state
from app.services.billing.subscriptions import (
    list_entitlements,
    lock_subscription,
    verify_subscription,
)
from app.services.billing.verifier import (
    PurchaseVerifier,
    StorePurchase,
    VerifierUnavailableError,
)

# A store that defers a plan change issues the new token shortly after the old one expires.
PLAN_CHANGE_TOLERANCE = timedelta(hours=1)


async def attach_purchase(
    session: AsyncSession,
    verifier: PurchaseVerifier,
    device_id: UUID,
    purchase_token: str,
    now: datetime,
) -> Account:
    """Verify `purchase_token`, and attach its subscription unless the device's ranks higher."""
    # A new token has no row to lock yet, and two devices may present it at once.
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(purchase_token, 0))))
    device = await lock_device(session, device_id)
    try:
        entitlement = await session.get(Entitlement, purchase_token)
        if entitlement is None:
            entitlement = await _create_entitlement(session, verifier, device, purchase_token, now)
        subscription = await lock_subscription(session, entitlement.subscription_id)
        await verify_subscription(session, verifier, device.id, subscription, now)
    except VerifierUnavailableError:
        raise ApiError(ErrorCode.VERIFIER_UNAVAILABLE, "the store did not answer") from None

    if device.subscription_id not in (None, subscription.id):
        attached = await session.get_one(Subscription, device.subscription_id)
        if await _get_rank(session, attached) > await _get_rank(session, subscription):
            subscription = attached
    device.subscription_id = subscription.id
    await session.commit()
    return Account(device.id, subscription)


async def _get_rank(session: AsyncSession, subscription: Subscription) -> tuple[int, datetime]:
    """Order by state, then by paid time, so that the order of restored tokens does not matter."""
    paid_until = get_paid_until(await list_entitlements(session, subscription.id))
    return STATE_RANKS[subscription.state], paid_until or subscription.anchor_at


async def _create_entitlement(
    session: AsyncSession,
    verifier: PurchaseVerifier,
    device: Device,
    purchase_token: str,
    now: datetime,
) -> Entitlement:
    purchase = await verifier.verify_purchase(purchase_token)
    if purchase is None:
        raise ApiError(ErrorCode.INVALID_PURCHASE, "the store rejected purchaseToken")
    state = get_purchase_state(purchase, purchase.expires_at, now)

    continuation = None
    if state == EntitlementState.ACTIVE:
        continuation = await _find_continuation(session, device, purchase)
    if continuation is None:
        continuation = await _create_subscription(session, purchase, now), purchase.purchased_at
    subscription, starts_at = continuation

    entitlement = Entitlement(
        purchase_token=purchase_token,
        subscription_id=subscription.id,
        device_id=device.id,
        product_id=purchase.product_id,
        state=state,
        purchased_at=purchase.purchased_at,
        starts_at=starts_at,
        paid_until=starts_at,
        expires_at=purchase.expires_at,
    )
    session.add(entitlement)
    return entitlement


async def _find_continuation(
    session: AsyncSession, device: Device, purchase: StorePurchase
) -> tuple[Subscription, datetime] | None:
    """If `purchase` was made in the device's paid time, return its subscription and that end."""
    if device.subscription_id is None:
        return None
    subscription = await lock_subscription(session, device.subscription_id)
    paid_until = get_paid_until(await list_entitlements(session, subscription.id))
    if paid_until is None:
        return None
    latest_purchase_at = max(paid_until, subscription.expires_at) + PLAN_CHANGE_TOLERANCE
    is_plan_change = subscription.anchor_at <= purchase.purchased_at <= latest_purchase_at
    return (subscription, paid_until) if is_plan_change else None


async def _create_subscription(
    session: AsyncSession, purchase: StorePurchase, now: datetime
) -> Subscription:
    """Create a subscription that stays inactive until its first verification."""
    subscription = Subscription(
        anchor_at=purchase.purchased_at,
        product_id=purchase.product_id,
        state=EntitlementState.EXPIRED,
        expires_at=purchase.expires_at,
        next_verification_at=now,
    )
    session.add(subscription)
    await session.flush()
    return subscription
