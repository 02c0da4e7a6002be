from uuid import uuid4

import pytest


async def test_maintenance_entries_are_sorted_by_date(factory, buyer):
    entries = [
        {"date": date, "mileageKm": 20_000, "workshopType": "main_dealer", "description": "Service"}
        for date in ("2023-05-01", "2024-05-01", "2022-05-01")
    ]
    vehicle = await buyer.get_vehicle(await factory.create_lot(maintenanceEntries=entries))

    dates = [entry["date"] for entry in vehicle["maintenanceEntries"]]
    assert dates == ["2022-05-01", "2023-05-01", "2024-05-01"]


@pytest.mark.parametrize("damage_report", [None, []])
async def test_missing_report_differs_from_no_damage(factory, buyer, damage_report):
    vehicle = await buyer.get_vehicle(await factory.create_lot(damageReport=damage_report))

    assert vehicle["damageReport"] == damage_report


async def test_unknown_vehicle_is_not_found(buyer):
    assert (await buyer.get(f"/vehicles/{uuid4()}")).status_code == 404
