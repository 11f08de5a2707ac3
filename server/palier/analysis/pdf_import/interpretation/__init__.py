"""Reads rooms, items, meters, keys and the date from the layout of extracted pages."""
