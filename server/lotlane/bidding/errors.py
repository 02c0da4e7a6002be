from lotlane.accounts.authentication import Buyer
from lotlane.auctions.lots import Lot, build_lot_state
from lotlane.bidding.schemas import BidRejection
from lotlane.core.errors import ApiError, ErrorCode


class BidRejectedError(ApiError):
    def __init__(self, code: ErrorCode, amount_eur: int | None, lot: Lot, buyer: Buyer) -> None:
        message = (
            f"amount_eur={amount_eur} was rejected with {code}; "
            f"minimum_bid_eur={lot.minimum_bid_eur}, bid_limit_eur={lot.bid_limit_eur}"
        )
        super().__init__(code, message)
        self.body = BidRejection(
            code=code,
            message=message,
            minimum_bid_eur=lot.minimum_bid_eur,
            vehicle=build_lot_state(lot, buyer.company_id, buyer.user_id),
        )
