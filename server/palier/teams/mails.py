from urllib.parse import urlencode

from palier.mail.schemas import Mail, MailAction
from palier.schemas import Language
from palier.settings import get_settings
from palier.teams.queries import INVITATION_LIFETIME

TEXTS = {
    "fr": {
        "subject": "Rejoignez {team} sur Palier",
        "heading": "{team} vous attend",
        "unnamed_team": "Une équipe",
        "body": "{owner} vous invite à rejoindre son équipe sur Palier.",
        "benefit": (
            "Vous y partagerez les biens, les contacts et les états des lieux, même sans réseau."
        ),
        "action": "Rejoindre l’équipe",
        "footnote": (
            "Vous pouvez aussi ouvrir l’application et vous connecter avec {email}. "
            "L’invitation est valable {day_count} jours."
        ),
    },
    "en": {
        "subject": "Join {team} on Palier",
        "heading": "{team} is waiting for you",
        "unnamed_team": "A team",
        "body": "{owner} invites you to join their team on Palier.",
        "benefit": "You will share properties, contacts and condition reports, even offline.",
        "action": "Join the team",
        "footnote": (
            "You can also open the app and sign in with {email}. "
            "The invitation is valid for {day_count} days."
        ),
    },
}


def build_invitation_mail(email: str, language: Language, team_name: str, owner_name: str) -> Mail:
    """The link holds no secret: only a session of the invited address can accept."""
    texts = TEXTS[language]
    url = f"{get_settings().app_url}/teams?{urlencode({'email': email})}"
    return Mail(
        recipient=email,
        language=language,
        subject=texts["subject"].format(team=team_name or owner_name),
        heading=texts["heading"].format(team=team_name or texts["unnamed_team"]),
        paragraphs=[texts["body"].format(owner=owner_name), texts["benefit"]],
        action=MailAction(label=texts["action"], url=url),
        footnotes=[texts["footnote"].format(email=email, day_count=INVITATION_LIFETIME.days)],
    )
