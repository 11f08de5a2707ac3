from pydantic_settings import BaseSettings


class AnalysisSettings(BaseSettings):
    pass
