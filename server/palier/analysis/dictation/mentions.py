from dataclasses import dataclass, field

from palier.analysis.dictation.phrases import CONDITIONS, Phrase, count_conditions


@dataclass
class Mention:
    """One item of the transcript, with everything that was said about it."""

    name: str
    item_key: str | None
    """The catalog item, or for a compound name its owner: "oven" for "porte du four"."""
    is_plural: bool = False
    is_catalog_name: bool = True
    prefix: list[Phrase] = field(default_factory=list)
    """What precedes the name: "two", "brand new", "a crack in the"."""
    body: list[Phrase] = field(default_factory=list)
    is_incidental: bool = False
    """Follows chatter or an unknown verb, or is an uncounted component: needs a description."""
    condition_count: int = 0

    @property
    def is_preamble(self) -> bool:
        """True for the placeholder that collects what precedes the first item."""
        return not self.name

    def append_phrase(self, phrase: Phrase) -> None:
        self.body.append(phrase)
        self.condition_count += phrase.kind in CONDITIONS

    def take_prefix(self, previous: "Mention", start: int) -> None:
        """Move `previous.body[start:]` to `prefix`."""
        self.prefix = previous.body[start:]
        del previous.body[start:]
        self.condition_count = count_conditions(self.prefix)
        previous.condition_count -= self.condition_count
