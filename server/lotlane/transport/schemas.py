from lotlane.core.schemas import Schema


class TransportEstimate(Schema):
    price_eur: int | None
