"""Draws the sample pictures. From dev/samples: python -m generator [--only NAME...]"""

import argparse
import io
from pathlib import Path

from PIL import Image

from .studio.camera import photograph, sticker
from .wardrobe import SHOTS, lay_out

SAMPLES = Path(__file__).parents[1]
WELCOME = SAMPLES.parents[1] / "app/assets/welcome"
WELCOME_PIECES = {"jacket": "blue-denim-jacket", "top": "red-shirt", "dress": "green-dress", "shoes": "tan-boots"}
MAX_BYTES = 245_000


def save_jpeg(picture: Image.Image, path: Path) -> None:
    """At the best quality that fits MAX_BYTES."""
    for quality in range(92, 0, -2):
        encoded = io.BytesIO()
        picture.save(encoded, "JPEG", quality=quality, optimize=True)
        if encoded.tell() <= MAX_BYTES:
            break
    path.write_bytes(encoded.getvalue())


def draw(name: str) -> None:
    if name == "mannequin":
        # Imported here because only the mannequin needs the large packages.
        from .mannequin.portrait import portrait

        save_jpeg(portrait(2048), SAMPLES / "mannequin.jpg")
    elif name == "welcome":
        for slot, piece in WELCOME_PIECES.items():
            picture = sticker(lay_out(piece, 1000, with_hanger=False))
            picture.thumbnail((400, 400), Image.Resampling.LANCZOS)
            picture.save(WELCOME / f"{slot}.webp", quality=88)
    else:
        save_jpeg(photograph(lay_out(name, 1500), SHOTS[name].backdrop), SAMPLES / "garments" / f"{name}.jpg")


if __name__ == "__main__":
    names = [*SHOTS, "welcome", "mannequin"]
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--only", nargs="+", choices=names, default=names, metavar="NAME")
    for name in parser.parse_args().only:
        print(name)
        draw(name)
