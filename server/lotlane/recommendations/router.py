from fastapi import APIRouter

from lotlane.accounts.authentication import CurrentBuyer
from lotlane.core.context import Context
from lotlane.core.pagination import Page
from lotlane.recommendations import service
from lotlane.recommendations.schemas import Recommendation

router = APIRouter(tags=["recommendations"])


@router.get("/recommendations")
async def list_recommendations(context: Context, buyer: CurrentBuyer) -> Page[Recommendation]:
    """The 20 best lots, as a single page."""
    return Page(items=await service.list_recommendations(context, buyer), next_cursor=None)
