from typing import Literal

from palier.auth.models import Account
from palier.auth.schemas import InvitationSummary
from palier.mail.schemas import Mail
from palier.schemas import Language

TEXTS = {
    "fr": {
        "code_subject": "{code} est votre code Palier",
        "code_heading": "Votre code de connexion",
        "code_body": "Saisissez ce code dans Palier. Il est valable 10 minutes.",
        "code_invitation": "En vous connectant, vous acceptez l’invitation de {inviter}.",
        "code_footnote": (
            "Ne le communiquez à personne. Si vous n’avez rien demandé, ignorez ce message."
        ),
        "password_subject": "Votre mot de passe Palier a été modifié",
        "password_body": "Vos autres appareils ont été déconnectés.",
        "password_footnote": (
            "Si ce n’était pas vous, choisissez « Mot de passe oublié » sur l’écran de connexion."
        ),
        "deletion_subject": "Votre compte Palier a été supprimé",
        "deletion_body": "Vos données ont été effacées. Une équipe partagée garde ses dossiers.",
        "deletion_footnote": "Les PDF émis restent archivés dix ans, puis sont effacés.",
    },
    "en": {
        "code_subject": "{code} is your Palier code",
        "code_heading": "Your sign-in code",
        "code_body": "Enter this code in Palier. It is valid for 10 minutes.",
        "code_invitation": "By signing in, you accept the invitation from {inviter}.",
        "code_footnote": "Do not share it. If you did not ask for it, ignore this message.",
        "password_subject": "Your Palier password was changed",
        "password_body": "Your other devices have been signed out.",
        "password_footnote": "If this was not you, choose “Forgot password” on the sign-in screen.",
        "deletion_subject": "Your Palier account was deleted",
        "deletion_body": "Your data has been erased. A shared team keeps its records.",
        "deletion_footnote": "Issued PDFs stay archived for ten years, and are then erased too.",
    },
}


def build_code_mail(
    email: str, language: Language, code: str, invitation: InvitationSummary | None
) -> Mail:
    texts = TEXTS[language]
    paragraphs = [texts["code_body"]]
    if invitation:
        # Anyone can choose a team's name, so the owner's proved address goes with it.
        inviter = ", ".join(filter(None, [invitation.team_name, invitation.owner_name]))
        paragraphs.append(texts["code_invitation"].format(inviter=inviter))
    return Mail(
        recipient=email,
        language=language,
        subject=texts["code_subject"].format(code=code),
        heading=texts["code_heading"],
        paragraphs=paragraphs,
        code=code,
        footnotes=[texts["code_footnote"]],
    )


def build_notice_mail(account: Account, notice: Literal["password", "deletion"]) -> Mail:
    texts = TEXTS[account.language]
    return Mail(
        recipient=account.email,
        language=account.language,
        subject=texts[f"{notice}_subject"],
        heading=texts[f"{notice}_subject"],
        paragraphs=[texts[f"{notice}_body"]],
        footnotes=[texts[f"{notice}_footnote"]],
    )
