from prometheus_client.parser import text_string_to_metric_families


async def get_samples(operator):
    families = text_string_to_metric_families((await operator.get("/operator/metrics")).text)
    return [sample for family in families for sample in family.samples]


async def test_requests_are_counted_by_operation(operator, client):
    await client.get("/health")
    assert {"operation": "get_health", "status": "200"} in [
        sample.labels for sample in await get_samples(operator)
    ]


async def test_expired_open_lot_shows_as_closing_delay(factory, operator):
    await factory.expire_lot(await factory.create_lot())
    values = {sample.name: sample.value for sample in await get_samples(operator)}
    assert values["lotlane_closing_delay_seconds"] > 0
