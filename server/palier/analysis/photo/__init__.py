"""Item proposals from a photo. Only workers import this package."""
