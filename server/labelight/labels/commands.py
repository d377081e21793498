"""The `labelight read-label` command. It needs no database and no settings."""

import json
import os
from pathlib import Path

import click

from labelight.errors import ApiError
from labelight.labels.photo import decode_photo


@click.command()
@click.argument("photo_paths", metavar="PHOTO...", nargs=-1, required=True)
def read_label(photo_paths: tuple[str, ...]) -> None:
    """Print one JSON line with the ingredient list of each PHOTO."""
    # The other commands must not pay for loading OpenCV and ONNX Runtime.
    from labelight.labels.pp_ocr_engine import PpOcrEngine  # noqa: PLC0415

    engine = PpOcrEngine()
    failures = []
    for photo_path in photo_paths:
        try:
            text = engine.read_ingredients(decode_photo(_resolve_path(photo_path).read_bytes()))
        except OSError as error:
            failures.append(f"{photo_path}: {error.strerror}")
        except ApiError as error:
            failures.append(f"{photo_path}: {error.message}")
        else:
            click.echo(json.dumps({"file": photo_path, "ingredientsText": text}))
    if failures:
        raise click.ClickException("\n".join(failures))


def _resolve_path(photo_path: str) -> Path:
    """`poetry -C` changes the working directory, but leaves the shell's directory in PWD."""
    path = Path(photo_path)
    return path if path.exists() else Path(os.environ.get("PWD", "")) / path
