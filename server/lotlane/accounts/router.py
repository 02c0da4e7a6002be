from fastapi import APIRouter, Request

from lotlane.accounts import service
from lotlane.accounts.authentication import CurrentBuyer, SessionId
from lotlane.accounts.schemas import SessionResponse, SignInRequest
from lotlane.core.context import Context

router = APIRouter(prefix="/auth", tags=["accounts"])


@router.post("/sign-in")
async def sign_in(context: Context, body: SignInRequest, request: Request) -> SessionResponse:
    return await service.sign_in(context, body, request.client.host if request.client else "")


@router.post("/refresh")
async def renew_session(context: Context, buyer: CurrentBuyer) -> SessionResponse:
    """Issue a token with a full lifetime for the same session."""
    return await service.renew_session(context, buyer)


@router.post("/sign-out", status_code=204)
async def sign_out(context: Context, session_id: SessionId) -> None:
    """Revoke the session's tokens. A user of a suspended company can also sign out."""
    await service.sign_out(context, session_id)
