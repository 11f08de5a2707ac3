from palier.mail.schemas import Mail
from tests.accounts import create_address


def build_mail(**fields):
    defaults = {"language": "fr", "subject": "Objet", "heading": "Titre", "paragraphs": ["Texte"]}
    return Mail(**{"recipient": create_address(), **defaults, **fields})
