"""Reads rendered labels with the real models."""

import socket
from concurrent.futures import ThreadPoolExecutor
from textwrap import fill

import pytest
from PIL import Image, ImageFilter

from labelight.labels.pp_ocr_engine import PpOcrEngine
from labelight.labels.vocabulary import split_words
from tests.labels.rendering import crease_image, render_label, wrap_around_cylinder

ENGLISH_LIST = (
    "Wheat flour, sugar, palm oil, skimmed milk powder, hazelnuts (4%), emulsifier (soy lecithin), "
    "raising agent (E500), salt. May contain peanuts and sesame."
)
SPANISH_LIST = (
    "HARINA DE TRIGO, GRASA VEGETAL, JARABE DE ALTA FRUCTOSA, SUERO DE LECHE, HUEVO EN POLVO, "
    "SAL YODADA, LECITINA DE SOYA, BICARBONATO DE SODIO, PROPIONATO DE CALCIO, GOMA XANTANA, "
    "SABORIZANTE ARTIFICIAL, METABISULFITO DE SODIO Y TARTRAZINA. PUEDE CONTENER CACAHUATE Y NUEZ."
)
ENGLISH_PANEL = fill(f"Ingredients: {ENGLISH_LIST} Store in a cool, dry place.", 44)
SPANISH_PANEL = fill(f"INGREDIENTES: {SPANISH_LIST} HECHO EN CHILE.", 52)
NUTRITION_TABLE = "Nutrition per 100 g\nEnergy 2010 kJ\nFat 21 g\nCarbohydrate 66 g\nProtein 6 g"


@pytest.fixture(scope="module")
def engine():
    return PpOcrEngine()


def read_words(engine, photo):
    return split_words(engine.read_ingredients(photo))


def test_reads_a_list_with_its_numbers_and_punctuation(engine):
    assert engine.read_ingredients(render_label(ENGLISH_PANEL)) == ENGLISH_LIST


@pytest.mark.parametrize("degrees", [90, 180, 270, 6, -30])
def test_reads_rotated_text(engine, degrees):
    photo = render_label(ENGLISH_PANEL).rotate(degrees, Image.Resampling.BICUBIC, expand=True)

    assert read_words(engine, photo) == split_words(ENGLISH_LIST)


def test_reads_a_long_list_in_capitals_on_a_can(engine):
    photo = wrap_around_cylinder(render_label(SPANISH_PANEL))

    assert read_words(engine, photo) == split_words(SPANISH_LIST)


def test_reads_a_long_list_on_a_creased_bag(engine):
    photo = crease_image(render_label(SPANISH_PANEL))

    assert read_words(engine, photo) == split_words(SPANISH_LIST)


def test_reads_condensed_type(engine):
    label = render_label(ENGLISH_PANEL, font_size=48)
    photo = label.resize((label.width * 2 // 5, label.height))

    assert read_words(engine, photo) == split_words(ENGLISH_LIST)


def test_reads_blurred_light_text_on_a_dark_pack(engine):
    label = render_label(ENGLISH_PANEL, color="white", background="darkred")
    photo = label.filter(ImageFilter.GaussianBlur(1.8))

    assert read_words(engine, photo) == split_words(ENGLISH_LIST)


def test_reads_small_print_beside_large_text(engine):
    photo = Image.new("RGB", (3000, 2250), "gray")
    photo.paste(render_label("Crunchy Biscuits\nFamily pack of twelve", font_size=110))
    photo.paste(render_label(ENGLISH_PANEL, font_size=14), (900, 900))

    assert read_words(engine, photo) == split_words(ENGLISH_LIST)


def test_returns_no_partial_list_when_there_is_too_much_text(engine, monkeypatch):
    monkeypatch.setattr("labelight.labels.ocr.recognition.MAX_TOTAL_STRIP_WIDTH", 1000)

    assert engine.read_ingredients(render_label(ENGLISH_PANEL)) == ""


def test_leaves_out_a_nutrition_table_beside_the_list(engine):
    photo = render_label(NUTRITION_TABLE, ENGLISH_PANEL)

    assert read_words(engine, photo) == split_words(ENGLISH_LIST)


def test_reads_a_tight_crop_of_one_ingredient(engine):
    label = render_label("Roasted peanuts")
    photo = label.crop((37, 40, label.width - 37, label.height - 37))

    assert engine.read_ingredients(photo) == "Roasted peanuts"


@pytest.mark.parametrize(
    "photo",
    [
        render_label(NUTRITION_TABLE),
        Image.effect_noise((400, 300), 80).convert("RGB"),
        Image.new("RGB", (1, 1)),
        Image.new("RGB", (3000, 1)),
    ],
    ids=["nutrition table", "noise", "one pixel", "one row"],
)
def test_returns_empty_text_without_a_list(engine, photo):
    assert engine.read_ingredients(photo) == ""


def test_keeps_concurrent_photos_apart(engine):
    texts = ["oats, honey.", "milk, salt, rennet."]
    photos = [render_label(f"Ingredients: {text}") for text in texts]

    with ThreadPoolExecutor() as executor:
        assert list(executor.map(engine.read_ingredients, photos)) == texts


def test_needs_no_network(monkeypatch):
    monkeypatch.delattr(socket, "socket")

    assert PpOcrEngine().read_ingredients(render_label("Ingredients: oats.")) == "oats."
