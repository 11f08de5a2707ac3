"""A rule-based parser from a transcript to item proposals.

The stages are `tagging`, `disambiguation`, `corrections`, `negations`, `anaphora`,
`segmentation`, `observations` and `coordination`. `proposals` chains them.
"""
