"""Acronyms that the map data does not list: initials (ITB) and joined syllables (Unpad, Gatsu)."""

from collections.abc import Iterator, Sequence

from lipat.geo.search.tokens import CATEGORY_WORDS, DISTINCTIVE_WEIGHT, OPTIONAL_WORDS, weigh_word

MIN_INITIALS_LENGTH = 3
MIN_SYLLABLE_LENGTH = 2


def list_initials(words: Sequence[str]) -> Iterator[tuple[str, list[int]]]:
    """Yield each plausible string of initials, with the indices of the words that it stands for."""
    for omitted_words in (frozenset[str](), OPTIONAL_WORDS, CATEGORY_WORDS):
        indices = [index for index, word in enumerate(words) if word not in omitted_words and not word.isdigit()]
        # A name may end with its city, which the acronym omits.
        for selection in (indices, indices[:-1]):
            if len(selection) >= MIN_INITIALS_LENGTH:
                yield "".join(words[index][0] for index in selection), selection


def list_syllable_starts(words: Sequence[str]) -> set[int]:
    """Return the indices of the words at which a syllabic acronym may start."""
    return {0, next((index for index, word in enumerate(words) if weigh_word(word) == DISTINCTIVE_WEIGHT), 0)}


def is_syllabic_acronym(acronym: str, words: Sequence[str]) -> bool:
    """Return whether `acronym` joins a prefix of the first word with prefixes of later words, in order."""
    return any(
        words[0].startswith(acronym[:length])
        and any(
            words[index].startswith(acronym[length:]) or is_syllabic_acronym(acronym[length:], words[index:])
            for index in range(1, len(words))
        )
        for length in range(MIN_SYLLABLE_LENGTH, len(acronym) - 1)
    )
