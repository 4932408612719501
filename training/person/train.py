"""Trains the person head on fresh views, from its checkpoint if there is one."""

import random
from collections.abc import Iterator

import numpy as np
import torch
from torch import Tensor

from common.backbone import read_patches
from common.device import DEVICE
from common.examples import Batch, stream_batches
from common.fit import fit, training_arguments
from common.jitter import jitter_colours
from person.camera import Grid
from person.labels import GROUPS, PARTS
from person.loss import compare, loss_of, overlaps
from person.network import COARSE_STRIDE, PersonHead
from person.scene import FOLDER, read_scene
from person.views import FIGURE, OUTFIT, frame_span, make_example, mended_photos

CHECKPOINT = FOLDER / "head.pt"
TRUNK_WEIGHT = 0.5


def thin_out(labels: Tensor, stride: int) -> Tensor:
    """One label at random from each square, so that on average a part's share of the square is taught."""
    return labels[:, random.randrange(stride) :: stride, random.randrange(stride) :: stride]


def next_loss(head: PersonHead, batches: Iterator[Batch]) -> Tensor:
    # A batch holds one kind of view, so its statistics must not stand for all.
    head.decoder.eval()
    pixels, labels = next(batches).values()
    if random.random() < 0.5:
        pixels, labels = pixels.flip(2), labels.flip(2)
    pixels = jitter_colours(pixels)
    coarse, fine = head.logits(read_patches(pixels), pixels)
    return TRUNK_WEIGHT * loss_of(coarse, thin_out(labels, COARSE_STRIDE)) + loss_of(fine, thin_out(labels, 2))


@torch.no_grad()
def report_tuning(head: PersonHead, grid: Grid) -> None:
    found, labels = [], []
    for photo in mended_photos("tune"):
        view = frame_span(read_scene(photo)[0], grid, np.array([-0.035, 1.035]))
        pixels = torch.tensor(view.rgb, device=DEVICE)[None]
        found.append(head(read_patches(pixels).float(), pixels)[0][0, :, ::2, ::2].argmax(0).flatten())
        labels.append(torch.tensor(view.labels[::2, ::2].astype(np.int16), device=DEVICE))
    compared = compare(torch.eye(len(PARTS), device=DEVICE)[:, torch.cat(found)], torch.stack(labels))
    for names, pair in zip((PARTS, list(GROUPS)), compared, strict=True):
        print(f"{grid.rows} rows:", *(f"{name} {each:.3f}" for name, each in zip(names, overlaps(*pair), strict=True)))


def main() -> None:
    parser = training_arguments(__doc__)
    parser.add_argument("--batch", type=int, default=20)
    parser.add_argument("--rate", type=float, default=1e-3)
    arguments = parser.parse_args()
    head, batches = PersonHead(), stream_batches(make_example, arguments.batch, arguments.workers)
    if CHECKPOINT.exists():
        head.load_state_dict(torch.load(CHECKPOINT))
    else:
        head.deviation[:], head.mean[:] = torch.std_mean(read_patches(next(batches)["pixels"]).float(), (0, 2, 3))
    fit(head, lambda: next_loss(head, batches), CHECKPOINT, arguments.minutes, arguments.rate)
    for grid in (FIGURE, OUTFIT):
        report_tuning(head, grid)


if __name__ == "__main__":
    main()
