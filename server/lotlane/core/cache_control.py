"""Keeps API responses out of HTTP caches."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send


class NoStoreMiddleware:
    """iOS caches responses by default. It could repeat an old bid status, and keeps them after sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_no_store(message: Message) -> None:
            if (b"content-type", b"application/json") in message.get("headers", ()):
                message["headers"] = [*message["headers"], (b"cache-control", b"no-store")]
            await send(message)

        await self.app(scope, receive, send_with_no_store)
