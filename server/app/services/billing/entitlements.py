"""Maps the store's answers onto a subscription's periods. No I/O."""

from collections.abc import Sequence
from datetime import datetime

from app.models import Entitlement, Subscription
from app.schemas.credits import EntitlementState
from app.services.billing.periods import (
    count_paid_periods,
    get_current_period,
    get_period_index,
    get_period_start,
)
from app.services.billing.verifier import StorePurchase

STATE_RANKS = {
    EntitlementState.REVOKED: 0,
    EntitlementState.EXPIRED: 1,
    EntitlementState.GRACE: 2,
    EntitlementState.ACTIVE: 3,
}


def get_purchase_state(
    purchase: StorePurchase, expires_at: datetime, now: datetime
) -> EntitlementState:
    if purchase.is_revoked:
        return EntitlementState.REVOKED
    if now < expires_at:
        return EntitlementState.ACTIVE
    return EntitlementState.GRACE if purchase.is_in_grace else EntitlementState.EXPIRED


def get_paid_until(entitlements: Sequence[Entitlement]) -> datetime | None:
    """Return the end of the last period that any of `entitlements` pays for."""
    return max(
        (item.paid_until for item in entitlements if item.state != EntitlementState.REVOKED),
        default=None,
    )


def apply_store_answers(
    subscription: Subscription,
    entitlements: Sequence[Entitlement],
    purchases: Sequence[StorePurchase | None],
    now: datetime,
) -> None:
    """Update `entitlements`, which are sorted by starts_at, from their `purchases`."""
    for index, (entitlement, purchase) in enumerate(zip(entitlements, purchases, strict=True)):
        if purchase is None:
            entitlement.state = _get_rejected_state(entitlement, now)
            continue
        _skip_lapse_of_deferred_plan(subscription.anchor_at, entitlement, purchase)
        if _is_resubscribed(entitlement, purchase):
            subscription.anchor_at = purchase.purchased_at
            entitlement.purchased_at = entitlement.starts_at = purchase.purchased_at
        elif entitlement.starts_at > now:
            # A queued plan moves up when the time before it was refunded.
            period_start, _ = get_current_period(subscription.anchor_at, now)
            earliest_start = max(period_start, get_paid_until(entitlements[:index]) or period_start)
            entitlement.starts_at = min(entitlement.starts_at, earliest_start)
        _apply_purchase(subscription.anchor_at, entitlement, purchase, now)


def _get_rejected_state(entitlement: Entitlement, now: datetime) -> EntitlementState:
    """Stores delete a token some time after its expiry, so only an earlier rejection revokes it."""
    if entitlement.state == EntitlementState.REVOKED or now < entitlement.expires_at:
        return EntitlementState.REVOKED
    return EntitlementState.EXPIRED


def _skip_lapse_of_deferred_plan(
    anchor: datetime, entitlement: Entitlement, purchase: StorePurchase
) -> None:
    """Keep a lapse at the store out of the paid periods, which are counted from purchased_at.

    A deferred plan outlasts the store's expiry, so its token can be reused before it has ended.
    """
    is_deferred = entitlement.starts_at > entitlement.purchased_at
    if not is_deferred or _is_resubscribed(entitlement, purchase):
        return
    first_index = get_period_index(anchor, entitlement.starts_at)
    period_count = get_period_index(anchor, entitlement.paid_until) - first_index
    if purchase.purchased_at > get_period_start(entitlement.purchased_at, period_count):
        entitlement.purchased_at = get_period_start(purchase.purchased_at, -period_count)


def _is_resubscribed(entitlement: Entitlement, purchase: StorePurchase) -> bool:
    """Whether the store reuses the token for a new subscription, after a lapse or a refund."""
    was_revoked = entitlement.state == EntitlementState.REVOKED
    ended_at = entitlement.purchased_at if was_revoked else entitlement.expires_at
    return purchase.purchased_at > ended_at


def _apply_purchase(
    anchor: datetime, entitlement: Entitlement, purchase: StorePurchase, now: datetime
) -> None:
    first_index = get_period_index(anchor, entitlement.starts_at)
    period_count = count_paid_periods(entitlement.purchased_at, purchase.expires_at)
    entitlement.paid_until = get_period_start(anchor, first_index + period_count)
    entitlement.expires_at = purchase.expires_at
    if entitlement.starts_at > entitlement.purchased_at:
        # The store counts from the purchase, but a deferred plan gets its full length.
        entitlement.expires_at = max(purchase.expires_at, entitlement.paid_until)
    entitlement.product_id = purchase.product_id
    entitlement.state = get_purchase_state(purchase, entitlement.expires_at, now)


def select_entitlement_in_force(entitlements: Sequence[Entitlement], now: datetime) -> Entitlement:
    """Among those in the best state, return the latest that has started, or else the first."""
    best_rank = max(STATE_RANKS[item.state] for item in entitlements)
    candidates = [item for item in entitlements if STATE_RANKS[item.state] == best_rank]
    started = [item for item in candidates if item.starts_at <= now]
    return max(started, key=lambda item: item.starts_at, default=candidates[0])
