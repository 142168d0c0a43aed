import httpx2
import pytest

from tests.support.client import build_job, build_sized_job, get_translations, wait_until
from tests.support.fakes import STALL, build_completion

TEXTS = ["message list", "the sentence starts", "and ends here", "<g1>total</g1>", "thanks"]
EXPECTED = {
    "b0": "MESSAGE LIST",
    "b1": "THE SENTENCE STARTS",
    "b2": "AND ENDS HERE",
    "b3": "<g1>TOTAL</g1>",
    "b4": "THANKS",
}


def replace_text(index, text):
    return lambda segments: [
        *segments[:index],
        segments[index] | {"text": text},
        *segments[index + 1 :],
    ]


def drop_first_segment(segments):
    return segments[1:]


def merge_segments(segments):
    merged = segments[1] | {"text": f"{segments[1]['text']} {segments[2]['text']}"}
    return [segments[0], merged, *segments[3:]]


def merge_and_renumber_segments(segments):
    merged = merge_segments(segments)
    return [segment | {"id": f"s{index}"} for index, segment in enumerate(merged)]


FAULTS = {
    "dropped": drop_first_segment,
    "merged": merge_segments,
    "merged and renumbered": merge_and_renumber_segments,
    "duplicated id": lambda segments: [*segments, segments[0] | {"text": "OTHER"}],
    "empty": replace_text(2, ""),
    "commented": replace_text(0, "Here is the translation: MESSAGE LIST"),
    "broken codes": replace_text(3, "<g1>TOTAL"),
    "not JSON": build_completion("Understood, I will translate."),
    "truncated": build_completion({"segments": [{"id": "s4", "text": "TH"}]}, "length"),
    "refused": build_completion(None, refusal="I cannot help with that."),
    "filtered": httpx2.Response(400, json={"error": {"code": "content_filter"}}),
}


@pytest.mark.parametrize("fault", FAULTS.values(), ids=FAULTS)
def test_faulty_reply_is_repaired_by_retrying_segments_alone(device, model, fault):
    model.scripted_replies = [fault]
    job = device.run_job(build_job(*TEXTS))
    assert (job["status"], get_translations(job)) == ("done", EXPECTED)
    assert {len(message["segments"]) for message in model.messages[1:]} == {1}


def test_segments_are_matched_by_id_not_by_order(device, model):
    model.scripted_replies = [lambda segments: segments[::-1]]
    assert get_translations(device.run_job(build_job(*TEXTS))) == EXPECTED
    assert len(model.requests) == 1


def test_segment_that_fails_twice_stays_untranslated(device, model):
    model.scripted_replies = [replace_text(3, "TOTAL"), replace_text(0, "TOTAL")]
    job = device.run_job(build_job(*TEXTS))
    assert (job["status"], job["failureCode"]) == ("partial", "invalid_model_output")
    assert list(get_translations(job)) == ["b0", "b1", "b2", "b4"]


@pytest.mark.parametrize(
    "fault",
    [
        httpx2.Response(429, headers={"retry-after-ms": "1"}),
        httpx2.Response(503, headers={"retry-after-ms": "1"}),
        httpx2.ReadTimeout("timeout"),
    ],
)
def test_transient_model_error_is_retried(start_server, model, fault):
    model.scripted_replies = [fault]
    device = start_server(model_max_retries=1).register_device()
    assert device.run_job(build_job())["status"] == "done"


@pytest.mark.parametrize(
    "fault",
    [
        httpx2.Response(401, json={"error": {}}),
        httpx2.Response(200, json={"error": "upstream"}),
        httpx2.Response(200, text="<html>Gateway</html>"),
    ],
)
def test_unusable_endpoint_fails_the_job_free_of_charge(device, model, fault):
    model.scripted_replies = [fault]
    job = device.run_job(build_job())
    assert (job["failureCode"], job["opsCharged"]) == ("model_unavailable", 0)


def test_output_length_is_bounded_and_structured(device, model):
    device.run_job(build_job())
    request = model.requests[0]
    assert request["max_completion_tokens"] < 2_200
    assert request["response_format"]["json_schema"]["strict"] is True


def test_chunks_run_concurrently_up_to_the_limit(start_server, model):
    device = start_server(model_concurrency=3).register_pro_device()
    body = build_sized_job(*[STALL] * 5)
    device.submit_job(body)
    wait_until(lambda: model.active_request_count == 3)
    device.poll_job(body)
    assert len(model.requests) == 3


def test_completion_without_a_message_fails_only_its_chunk(pro_device, model):
    model.scripted_replies = [httpx2.Response(200, json={"choices": [{"index": 0}]})]
    job = pro_device.run_job(build_sized_job("one", "two"))
    assert (job["failureCode"], len(get_translations(job))) == ("model_unavailable", 1)
