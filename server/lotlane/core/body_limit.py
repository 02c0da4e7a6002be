"""Limits request bodies, and answers an excess in the API's error format."""

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lotlane.core.error_handlers import build_error_response
from lotlane.core.errors import ApiError, ErrorCode

DEFAULT_MAX_BODY_SIZE = 256 * 1024


class BodyLimitMiddleware:
    """Replaces Starlette's plain-text refusal. A route can set another limit with `max_body_size`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, DEFAULT_MAX_BODY_SIZE)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_in_error_format(message: Message) -> None:
            nonlocal is_replaced
            if (
                message.get("status") == 413
                and (b"content-type", b"application/json") not in message["headers"]
            ):
                is_replaced = True
                error = ApiError(
                    ErrorCode.PAYLOAD_TOO_LARGE, "The request body exceeds this endpoint's limit"
                )
                await build_error_response(error)(scope, receive, send)
            if not is_replaced:
                await send(message)

        await self.app(scope, receive, send_in_error_format)
