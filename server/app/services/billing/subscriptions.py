"""Verification and monthly grants. They happen on a device's call; there is no scheduler."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models import Entitlement, Subscription
from app.schemas.credits import EntitlementState, LedgerReason
from app.services.billing.entitlements import apply_store_answers, select_entitlement_in_force
from app.services.billing.ledger import Allowance, add_ledger_entry
from app.services.billing.periods import get_current_period, get_period_index, get_period_start
from app.services.billing.plans import MONTHLY_OPERATION_COUNT
from app.services.billing.verifier import PurchaseVerifier, VerifierUnavailableError

MAX_OUTAGE_GRACE = timedelta(days=16)
# While the period is paid, only a revocation can change anything.
PAID_VERIFICATION_INTERVAL = timedelta(days=1)
# Otherwise a renewal may arrive at any time.
UNPAID_VERIFICATION_INTERVAL = timedelta(minutes=1)

PRO_STATES = (EntitlementState.ACTIVE, EntitlementState.GRACE)


async def lock_subscription(session: AsyncSession, subscription_id: UUID) -> Subscription:
    # FOR NO KEY UPDATE does not block the foreign-key checks of concurrent refunds.
    return await session.get_one(
        Subscription, subscription_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def list_entitlements(session: AsyncSession, subscription_id: UUID) -> Sequence[Entitlement]:
    statement = (
        select(Entitlement)
        .where(Entitlement.subscription_id == subscription_id)
        .order_by(col(Entitlement.starts_at), col(Entitlement.purchased_at))
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).all()


async def refresh_subscription_if_due(
    session: AsyncSession,
    verifier: PurchaseVerifier,
    device_id: UUID,
    subscription_id: UUID,
    now: datetime,
) -> None:
    """Verify the subscription and commit, unless a concurrent call has just done so."""
    subscription = await lock_subscription(session, subscription_id)
    if now >= subscription.next_verification_at:
        try:
            await verify_subscription(session, verifier, device_id, subscription, now)
        except VerifierUnavailableError:
            _record_outage(subscription, now)
    await session.commit()


async def verify_subscription(
    session: AsyncSession,
    verifier: PurchaseVerifier,
    device_id: UUID,
    subscription: Subscription,
    now: datetime,
) -> None:
    """Ask the store about the locked `subscription`, and make the grant that is due.

    Raises VerifierUnavailableError before changing anything.
    """
    entitlements = await list_entitlements(session, subscription.id)
    purchases = [await verifier.verify_purchase(item.purchase_token) for item in entitlements]
    apply_store_answers(subscription, entitlements, purchases, now)

    entitlement = select_entitlement_in_force(entitlements, now)
    subscription.product_id = entitlement.product_id
    subscription.state = entitlement.state
    subscription.expires_at = entitlement.expires_at
    subscription.outage_started_at = None
    subscription.next_verification_at = _schedule_verification(subscription, entitlement, now)
    if subscription.state in PRO_STATES:
        _grant_latest_paid_period(session, device_id, subscription, entitlement, now)


def _grant_latest_paid_period(
    session: AsyncSession,
    device_id: UUID,
    subscription: Subscription,
    entitlement: Entitlement,
    now: datetime,
) -> None:
    anchor = subscription.anchor_at
    current_start, _ = get_current_period(anchor, now)
    last_paid_start = get_period_start(anchor, get_period_index(anchor, entitlement.paid_until) - 1)
    period_start = min(current_start, last_paid_start)
    granted_start = subscription.granted_period_start
    if granted_start is None or granted_start < period_start:
        allowance = Allowance(device_id, subscription.id, period_start)
        add_ledger_entry(
            session, allowance, LedgerReason.GRANT_MONTHLY, MONTHLY_OPERATION_COUNT, now
        )
        subscription.granted_period_start = period_start


def _schedule_verification(
    subscription: Subscription, entitlement: Entitlement, now: datetime
) -> datetime:
    _, period_end = get_current_period(subscription.anchor_at, now)
    if entitlement.state != EntitlementState.ACTIVE:
        return now + UNPAID_VERIFICATION_INTERVAL
    is_paid = now < entitlement.paid_until
    interval = PAID_VERIFICATION_INTERVAL if is_paid else UNPAID_VERIFICATION_INTERVAL
    return min(now + interval, period_end, entitlement.expires_at)


def _get_granted_until(subscription: Subscription) -> datetime:
    """Return the end of the latest granted period, or the expiry if that is earlier."""
    anchor = subscription.anchor_at
    _, period_end = get_current_period(anchor, subscription.granted_period_start or anchor)
    return min(period_end, subscription.expires_at)


def _record_outage(subscription: Subscription, now: datetime) -> None:
    subscription.next_verification_at = now + UNPAID_VERIFICATION_INTERVAL
    if subscription.state not in PRO_STATES:
        return
    granted_until = _get_granted_until(subscription)
    if subscription.state == EntitlementState.ACTIVE and now < granted_until:
        # Neither a grant nor a renewal waits for the store's answer.
        subscription.next_verification_at = min(subscription.next_verification_at, granted_until)
        return
    # Counting from the expiry at the latest keeps an outage from reviving a long-lapsed plan.
    started_at = subscription.outage_started_at or min(now, subscription.expires_at)
    subscription.outage_started_at = started_at
    grace_ends_at = started_at + MAX_OUTAGE_GRACE
    if now < grace_ends_at:
        subscription.state = EntitlementState.GRACE
        subscription.next_verification_at = min(subscription.next_verification_at, grace_ends_at)
    else:
        subscription.state = EntitlementState.EXPIRED
