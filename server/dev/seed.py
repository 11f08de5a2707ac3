def seed_database() -> None:
    pass
