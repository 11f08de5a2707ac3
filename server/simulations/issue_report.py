"""Signs a report, pays it from the team's balance and downloads its PDF. Prints the report's id."""

from typing import Annotated

import httpx
import typer

from dev.sample_reports.device import Device
from simulations import reports


def issue_report(api_url: str, token: Annotated[str, typer.Option(envvar="API_TOKEN")]) -> None:
    with httpx.Client(base_url=api_url, timeout=60) as client:
        device = Device(client, token)
        report = reports.sign_report(device)
        reports.pay_report(device, report)
        reports.download_document(device, report)
    print(report.id)


typer.run(issue_report)
