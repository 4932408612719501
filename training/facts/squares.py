"""The two ways in which the head is shown a piece, as in vision/src/garment/squares.ts.

A square's colours are what the backbone sees, and its alpha says where the piece is.
"""

import cv2
import numpy as np
from PIL import Image, ImageOps

from facts.pooling import SIDE

# In pixels.
MARGIN = 7
# As shares of a piece's length: what is shown around it to tell what it is, and to tell the light that it lies in.
SURROUNDINGS, ROOM = 0.2, 1.0


def trim(sticker: Image.Image) -> Image.Image:
    return sticker.crop(sticker.getchannel("A").point(lambda alpha: 255 * (alpha > 127)).getbbox())


def on_white(sticker: Image.Image) -> Image.Image:
    inner = SIDE - 2 * MARGIN
    clear = ImageOps.expand(ImageOps.pad(trim(sticker), (inner, inner), Image.Resampling.LANCZOS), MARGIN)
    square = Image.alpha_composite(Image.new("RGBA", clear.size, "white"), clear)
    square.putalpha(clear.getchannel("A"))
    return square


def in_place(sticker: Image.Image, margins: np.ndarray | float = SURROUNDINGS) -> Image.Image:
    """The piece in its photo. The sticker must still hold its photo under the clear pixels."""
    left, top, width, height = cv2.boundingRect(np.array(sticker.getchannel("A")) // 128)
    frame = np.array([left, top, left + width, top + height]) + np.array([-1, -1, 1, 1]) * margins * max(width, height)
    crop = sticker.crop(tuple(frame.clip(0, sticker.size * 2)))
    # Resized together, the channels would lose the colours of the clear pixels.
    return Image.merge("RGBA", [channel.resize((SIDE, SIDE), Image.Resampling.LANCZOS) for channel in crop.split()])
