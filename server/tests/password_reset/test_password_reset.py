import asyncio
import re

import pytest
from sqlalchemy import func, select, update

from lotlane.accounts.models import Locale
from lotlane.core.database import Base
from lotlane.mail.delivery import send_pending_mail
from lotlane.password_reset.models import PasswordReset
from lotlane.password_reset.rendering import TRANSLATIONS
from tests.support.database import update_user

PASSWORD = "żółty dostawczak 7"


async def request_mail(context, client, email, **fields):
    (await client.post("/auth/forgot-password", json={"email": email} | fields)).raise_for_status()
    await send_pending_mail(context)
    return context.mailer.messages[-1]


def find_link(message):
    return re.search(r"http\S+", message.get_body(["plain"]).get_content())[0]


async def request_token(context, client, email):
    return re.search(r"token=([\w-]+)", find_link(await request_mail(context, client, email)))[1]


async def submit_form(client, token, password=PASSWORD, confirmation=None):
    form = {"token": token, "password": password, "confirmation": confirmation or password}
    return await client.post("/auth/reset-password", data=form)


@pytest.fixture
async def token(context, client, buyer):
    return await request_token(context, client, buyer.email)


async def test_user_without_password_sets_one(client, buyer, token):
    await submit_form(client, token)
    response = await client.post("/auth/sign-in", json={"email": buyer.email, "password": PASSWORD})
    assert response.status_code == 200


async def test_address_ignores_case_and_spaces(context, client, buyer):
    assert (await request_mail(context, client, f" {buyer.email.upper()} "))["To"] == buyer.email


async def test_unknown_address_gets_the_same_reply_and_no_mail(context, client, buyer):
    unknown = await client.post("/auth/forgot-password", json={"email": "nobody@dealer.example"})
    known = await client.post("/auth/forgot-password", json={"email": buyer.email})
    await send_pending_mail(context)
    assert (unknown.status_code, unknown.content) == (known.status_code, known.content)
    assert [message["To"] for message in context.mailer.messages] == [buyer.email]


async def test_repeated_requests_do_not_lock_out_a_colleague(client, buyer, rival):
    emails = [*[buyer.email] * 110, rival.email]
    responses = [await client.post("/auth/forgot-password", json={"email": email}) for email in emails]
    assert [responses[index].status_code for index in (4, 5, -1)] == [204, 429, 204]


async def test_opening_the_link_does_not_use_it_up(client, token):
    assert (await client.get("/auth/reset-password", params={"token": token})).status_code == 200
    assert (await submit_form(client, token)).status_code == 200


async def test_link_works_once(client, token):
    responses = await asyncio.gather(*(submit_form(client, token) for _ in range(3)))
    assert sorted(response.status_code for response in responses) == [200, 404, 404]


async def test_reset_revokes_other_links(context, client, buyer, token):
    later_token = await request_token(context, client, buyer.email)
    await submit_form(client, token)
    assert (await submit_form(client, later_token)).status_code == 404


async def test_reset_revokes_only_the_users_sessions(client, buyer, rival, token):
    await submit_form(client, token)
    assert [(await user.get("/purchases")).status_code for user in (buyer, rival)] == [401, 200]


async def test_expired_link_is_refused(context, client, token):
    async with context.database.connect() as connection:
        await connection.execute(update(PasswordReset).values(expires_at=func.now()))
    assert "This link no longer works" in (await submit_form(client, token)).text


async def test_link_to_a_former_address_is_refused(context, client, buyer, token):
    await update_user(context, buyer, email="new@dealer.example")
    assert (await submit_form(client, token)).status_code == 404


@pytest.mark.parametrize("query", ["", "token=%00&lang=xx", "token=%ED%A0%80"])
async def test_damaged_link_gets_a_page(client, query):
    assert "This link no longer works" in (await client.get(f"/auth/reset-password?{query}")).text


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_text"),
    [("short", "short", "Use 8 to 200 characters."), (PASSWORD, "another one", "are not the same")],
)
async def test_invalid_password_is_explained_and_keeps_the_link(
    client, token, password, confirmation, expected_text
):
    assert expected_text in (await submit_form(client, token, password, confirmation)).text
    assert (await submit_form(client, token)).status_code == 200


async def test_database_holds_no_token_after_sending(context, token):
    async with context.database.connect() as connection:
        rows = [(await connection.execute(select(table))).all() for table in Base.metadata.sorted_tables]
    assert token not in str([tuple(row) for table_rows in rows for row in table_rows])


async def test_name_stays_text_in_the_mail(context, client, factory):
    buyer = await factory.create_buyer(name="<b>{name}</b>")
    html = (await request_mail(context, client, buyer.email)).get_body(["html"]).get_content()
    assert "Hello &lt;b&gt;{name}&lt;/b&gt;," in html


@pytest.mark.parametrize("locale", Locale)
async def test_mail_and_page_use_the_users_language(context, client, buyer, locale):
    await update_user(context, buyer, locale=locale)
    message = await request_mail(context, client, buyer.email)
    assert message["Subject"] == TRANSLATIONS[locale]["mail_subject"]
    assert TRANSLATIONS[locale]["submit"] in (await client.get(find_link(message))).text


async def test_user_without_language_gets_the_apps(context, client, buyer):
    assert (await request_mail(context, client, buyer.email, locale="pl"))[
        "Subject"
    ] == "Ustaw hasło do Lotlane"


@pytest.mark.parametrize("locale", Locale)
def test_translations_have_the_english_keys_and_placeholders(locale):
    def find_placeholders(texts):
        return {key: re.findall(r"\{\w*\}", text) for key, text in texts.items()}

    assert find_placeholders(TRANSLATIONS[locale]) == find_placeholders(TRANSLATIONS[Locale.EN])
