"""Creates test data through the API, as the back office and the app do."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import update

from lotlane.accounts.service import create_session
from lotlane.accounts.tokens import create_access_token
from lotlane.auctions.models import Vehicle
from lotlane.bidding.closing import close_expired_lots


def format_time_from_now(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


def build_company_body(**overrides):
    return {
        "name": "Test Motors",
        "vatNumber": "DE999000111",
        "country": "DE",
        "status": "active",
    } | overrides


def build_auction_body(**overrides):
    return {
        "title": "Utrecht Lease Returns",
        "country": "NL",
        "startsAt": format_time_from_now(hours=-1),
        "endsAt": format_time_from_now(hours=1),
        "incrementEur": 100,
        "vatRegime": "vat",
    } | overrides


def build_vehicle_body(**overrides):
    return {
        "id": str(uuid4()),
        "make": "Volkswagen",
        "model": "Golf",
        "variant": "2.0 TDI",
        "firstRegistration": "2021-03-01",
        "mileageKm": 84_210,
        "mileageGuaranteed": True,
        "fuel": "diesel",
        "gearbox": "manual",
        "bodyType": "estate",
        "colour": "blue",
        "powerKw": 110,
        "locationCountry": "NL",
        "locationPostcode": "3542",
        "startPriceEur": 8000,
        "photoUrls": ["/photos/front.jpg"],
    } | overrides


class AuthorizedClient(AsyncClient):
    def __init__(self, app, token):
        headers = {"Authorization": f"Bearer {token}"}
        super().__init__(transport=ASGITransport(app), base_url="http://api.test", headers=headers)
        self.token = token


class BuyerClient(AuthorizedClient):
    def __init__(self, app, token, user):
        super().__init__(app, token)
        self.user_id, self.company_id, self.email = user["id"], user["companyId"], user["email"]

    async def submit_bid(self, vehicle_id, amount_eur, **overrides):
        body = {"id": str(uuid4()), "amountEur": amount_eur} | overrides
        return await self.post(f"/vehicles/{vehicle_id}/bids", json=body)

    async def get_json(self, path, **params):
        return (await self.get(path, params=params)).raise_for_status().json()

    async def get_vehicle(self, vehicle_id):
        return await self.get_json(f"/vehicles/{vehicle_id}")


class Factory:
    def __init__(self, app, context):
        self.app, self.context = app, context
        self.operator = AuthorizedClient(app, context.settings.operator_api_key.get_secret_value())

    async def put_record(self, path, body):
        return (await self.operator.put(f"/operator/{path}", json=body)).raise_for_status().json()

    async def upsert_company(self, company_id=None, **overrides):
        return (await self.put_record(f"companies/{company_id or uuid4()}", build_company_body(**overrides)))[
            "id"
        ]

    async def create_buyer(self, company_id=None, **overrides):
        """Return a signed-in client, of a new company unless `company_id` is given."""
        body = {
            "companyId": company_id or await self.upsert_company(),
            "email": f"{uuid4().hex}@dealer.example",
            "name": "Test Buyer",
            "isAdmin": False,
        }
        user = await self.put_record(f"users/{uuid4()}", body | overrides)
        async with self.context.database.connect() as connection:
            session_id = await create_session(connection, UUID(user["id"]))
        return BuyerClient(self.app, create_access_token(self.context.settings, session_id), user)

    async def create_auction(self, **overrides):
        return (await self.put_record(f"auctions/{uuid4()}", build_auction_body(**overrides)))["id"]

    async def publish_vehicles(self, auction_id, bodies):
        await self.put_record(f"auctions/{auction_id}/vehicles", bodies)
        return [body["id"] for body in bodies]

    async def create_lot(self, auction_id=None, **overrides):
        """Return the id of an open lot. By default it starts at €8,000 and ends in an hour."""
        auction_id = auction_id or await self.create_auction()
        return (await self.publish_vehicles(auction_id, [build_vehicle_body(**overrides)]))[0]

    async def expire_lot(self, vehicle_id):
        """Move the lot's end to now, without running the closing job."""
        async with self.context.database.connect() as connection:
            await connection.execute(
                update(Vehicle)
                .where(Vehicle.id == UUID(vehicle_id))
                .values(lot_ends_at=datetime.now(UTC), version=Vehicle.version + 1)
            )

    async def close_lot(self, vehicle_id):
        await self.expire_lot(vehicle_id)
        await close_expired_lots(self.context)

    async def create_purchase(self, buyer, **overrides):
        """Let `buyer` win a new lot at its start price. Return the id of the purchase and its vehicle."""
        vehicle_id = await self.create_lot(**overrides)
        (await buyer.submit_bid(vehicle_id, overrides.get("startPriceEur", 8000))).raise_for_status()
        await self.close_lot(vehicle_id)
        return vehicle_id
