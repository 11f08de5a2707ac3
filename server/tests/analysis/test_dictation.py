import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from benchmarks.dictation import count_correct_items, load_cases
from palier.analysis.dictation.lexicon import load_lexicon
from palier.analysis.dictation.proposals import structure_transcript
from palier.catalog.lookup import find_item, get_items_by_key
from palier.catalog.models import get_catalog

TUNED_SET_NAMES = ["development", "trade", "routine", "walkthrough"]
# Transcripts whose label the parser does not reproduce. The benchmark counts them as errors.
KNOWN_MISMATCHES = {"2 volets roulants électriques 1 store bon état"}
TYPING_VARIANTS = {
    "decomposed accents": lambda text: unicodedata.normalize("NFD", text),
    "curly apostrophes": lambda text: text.replace("'", "’"),
    "modifier apostrophes": lambda text: text.replace("'", "\N{MODIFIER LETTER APOSTROPHE}"),
    "capitals": str.upper,
    "no-break spaces": lambda text: text.replace(" ", "\N{NO-BREAK SPACE}"),
    "repeated spaces": lambda text: text.replace(" ", "  "),
    "line breaks": lambda text: text.replace(" ", "\r\n"),
}

LANGUAGES = st.sampled_from(["fr", "en"])
CONDITIONS = st.sampled_from(get_catalog().conditions)
ITEM_KEYS = ["door", "window", "radiator", "chair", "sink", "oven", "bed", "socket", "ceiling"]
CLAUSES = st.lists(
    st.tuples(st.sampled_from(ITEM_KEYS), st.integers(2, 8), CONDITIONS),
    min_size=1,
    max_size=6,
    unique_by=lambda clause: clause[0],
)


def summarize(transcript, language="fr"):
    proposals = structure_transcript(transcript, language)
    return [(find_item(item.name).key, item.quantity, item.condition) for item in proposals]


def speak_clauses(clauses, language, separator=" "):
    return separator.join(
        f"{quantity} {get_items_by_key()[key].name.get_text(language)} "
        f"{condition.name.get_text(language)}"
        for key, quantity, condition in clauses
    )


def matches_label(case):
    proposals = structure_transcript(case.transcript, case.language)
    return count_correct_items(case, proposals) == len(case.expected) == len(proposals)


@pytest.mark.parametrize("set_name", TUNED_SET_NAMES)
def test_structures_the_labelled_sentences(set_name):
    cases = load_cases(set_name)

    mismatches = {case.transcript for case in cases if not matches_label(case)}

    assert mismatches == KNOWN_MISMATCHES & {case.transcript for case in cases}


def test_description_keeps_the_spoken_words():
    (proposal,) = structure_transcript("sol bon état une tache près de la fenêtre, à l'angle", "fr")

    assert proposal.description == "Une tache près de la fenêtre, à l'angle"


def test_description_omits_trailing_chatter():
    (proposal,) = structure_transcript("porte bon état une rayure on passe à la suite", "fr")

    assert proposal.description == "Une rayure"


def test_partial_failure_states_no_condition():
    (proposal,) = structure_transcript("the window doesn't open fully", "en")

    assert not proposal.condition_assessed


def test_consecutive_topics_are_separate_items():
    summary = summarize("bon état pour la porte pour la fenêtre mauvais état")

    assert summary == [("door", 1, "good"), ("window", 1, "poor")]


@pytest.mark.parametrize("variant_name", TYPING_VARIANTS)
def test_typing_variant_gives_the_same_result(variant_name):
    transcript = "la haute ne marche pas, l'évier est très abîmé, lit de cent quarante état d'usage"

    summary = summarize(TYPING_VARIANTS[variant_name](transcript))

    assert summary == [("hood", 1, "broken"), ("sink", 1, "poor"), ("bed", 1, "fair")]


def test_new_line_starts_a_new_item():
    summary = summarize("Armoire bon état\nPorte cassée")

    assert summary == [("wardrobe", 1, "good"), ("door", 1, "broken")]


@pytest.mark.parametrize("language", ["fr", "en"])
def test_every_catalog_item_is_recognised(language):
    condition = get_catalog().conditions[3].name.get_text(language)

    summaries = {
        item.key: summarize(f"2 {item.name.get_text(language)} {condition}", language)
        for item in get_catalog().items
    }

    assert {key: value for key, value in summaries.items() if value != [(key, 2, "poor")]} == {}


@given(CLAUSES, LANGUAGES, st.sampled_from([" ", ", ", ". ", "\n"]))
def test_each_clause_gives_its_item_with_or_without_punctuation(clauses, language, separator):
    transcript = speak_clauses(clauses, language, separator)

    expected = [(key, quantity, condition.key) for key, quantity, condition in clauses]
    assert summarize(transcript, language) == expected


@given(CLAUSES, st.data())
def test_a_filler_between_clauses_changes_nothing(clauses, data):
    filler = data.draw(st.sampled_from([" euh ", " alors ", " donc voilà ", " ensuite "]))

    assert summarize(speak_clauses(clauses, "fr", filler)) == summarize(
        speak_clauses(clauses, "fr")
    )


@given(LANGUAGES, st.data())
def test_any_sequence_of_terms_gives_named_proposals(language, data):
    lexicon = load_lexicon(language)
    one_term_per_kind = {phrase.kind: term for term, phrase in lexicon.exact_terms.items()}
    terms = st.sampled_from([*one_term_per_kind.values(), "0", "3", "xyz", ",", ".", "-"])
    words = data.draw(st.lists(terms | st.sampled_from(sorted(lexicon.exact_terms)), max_size=30))

    assert all(proposal.name for proposal in structure_transcript(" ".join(words), language))


@given(st.text(), LANGUAGES)
def test_any_text_gives_named_proposals(text, language):
    assert all(proposal.name for proposal in structure_transcript(text, language))


def test_route_returns_proposals(client, owner):
    transcript = "two radiators, good condition, scratch on the left one"

    response = client.post(
        "/ai/voice", json={"transcript": transcript, "language": "en"}, headers=owner.headers
    )

    assert response.json()["items"] == [
        {
            "name": "Radiator",
            "quantity": 2,
            "condition": "good",
            "conditionAssessed": True,
            "description": "Scratch on the left one",
            "confidence": 0.9,
        }
    ]


def test_route_refuses_a_transcript_over_the_limit(client, owner):
    body = {"transcript": "a" * 20_001, "language": "en"}

    response = client.post("/ai/voice", json=body, headers=owner.headers)

    assert response.status_code == 422
    assert "20000" in response.json()["message"]


def test_route_requires_a_token(client):
    assert client.post("/ai/voice", json={"transcript": "", "language": "en"}).status_code == 401
