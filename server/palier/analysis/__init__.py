"""Item proposals from photos, dictation and earlier reports."""
