"""Encrypted photos, videos and other files."""
