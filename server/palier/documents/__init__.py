"""Snapshots, PDF rendering, timestamps and the archive."""
