from palier.auth.models import Account
from palier.mail.schemas import Mail
from palier.schemas import Language

TEXTS = {
    "fr": {
        "code_subject": "{code} est votre code Palier",
        "code_heading": "Votre code de connexion",
        "code_body": "Saisissez ce code dans Palier. Il est valable 10 minutes.",
        "code_invitation": "En vous connectant, vous acceptez l’invitation de {team}.",
        "code_footnote": (
            "Ne le communiquez à personne. Si vous n’avez rien demandé, ignorez ce message."
        ),
        "password_subject": "Votre mot de passe Palier a été modifié",
        "password_body": "Vos autres appareils ont été déconnectés.",
        "password_footnote": (
            "Si ce n’était pas vous, choisissez « Mot de passe oublié » sur l’écran de connexion."
        ),
    },
    "en": {
        "code_subject": "{code} is your Palier code",
        "code_heading": "Your sign-in code",
        "code_body": "Enter this code in Palier. It is valid for 10 minutes.",
        "code_invitation": "By signing in, you accept the invitation from {team}.",
        "code_footnote": "Do not share it. If you did not ask for it, ignore this message.",
        "password_subject": "Your Palier password was changed",
        "password_body": "Your other devices have been signed out.",
        "password_footnote": "If this was not you, choose “Forgot password” on the sign-in screen.",
    },
}


def build_code_mail(email: str, language: Language, code: str, inviting_team: str | None) -> Mail:
    texts = TEXTS[language]
    paragraphs = [texts["code_body"]]
    if inviting_team:
        paragraphs.append(texts["code_invitation"].format(team=inviting_team))
    return Mail(
        recipient=email,
        language=language,
        subject=texts["code_subject"].format(code=code),
        heading=texts["code_heading"],
        paragraphs=paragraphs,
        code=code,
        footnotes=[texts["code_footnote"]],
    )


def build_password_changed_mail(account: Account) -> Mail:
    texts = TEXTS[account.language]
    return Mail(
        recipient=account.email,
        language=account.language,
        subject=texts["password_subject"],
        heading=texts["password_subject"],
        paragraphs=[texts["password_body"]],
        footnotes=[texts["password_footnote"]],
    )
