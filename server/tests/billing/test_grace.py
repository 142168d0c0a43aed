import pytest

from tests.support.fakes import STALL


@pytest.fixture
def token_in_grace(device, clock, store):
    """A monthly plan with 90 operations left, one day after a failed renewal."""
    token = device.subscribe()
    device.spend_operations(10)
    store.update_purchase(token, is_in_grace=True)
    clock.set_time("2027-02-16T10:00")
    return token


def test_grace_keeps_pro_limits_and_the_balance_without_a_grant(device, token_in_grace):
    state = device.sync_credits()
    assert (state["entitlementState"], state["maxOpsPerRequest"]) == ("grace", 10)
    assert (state["monthlyRemaining"], state["periodResetAt"]) == (90, None)


def test_spending_in_grace_counts_against_the_late_grant(device, clock, store, token_in_grace):
    device.spend_operations(7)
    assert device.get_balance() == 83
    store.renew_purchase(token_in_grace, 2)
    clock.advance_time(hours=1)
    assert device.get_balance() == 93


def test_refund_of_a_grace_job_after_renewal_stops_at_100(device, clock, store, token_in_grace):
    body = device.start_stalled_job(STALL)
    store.renew_purchase(token_in_grace, 2)
    clock.advance_time(minutes=2)
    assert device.get_balance() == 99
    device.acknowledge_job(body)
    assert device.get_balance() == 100


def test_grace_that_ends_unpaid_drops_to_free(device, clock, store, token_in_grace):
    device.sync_credits()
    store.update_purchase(token_in_grace, is_in_grace=False)
    clock.advance_time(days=1)
    assert device.get_plan_and_balance() == ("free", 5)


def test_verifier_outage_is_grace_for_sixteen_days(pro_device, clock, store):
    pro_device.spend_operations(1)
    store.is_available = False
    clock.set_time("2027-03-03T09:59:59")
    assert pro_device.get_plan_and_balance() == ("pro_monthly", 99)
    clock.set_time("2027-03-03T10:00")
    assert pro_device.get_plan_and_balance() == ("free", 5)


def test_verifier_outage_delays_a_yearly_grant(device, clock, store):
    device.subscribe("pro_yearly")
    device.spend_operations(5)
    store.is_available = False
    clock.set_time("2027-02-16")
    device.spend_operations(2)
    assert device.get_balance() == 93
    store.is_available = True
    clock.advance_time(minutes=1)
    assert device.get_balance() == 98


def test_verifier_outage_does_not_revive_a_lapsed_plan(pro_device, clock, store):
    clock.set_time("2027-02-16")
    pro_device.sync_credits()
    store.is_available = False
    clock.advance_time(hours=1)
    assert pro_device.get_plan_and_balance() == ("free", 5)


def test_verifier_outage_in_a_granted_period_is_not_grace(device, clock, store):
    device.subscribe("pro_yearly")
    store.is_available = False
    clock.advance_time(days=2)
    state = device.sync_credits()
    assert (state["entitlementState"], state["periodResetAt"]) == ("active", "2027-02-15T10:00:00Z")


def test_verifier_outage_does_not_end_a_granted_period_early(pro_device, clock, store):
    store.is_available = False
    clock.advance_time(days=2)
    pro_device.sync_credits()
    clock.set_time("2027-02-15T09:59:59")
    assert pro_device.get_plan_and_balance() == ("pro_monthly", 100)


def test_verifier_outage_becomes_grace_at_the_instant_of_the_refill(device, clock, store):
    device.subscribe("pro_yearly")
    store.is_available = False
    clock.set_time("2027-02-15T09:59:59")
    device.sync_credits()
    clock.set_time("2027-02-15T10:00")
    assert device.sync_credits()["entitlementState"] == "grace"
