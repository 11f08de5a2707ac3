"""Reports and their contents."""
