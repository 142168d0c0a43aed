from dataclasses import dataclass

MEBIBYTE = 1_048_576
FREE_OPERATION_COUNT = 5
MONTHLY_OPERATION_COUNT = 100


@dataclass(frozen=True)
class PlanLimits:
    max_ops_per_request: int
    max_file_bytes: int


FREE_LIMITS = PlanLimits(max_ops_per_request=1, max_file_bytes=10 * MEBIBYTE)
PRO_LIMITS = PlanLimits(max_ops_per_request=10, max_file_bytes=50 * MEBIBYTE)
