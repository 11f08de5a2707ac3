"""Each mention that docs/legal-content.md lists reaches the PDF and the plain-text copy."""

from uuid import UUID

import pytest

from palier.database import open_transaction
from palier.documents.rendering import render_template
from palier.documents.signed_report import get_report, load_signed_report
from tests.documents.factories import (
    SyncedReport,
    build_example,
    build_signed_report,
    read_pdf_text,
    render_pdf,
)
from tests.teams.steps import remove_member

MOVE_IN_MENTIONS = {
    "type": ["État des lieux d’entrée"],
    "date": ["2 septembre 2024"],
    "location": ["14 rue des Tables-Claudiennes", "Bâtiment B", "69001 Lyon", "Gauche"],
    "parties": ["Camille Lefèvre", "SCI Les Tilleuls", "27 cours Franklin-Roosevelt"],
    "agent": ["Hélène Marchand", "Pour le compte de SCI Les Tilleuls", "5 place Bellecour"],
    "meters": ["12 408 kWh", "Heures creuses", "318,42 m³", "4418 0273", "Pas de compteur"],
    "keys": ["Boîte aux lettres", "Accès au logement"],
    "rooms": ["Séjour", "Sol", "Murs", "Plafond", "État d’usage", "Rayure de 20 cm"],
    "observations": ["après nettoyage professionnel", "La sonnette grésille."],
    "signatures": ["Signé le 02/09/2024 10:47:12 (Europe/Paris)"],
    "smoke_detector": ["Présent, fonctionne"],
    "heating": ["Chauffage", "Individuel, gaz"],
    "tenant_rights": ["délai de dix jours", "premier mois de la période de chauffe"],
}
MOVE_OUT_MENTIONS = {
    "new_address": ["Nouvelle adresse : 8 quai de la Fosse"],
    "move_in_date": ["2 septembre 2024"],
    "changes": ["Évolution", "Repeints en août 2024", "Quatre trous non rebouchés", "12 408 kWh"],
    "furniture": ["Canapé", "Meublé"],
}


def list_absent_texts(expected_texts, document_text):
    return [text for text in expected_texts if text not in " ".join(document_text.split())]


@pytest.fixture(scope="module")
def move_in_texts(issued_report, mail_sink):
    copy_mail = mail_sink.list_mails(issued_report.snapshot["parties"][0]["email"])[0]
    [copy] = copy_mail.attachments.values()
    return {"pdf": read_pdf_text(issued_report.download_pdf()), "copy": copy}


@pytest.fixture(scope="module")
def move_out_texts():
    snapshot = build_example("move_out", room_count=2).snapshot
    snapshot["property"]["facts"][3]["text"] = "Meublé"
    snapshot["rooms"][1]["items"][-1].update(name="Canapé", category="furniture")
    copy = render_template("copy.txt.mustache", build_signed_report(snapshot))
    return {"pdf": read_pdf_text(render_pdf(snapshot)), "copy": copy}


@pytest.mark.parametrize("form", ["pdf", "copy"])
@pytest.mark.parametrize("mention", MOVE_IN_MENTIONS)
def test_a_move_in_states(move_in_texts, mention, form):
    assert list_absent_texts(MOVE_IN_MENTIONS[mention], move_in_texts[form]) == []


@pytest.mark.parametrize("form", ["pdf", "copy"])
@pytest.mark.parametrize("mention", MOVE_OUT_MENTIONS)
def test_a_move_out_states(move_out_texts, mention, form):
    assert list_absent_texts(MOVE_OUT_MENTIONS[mention], move_out_texts[form]) == []


def test_the_pdf_keeps_the_evidence_of_each_signature(issued_report, move_in_texts):
    evidence = [
        "Signatures électroniques simples",
        "J’accepte de le signer électroniquement",
        "Reçu par le serveur le",
        issued_report.user.email,
        issued_report.sha256,
    ]

    assert list_absent_texts(evidence, move_in_texts["pdf"]) == []


def test_the_evidence_names_an_inspector_who_has_left_the_team(client, owner, member):
    report_id = UUID(SyncedReport(client, member).id)
    remove_member(client, owner, member).raise_for_status()

    with open_transaction() as session:
        report = load_signed_report(session, get_report(session, owner.team_id, report_id))

    assert member.email in render_template("report.mustache", report)


def test_a_test_timestamp_is_never_called_qualified(move_in_texts):
    assert "Horodatage de test" in move_in_texts["pdf"]
    assert "qualifié" not in move_in_texts["pdf"]
