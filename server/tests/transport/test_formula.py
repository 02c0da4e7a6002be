from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lotlane.transport.rules import (
    Rates,
    TransportService,
    calculate_exact_price,
    calculate_lead_days,
    calculate_price_breakdown,
    calculate_transport_price,
)

STANDARD, EXPRESS = TransportService.STANDARD, TransportService.EXPRESS
EXAMPLE_RATES = Rates(Decimal(150), Decimal("0.55"), Decimal("1.4"), Decimal(5))

deterministic = settings(derandomize=True, deadline=None)
any_rates = st.builds(
    Rates,
    base_eur=st.decimals(0, 100_000, places=0),
    per_km_eur=st.decimals(0, 100, places=4),
    express_factor=st.decimals(1, 10, places=4),
    lead_days=st.decimals(1, 365, places=0),
)
any_distance = st.integers(0, 8000)
any_service = st.sampled_from(TransportService)


def test_whole_result_is_not_raised_by_binary_rounding():
    assert calculate_transport_price(EXAMPLE_RATES, 1400, STANDARD) == 920


def test_express_price_is_rounded_once():
    assert calculate_transport_price(EXAMPLE_RATES, 653, EXPRESS) == 713


@pytest.mark.parametrize(("lead_days", "expected_days"), [(1, 1), (5, 3), (6, 3)])
def test_express_takes_half_of_the_lead_days_rounded_up(lead_days, expected_days):
    assert calculate_lead_days(EXAMPLE_RATES._replace(lead_days=Decimal(lead_days)), EXPRESS) == expected_days


@deterministic
@given(any_rates, any_distance, any_service)
def test_price_is_never_below_the_base(rates, distance_km, service):
    assert calculate_transport_price(rates, distance_km, service) >= rates.base_eur


@deterministic
@given(any_rates, any_distance, any_distance, any_service)
def test_price_rises_with_distance(rates, distance_km, extra_km, service):
    shorter_eur = calculate_transport_price(rates, distance_km, service)
    longer_eur = calculate_transport_price(rates, distance_km + extra_km, service)
    assert longer_eur - shorter_eur >= int(rates.per_km_eur * extra_km)


@deterministic
@given(any_rates, any_distance)
def test_express_is_never_cheaper(rates, distance_km):
    express_eur = calculate_transport_price(rates, distance_km, EXPRESS)
    assert express_eur >= calculate_transport_price(rates, distance_km, STANDARD)


@deterministic
@given(any_rates, any_distance, any_service)
def test_price_is_the_next_whole_euro(rates, distance_km, service):
    price_eur = calculate_transport_price(rates, distance_km, service)
    assert isinstance(price_eur, int)
    assert 0 <= price_eur - calculate_exact_price(rates, distance_km, service) < 1


@deterministic
@given(any_rates, any_distance, any_service)
def test_breakdown_adds_up_to_the_price(rates, distance_km, service):
    breakdown = calculate_price_breakdown(rates, distance_km, service)
    assert min(breakdown) >= 0
    assert sum(breakdown) == calculate_transport_price(rates, distance_km, service)
