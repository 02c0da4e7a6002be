from lotlane.mail.delivery import send_pending_mail


async def test_feedback_is_mailed_to_the_operator(context, buyer):
    await buyer.post("/feedback", json={"message": "More vans, please.", "appVersion": "1.2.0"})
    await send_pending_mail(context)
    (message,) = context.mailer.messages
    assert (message["To"], message["Reply-To"]) == (context.settings.feedback_email, buyer.email)
    assert "App version: 1.2.0\n\nMore vans, please." in message.get_content()


async def test_feedback_text_stays_out_of_the_headers(context, buyer):
    text = "1\r\nBcc: other@dealer.example"
    await buyer.post("/feedback", json={"message": text, "appVersion": text})
    await send_pending_mail(context)
    assert "other@dealer.example" not in str(context.mailer.messages[0].items())


async def test_blank_feedback_is_refused(buyer):
    response = await buyer.post("/feedback", json={"message": " \n"})
    assert (response.status_code, response.json()["fields"][0]["field"]) == (422, "message")


async def test_feedback_is_limited_per_user(factory, buyer):
    colleague = await factory.create_buyer(buyer.company_id)
    responses = [await user.post("/feedback", json={"message": "Hi"}) for user in [*[buyer] * 11, colleague]]
    assert [response.status_code for response in responses[9:]] == [204, 429, 204]


async def test_address_is_the_operators_mailbox(context, buyer):
    assert await buyer.get_json("/feedback/address") == {"email": context.settings.feedback_email}
