"""Columns, justified text and line breaks."""

import pytest

from tests.labels.layout import extract_from_page


@pytest.mark.parametrize("curvature", [0, 0.001, -0.001])
def test_separates_the_list_from_the_column_beside_it(curvature):
    page = """
        Ingredients: tomatoes, water,   Heat gently in a pan and
        onions, sunflower oil, sugar,   serve with grated cheese
        celery, modified corn starch,   or a spoonful of cream
        salt, black pepper and basil.   for a quick family meal.
    """

    assert extract_from_page(page, curvature=curvature) == (
        "tomatoes, water, onions, sunflower oil, sugar, celery, modified corn starch, "
        "salt, black pepper and basil."
    )


def test_follows_a_list_that_narrows_beside_a_table():
    page = """
        Ingredients: wheat flour, sugar, palm oil, cocoa powder,
        glucose syrup, wheat starch,   Energy 2010 kJ
        whey powder, soy lecithin,     Total fat 21 g
        sodium bicarbonate, salt,      Carbohydrate 66 g
        natural vanilla flavouring.    Protein 6 g
    """

    assert extract_from_page(page) == (
        "wheat flour, sugar, palm oil, cocoa powder, glucose syrup, wheat starch, whey powder, "
        "soy lecithin, sodium bicarbonate, salt, natural vanilla flavouring."
    )


def test_joins_the_words_of_justified_rows():
    page = """
        INGREDIENTS: PORK,     WATER,
        POTATO    STARCH,     MUSTARD,
        SEA SALT,   DEXTROSE,  CELERY,
        SPICES, SODIUM NITRITE, SMOKE.
    """

    assert extract_from_page(page) == (
        "PORK, WATER, POTATO STARCH, MUSTARD, SEA SALT, DEXTROSE, CELERY, SPICES, "
        "SODIUM NITRITE, SMOKE."
    )


def test_keeps_the_rest_of_a_list_in_a_second_column():
    page = """
        Ingredients: oats,          raisins, almonds,
        barley flakes, sugar,       sesame seeds, salt.
    """

    assert extract_from_page(page) == (
        "oats, barley flakes, sugar. raisins, almonds, sesame seeds, salt."
    )


def test_joins_the_rows_that_a_streak_of_glare_cuts():
    page = """
        Ingredientes: harin   e trigo, grasa
        vegetal, azúcar, ja   be de glucosa,
        sal yodada, lecitin   e soya y cocoa.
        Puede contener traz    de huevo.
    """

    assert extract_from_page(page) == (
        "harin e trigo, grasa vegetal, azúcar, ja be de glucosa, sal yodada, lecitin e soya y "
        "cocoa. Puede contener traz de huevo."
    )


def test_separates_misread_translations_that_are_side_by_side():
    page = """
        Ingredients: oats, sugr   Zutaten: Hafer, Zucker,
        wheat flour, salt, cocao  Weizenmel, Salz, Kakao,
        skimmed milk, hazelnts    Magermlch, Haselnüsse,
        sunflower oil, honey.     Sonnenblumenöl, Honig.
    """

    assert extract_from_page(page) == (
        "oats, sugr wheat flour, salt, cocao skimmed milk, hazelnts sunflower oil, honey."
    )


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        ("hazel-\nnuts", "hazelnuts"),
        ("CACA-\nHUATE", "CACAHUATE"),
        ("avella\nnas", "avellanas"),
        ("glucose-\nfructose syrup", "glucose-fructose syrup"),
        ("mono-\nand diglycerides", "mono- and diglycerides"),
        ("sel -\nlait", "sel - lait"),
    ],
)
def test_rejoins_only_a_word_that_the_line_break_split(rows, expected):
    assert extract_from_page(f"Ingredients: cacao, {rows}.") == f"cacao, {expected}."
