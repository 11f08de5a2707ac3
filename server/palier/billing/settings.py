from pydantic import NonNegativeInt
from pydantic_settings import BaseSettings


class BillingSettings(BaseSettings):
    report_price_cents: NonNegativeInt = 990
    """Price of issuing one report, in euro cents."""
    opening_balance_cents: NonNegativeInt = 0
    """Credit of the team that a sign-up creates, in euro cents."""
    payment_instructions: str
    """Text that tells a team how to add funds, such as the operator's IBAN."""
