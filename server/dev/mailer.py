from email.message import EmailMessage


class PrintingMailer:
    async def send_message(self, message: EmailMessage) -> None:
        body = message.get_body(["plain"])
        print(
            f"Mail to {message['To']}: {message['Subject']}\n{body.get_content() if body else ''}", flush=True
        )
