"""A rule-based parser from a transcript to item proposals.

The stages are `tagging`, `disambiguation`, `corrections`, `anaphora`, `segmentation` and
`observations`. `proposals` chains them.
"""
