from fastapi import APIRouter

router = APIRouter(tags=["auction_overview"])
