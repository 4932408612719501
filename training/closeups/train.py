"""Trains the close-up head on the pool. It begins as a copy of the person head."""

import random
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from closeups.crops import FOLDER
from closeups.pool import POOL, read_view
from common.device import DEVICE
from common.fit import fit, training_arguments
from person import train as person
from person.loss import loss_of
from person.network import COARSE_STRIDE, LOGITS, PersonHead

CHECKPOINT = FOLDER / "head.pt"
BATCH, RATE = 8, 5e-4
# The decoder costs the most and works only on edges, so it sees a few windows on them, this many coarse cells wide.
WINDOWS, WINDOW = 2, 14
DROPPED_FEATURES = 0.15


def _windows_on_edges(labels: Tensor) -> list[list[int]]:
    """Their tops and lefts among the coarse labels."""
    edges = (labels.diff(dim=0)[:, 1:] != 0) | (labels.diff(dim=1)[1:] != 0)
    centres = torch.stack(torch.unravel_index((edges + 0.01).flatten().multinomial(WINDOWS), edges.shape), 1)
    return (centres - WINDOW // 2 + torch.randint_like(centres, -3, 4)).clamp(0, len(labels) - WINDOW).tolist()


def loss_on(head: PersonHead, views: list[Path]) -> Tensor:
    wholes, windows = [], []
    for path in views:
        features, pixels, labels = (each.to(DEVICE)[None] for each in read_view(path))
        coarse = head.coarse(features.mul_(functional.dropout(torch.ones_like(head.mean), DROPPED_FEATURES)))
        coarse_labels = person.thin_out(labels, COARSE_STRIDE)
        wholes.append((coarse[:, :LOGITS].flatten(2)[:, :, None], coarse_labels.reshape(1, 1, -1)))
        for corner in _windows_on_edges(coarse_labels[0]):
            cells, area = ([slice(at * by, (at + WINDOW) * by) for at in corner] for by in (1, COARSE_STRIDE))
            windows.append((coarse[:, :, *cells], pixels[:, *area], labels[:, *area]))
    coarse, pixels, labels = map(torch.cat, zip(*windows, strict=True))
    fine = head.decoder(coarse.contiguous(memory_format=torch.channels_last), pixels.float().permute(0, 3, 1, 2))
    trunk_loss = loss_of(*(torch.cat(each, -1) for each in zip(*wholes, strict=True)))
    return trunk_loss + loss_of(fine, person.thin_out(labels, 2))


def main() -> None:
    minutes, views = training_arguments(__doc__).parse_args().minutes, list(POOL.glob("*.npz"))
    head = PersonHead()
    head.load_state_dict(torch.load(CHECKPOINT if CHECKPOINT.exists() else person.CHECKPOINT))
    # Windows on edges must not change the decoder's statistics.
    fit(head, lambda: loss_on(head.eval(), random.sample(views, BATCH)), CHECKPOINT, minutes, RATE)


if __name__ == "__main__":
    torch.set_flush_denormal(True)
    main()
