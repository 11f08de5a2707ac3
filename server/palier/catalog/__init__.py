"""The bilingual vocabulary of rooms, items, materials and defects."""
