"""Prometheus metrics of this process. Labels come from closed sets, never from a request."""

from prometheus_client import Counter, Gauge, Histogram

REQUEST_SECONDS = Histogram(
    "twinleaf_request_seconds", "Duration of HTTP requests.", ["route", "status"]
)
MODEL_SECONDS = Histogram(
    "twinleaf_model_seconds",
    "Duration of model calls, with retries.",
    buckets=(0.5, 1, 2, 5, 10, 20, 40, 80, 160),
)
MODEL_FAILURES = Counter("twinleaf_model_failures", "Model calls that failed.", ["error_type"])
RUNNING_JOBS = Gauge("twinleaf_running_jobs", "Attempts that this process is running.")
FINISHED_ATTEMPTS = Counter("twinleaf_finished_attempts", "Attempts ended.", ["kind", "status"])
