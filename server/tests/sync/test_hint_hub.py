import asyncio

import pytest
from fastapi import FastAPI

from palier.sync.hint_hub import run_hint_hub


async def run_hub_and_list_remaining_tasks(iteration_count):
    async with run_hint_hub(FastAPI()):
        for _ in range(iteration_count):
            await asyncio.sleep(0)
    await asyncio.sleep(0.01)
    return asyncio.all_tasks() - {asyncio.current_task()}


@pytest.mark.parametrize("iteration_count", range(0, 40, 4))
def test_the_hub_stops_while_it_connects_to_redis(iteration_count):
    assert asyncio.run(run_hub_and_list_remaining_tasks(iteration_count)) == set()
