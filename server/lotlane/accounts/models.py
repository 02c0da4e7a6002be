from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, false, func, true
from sqlalchemy.orm import Mapped, mapped_column

from lotlane.core.database import Base


class CompanyStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    PENDING = "pending"


class Locale(StrEnum):
    EN = "en"
    DE = "de"
    FR = "fr"
    NL = "nl"
    ES = "es"
    IT = "it"
    PL = "pl"


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    vat_number: Mapped[str]
    country: Mapped[str]
    status: Mapped[CompanyStatus]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey(Company.id), index=True)
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    is_admin: Mapped[bool] = mapped_column(server_default=false())
    password_hash: Mapped[str | None]
    # Null until the app reports the phone's language or the user chooses one.
    locale: Mapped[Locale | None]
    preferred_makes: Mapped[list[str]] = mapped_column(server_default="{}")
    preferred_countries: Mapped[list[str]] = mapped_column(server_default="{}")
    notify_new_auction: Mapped[bool] = mapped_column(server_default=true())
    notify_saved_search: Mapped[bool] = mapped_column(server_default=true())
    notify_outbid: Mapped[bool] = mapped_column(server_default=true())
    notify_closing: Mapped[bool] = mapped_column(server_default=true())
    delivery_country: Mapped[str | None]
    delivery_postcode: Mapped[str | None]
    delivery_town: Mapped[str | None]


class UserSession(Base):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    renewed_at: Mapped[datetime] = mapped_column(server_default=func.now())
