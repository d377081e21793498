"""Decides whether a photo shows an ingredient list, and which translation is the best.

Mistaking a product description for the list would hide the allergens of the real one, so a list
without a heading needs strong evidence.
"""

from statistics import fmean

from labelight.labels.extraction.list_text import MIN_CERTAIN_SHARE, split_items
from labelight.labels.extraction.passages import Passage, PassageType
from labelight.labels.extraction.sentences import Sentence, SentenceType
from labelight.labels.vocabulary import count_letters
from labelight.schemas import Language

# The app's own languages are chosen unless another translation is clearly more complete.
LANGUAGE_WEIGHTS = {"en": 1.3, "es": 1.3, "other": 0.5}
USER_LANGUAGE_WEIGHT = 1.5
HEADING_WEIGHT = 2
MIN_ITEM_COUNT = 6
MAX_WORDS_PER_ITEM = 6
# Fewer items are enough if they are this share of the photo's text, as in a crop.
MIN_CROP_TEXT_SHARE = 0.5
MIN_CROP_ASPECT_RATIO = 3


def choose_main_list(
    lists: list[Passage], blocks: list[list[Sentence]], language: Language
) -> Passage | None:
    text_length = sum(
        len(sentence.text)
        for block in blocks
        for sentence in block
        if sentence.type is not SentenceType.STATEMENT
    )
    candidates = [passage for passage in lists if _has_list_evidence(passage, text_length)]
    weights = LANGUAGE_WEIGHTS | {language: USER_LANGUAGE_WEIGHT}
    return max(candidates, key=lambda passage: _score_list(passage, weights), default=None)


def find_cropped_list(blocks: list[list[Sentence]], aspect_ratio: float) -> Passage | None:
    """Accept one or two ingredients without a heading if the photo shows no other text.

    A product's name on the front has the same words, but neither punctuation nor a narrow crop.
    """
    texts = [item.text for block in blocks for item in block if item.type is SentenceType.UNMARKED]
    if len(blocks) != 1 or len(texts) != 1:
        return None
    text = texts[0]
    is_crop = aspect_ratio >= MIN_CROP_ASPECT_RATIO or text.endswith(".") or ", " in text
    if is_crop and count_letters(text).ingredient_share >= MIN_CERTAIN_SHARE:
        return Passage(text, PassageType.LIST_WITHOUT_HEADING)
    return None


def _has_list_evidence(passage: Passage, photo_text_length: int) -> bool:
    if passage.heading:
        letters = count_letters(passage.text)
        return letters.ingredient > 0 or letters.unknown > letters.prose
    item_count = len(split_items(passage.text))
    is_crop = len(passage.text) >= MIN_CROP_TEXT_SHARE * photo_text_length
    has_short_items = len(passage.text.split()) <= MAX_WORDS_PER_ITEM * item_count
    return has_short_items and (item_count >= MIN_ITEM_COUNT or is_crop)


def _score_list(passage: Passage, language_weights: dict[str, float]) -> float:
    weight = fmean(language_weights.get(language, 1) for language in passage.languages)
    if passage.heading:
        weight *= HEADING_WEIGHT
    letters = count_letters(passage.text)
    return weight * letters.ingredient * letters.ingredient_share
