from tests.support.client import (
    build_job,
    build_sized_job,
    build_text,
    get_error,
    get_translations,
    read_json,
)
from tests.support.fakes import FAIL, STALL


def test_retry_runs_and_charges_only_the_missing_blocks(pro_device, model):
    body = build_sized_job("text", FAIL, FAIL)
    pro_device.run_job(body)
    model.end_faults()
    job = pro_device.run_job(body, attempt=2)
    assert (job["status"], job["opsCharged"]) == ("done", 3)
    assert list(get_translations(job)) == ["b1", "b2"]
    assert pro_device.list_deltas("charge") == [-3, -2]


def test_same_attempt_does_not_restart_a_partial_job(pro_device, model):
    body = build_sized_job("text", FAIL)
    pro_device.run_job(body)
    model.end_faults()
    assert read_json(pro_device.submit_job(body))["status"] == "partial"


def test_retry_inside_a_paid_operation_works_with_an_empty_balance(device, model):
    for _ in range(4):
        device.spend_operations(1)
    body = build_job(build_text(length=1_500), FAIL)
    device.run_job(body)
    model.end_faults()
    assert device.run_job(body, attempt=2)["status"] == "done"
    assert device.list_deltas("charge") == [-1] * 5


def test_cap_does_not_apply_to_a_retry_after_a_lapse(pro_device, clock, model):
    body = build_sized_job("text", FAIL, FAIL)
    pro_device.run_job(body)
    clock.set_time("2027-02-16")
    model.end_faults()
    assert pro_device.run_job(body, attempt=2)["status"] == "done"
    assert pro_device.get_plan_and_balance() == ("free", 3)


def test_retry_refund_never_exceeds_its_own_reservation(pro_device, clock):
    body = build_sized_job("text", "text", FAIL)
    pro_device.run_job(body)
    clock.set_time("2027-02-16")
    pro_device.run_job(body, attempt=2, missingBlockIds=["b0", "b1", "b2"])
    pro_device.acknowledge_job(body, attempt=2)
    assert pro_device.get_plan_and_balance() == ("free", 5)


def test_paid_block_that_was_lost_reruns_free_once(device):
    body = build_job()
    device.run_job(body)
    job = device.run_job(body, attempt=2, missingBlockIds=["b0"])
    assert (get_translations(job), device.get_balance()) == ({"b0": "HELLO"}, 4)
    response = device.submit_job(body, attempt=3, missingBlockIds=["b0"])
    assert get_error(response) == (409, "rerun_limit_reached")


def test_failed_rerun_does_not_count_toward_the_rerun_limit(device, model):
    body = build_job()
    device.run_job(body)
    model.scripted_replies = [ConnectionError()]
    assert device.run_job(body, attempt=2, missingBlockIds=["b0"])["status"] == "partial"
    assert device.run_job(body, attempt=3, missingBlockIds=["b0"])["status"] == "done"


def test_late_acknowledgement_does_not_cancel_the_retry(device):
    body = device.start_stalled_job(STALL)
    device.submit_job(body, attempt=2)
    job = device.acknowledge_job(body, attempt=1)
    assert (job["status"], job["attempt"], device.get_balance()) == ("running", 2, 4)


def test_superseded_worker_does_not_write_into_the_retry(pro_device, model):
    body = pro_device.start_stalled_job(f"{STALL} one", f"{STALL} two", stalled_count=2)
    pro_device.submit_job(body, attempt=2, missingBlockIds=["b1"])
    model.end_faults()
    pro_device.wait_for_job(body)
    job = pro_device.poll_job(body)
    assert (list(get_translations(job)), job["opsCharged"]) == (["b1"], 1)


def test_refused_retry_leaves_the_earlier_results_readable(device):
    body = build_job()
    job = device.run_job(body)
    assert device.submit_job(body, attempt=2, maxOpsCharged=0).status_code == 409
    assert device.poll_job(body) == job


def test_retry_with_nothing_missing_ends_at_once(device):
    body = build_job()
    device.run_job(body)
    job = device.run_job(body, attempt=2)
    assert (job["status"], job["chunks"], job["opsCharged"]) == ("done", [], 1)
