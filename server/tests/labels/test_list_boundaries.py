"""Where a list starts and ends."""

import pytest

from tests.labels.layout import extract_from_page


@pytest.mark.parametrize(
    ("heading", "ingredients", "following"),
    [
        ("Ingredients:", "water, sugar, salt.", "Keep refrigerated."),
        ("INGREDIENTES:", "AGUA, AZÚCAR, SAL.", "CONSÉRVESE EN UN LUGAR FRESCO."),
        ("Ingrédients :", "eau, sucre, sel.", "À conserver au frais."),
        ("Zutaten:", "Wasser, Zucker, Salz.", "Kühl und trocken lagern."),
        ("Ingredienti:", "acqua, zucchero, sale.", "Senza glutine."),
        ("Ingredientes:", "água, açúcar, sal.", "Não contém glúten."),
        ("INGREDIENTES:", "AGUA, AZÚCAR Y SAL", "HECHO EN MÉXICO POR ALIMENTOS DEL SUR"),
        ("Ingredients:", "water, sugar.", "We hope that you enjoy this product."),
    ],
)
def test_returns_the_text_between_the_heading_and_the_next_subject(heading, ingredients, following):
    assert extract_from_page(f"{heading} {ingredients} {following}") == ingredients


@pytest.mark.parametrize("heading", ["lngredlentes:", "NGRIDIENTS:", "EDIENTES:", "INGREDIENTES"])
def test_finds_a_damaged_heading(heading):
    assert extract_from_page(f"Desde 1920\n{heading}\nLeche de vaca") == "Leche de vaca"


@pytest.mark.parametrize(
    "ingredients",
    [
        "HARINA DE TRIGO, AZÚCAR. SAL. CONSERVADOR (PROPIONATO DE CALCIO). SOYA.",
        "sugar, cocoa. Xqzrtw klmpf. hazelnuts, skimmed milk powder, salt.",
        "CHEESE (MADE IN FRANCE), EGG.",
        "AVENA SIN GLUTEN, LECHE.",
        "Gluten-free oats.",
        "palm oil. buttermilk, salt, please visit our website for more information.",
        "Haselnüsse aus kontrolliert biologischem Anbau.",
        "agua, sorbato de Contenido energético 120 kcal potasio, pectina, leche, lactasa, fresa.",
        "agua, Contenido energético 120 kcal leche, sal.",
        "TOCOFEROLES PARA CONSERVAR LA FRESCURA Y SOYA.",
        "oats. gluten-free flour. milk.",
        "agua, sucralosa (7 mg/100 g), benzoato de sodio 10 mg, leche.",
        "milk, cultures (L. bulgaricus, S. thermophilus), Yellow No. 5.",
    ],
)
def test_does_not_end_a_list_early(ingredients):
    assert extract_from_page(f"Ingredients: {ingredients}") == ingredients


def test_keeps_a_last_row_that_has_no_ingredient_word():
    page = "Ingrédients : semoule de blé dur\nde qualité supérieure."

    assert extract_from_page(page) == "semoule de blé dur de qualité supérieure."


def test_finds_a_list_without_a_heading():
    page = """
        Sugar, cocoa butter, cream (contains milk),
        almonds, vanilla extract.
        Store in a cool, dry place.
    """

    assert extract_from_page(page) == (
        "Sugar, cocoa butter, cream (contains milk), almonds, vanilla extract."
    )


def test_finds_a_list_without_a_heading_whose_commas_are_misread():
    page = "Harina de trigo. grasa vegetal. suero de leche. azúcar. sal."

    assert extract_from_page(page) == page


def test_accepts_one_ingredient_in_a_narrow_crop():
    assert extract_from_page("Leche entera de vaca", aspect_ratio=6) == "Leche entera de vaca"


@pytest.mark.parametrize(
    "page",
    [
        "",
        "Ingredients:",
        "Milk Chocolate",
        "INGREDIENTES 100% NATURALES",
        "Pasta with tomato, basil, olive oil\nHeat for three minutes in the microwave and enjoy.",
        "Made with the finest ingredients for you, your family, and your friends.",
        "For allergens, see ingredients in bold.",
        "Grasas 31 g, Sodio 720 mg, Azúcares 0 g, Fibra dietética 3 g, Proteínas 23 g.",
        "May contain nuts.",
    ],
)
def test_returns_empty_text_without_a_list(page):
    assert extract_from_page(page) == ""


def test_returns_one_translation():
    page = """
        Zutaten: Grieß aus Hartweizen. Kann Spuren von Ei enthalten.
        Ingredients: durum wheat semolina. May contain traces of egg.
        Ingrédients : semoule de blé dur. Peut contenir des traces d'œuf.
    """

    assert extract_from_page(page) == "durum wheat semolina. May contain traces of egg."


@pytest.mark.parametrize(
    ("language", "expected"),
    [("en", "wheat flour, sugar, cream, salt."), ("es", "harina de trigo, azúcar, nata, sal.")],
)
def test_prefers_the_translation_in_the_requested_language(language, expected):
    page = """
        Ingredients: wheat flour, sugar, cream, salt.
        Ingredientes: harina de trigo, azúcar, nata, sal.
    """

    assert extract_from_page(page, language=language) == expected


def test_prefers_a_complete_translation_to_a_truncated_one():
    page = """
        Ingrédients : farine de blé, sucre, beurre, noisettes, sel.
        Ingredients: wheat flour, su
    """

    assert extract_from_page(page) == "farine de blé, sucre, beurre, noisettes, sel."


def test_returns_every_list_of_a_multipack():
    page = """
        Ingredients: oats, honey, almonds.

        Ingredients: oats, sugar, peanuts.
    """

    assert extract_from_page(page) == "oats, honey, almonds. oats, sugar, peanuts."
