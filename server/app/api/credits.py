from typing import Annotated

from fastapi import APIRouter, Query

from app.api.dependencies import Context, CurrentCaller, Session, VerifyingCaller
from app.api.errors import describe_errors
from app.schemas.credits import CreditState, LedgerPage, PurchaseRequest
from app.schemas.errors import ErrorCode
from app.services.billing.accounts import get_credit_state, read_account
from app.services.billing.ledger import list_ledger_entries
from app.services.billing.purchases import attach_purchase

# The largest integer that JavaScript represents exactly.
MAX_CURSOR = 2**53 - 1
DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100

router = APIRouter(tags=["credits"], responses=describe_errors(ErrorCode.UNAUTHORIZED))


@router.post("/v1/credits/sync")
async def sync_credits(context: Context, session: Session, caller: CurrentCaller) -> CreditState:
    """Return the plan and the balance, after any refund, renewal or monthly grant that is due."""
    account = await read_account(session, caller.device_id, caller.subscription_id)
    return await get_credit_state(session, account, context.clock())


@router.get("/v1/credits/ledger")
async def list_ledger(
    session: Session,
    caller: CurrentCaller,
    cursor: Annotated[int | None, Query(ge=1, le=MAX_CURSOR)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> LedgerPage:
    """List the grants, charges and refunds of the device and of its subscription."""
    return await list_ledger_entries(
        session, caller.device_id, caller.subscription_id, cursor, limit
    )


@router.post(
    "/v1/entitlements/verify",
    responses=describe_errors(
        ErrorCode.INVALID_PURCHASE, ErrorCode.RATE_LIMITED, ErrorCode.VERIFIER_UNAVAILABLE
    ),
)
async def verify_entitlement(
    body: PurchaseRequest, context: Context, session: Session, caller: VerifyingCaller
) -> CreditState:
    """Verify a new or restored purchase. The call is idempotent.

    Keep the token and call again after any error except `invalid_purchase`. A plan bought during
    paid time starts when that time ends, so the result may still show the earlier plan.
    """
    now = context.clock()
    account = await attach_purchase(
        session, context.verifier, caller.device_id, body.purchase_token, now
    )
    return await get_credit_state(session, account, now)
