"""Reads inboxes and pushes, and sets up their recipients."""

import json
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import insert

from lotlane.alerts.delivery import send_pending_alerts
from lotlane.alerts.models import Alert
from tests.support.polling import WAIT_TIMEOUT_SEC


class FakePushGateway:
    def __init__(self):
        self.messages = []

    async def send_messages(self, messages):
        self.messages.extend(messages)


async def collect_push_messages(context):
    gateway = FakePushGateway()
    await send_pending_alerts(context, gateway)
    return gateway.messages


async def list_alerts(buyer, alert_type):
    alerts = (await buyer.get_json("/alerts", limit=100))["items"]
    return [alert for alert in alerts if alert["type"] == alert_type]


async def insert_alert(context, buyer, **overrides):
    values = {"user_id": UUID(buyer.user_id), "type": "won", "target_id": UUID(int=1), "title": "Audi A4"}
    async with context.database.connect() as connection:
        return str(await connection.scalar(insert(Alert).values(values | overrides).returning(Alert.id)))


async def register_device(buyer, token):
    (await buyer.put("/device-token", json={"token": token, "platform": "ios"})).raise_for_status()


@asynccontextmanager
async def subscribe_to_channel(context, channel):
    """Yield a function that returns the next message of a Redis channel, parsed from JSON."""
    async with context.redis.pubsub() as pubsub:
        await pubsub.subscribe(context.build_channel_name(channel))
        await pubsub.get_message(timeout=WAIT_TIMEOUT_SEC)

        async def receive_message():
            return json.loads((await pubsub.get_message(timeout=WAIT_TIMEOUT_SEC))["data"])

        yield receive_message
