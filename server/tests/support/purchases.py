"""Advances purchases and submits claims through the API."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

from tests.support.factory import format_time_from_now

DESCRIPTION = "The sliding door has a dent below the handle."


async def set_status(operator, purchase_id, status, **fields):
    return await operator.patch(f"/operator/purchases/{purchase_id}", json={"status": status} | fields)


async def create_delivered_purchase(factory, buyer, hours_ago=24):
    purchase_id = await factory.create_purchase(buyer)
    await set_status(factory.operator, purchase_id, "paid")
    occurred_at = format_time_from_now(hours=-hours_ago)
    (await set_status(factory.operator, purchase_id, "delivered", occurredAt=occurred_at)).raise_for_status()
    return purchase_id


def encode_photo(image_format="JPEG", size=(400, 300), mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


async def submit_claim(buyer, purchase_id, photos=(), **overrides):
    fields = {"id": str(uuid4()), "category": "damage", "description": DESCRIPTION} | overrides
    parts = [(name, (None, value)) for name, value in fields.items()]
    parts += [("photos", (f"IMG_{index}.jpg", photo, "image/jpeg")) for index, photo in enumerate(photos)]
    return await buyer.post(f"/purchases/{purchase_id}/claims", files=parts)
