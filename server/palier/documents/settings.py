from pydantic_settings import BaseSettings


class DocumentSettings(BaseSettings):
    pass
