"""services/encryption tests the same vectors."""

import json
from base64 import b64decode
from dataclasses import replace
from pathlib import Path
from unittest.mock import patch
from uuid import UUID, uuid4

import pytest
from cryptography.exceptions import InvalidTag
from hypothesis import given
from hypothesis import strategies as st

from palier.media import segments
from palier.media.segments import FileCipher, compute_digest, generate_key

VECTORS = json.loads(Path(__file__).with_name("segment_vectors.json").read_text())
CIPHER = FileCipher(uuid4(), generate_key(), segment_count=2)


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_a_shared_vector_decrypts_to_its_plaintext_and_digest(vector):
    cipher = FileCipher(UUID(vector["fileId"]), b64decode(vector["key"]), vector["segmentCount"])

    plaintext = cipher.decrypt_segment(vector["index"], b64decode(vector["segment"]))

    assert plaintext == b64decode(vector["plaintext"])
    assert compute_digest(plaintext) == vector["digest"]


@pytest.mark.parametrize(
    ("cipher", "index"),
    [(CIPHER, 1), (replace(CIPHER, file_id=uuid4()), 0), (replace(CIPHER, segment_count=1), 0)],
    ids=["reordered", "other-file", "truncated"],
)
def test_a_segment_decrypts_only_at_its_own_position(cipher, index):
    segment = CIPHER.encrypt_segment(0, b"content")

    with pytest.raises(InvalidTag):
        cipher.decrypt_segment(index, segment)


def test_each_encryption_uses_a_new_nonce():
    assert CIPHER.encrypt_segment(0, b"content") != CIPHER.encrypt_segment(0, b"content")


@given(st.lists(st.binary(max_size=30), max_size=8))
def test_any_chunks_regroup_into_full_segments(chunks):
    content = b"".join(chunks)

    with patch.object(segments, "SEGMENT_BYTE_COUNT", 8):
        result = list(segments.split_into_segments(chunks))

    assert result == ([content[i : i + 8] for i in range(0, len(content), 8)] or [b""])
