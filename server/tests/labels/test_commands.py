import json

import pytest
from click.testing import CliRunner

from labelight.cli import cli
from tests.labels.rendering import render_label


@pytest.fixture(autouse=True)
def photo_directory(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv("DATABASE_URL", raising=False)
    render_label("Ingredients: oats, honey.").save("oats.jpg")


def test_prints_one_json_line_per_photo():
    render_label("Best before: see lid").save("lid.jpg")

    result = CliRunner().invoke(cli, ["read-label", "oats.jpg", "lid.jpg"])

    assert result.exit_code == 0
    assert [json.loads(line) for line in result.stdout.splitlines()] == [
        {"file": "oats.jpg", "ingredientsText": "oats, honey."},
        {"file": "lid.jpg", "ingredientsText": ""},
    ]


def test_names_an_invalid_file_and_reads_the_others(tmp_path):
    (tmp_path / "notes.txt").write_text("text")

    result = CliRunner().invoke(cli, ["read-label", "notes.txt", "oats.jpg"])

    assert result.exit_code == 1
    assert "notes.txt: The photo is not a complete JPEG" in result.stderr
    assert json.loads(result.stdout)["file"] == "oats.jpg"


def test_names_a_missing_file():
    result = CliRunner().invoke(cli, ["read-label", "missing.jpg"])

    assert result.exit_code == 1
    assert "missing.jpg: No such file" in result.stderr


def test_finds_a_photo_relative_to_the_directory_of_the_shell(tmp_path, monkeypatch):
    (tmp_path / "server").mkdir()
    monkeypatch.chdir("server")
    monkeypatch.setenv("PWD", str(tmp_path))

    result = CliRunner().invoke(cli, ["read-label", "oats.jpg"])

    assert json.loads(result.stdout) == {"file": "oats.jpg", "ingredientsText": "oats, honey."}
