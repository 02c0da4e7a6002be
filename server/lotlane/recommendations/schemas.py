from enum import StrEnum

from lotlane.vehicles.cards import VehicleCard


class RecommendationReason(StrEnum):
    PREFERRED_MAKE = "preferred_make"
    PURCHASED_MODEL = "purchased_model"
    PREFERRED_COUNTRY = "preferred_country"
    SIMILAR_MILEAGE = "similar_mileage"
    ENDING_SOON = "ending_soon"


class Recommendation(VehicleCard):
    score: int
    # The matching term with the most points, or `ending_soon` if the score is 0.
    reason: RecommendationReason
