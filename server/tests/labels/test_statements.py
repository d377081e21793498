"""Allergen statements are kept wherever they are printed."""

import pytest

from tests.labels.layout import extract_from_page

STATEMENTS = [
    "Contains: milk, soy.",
    "Allergens: milk.",
    "May contain peanuts, nuts, egg and soya.",
    "Made in a factory that also handles sesame.",
    "Not suitable for people with a nut allergy.",
    "ESTE PRODUCTO CONTIENE SULFITOS.",
    "PUEDE CONTENER TRAZAS DE CACAHUATE.",
    "NTIENE LECHE Y SOYA.",
    "ELABORADO EN EQUIPO QUE TAMBIÉN PROCESA NUEZ.",
    "Se elabora en una planta donde se utilizan moluscos.",
    "Posible presencia de apio.",
    "CONTIENELECHE.",
    "Allergènes lupin.",
    "Fabriqué dans un atelier qui utilise du lait.",
    "Ne convient pas aux personnes allergiques au lait.",
    "Traces éventuelles de céleri.",
    "Kann Erdnüsse und Sesam enthalten.",
    "Può contenere senape.",
    "ALÉRGICOS: CONTÉM DERIVADOS DE TRIGO.",
]


@pytest.mark.parametrize("statement", STATEMENTS)
@pytest.mark.parametrize(
    "separator",
    [" ", " Store in a dry place. ", "\n" * 9],
    ids=["adjacent", "after advice", "apart"],
)
def test_keeps_a_statement(statement, separator):
    page = f"Ingredients: rice, salt.{separator}{statement}"

    assert extract_from_page(page) == f"rice, salt. {statement}"


def test_keeps_a_statement_above_the_list():
    assert extract_from_page("Contains milk.\nIngredients: whey.") == "whey. Contains milk."


def test_keeps_a_statement_that_follows_advice_without_a_full_stop():
    page = "Ingredients: rice. Store in a dry place May contain egg."

    assert extract_from_page(page) == "rice. May contain egg."


def test_keeps_a_statement_in_brackets_outside_the_list():
    page = "Dark chocolate (may contain milk)\nIngredients: cocoa mass, sugar."

    assert "may contain milk" in extract_from_page(page)


def test_keeps_the_items_after_a_misread_comma():
    page = "Ingredientes: arroz. Puede contener: leche. huevo. nuez."

    assert extract_from_page(page) == "arroz. Puede contener: leche. huevo. nuez."


def test_keeps_the_items_on_the_row_below_the_phrase():
    page = """
        Ingredients: rice, sunflower oil, sea salt.
        MAY CONTAIN
        LUPIN
    """

    assert extract_from_page(page) == "rice, sunflower oil, sea salt. MAY CONTAIN LUPIN"


def test_keeps_a_statement_that_is_legible_only_in_a_translation():
    page = """
        Ingredients: wheat flour, sugar, butter, raisins, cinnamon. Contains wheat and milk.
        Ingrédients : farine de blé, sucre, beurre, rais Peut contenir des arachides.
    """

    assert extract_from_page(page) == (
        "wheat flour, sugar, butter, raisins, cinnamon. Contains wheat and milk. "
        "Peut contenir des arachides."
    )


def test_keeps_the_translation_of_a_truncated_statement():
    page = """
        Ingredients: wheat flour, sugar, butter, raisins. May contain egg, pe
        Ingrédients : farine de blé, sucre. Peut contenir des œufs, des arachides, du soja.
    """

    assert extract_from_page(page).endswith("Peut contenir des œufs, des arachides, du soja.")


def test_keeps_an_enumeration_in_unknown_wording_after_the_list():
    statement = "Please note that our staff also work with egg, mustard and sesame."

    assert extract_from_page(f"Ingredients: rice. {statement}") == f"rice. {statement}"


@pytest.mark.parametrize(
    "note",
    [
        "Does not contain nuts.",
        "No contiene gluten.",
        "Gluten Free",
        "This pack contains 4 servings.",
        "For allergens, including cereals containing gluten, see ingredients in bold.",
    ],
)
def test_leaves_out_a_note_that_declares_no_allergen(note):
    assert extract_from_page(f"Ingredients: rice, salt.\n{note}") == "rice, salt."
