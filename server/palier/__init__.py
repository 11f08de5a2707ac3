"""Palier's API, workers and command line."""
