from dataclasses import dataclass, field

from palier.analysis.dictation.phrases import CONDITIONS, Phrase


@dataclass
class Mention:
    """One item of the transcript, with everything that was said about it."""

    name: str
    item_key: str | None
    is_plural: bool = False
    prefix: list[Phrase] = field(default_factory=list)
    """What precedes the name: "two", "brand new", "a crack in the"."""
    body: list[Phrase] = field(default_factory=list)
    is_incidental: bool = False
    """Follows chatter, or is the object of a verb outside the lexicon."""
    condition_count: int = 0

    def append_phrase(self, phrase: Phrase) -> None:
        self.body.append(phrase)
        self.condition_count += phrase.kind in CONDITIONS
