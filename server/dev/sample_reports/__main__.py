"""Issues a move-in and its move-out through the API of a running development stack."""

import base64
import json
import os
import sys
from pathlib import Path
from typing import Annotated

import httpx
import typer

from dev.sample_reports.detail_pictures import draw_logo, draw_signature
from dev.sample_reports.device import Device
from dev.sample_reports.examples import ExampleFile, ExampleReport, JsonObject, load_examples
from dev.sample_reports.illustration import illustrate_example
from dev.sample_reports.ops import build_directory_ops, build_draft_ops, build_signing_ops
from dev.seed import ACCOUNTS_PATH

RESERVATIONS = {
    "move_in": "La fenêtre de la chambre ferme difficilement. Le chauffage n’a pu être essayé "
    "que quelques minutes.",
    "move_out": "La panne du sèche-serviettes a été signalée à l’agence par courriel le "
    "12 novembre 2026.",
}


def sign_in(client: httpx.Client) -> Device:
    owner = json.loads(ACCOUNTS_PATH.read_bytes())[0]
    credentials = {"email": owner["email"], "password": owner["password"]}
    response = client.post("/auth/password", json=credentials).raise_for_status()
    return Device(client, response.json()["token"])


def issue_example(device: Device, example: ExampleReport, uploaded_ids: set[str]) -> JsonObject:
    report_id = example.snapshot["reportId"]
    logo = ExampleFile(draw_logo("Marchand", "Immobilier"), "image/png")
    example.attach_image(example.snapshot["team"]["logo"], logo)
    illustrate_example(example)
    signatures = [ExampleFile(draw_signature(seed), "image/png") for seed in range(3)]
    signing_ops = build_signing_ops(example, signatures, RESERVATIONS[example.snapshot["type"]])
    device.push([*build_draft_ops(example), *signing_ops])
    for file_id in example.files.keys() - uploaded_ids:
        device.upload(file_id, example.files[file_id])
        uploaded_ids.add(file_id)
    order = {"snapshotSha256": signing_ops[0]["payload"]["sha256"]}
    device.call("POST", f"/dev/reports/{report_id}/payment", json=order)
    return device.wait_for_document(report_id)


def write_samples(client: httpx.Client, output_directory: Path) -> None:
    device, examples = sign_in(client), load_examples("move_in", "move_out")
    device.push(list(build_directory_ops(examples[0])))
    uploaded_ids: set[str] = set()
    for example in examples:
        document = issue_example(device, example, uploaded_ids)
        path = output_directory / f"{example.snapshot['type'].replace('_', '-')}.pdf"
        path.write_bytes(device.download(document["pdfKey"]))
        path.with_suffix(".sha256").write_text(f"{document['sha256']}  {path.name}\n")
        path.with_suffix(".tst").write_bytes(base64.b64decode(document["timestampToken"]))
        print(f"{path}: {document['pageCount']} pages")


def generate_sample_reports(
    directory: Path,
    port: Annotated[int, typer.Option(help="API port; the stand-ins use the next one.")] = 8000,
) -> None:
    # This script runs in server/. Under npm, INIT_CWD is the project's root.
    output_directory = Path(os.environ.get("INIT_CWD", ""), directory)
    output_directory.mkdir(parents=True, exist_ok=True)
    try:
        root = httpx.get(f"http://127.0.0.1:{port + 1}/timestamp/root.pem").raise_for_status()
        (output_directory / "tsa-root.pem").write_bytes(root.content)
        with httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=60) as client:
            write_samples(client, output_directory)
    except httpx.ConnectError:
        sys.exit(f"No development stack answers on port {port}. Start it with `npm run dev`.")


typer.run(generate_sample_reports)
