from lotlane.accounts.models import Locale
from lotlane.accounts.schemas import EmailAddress
from lotlane.core.schemas import Schema


class ForgotPasswordRequest(Schema):
    email: EmailAddress
    # The language of the mail to a user who has none stored.
    locale: Locale = Locale.EN


class ResetLink(Schema):
    """A damaged link still gets a page, so these fields accept any text."""

    token: str = ""
    lang: str = Locale.EN

    @property
    def locale(self) -> Locale:
        return next((locale for locale in Locale if locale == self.lang), Locale.EN)


class ResetForm(ResetLink):
    password: str = ""
    confirmation: str = ""
