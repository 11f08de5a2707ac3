from pydantic import SecretStr
from pydantic_settings import BaseSettings


class MailSettings(BaseSettings):
    smtp_host: str
    """Host name of the SMTP relay."""
    smtp_port: int = 587
    """Submission port of the SMTP relay."""
    smtp_start_tls: bool = True
    """Require STARTTLS with a valid certificate."""
    smtp_username: str | None = None
    """User name, if the relay requires authentication."""
    smtp_password: SecretStr | None = None
    """Password of `smtp_username`."""
    mail_sender: str
    """The From header, such as `Palier <palier@example.com>`."""
