import json
import sys
from contextlib import AbstractContextManager, ExitStack
from dataclasses import asdict
from pathlib import Path
from typing import Annotated

import httpx
import typer

from dev import isolated_services, processes
from dev.isolated_services import Service
from palier.worker import ANALYSIS_QUEUE, DEFAULT_QUEUE, DOCUMENT_QUEUE
from simulations.faults import checks
from simulations.faults.outages import fill_volume, kill_services, provide_small_volume
from simulations.faults.workload import Workload

REQUEST_TIMEOUT_SECONDS = 120


def build_celery_services(directory: Path) -> list[Service]:
    queues = (DEFAULT_QUEUE, DOCUMENT_QUEUE, ANALYSIS_QUEUE)
    commands = {queue: processes.build_worker_command(queue) for queue in queues}
    commands["scheduler"] = processes.build_scheduler_command(directory)
    return [
        Service([sys.executable, "-m", *command], directory / f"{name}.log")
        for name, command in commands.items()
    ]


def run_workload(
    workload: Workload, outages: dict[str, AbstractContextManager[None]]
) -> dict[str, object]:
    results, violations = {}, list[str]()
    with workload.run_editors():
        for name, outage in outages.items():
            result = workload.run_outage(outage)
            print(f"{name}: {result}", file=sys.stderr)
            results[name] = asdict(result)
            violations += checks.check_outage(name, result)
        backlog = workload.run_pdf_backlog()
    violations += [
        *checks.check_backlog(backlog),
        *checks.check_edits(workload),
        *checks.check_charges(workload),
        *checks.check_documents(workload),
        *checks.check_archive(),
    ]
    return {
        "outages": results,
        "pdf_backlog": asdict(backlog),
        "acknowledged_edit_count": workload.count_edits(),
        "paid_report_count": len(workload.paid_reports),
        "violations": violations,
    }


def simulate_faults(directory: Path, port: int, media_volume: Path | None) -> dict[str, object]:
    with ExitStack() as stack:
        media_directory = stack.enter_context(
            provide_small_volume(media_volume, directory / "volume")
        )
        services = stack.enter_context(isolated_services.run_external_services(directory, port))
        isolated_services.configure_server(
            services.environment | {"MEDIA_DIRECTORY": str(media_directory)}
        )
        workers = [stack.enter_context(service) for service in build_celery_services(directory)]
        api = stack.enter_context(isolated_services.build_api_service(directory, port))
        client = stack.enter_context(
            httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=REQUEST_TIMEOUT_SECONDS)
        )
        outages: dict[str, AbstractContextManager[None]] = {
            "api": kill_services(api),
            "workers": kill_services(*workers),
            "redis": kill_services(services.redis),
            "postgresql": kill_services(services.postgresql),
            "media_volume": fill_volume(media_directory),
        }
        return run_workload(Workload(client, services.mail_sink), outages)


def run_simulation(
    port: Annotated[int, typer.Option(help="API port; the next four are also used.")] = 8600,
    media_volume: Annotated[
        Path | None,
        typer.Option(help="Directory on a small volume to fill. By default, root mounts a tmpfs."),
    ] = None,
) -> None:
    with isolated_services.create_run_directory() as directory:
        summary = simulate_faults(directory, port, media_volume)
        print(json.dumps(summary))
        if summary["violations"]:
            sys.exit(1)


typer.run(run_simulation)
