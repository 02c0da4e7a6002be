"""The operations of the OpenAPI document, and a valid request with real ids for each."""

from dataclasses import dataclass
from uuid import uuid4

from dev.settings import load_development_settings
from lotlane.core.errors import ErrorResponse
from lotlane.main import create_app
from tests.support.factory import (
    AuthorizedClient,
    build_auction_body,
    build_company_body,
    build_vehicle_body,
    format_time_from_now,
)
from tests.support.purchases import DESCRIPTION, create_delivered_purchase, encode_photo, submit_claim
from tests.support.transport import build_tariff_body, create_quote, set_delivery_address, upsert_tariff

OPENAPI_DOCUMENT = create_app(load_development_settings()).openapi()
DESTINATION = {"destCountry": "DE", "destPostcode": "10115"}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def definition(self):
        return OPENAPI_DOCUMENT["paths"][self.path][self.method.lower()]

    @property
    def query_names(self):
        return [item["name"] for item in self.definition.get("parameters", []) if item["in"] == "query"]

    @property
    def media_type(self):
        return next(iter(self.definition.get("requestBody", {}).get("content", {})), None)


OPERATIONS = [
    Operation(method.upper(), path)
    for path, methods in OPENAPI_DOCUMENT["paths"].items()
    for method in methods
]


@dataclass(frozen=True)
class ValidRequest:
    client: AuthorizedClient
    path_parameters: dict
    query: dict
    body: dict | list | None


def assert_no_server_error(response, request_description):
    """Also assert the error format, except for the pages of the password reset."""
    message = f"{request_description!a:.500} -> {response.status_code} {response.content[:300]}"
    assert response.status_code < 500, message
    if response.status_code >= 400 and not response.content.lower().startswith(b"<!doctype html>"):
        assert ErrorResponse.model_validate_json(response.content).message, message


async def create_records(factory, buyer, path):
    """Return the ids of the records that an operation on `path` can name."""
    auction_id = await factory.create_auction()
    ids = {"auction_id": auction_id, "vehicle_id": await factory.create_lot(auction_id), "index": 0}
    ids |= {name: str(uuid4()) for name in ("company_id", "user_id", "tariff_id", "quote_id", "search_id")}
    await upsert_tariff(factory)
    await set_delivery_address(buyer)
    if "claim" in path:
        ids["purchase_id"] = await create_delivered_purchase(factory, buyer)
        response = await submit_claim(buyer, ids["purchase_id"], [encode_photo()])
        ids["claim_id"] = response.raise_for_status().json()["id"]
    elif "purchase" in path or "alert" in path:
        ids["purchase_id"] = await factory.create_purchase(buyer)
        ids["quote_id"] = (await create_quote(buyer, ids["purchase_id"]))["id"]
        ids["alert_id"] = (await buyer.get_json("/alerts"))["items"][0]["id"]
    elif path.startswith("/bid"):
        ids["bid_id"] = (await buyer.submit_bid(ids["vehicle_id"], 8000)).json()["bid"]["id"]
    elif "search_id" in path:
        body = {"id": ids["search_id"], "name": "Golf", "criteria": {}, "alertEnabled": True}
        (await buyer.post("/saved-searches", json=body)).raise_for_status()
    return ids


def build_bodies_by_path(buyer, ids):
    later = format_time_from_now(minutes=30)
    vehicle = build_vehicle_body(
        lotNumber=7,
        lotEndsAt=later,
        damageReport=[
            {"area": "roof", "kind": "dent", "severity": "minor", "description": "Hail", "photoUrl": "/a.jpg"}
        ],
        maintenanceEntries=[
            {"date": "2023-01-01", "mileageKm": 1, "workshopType": "dealer", "description": ""}
        ],
    )
    criteria = {"query": "golf", "make": ["Audi"], "priceMax": 9000, "mileageMin": 1}
    user = {"email": "new@dealer.example", "name": "Ola", "isAdmin": False, "password": "long password"}
    contact = {"street": "Ring 1", "town": "Berlin", "contactName": "Ola", "contactPhone": "+49 30 1234567"}
    return {
        "/vehicles/{vehicle_id}/bids": {"id": str(uuid4()), "amountEur": 8000, "expiresAt": later},
        "/vehicles/{vehicle_id}/proxy-bid": {"amountEur": 9000, "expiresAt": later},
        "/auth/sign-in": {"email": buyer.email, "password": "long password"},
        "/auth/forgot-password": {"email": buyer.email, "locale": "de"},
        "/auth/reset-password": {"token": "token", "lang": "de", "password": "a", "confirmation": "a"},
        "/device-token": {"token": "token", "platform": "ios"},
        "/feedback": {"message": "Hello", "appVersion": "1.0"},
        "/me": {"preferredMakes": ["Audi"], "deliveryCountry": "DE", "deliveryPostcode": "10115"},
        "/purchases/{purchase_id}/transport-order": contact
        | {"quoteId": ids["quote_id"], "instructions": ""},
        "/purchases/{purchase_id}/claims": {
            "id": str(uuid4()),
            "category": "damage",
            "description": DESCRIPTION,
        },
        "/saved-searches": {"name": "Golf", "criteria": criteria, "alertEnabled": True},
        "/saved-searches/{search_id}": {"name": "Golf", "alertEnabled": False},
        "/transport-quotes": DESTINATION | {"vehicleId": ids["vehicle_id"], "service": "standard"},
        "/operator/companies/{company_id}": build_company_body(),
        "/operator/users/{user_id}": user | {"companyId": buyer.company_id},
        "/operator/auctions/{auction_id}": build_auction_body(extensionSec=60),
        "/operator/auctions/{auction_id}/vehicles": [vehicle],
        "/operator/purchases/{purchase_id}": {"status": "paid", "occurredAt": format_time_from_now()},
        "/operator/claims/{claim_id}": {"status": "resolved"},
        "/operator/tariffs/{tariff_id}": build_tariff_body(version="2027.2", validFrom=later),
    }


async def build_valid_request(factory, operation):
    """Raise KeyError for a new operation whose body or path parameters are not listed here."""
    buyer = await factory.create_buyer(isAdmin=True)
    ids = await create_records(factory, buyer, operation.path)
    query = DESTINATION | {"vehicleId": ids["vehicle_id"], "id": ids["vehicle_id"], "query": "golf"}
    return ValidRequest(
        client=factory.operator if operation.path.startswith("/operator") else buyer,
        path_parameters={
            item["name"]: ids[item["name"]]
            for item in operation.definition.get("parameters", [])
            if item["in"] == "path"
        },
        query={name: value for name, value in query.items() if name in operation.query_names},
        body=build_bodies_by_path(buyer, ids)[operation.path] if operation.media_type else None,
    )
