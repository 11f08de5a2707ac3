"""Extraction of rooms and items from a PDF report."""
