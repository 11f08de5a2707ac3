import asyncio

import httpx

from palier.main import create_app

BURST_REQUEST_COUNT = 150


async def send_burst(user):
    transport = httpx.ASGITransport(create_app())
    async with httpx.AsyncClient(transport=transport, base_url="http://api") as client:
        requests = [
            client.get("/billing/balance", headers=user.headers) for _ in range(BURST_REQUEST_COUNT)
        ]
        return await asyncio.gather(*requests)


def test_more_concurrent_requests_than_connections_and_threads_all_succeed(owner):
    responses = asyncio.run(send_burst(owner))

    assert {response.status_code for response in responses} == {200}
