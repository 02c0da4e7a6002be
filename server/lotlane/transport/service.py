from uuid import UUID, uuid4

from sqlalchemy import func, insert, select, true

from lotlane.auctions.models import Vehicle
from lotlane.core.context import AppContext
from lotlane.core.errors import ApiError, ErrorCode, NotFoundError
from lotlane.transport.estimates import find_location
from lotlane.transport.geography import get_geography
from lotlane.transport.models import TransportQuote, TransportTariff
from lotlane.transport.rules import (
    QUOTE_VALIDITY,
    Rates,
    TransportService,
    calculate_lead_days,
    calculate_price_breakdown,
    calculate_transport_price,
)
from lotlane.transport.schemas import (
    CalculationInput,
    Destination,
    QuoteInput,
    QuoteResponse,
    ServicePrice,
    TransportCalculation,
    TransportOffer,
    UnavailableReason,
)
from lotlane.transport.tariffs import select_current_tariff


def resolve_destination(context: AppContext, country: str, postcode: str) -> Destination:
    return Destination.model_validate(get_geography(context).resolve_postcode(country, postcode))


def build_service_price(rates: Rates, distance_km: int, service: TransportService) -> ServicePrice:
    return ServicePrice(
        service=service,
        price_eur=calculate_transport_price(rates, distance_km, service),
        lead_days=calculate_lead_days(rates, service),
        **calculate_price_breakdown(rates, distance_km, service)._asdict(),
    )


async def calculate_transport(context: AppContext, request: CalculationInput) -> TransportCalculation:
    tariff = select_current_tariff(request.dest_country).add_columns(TransportTariff.version).lateral()
    statement = (
        select(Vehicle.location_country, Vehicle.location_postcode, tariff)
        .outerjoin_from(Vehicle, tariff, true())
        .where(Vehicle.id == request.vehicle_id)
    )
    async with context.database.connect() as connection:
        row = (await connection.execute(statement)).first()
    if row is None:
        raise NotFoundError("Vehicle", request.vehicle_id)

    geography = get_geography(context)
    location = geography.resolve_postcode(request.dest_country, request.dest_postcode)
    destination = Destination.model_validate(location)
    pickup = find_location(geography, row.location_country, row.location_postcode)
    if isinstance(pickup, UnavailableReason):
        return TransportCalculation(destination=destination, unavailable_reason=pickup)
    if row.rates is None:
        return TransportCalculation(destination=destination, unavailable_reason=UnavailableReason.NO_TARIFF)

    rates = Rates(*row.rates)
    distance_km, has_ferry = geography.estimate_route(pickup.position, location.position)
    offer = TransportOffer(
        distance_km=distance_km,
        has_ferry=has_ferry,
        tariff_version=row.version,
        per_km_eur=rates.per_km_eur,
        express_factor=rates.express_factor,
        standard=build_service_price(rates, distance_km, TransportService.STANDARD),
        express=build_service_price(rates, distance_km, TransportService.EXPRESS),
    )
    return TransportCalculation(destination=destination, offer=offer)


async def create_quote(context: AppContext, user_id: UUID, request: QuoteInput) -> QuoteResponse:
    calculation = await calculate_transport(context, request)
    offer, destination = calculation.offer, calculation.destination
    if offer is None:
        raise ApiError(
            ErrorCode.TRANSPORT_NOT_AVAILABLE,
            f"No transport for vehicle_id={request.vehicle_id} to dest_country={request.dest_country}: "
            f"reason={calculation.unavailable_reason}",
        )
    price = offer.express if request.service == TransportService.EXPRESS else offer.standard
    statement = insert(TransportQuote).values(
        id=uuid4(),
        user_id=user_id,
        vehicle_id=request.vehicle_id,
        dest_country=destination.country,
        dest_postcode=destination.postcode,
        dest_town=destination.town,
        distance_km=offer.distance_km,
        has_ferry=offer.has_ferry,
        service=request.service,
        price_eur=price.price_eur,
        lead_days=price.lead_days,
        tariff_version=offer.tariff_version,
        expires_at=func.now() + QUOTE_VALIDITY,
    )
    async with context.database.connect() as connection:
        result = await connection.execute(statement.returning(TransportQuote))
    return QuoteResponse.model_validate(result.one())
