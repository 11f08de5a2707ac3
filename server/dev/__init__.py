"""Development entry point and stand-ins for external services."""
