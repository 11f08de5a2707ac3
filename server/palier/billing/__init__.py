"""The prepaid balance and report payments."""
