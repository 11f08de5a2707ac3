"""Sign-in steps that go through the API and the mailbox, as the app does."""

from uuid import UUID

from tests.accounts import SignedInUser, create_address

PASSWORD = "correct horse battery"


def request_code(client, mail_sink, email, language="fr"):
    client.post("/auth/code", json={"email": email, "language": language}).raise_for_status()
    return mail_sink.list_mails(email.strip().lower())[-1].subject[:6]


def verify_code(client, email, code, **fields):
    return client.post("/auth/code/verify", json={"email": email, "code": code, **fields})


def read_user(response, email):
    grant = response.raise_for_status().json()
    return SignedInUser(UUID(grant["userId"]), UUID(grant["teamId"]), email, grant["token"])


def sign_in_by_code(client, mail_sink, email=None, **fields):
    email = email or create_address()
    code = request_code(client, mail_sink, email)
    return read_user(verify_code(client, email, code, **fields), email)


def submit_password(client, email, password):
    return client.post("/auth/password", json={"email": email, "password": password})


def get_account(client, user):
    return client.get("/account", headers=user.headers)


def get_refusal(response):
    return response.status_code, response.json()["code"]
