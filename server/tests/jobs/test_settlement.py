from app.services.jobs.settlement import RESULT_RETENTION
from tests.support.client import (
    build_job,
    build_sized_job,
    build_text,
    get_error,
    get_translations,
    read_json,
    wait_until,
)
from tests.support.fakes import FAIL, STALL, build_completion
from tests.support.server import LEASE_SECONDS


def test_acknowledgement_deletes_the_results_and_keeps_the_charge(device):
    body = build_job()
    device.run_job(body)
    device.acknowledge_job(body)
    job = device.poll_job(body)
    assert (job["status"], job["opsCharged"], job["chunks"]) == ("done", 1, [])


def test_failed_chunks_are_refunded(pro_device):
    job = pro_device.run_job(build_sized_job("text", FAIL, FAIL))
    assert (job["status"], job["failureCode"]) == ("partial", "model_unavailable")
    assert (job["opsCharged"], pro_device.get_balance()) == (1, 99)


def test_job_without_any_result_fails_and_costs_nothing(device):
    job = device.run_job(build_job(FAIL))
    assert (job["status"], job["opsCharged"], device.get_balance()) == ("failed", 0, 5)


def test_net_charge_rounds_the_delivered_characters_up_once(pro_device):
    texts = [build_text(prefix, 1_400) for prefix in ("one", "two", FAIL, FAIL, FAIL)]
    assert pro_device.run_job(build_job(*texts))["opsCharged"] == 1


def test_cancellation_charges_only_what_a_response_included(pro_device):
    body = pro_device.start_stalled_job("text", STALL, STALL, stalled_count=2)
    pro_device.poll_job(body)
    job = pro_device.acknowledge_job(body)
    assert (job["status"], job["failureCode"], job["opsCharged"]) == ("partial", "cancelled", 1)


def test_finished_but_undelivered_results_are_refunded(device):
    body = build_job()
    device.submit_job(body)
    device.wait_for_job(body)
    assert device.acknowledge_job(body)["opsCharged"] == 0
    assert device.poll_job(body)["chunks"] == []


def test_repeated_cancellation_and_expiry_refund_once(device, clock):
    body = device.start_stalled_job(STALL)
    device.acknowledge_job(body)
    device.acknowledge_job(body)
    clock.advance_time(hours=2)
    assert device.list_deltas("refund") == [1]


def test_expired_lease_makes_the_job_partial_and_keeps_finished_results(pro_device, clock):
    body = pro_device.start_stalled_job("text", STALL, STALL, stalled_count=2)
    clock.advance_time(seconds=LEASE_SECONDS)
    assert pro_device.get_balance() == 99
    job = pro_device.poll_job(body)
    assert (job["status"], job["failureCode"]) == ("partial", "interrupted")
    assert list(get_translations(job)) == ["b0"]


def test_worker_cannot_write_after_its_lease_was_settled(server, device, clock, model):
    body = device.start_stalled_job(STALL)
    clock.advance_time(seconds=LEASE_SECONDS)
    device.sync_credits()
    model.end_faults()
    wait_until(lambda: "twinleaf_running_jobs 0.0" in server.http.get("/metrics").text)
    assert get_translations(device.poll_job(body)) == {}


def test_running_job_renews_its_lease(start_server, database, clock):
    device = start_server(lease_seconds=0.3).register_device()
    body = device.start_stalled_job(STALL)
    clock.advance_time(seconds=1)
    statement = "SELECT due_at FROM job WHERE device_id = $1"
    wait_until(lambda: database.fetch_value(statement, device.id) > clock.now)
    assert device.poll_job(body)["status"] == "running"


def test_cancellation_on_another_replica_stops_the_model_call(start_server, model):
    device = start_server(lease_seconds=0.3).register_device()
    body = device.start_stalled_job(STALL)
    wait_until(lambda: model.active_request_count == 1)
    device.server = start_server()
    assert device.acknowledge_job(body)["opsCharged"] == 0
    wait_until(lambda: model.active_request_count == 0)


def test_unread_results_expire_after_an_hour_and_are_refunded(device, clock):
    body = build_job()
    device.submit_job(body)
    device.wait_for_job(body)
    clock.now += RESULT_RETENTION
    job = device.poll_job(body)
    assert (job["status"], job["failureCode"], job["chunks"]) == ("partial", "results_expired", [])
    assert device.get_balance() == 5


def test_any_replica_settles_a_device_that_never_calls_again(start_server, device, database, clock):
    device.start_stalled_job(STALL)
    clock.advance_time(hours=2)
    start_server()
    statement = "SELECT ops_charged, due_at FROM job WHERE device_id = $1"
    wait_until(lambda: tuple(database.fetch_rows(statement, device.id)[0]) == (0, None))
    assert device.list_deltas("refund") == [1]


def test_graceful_shutdown_refunds_running_jobs_at_once(start_server, server):
    pro_device = start_server().register_pro_device()
    body = pro_device.start_stalled_job("text", STALL)
    pro_device.server.close()
    pro_device.server = server
    job = pro_device.poll_job(body)
    assert (job["status"], job["failureCode"]) == ("partial", "interrupted")
    assert pro_device.list_deltas("refund") == [1]


def test_job_survives_a_database_outage(pro_device, database, model):
    body = pro_device.start_stalled_job("text", STALL)
    wait_until(lambda: model.active_request_count == 1)
    with database.simulate_outage():
        model.end_faults()
        wait_until(lambda: model.active_request_count == 0)
        response = pro_device.send_request("GET", f"/v1/jobs/{body['jobId']}")
        assert get_error(response) == (503, "service_unavailable")
    pro_device.wait_for_job(body)
    job = pro_device.poll_job(body)
    assert (job["status"], len(get_translations(job)), pro_device.get_balance()) == ("done", 2, 98)


def test_refund_after_a_reset_goes_to_the_period_that_was_charged(device, clock):
    device.subscribe("pro_yearly")
    clock.set_time("2027-02-15T09:59")
    body = device.start_stalled_job(STALL)
    clock.set_time("2027-02-15T10:01")
    device.spend_operations(2)
    device.acknowledge_job(body)
    assert (device.list_deltas("refund"), device.get_balance()) == ([1], 98)


def test_refund_after_a_lapse_adds_no_free_operations(pro_device, clock):
    clock.set_time("2027-02-15T09:59")
    body = pro_device.start_stalled_job(STALL)
    clock.set_time("2027-02-15T10:01")
    pro_device.acknowledge_job(body)
    assert pro_device.get_plan_and_balance() == ("free", 5)


def test_refunded_work_has_a_daily_limit(start_server, clock):
    device = start_server(free_refunded_operations_per_day=2).register_device()
    for _ in range(2):
        device.acknowledge_job(device.start_stalled_job(STALL))
    response = device.submit_job(build_job())
    assert get_error(response) == (429, "refund_limit_reached")
    assert response.headers["Retry-After"] == "86400"
    clock.advance_time(days=1)
    assert device.run_job(build_job())["status"] == "done"


def test_retries_that_reserve_nothing_count_toward_the_daily_limit(start_server):
    device = start_server(free_refunded_operations_per_day=2).register_device()
    body = build_job(build_text(length=1_500), STALL)
    read_json(device.submit_job(body))
    device.wait_for_chunks(body, 1)
    device.poll_job(body)
    for attempt in (2, 3):
        read_json(device.submit_job(body, attempt=attempt))
    assert get_error(device.submit_job(body, attempt=4)) == (429, "refund_limit_reached")


def test_failed_work_counts_toward_the_daily_limit_without_an_acknowledgement(start_server, model):
    device = start_server(free_refunded_operations_per_day=1).register_device()
    model.scripted_replies = [build_completion("not JSON"), build_completion("not JSON")]
    assert device.run_job(build_job())["opsCharged"] == 0
    assert get_error(device.submit_job(build_job())) == (429, "refund_limit_reached")


def test_cancelled_operation_counts_toward_the_daily_limit_once(start_server):
    device = start_server(free_refunded_operations_per_day=2).register_device()
    body = build_job(build_text(length=1_500), STALL)
    read_json(device.submit_job(body))
    device.wait_for_chunks(body, 1)
    device.acknowledge_job(body)
    assert device.submit_job(build_job()).status_code == 200


def test_model_outage_does_not_count_toward_the_daily_limit(start_server):
    device = start_server(free_refunded_operations_per_day=1).register_device()
    body = build_job(FAIL)
    device.run_job(body)
    device.acknowledge_job(body)
    assert device.run_job(build_job())["status"] == "done"
