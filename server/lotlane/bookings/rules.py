import re
import unicodedata

from lotlane.purchases.models import PurchaseStatus

BOOKABLE_STATUSES = {PurchaseStatus.AWAITING_PAYMENT, PurchaseStatus.PAID}
MIN_PHONE_DIGIT_COUNT = 6
MAX_PHONE_DIGIT_COUNT = 17


def normalize_phone_number(text: str) -> str:
    """Keep the user's grouping. Drop the direction marks and special dashes that an address book adds."""
    visible = "".join(
        "-" if unicodedata.category(character) == "Pd" else character
        for character in unicodedata.normalize("NFKC", text)
        if unicodedata.category(character) != "Cf"
    )
    number = " ".join(visible.split())
    digit_count = len(re.findall("[0-9]", number))
    has_valid_length = MIN_PHONE_DIGIT_COUNT <= digit_count <= MAX_PHONE_DIGIT_COUNT
    if not has_valid_length or not re.fullmatch(r"\(?\+?[0-9 ()./-]+", number):
        raise ValueError(
            f"expected a phone number with {MIN_PHONE_DIGIT_COUNT} to {MAX_PHONE_DIGIT_COUNT} digits"
        )
    return number
