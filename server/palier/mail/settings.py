from pydantic_settings import BaseSettings


class MailSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_start_tls: bool = True
    mail_sender: str
