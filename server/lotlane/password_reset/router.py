from typing import Annotated

from fastapi import APIRouter, Form, Query, Request
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError

from lotlane.accounts.schemas import NewPassword
from lotlane.core.context import Context
from lotlane.password_reset import service
from lotlane.password_reset.rendering import render_template
from lotlane.password_reset.schemas import ForgotPasswordRequest, ResetForm, ResetLink

# The page's address holds the token, so no cache, frame or referrer may receive it.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
}
NEW_PASSWORD_ADAPTER: TypeAdapter[str] = TypeAdapter(NewPassword)

router = APIRouter(prefix="/auth", tags=["password_reset"])


def render_page(template_name: str, link: ResetLink, status_code: int, **values: object) -> HTMLResponse:
    content = render_template(template_name, link.locale, token=link.token, **values)
    return HTMLResponse(content, status_code, PAGE_HEADERS)


def find_invalid_field(form: ResetForm) -> str | None:
    try:
        NEW_PASSWORD_ADAPTER.validate_python(form.password)
    except ValidationError:
        return "password"
    return None if form.confirmation == form.password else "confirmation"


@router.post("/forgot-password", status_code=204)
async def request_password_reset(context: Context, body: ForgotPasswordRequest, request: Request) -> None:
    """Mail a reset link. The response is the same for an unknown address."""
    await service.request_reset(context, body, request.client.host if request.client else "")


@router.get("/reset-password", response_class=HTMLResponse)
async def get_reset_page(context: Context, link: Annotated[ResetLink, Query()]) -> HTMLResponse:
    """Show the form without using up the token, because mail scanners also open links."""
    email = await service.find_reset_email(context, link.token)
    if email is None:
        return render_page("expired.html", link, 404)
    return render_page("form.html", link, 200, email=email, invalid_field=None)


@router.post("/reset-password", response_class=HTMLResponse)
async def reset_password(context: Context, form: Annotated[ResetForm, Form()]) -> HTMLResponse:
    email = await service.find_reset_email(context, form.token)
    if email is None:
        return render_page("expired.html", form, 404)
    if invalid_field := find_invalid_field(form):
        return render_page("form.html", form, 422, email=email, invalid_field=invalid_field)
    if not await service.reset_password(context, form.token, form.password):
        return render_page("expired.html", form, 404)
    return render_page("done.html", form, 200)
