"""Acronyms that the map data does not list: initials (ITB) and joined syllables (Unpad, Gatsu)."""

from collections.abc import Iterator, Sequence

from lipat.geo.search.tokens import CATEGORY_WORDS, DISTINCTIVE_WEIGHT, OPTIONAL_WORDS, STREET_WORDS, weigh_word

MIN_ACRONYM_PROMINENCE = 0.35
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
    distinctive_index = next((index for index, word in enumerate(words) if weigh_word(word) == DISTINCTIVE_WEIGHT), 0)
    return {distinctive_index} if words[0] in STREET_WORDS else {0, distinctive_index}


def is_syllabic_acronym(acronym: str, words: Sequence[str]) -> bool:
    """Return whether `acronym` joins a prefix of the first word with syllables of later words, in order."""
    return any(_continues_acronym(remainder, words[1:]) for remainder in _list_remainders(acronym, words[0]))


def _continues_acronym(text: str, words: Sequence[str]) -> bool:
    """A syllable starts a word, except that the last may end one: "Soetta" is Soekarno-Hatta."""
    for index, word in enumerate(words):
        if word.startswith(text) or word.endswith(text):
            return True
        for remainder in _list_remainders(text, word):
            if word.endswith(remainder) or _continues_acronym(remainder, words[index + 1 :]):
                return True
    return False


def _list_remainders(text: str, word: str) -> list[str]:
    """Return what remains of `text` after each syllable that starts both `text` and `word`."""
    if not word.startswith(text[:MIN_SYLLABLE_LENGTH]):
        return []
    lengths = range(MIN_SYLLABLE_LENGTH, len(text) - MIN_SYLLABLE_LENGTH + 1)
    return [text[length:] for length in lengths if word.startswith(text[:length])]
