"""Trains the head on the staged scenes, has it outline who is in the real ones' boxes, and trains on both."""

import random
from functools import partial

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from bystanders.network import MAIN, OTHER, Bystanders
from bystanders.scenes import COLUMNS, FOLDER, ROWS
from common.backbone import FEATURES
from common.device import DEVICE
from common.fit import fit, training_arguments
from common.graphs import GRID_AXES, MASK_AXES, export_head
from common.paths import MODELS

BATCH, RATE = 6, 3e-3
# Small passers-by inside the patchwork go unlabelled, so the labelled ones count for more.
WEIGHTS = (1.0, 1.0, 1.6)
# The head doubts real passers-by more than staged ones. Between these likelihoods one goes from none to certain.
DOUBT = (0.06, 0.35)

Scene = tuple[Tensor, Tensor]


def load(kind: str) -> list[Scene]:
    stored = map(np.load, sorted(FOLDER.glob(f"{kind}-*.npz")))
    return [
        (torch.tensor(each["patches"], device=DEVICE), torch.tensor(each["truth"], device=DEVICE)) for each in stored
    ]


def next_loss(network: Bystanders, scenes: list[Scene]) -> Tensor:
    patches, truth = (torch.stack(each) for each in zip(*random.sample(scenes, BATCH), strict=True))
    logits = network.logits(functional.dropout2d(patches.float(), 0.2, inplace=True))
    return functional.cross_entropy(logits, truth, torch.tensor(WEIGHTS, device=DEVICE))


@torch.no_grad()
def label(network: Bystanders, scenes: list[Scene]) -> None:
    for patches, truth in scenes:
        likelihood = network.logits(patches[None].float())[0].softmax(0)[OTHER]
        truth[OTHER] *= ((likelihood - DOUBT[0]) / (DOUBT[1] - DOUBT[0])).clamp(0, 1)
        truth[0] = 1 - truth[MAIN] - truth[OTHER]


def main() -> None:
    minutes = training_arguments(__doc__).parse_args().minutes
    network, staged, real = Bystanders(), load("staged"), load("real")
    fit(network, partial(next_loss, network, staged), FOLDER / "staged.pt", 0.4 * minutes, RATE)
    label(network, real)
    fit(network, partial(next_loss, network, staged + real), FOLDER / "network.pt", 0.6 * minutes, RATE)
    inputs = {"patches": torch.zeros(1, FEATURES, ROWS, COLUMNS)}
    export_head(network.cpu(), MODELS / "bystanders.onnx", inputs, ["people"], patches=GRID_AXES, people=MASK_AXES)


if __name__ == "__main__":
    main()
