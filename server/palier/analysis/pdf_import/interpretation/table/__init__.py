"""Reads tables: headers give columns, and the lines under them give rows and cells."""
