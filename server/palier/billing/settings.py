from pydantic import NonNegativeInt
from pydantic_settings import BaseSettings


class BillingSettings(BaseSettings):
    report_price_cents: NonNegativeInt = 990
    """Price of issuing one report, in euro cents."""
    opening_balance_cents: NonNegativeInt = 0
    """Credit that a new team starts with, in euro cents."""
    payment_instructions: str
    """Text that tells a team how to add funds, such as the operator's IBAN."""
