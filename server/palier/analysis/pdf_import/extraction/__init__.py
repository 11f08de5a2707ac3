"""Reduces text pages, form fields and scans to positioned words and a page image."""
