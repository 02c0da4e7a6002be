import time
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from lotlane.accounts.models import UserSession
from lotlane.accounts.tokens import TOKEN_LIFETIME
from tests.support.database import execute_statement

PASSWORD = "correct horse battery"


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/sign-in", json={"email": email, "password": password})


async def test_sign_in_ignores_case_and_spaces_in_email(factory, client):
    await factory.create_buyer(email="jonas@dealer.example", password=PASSWORD)
    response = await sign_in(client, " Jonas@Dealer.example ")
    assert response.json()["user"]["email"] == "jonas@dealer.example"


async def test_unknown_email_and_wrong_password_get_the_same_error(factory, client):
    buyer = await factory.create_buyer(password=PASSWORD)
    wrong_password = await sign_in(client, buyer.email, "incorrect")
    unknown_email = await sign_in(client, "nobody@dealer.example")
    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


@pytest.mark.parametrize("status", ["suspended", "pending"])
async def test_inactive_company_cannot_sign_in(factory, client, status):
    buyer = await factory.create_buyer(await factory.upsert_company(status=status), password=PASSWORD)
    response = await sign_in(client, buyer.email)
    assert (response.status_code, response.json()["code"]) == (403, f"company_{status}")


async def test_company_status_is_hidden_without_the_password(factory, client):
    buyer = await factory.create_buyer(await factory.upsert_company(status="suspended"), password=PASSWORD)
    assert (await sign_in(client, buyer.email, "incorrect")).json()["code"] == "invalid_credentials"


async def test_suspension_applies_to_an_existing_session(factory, buyer):
    await factory.upsert_company(buyer.company_id, status="suspended")
    assert (await buyer.get("/vehicles")).json()["code"] == "company_suspended"


async def test_sign_out_revokes_the_token(buyer):
    await buyer.post("/auth/sign-out")
    assert (await buyer.get("/vehicles")).json()["code"] == "invalid_token"


async def test_renewed_token_is_accepted(buyer, client):
    token = (await buyer.post("/auth/refresh")).json()["accessToken"]
    assert (await client.get("/vehicles", headers={"Authorization": f"Bearer {token}"})).status_code == 200


async def test_eleventh_failed_sign_in_is_rate_limited(client):
    responses = [await sign_in(client, "jonas@dealer.example") for _ in range(11)]
    assert [response.status_code for response in responses] == [401] * 10 + [429]
    assert int(responses[-1].headers["Retry-After"]) > 0


async def test_failed_sign_ins_do_not_lock_out_a_colleague(factory, client):
    colleague = await factory.create_buyer(password=PASSWORD)
    for _ in range(11):
        await sign_in(client, "jonas@dealer.example")
    assert (await sign_in(client, colleague.email)).status_code == 200


async def test_token_that_was_accepted_before_still_expires(buyer, monkeypatch):
    await buyer.get_json("/me")
    expired_at_sec = time.time() + TOKEN_LIFETIME.total_seconds() + 1
    monkeypatch.setattr(time, "time", lambda: expired_at_sec)
    assert (await buyer.get("/me")).json()["code"] == "invalid_token"


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 2), (31, 1)])
async def test_sign_in_deletes_the_users_expired_sessions(context, factory, client, age_days, expected_count):
    buyer = await factory.create_buyer(password=PASSWORD)
    renewed_at = func.now() - timedelta(days=age_days)
    await execute_statement(context, update(UserSession).values(renewed_at=renewed_at))

    await sign_in(client, buyer.email)

    assert len((await execute_statement(context, select(UserSession.id))).all()) == expected_count
