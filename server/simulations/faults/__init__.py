"""Kills each server process and fills the media volume while devices work."""
